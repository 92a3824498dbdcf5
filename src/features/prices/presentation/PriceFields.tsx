import {type Asset, METALS} from '@ayar/core/ledger/assets';
import {otherQuote, QUOTE_DECIMALS, QUOTES, requote} from '@ayar/core/ledger/prices';
import {afterEditing} from '@ayar/core/text/parseNumber';
import {View} from 'react-native';

import {useExplain} from '@/api/call';
import {BoxedInput, FieldError, keypadFor} from '@/components/form';
import {Coin} from '@/components/ledger';
import {Row, Rows, Segmented, SwitchRow} from '@/components/ui';
import {TYPING_PAUSE_MS, useAfterPause} from '@/hooks/useAfterPause';
import {useFigures} from '@/i18n/formats';

import {type PriceEdits, type PriceField, type PriceForm, typePrice} from '../domain/priceForm';
import {useWords} from '../words';

interface FieldRowProps {
  asset: Asset;
  title: string;
  caption: string | undefined;
  field: PriceField;
  decimals: number;
  insist: boolean;
  onType(text: string): void;
}

function FieldRow({asset, title, caption, field, decimals, insist, onType}: FieldRowProps) {
  const explain = useExplain();
  const fault = field.refusal && explain(field.refusal);
  const lasting = useAfterPause(field.text ? fault : undefined, TYPING_PAUSE_MS);
  const error = insist ? fault : lasting;
  const input = (
    <BoxedInput
      latin
      suggested={!field.byHand}
      align="end"
      label={title}
      keyboardType={keypadFor(decimals)}
      value={field.text}
      invalid={Boolean(error)}
      onChangeText={text => onType(field.byHand ? text : afterEditing(field.text, text))}
      className="font-semibold text-[15px]"
      boxClassName={field.text.length > 9 ? 'min-h-11 w-32 px-2.5' : 'min-h-11 w-[104px] px-2.5'}
    />
  );
  return (
    <View className={error ? 'pb-2' : undefined}>
      <Row lead={<Coin asset={asset} />} title={title} caption={caption} trail={input} className="gap-2 py-1.5" />
      <FieldError message={error} />
    </View>
  );
}

interface PriceFieldsProps {
  form: PriceForm;
  edits: PriceEdits;
  onEdit(edits: PriceEdits): void;
  /** Save was pressed, so empty fields are faults too. */
  insist: boolean;
}

export function PriceFields({form: {quote, rate, rates, metals}, edits, onEdit, insist}: PriceFieldsProps) {
  const words = useWords();
  const figures = useFigures();
  const other = otherQuote(quote);

  function captionOf({value, text, byHand}: PriceField) {
    if (value === undefined) return undefined;
    const understood = byHand && !/^\d+(\.\d*)?$/.test(text) && figures.pricePer(quote, value);
    return [understood, rates && figures.pricePer(other, requote(value, quote, other, rates))]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <>
      <Rows>
        <FieldRow
          asset="USD"
          title={words('rate')}
          caption={rate.byHand ? rates && figures.rate(rates.usdToIqd) : undefined}
          field={rate}
          decimals={0}
          insist={insist}
          onType={text => onEdit({...edits, rate: text})}
        />
      </Rows>
      <Segmented
        label={words('quote')}
        options={QUOTES}
        value={quote}
        nameOf={option => words(option)}
        onChange={chosen => onEdit({...edits, quote: chosen})}
      />
      <Rows>
        {METALS.map(metal => (
          <FieldRow
            key={metal}
            asset={metal}
            title={figures.assetShort(metal)}
            caption={captionOf(metals[metal])}
            field={metals[metal]}
            decimals={QUOTE_DECIMALS[quote]}
            insist={insist}
            onType={text => onEdit(typePrice(edits, {metal, text, quote}))}
          />
        ))}
        <SwitchRow
          title={words('followKarat')}
          caption={words('followKaratHint')}
          on={edits.followKarat}
          onChange={followKarat => onEdit({...edits, followKarat})}
        />
      </Rows>
    </>
  );
}
