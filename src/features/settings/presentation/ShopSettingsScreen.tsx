import {rule} from '@ayar/core/api/fields';
import {shopChanges} from '@ayar/core/api/requests';
import {MITHQAL_DECIMALS, mithqalToGrams} from '@ayar/core/ledger/assets';
import {parseNumber} from '@ayar/core/text/parseNumber';
import * as z from 'zod';

import {useApiMutation} from '@/api/queries';
import {FormText, PaperChoice, PHONE_FIELD, useLeaveGuard, useSchemaForm} from '@/components/form';
import {Card, Screen, Section, WriteButton} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import {useAccount} from '@/store/session';

import {useWords} from '../words';

const typedMithqal = z
  .string()
  .transform(rule(text => parseNumber(text, MITHQAL_DECIMALS)))
  .pipe(shopChanges.shape.mithqalGrams.unwrap());
const settings = shopChanges.extend({mithqalGrams: typedMithqal});

export function ShopSettingsScreen() {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const {name, phone, address, mithqalGrams, defaultPaper} = useAccount().shop;
  const {control, handleSubmit, watch, setValue, formState} = useSchemaForm(settings, {
    name,
    phone: phone ?? '',
    address: address ?? '',
    mithqalGrams,
    defaultPaper,
  });
  const guard = useLeaveGuard(formState.isDirty);
  const write = useApiMutation('updateShop', () => guard.finish(common('saved')));
  const save = handleSubmit(body => write.run({body}));

  const weight = typedMithqal.safeParse(watch('mithqalGrams')).data;
  const example =
    weight &&
    words('mithqalExample', {
      mithqal: figures.weight('10', 'mithqal'),
      grams: figures.weight(mithqalToGrams('10', weight), 'g'),
    });
  return (
    <Screen
      title={words('shopSettings')}
      subtitle={words('printedHint')}
      footer={<WriteButton title={common('save')} write={write} onPress={() => void save()} />}>
      <Card>
        <FormText control={control} name="name" label={common('name')} />
        <FormText {...PHONE_FIELD} control={control} name="phone" label={common('phone')} />
        <FormText optional control={control} name="address" label={common('address')} />
      </Card>
      <Card>
        <FormText
          latin
          keyboardType="decimal-pad"
          control={control}
          name="mithqalGrams"
          label={common('mithqalGrams')}
          hint={example}
        />
      </Card>
      <Section title={common('defaultPaper')}>
        <PaperChoice
          value={watch('defaultPaper') ?? defaultPaper}
          onChange={paper => setValue('defaultPaper', paper, {shouldDirty: true})}
        />
      </Section>
      {guard.sheet}
    </Screen>
  );
}
