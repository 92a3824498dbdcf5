import {percentChange, type PriceDoubt, type Quote} from '@ayar/core/ledger/prices';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ComponentProps} from 'react';

import {ConfirmSheet, Notice} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';

import {useWords} from '../words';

type DoubtsSheetProps = Pick<ComponentProps<typeof ConfirmSheet>, 'write' | 'onConfirm' | 'onClose'> & {
  doubts: PriceDoubt[];
  quote: Quote;
};

/** A wrong rate throws every price that follows from it, so it is named first. */
const ofRate = (doubt: PriceDoubt) => doubt.kind === 'moved' && doubt.subject === 'rate';

export function DoubtsSheet({doubts, quote, ...sheet}: DoubtsSheetProps) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();

  function describe(doubt: PriceDoubt): string {
    if (doubt.kind === 'inverted')
      return words('inverted', {lower: figures.asset(doubt.lower), higher: figures.asset(doubt.higher)});
    const {subject, from, to} = doubt;
    const price = (value: string) => (subject === 'rate' ? figures.amount('IQD', value) : figures.price(quote, value));
    return words('moved', {
      subject: subject === 'rate' ? common('usdToIqd') : figures.asset(subject),
      change: figures.percent(percentChange(from, to)),
      from: price(from),
      to: price(to),
    });
  }

  return (
    <ConfirmSheet
      danger
      title={words('doubtTitle')}
      confirm={words('saveAnyway')}
      cancel={common('keepEditing')}
      {...sheet}>
      {[...doubts.filter(ofRate), ...doubts.filter(doubt => !ofRate(doubt))].map(describe).map(message => (
        <Notice key={message} tone="out" icon={TriangleAlert} message={message} />
      ))}
    </ConfirmSheet>
  );
}
