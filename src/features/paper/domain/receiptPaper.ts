import type {Paper, Receipt} from '@ayar/core/api/records';
import {spacedToken} from '@ayar/core/codes';
import {type Asset, isMetal, METALS} from '@ayar/core/ledger/assets';
import {lineAmount} from '@ayar/core/ledger/lines';
import {datesIn} from '@ayar/core/text/dates';
import {dotted, figuresIn} from '@ayar/core/text/figures';
import type {Language} from '@ayar/core/text/language';

import {useCommonWords} from '@/i18n/common';

import {useWords} from '../words';
import type {PaperDocument} from './document';
import {fact, figure, group, letterhead, qr, signatures, slip, text} from './slip';

export function receiptPaper(
  receipt: Receipt,
  {paper, language, withBalances}: {paper: Paper; language: Language; withBalances: boolean},
): PaperDocument {
  const {type, status, client, toClient, lines, prices, mithqalGrams} = receipt;
  const [words, common, figures] = [useWords.in(language), useCommonWords.in(language), figuresIn(language)];
  const title = dotted(common('receiptNumbered', {number: receipt.number}), common(type));
  const named = ({name, code}: Receipt['client']) => dotted(figures.name(name), code);
  const amount = (asset: Asset, value: string, side?: 'from' | 'to') =>
    figure(
      side ? `${common(side)}: ${figures.asset(asset)}` : figures.asset(asset),
      figures.amount(asset, value),
      isMetal(asset) ? figures.mithqal(value, mithqalGrams) : undefined,
    );
  const metals = METALS.filter(metal => lines.some(line => line.asset === metal || line.toAsset === metal));

  return slip(
    {paper, language, title},
    letterhead(receipt.shop, language),
    status !== 'active' &&
      group(
        'stamp',
        text(common(status), 'large'),
        receipt.replacedByNumber !== null && text(words('replacedBy', {number: receipt.replacedByNumber})),
      ),
    status !== 'active' && group('across', text(common(status))),
    group(
      'ruled',
      text(title, 'large centred'),
      receipt.replacesNumber !== null && text(words('replaces', {number: receipt.replacesNumber}), 'centred'),
      fact(common('date'), datesIn(language, receipt.shop.timeZone).dateTime(receipt.createdAt)),
      fact(common(toClient ? 'from' : 'client'), named(client)),
      toClient && fact(common('to'), named(toClient)),
      fact(common('staffMember'), figures.name(receipt.createdByName)),
    ),
    group(
      'ruled',
      ...lines.map(line =>
        group(
          'line',
          amount(line.asset, lineAmount(line), line.toAsset && 'from'),
          line.toAsset && line.toQty && amount(line.toAsset, line.toQty, 'to'),
        ),
      ),
    ),
    prices &&
      group(
        'ruled',
        text(common('prices'), 'bold'),
        ...metals.map(metal => fact(figures.assetShort(metal), figures.typedPrice(metal, prices))),
        fact(common('usdToIqd'), figures.rate(prices.usdToIqd)),
      ),
    metals.length > 0 && text(`${figures.weight('1', 'mithqal')} = ${figures.weight(mithqalGrams, 'g')}`, 'aside'),
    receipt.note && group('ruled', text(`${common('note')}: ${figures.name(receipt.note)}`)),
    withBalances &&
      type !== 'transfer' &&
      group(
        'ruled',
        text(words('balanceAfter'), 'bold'),
        ...receipt.changes.map(change => amount(change.asset, change.after)),
      ),
    group(
      'ruled foot',
      (paper !== '80mm' || type !== 'bring') && signatures([words('clientSignature'), words('staffSignature')]),
      group(
        'centred',
        qr(receipt.verifyUrl),
        text(figures.ltr(spacedToken(receipt.verifyToken)), 'token'),
        text(words('scanToCheck'), 'aside'),
      ),
    ),
  );
}
