import {STOCK_DIRECTIONS} from '@ayar/core/api/records';
import {newMovement} from '@ayar/core/api/requests';
import {useState} from 'react';

import {useExplain} from '@/api/call';
import {useApiMutation} from '@/api/queries';
import {FormText, useLeaveGuard, useSchemaForm} from '@/components/form';
import {Notice, Screen, Segmented, WriteButton} from '@/components/ui';
import {lineContextOf} from '@/features/receipts/domain/draft';
import {inputOfLine, newLine, readLine} from '@/features/receipts/domain/draftLine';
import {LineCard} from '@/features/receipts/presentation/LineCard';
import {useCounter} from '@/features/receipts/presentation/useCounter';
import {useCommonWords} from '@/i18n/common';
import type {ScreenProps} from '@/navigation/routes';

import {useWords} from '../words';

const details = newMovement.pick({direction: true, note: true});

export function OwnStockFormScreen({route}: ScreenProps<'OwnStockForm'>) {
  const words = useWords();
  const common = useCommonWords();
  const explain = useExplain();
  const context = lineContextOf('bring', useCounter());
  const [draft, setDraft] = useState(() => newLine({asset: route.params.asset ?? 'G21', unit: 'g'}));
  const {control, handleSubmit, watch, setValue, formState} = useSchemaForm(details, {direction: 'in', note: ''});
  const guard = useLeaveGuard(formState.isDirty || draft.text !== '');
  const write = useApiMutation('addMovement', () => guard.finish(words('recorded')));

  const {value: line, refusal} = readLine(draft, context);
  const save = handleSubmit(typed => line && write.run({body: {...typed, ...inputOfLine(line)}}));
  return (
    <Screen
      title={words('record')}
      subtitle={words('ownStock')}
      footer={
        <WriteButton
          title={common('save')}
          write={write}
          blockedBy={refusal && explain(refusal)}
          onPress={() => void save()}
        />
      }>
      <Segmented
        label={words('direction')}
        options={STOCK_DIRECTIONS}
        value={watch('direction')}
        nameOf={option => words(option)}
        onChange={direction => setValue('direction', direction)}
      />
      <LineCard autoFocus draft={draft} context={context} onChange={setDraft} />
      <FormText multiline control={control} name="note" label={common('note')} />
      <Notice message={words('neverEdited')} />
      {guard.sheet}
    </Screen>
  );
}
