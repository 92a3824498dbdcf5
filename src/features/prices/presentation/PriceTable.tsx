import {METALS} from '@ayar/core/ledger/assets';
import {otherQuote, priceIn, type Prices, quoteOf, ratePerHundred} from '@ayar/core/ledger/prices';

import {Coin} from '@/components/ledger';
import {Row, Rows} from '@/components/ui';
import {useFigures} from '@/i18n/formats';

import {useWords} from '../words';

/** A saved set: each price as it was typed, with its other form below. */
export function PriceTable({prices}: {prices: Prices}) {
  const words = useWords();
  const figures = useFigures();
  const other = otherQuote(quoteOf(prices));
  return (
    <Rows>
      <Row
        lead={<Coin asset="USD" />}
        title={words('rate')}
        value={figures.amount('IQD', ratePerHundred(prices.usdToIqd))}
      />
      {METALS.map(metal => (
        <Row
          key={metal}
          lead={<Coin asset={metal} />}
          title={figures.assetShort(metal)}
          value={figures.typedPrice(metal, prices)}
          valueCaption={figures.pricePer(other, priceIn(other, metal, prices))}
        />
      ))}
    </Rows>
  );
}
