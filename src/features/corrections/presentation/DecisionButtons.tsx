import * as field from '@ayar/core/api/fields';
import type {Correction} from '@ayar/core/api/records';
import {type Decision, planApproval} from '@ayar/core/ledger/corrections';
import {LIMITS} from '@ayar/core/limits';
import {attempt} from '@ayar/core/refusal';
import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {View} from 'react-native';
import * as z from 'zod';

import {useApiMutation} from '@/api/queries';
import {FormText, useSchemaForm} from '@/components/form';
import {Button, ConfirmSheet, Failure, Icon, Text, useCheer} from '@/components/ui';
import {useCounter} from '@/features/receipts/presentation/useCounter';
import {useCommonWords} from '@/i18n/common';
import {useOnline} from '@/store/connection';
import {useCan} from '@/store/session';

import {useWords} from '../words';

export const reasonForm = z.object({reason: field.text(LIMITS.noteLength)});

export const outcomeOf = ({status, decidedBy, requestedBy}: Correction) =>
  decidedBy === requestedBy ? 'withdrawn' : status;

export function DecisionButtons({request}: {request: Correction}) {
  const words = useWords();
  const common = useCommonWords();
  const cheer = useCheer();
  const online = useOnline();
  const approver = useCan('decideCorrections');
  const counter = useCounter(request.receipt);
  const [rejecting, setRejecting] = useState(false);
  const {control, handleSubmit} = useSchemaForm(reasonForm, {reason: ''});
  const write = useApiMutation('decideCorrection', decided => {
    setRejecting(false);
    cheer(words(outcomeOf(decided)));
  });

  const own = request.requestedBy === counter.staff.uid;
  const {refusal} = attempt(() => planApproval(request, counter));
  const shortfall = refusal?.code === 'insufficient_balance' && refusal;
  const why = !online ? common('needsConnection') : own && approver && words('notYourOwn');
  const decide = (decision: Decision, note?: string) => write.run({params: {id: request.id}, body: {decision, note}});
  const stateOf = (decision: Decision) => ({
    title: words(decision),
    className: 'flex-1',
    disabled: !online,
    busy: write.busy && write.sent?.body.decision === decision,
  });

  return (
    <>
      <Failure error={shortfall || (!rejecting && write.error)} />
      {why ? (
        <View className="flex-row items-center gap-2">
          <Icon glyph={Info} colour="muted" />
          <Text variant="caption" className="flex-1">
            {why}
          </Text>
        </View>
      ) : null}
      <View className="flex-row gap-2.5">
        {own ? (
          <Button variant="secondary" {...stateOf('withdraw')} onPress={() => decide('withdraw')} />
        ) : (
          <Button variant="danger" {...stateOf('reject')} onPress={() => setRejecting(true)} />
        )}
        {approver && (
          <Button {...stateOf('approve')} disabled={Boolean(why || shortfall)} onPress={() => decide('approve')} />
        )}
      </View>
      {rejecting && (
        <ConfirmSheet
          danger
          title={words('rejectTitle')}
          confirm={words('reject')}
          write={write}
          onConfirm={() => void handleSubmit(({reason}) => decide('reject', reason))()}
          onClose={() => setRejecting(false)}>
          <FormText multiline autoFocus control={control} name="reason" label={common('reason')} />
        </ConfirmSheet>
      )}
    </>
  );
}
