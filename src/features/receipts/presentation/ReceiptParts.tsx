import type {Change} from '@ayar/core/ledger/effects';
import {workingOfLine} from '@ayar/core/ledger/lines';
import type {ReceiptDraft} from '@ayar/core/ledger/receipts';
import {dotted} from '@ayar/core/text/figures';

import {ChangeRow, Working} from '@/components/ledger';
import {Rows} from '@/components/ui';
import {useFigures} from '@/i18n/formats';

import {useWords} from '../words';

export function BalanceChanges({receipt, changes}: {receipt: ReceiptDraft; changes: Change[]}) {
  const figures = useFigures();
  return (
    <Rows>
      {changes.map(({clientId, ...change}) => {
        const owner = receipt.toClient && (clientId === receipt.clientId ? receipt.client : receipt.toClient);
        return (
          <ChangeRow
            key={clientId + change.asset}
            {...change}
            mithqalGrams={receipt.mithqalGrams}
            caption={owner ? dotted(figures.name(owner.name), owner.code) : undefined}
          />
        );
      })}
    </Rows>
  );
}

export function ReceiptWorking({receipt: {prices, lines, mithqalGrams}}: {receipt: ReceiptDraft}) {
  const words = useWords();
  return (
    prices && <Working title={words('working')} sums={lines.map(line => workingOfLine(line, prices, mithqalGrams))} />
  );
}
