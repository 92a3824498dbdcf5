import {linesNotIn} from '@ayar/core/ledger/corrections';
import {type Line, lineAmount} from '@ayar/core/ledger/lines';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {Icon, Text} from '@/components/ui';
import {useFigures} from '@/i18n/formats';
import {TONES} from '@/theme/colours';

interface Version {
  title: string;
  lines: Line[];
  /** What to say in place of no lines. */
  none?: string;
}

function Column({version, other, tone}: {version: Version; other: Version; tone: 'in' | 'out'}) {
  const figures = useFigures();
  const differing = linesNotIn(version.lines, other.lines);
  return (
    <View role="group" aria-label={version.title} className="flex-1 gap-1.5 rounded-2xl bg-background p-1.5">
      <Text variant="label" className="px-1.5">
        {version.title}
      </Text>
      {version.lines.length === 0 && (
        <Text variant="caption" className="px-1.5">
          {version.none}
        </Text>
      )}
      {version.lines.map((line, index) => {
        const colour = differing.includes(line) ? tone : undefined;
        const amountStyle = {colour, variant: colour ? 'strong' : 'body', className: 'text-[14px]/[22px]'} as const;
        return (
          <View key={index} className={twMerge('rounded-xl px-1.5 py-1', TONES[colour ?? 'muted'])}>
            <View className="flex-row items-center">
              <Text variant="caption" colour={colour} className="flex-1">
                {figures.asset(line.asset)}
              </Text>
              {colour && <Icon glyph={tone === 'in' ? Plus : Minus} colour={colour} size={14} />}
            </View>
            <Text {...amountStyle}>{figures.amount(line.asset, lineAmount(line))}</Text>
            {line.unitShown === 'mithqal' && (
              <Text variant="caption" colour={colour}>
                {figures.weight(line.qtyShown, 'mithqal')}
              </Text>
            )}
            {line.toAsset && line.toQty ? (
              <>
                <View className="flex-row items-center gap-1">
                  <Icon glyph={ArrowDown} colour={colour ?? 'muted'} size={13} />
                  <Text variant="caption" colour={colour} className="flex-1">
                    {figures.asset(line.toAsset)}
                  </Text>
                </View>
                <Text {...amountStyle}>{figures.amount(line.toAsset, line.toQty)}</Text>
              </>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

/** Two versions of a receipt's lines side by side, with the ones that differ marked. */
export function LinesCompared({before, after}: {before: Version; after: Version}) {
  return (
    <View className="flex-row gap-2">
      <Column version={before} other={after} tone="out" />
      <Column version={after} other={before} tone="in" />
    </View>
  );
}
