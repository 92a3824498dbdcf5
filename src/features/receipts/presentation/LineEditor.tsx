import type {Balances} from '@ayar/core/ledger/assets';
import {LIMITS} from '@ayar/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {Button, ChipButton, Spread, Text} from '@/components/ui';

import {type DraftLine, heldAfter, type LineContext, newLine, readLine} from '../domain/draftLine';
import {useWords} from '../words';
import {LineCard} from './LineCard';

interface LineEditorProps {
  lines: DraftLine[];
  context: LineContext;
  /** What the client holds before the first line. */
  balances?: Balances;
  autoFocus?: boolean;
  /** Another button, beside "Add a line". */
  action?: ReactNode;
  onChange(lines: DraftLine[]): void;
}

export function LineEditor({
  lines,
  context,
  balances,
  autoFocus,
  action,
  onChange,
  children,
}: PropsWithChildren<LineEditorProps>) {
  const words = useWords();
  const [focusedId, setFocusedId] = useState(autoFocus ? lines[0]?.id : undefined);
  const worked = lines.map(line => readLine(line, context).value);
  const last = lines.at(-1);

  function add({from}: DraftLine) {
    const line = newLine(from);
    setFocusedId(line.id);
    onChange([...lines, line]);
  }

  return (
    <>
      {lines.map((line, index) => (
        <View key={line.id} role="group" aria-label={words('line', {number: index + 1})} className="gap-2">
          {lines.length > 1 && (
            <Spread className="px-0.5">
              <Text variant="label">{words('line', {number: index + 1})}</Text>
              <ChipButton
                icon={X}
                title={words('removeLine')}
                onPress={() => onChange(lines.filter(other => other !== line))}
              />
            </Spread>
          )}
          <LineCard
            draft={line}
            context={context}
            balances={
              balances &&
              heldAfter(
                balances,
                context.type,
                worked.slice(0, index).flatMap(earlier => earlier ?? []),
              )
            }
            autoFocus={line.id === focusedId}
            onChange={changed => onChange(lines.map(other => (other === line ? changed : other)))}
          />
        </View>
      ))}
      {children}
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {last && lines.length < LIMITS.linesPerReceipt && (
          <Button variant="ghost" icon={Plus} title={words('addLine')} onPress={() => add(last)} />
        )}
        {action}
      </View>
    </>
  );
}
