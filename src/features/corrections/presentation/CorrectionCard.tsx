import type {Correction} from '@ayar/core/api/records';
import {dayOf} from '@ayar/core/text/calendar';
import {dotted} from '@ayar/core/text/figures';
import {StackActions, useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {LinesCompared, TypeTile} from '@/components/ledger';
import {Badge, Button, Card, Row, Text} from '@/components/ui';
import {useWords as usePaperWords} from '@/features/paper/words';
import {usePrices} from '@/features/prices/data/prices';
import {useCommonWords} from '@/i18n/common';
import {useDates, useFigures} from '@/i18n/formats';
import {useAccount} from '@/store/session';

import {useWords} from '../words';
import {DecisionButtons, outcomeOf} from './DecisionButtons';
import {IfApproved} from './IfApproved';

const OUTCOME_TONES = {pending: 'primary', approved: 'in', rejected: 'out', withdrawn: 'muted'} as const;

export function CorrectionCard({request}: {request: Correction}) {
  const {receipt, proposedLines, decidedAt, replacementId} = request;
  const words = useWords();
  const paperWords = usePaperWords();
  const common = useCommonWords();
  const figures = useFigures();
  const dates = useDates();
  const navigation = useNavigation();
  const {staff, shop} = useAccount();
  const today = usePrices().date;

  const when = (instant: string) => (dayOf(instant, shop.timeZone) === today ? dates.time : dates.dateTime)(instant);
  const quoted = (text: string) => words('quoted', {text: figures.name(text)});
  const open = (id: string) => navigation.dispatch(StackActions.push('Receipt', {id}));
  const outcome = outcomeOf(request);
  const asked = words(request.requestedBy === staff.uid ? 'askedByYou' : 'askedBy', {
    name: figures.name(request.requestedByName),
    time: when(request.createdAt),
  });

  return (
    <Card className="pt-1.5">
      <Row
        lead={<TypeTile type={receipt.type} />}
        title={dotted(common('receiptNumbered', {number: receipt.number}), common(receipt.type))}
        caption={dotted(figures.name(receipt.client.name), asked)}
        trail={
          decidedAt ? (
            <Badge tone={OUTCOME_TONES[outcome]} label={words(outcome)} />
          ) : (
            request.void && <Badge tone="out" label={words('void')} />
          )
        }
        className="pb-0"
        onPress={() => open(receipt.id)}
      />
      <Text>{quoted(request.reason)}</Text>
      <LinesCompared
        before={{title: words('original'), lines: receipt.lines}}
        after={{title: words('proposed'), lines: proposedLines, none: words('noReplacement')}}
      />
      {decidedAt ? (
        <View>
          <Text variant="caption">
            {dotted(words(outcome), common('by', {name: figures.name(request.decidedByName ?? '')}), when(decidedAt))}
          </Text>
          {request.decisionNote ? <Text>{quoted(request.decisionNote)}</Text> : null}
          {replacementId ? (
            <Button
              variant="ghost"
              title={paperWords('replacedBy', {number: receipt.replacedByNumber ?? ''})}
              onPress={() => open(replacementId)}
            />
          ) : null}
        </View>
      ) : (
        <>
          <IfApproved receipt={receipt} lines={proposedLines} />
          {/* A list reuses its cards, and a half-typed reason must not pass to another request. */}
          <DecisionButtons key={request.id} request={request} />
        </>
      )}
    </Card>
  );
}
