import type {Paper} from '@ayar/core/api/records';
import {type Language, LANGUAGE_NAMES, LANGUAGES} from '@ayar/core/text/language';
import {useMutation} from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {View} from 'react-native';

import {PaperChoice} from '@/components/form';
import {Button, ChipButton, ChoiceSheet, Failure, Spread, Text} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useServices} from '@/services';
import {usePreferences} from '@/store/preferences';
import {useAccount} from '@/store/session';

import {makePdf, type PaperDocument} from '../domain/document';
import {useWords} from '../words';

const usePaperLanguage = () => usePreferences(state => state.paperLanguage ?? state.language);

/** Print and Share PDF. `compose` is given the language from the print defaults. */
export function PaperButtons({
  fileName,
  compose,
}: {
  fileName: string;
  compose(language: Language): PaperDocument | Promise<PaperDocument>;
}) {
  const words = useWords();
  const language = usePaperLanguage();
  const {pdf, printer, shareSheet} = useServices();
  const job = useMutation({
    async mutationFn(action: 'print' | 'share') {
      const file = await makePdf(pdf, await compose(language), fileName);
      await (action === 'print' ? printer.print(file) : shareSheet.share(file));
    },
  });
  const stateOf = (action: 'print' | 'share') => ({
    busy: job.isPending && job.variables === action,
    disabled: job.isPending && job.variables !== action,
    onPress: () => job.mutate(action),
  });

  return (
    <>
      <Failure error={job.error} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button icon={Printer} title={words('print')} className="min-w-[40%] grow" {...stateOf('print')} />
        <Button
          variant="secondary"
          icon={Share2}
          title={words('sharePdf')}
          className="min-w-[40%] grow"
          {...stateOf('share')}
        />
      </View>
    </>
  );
}

/** The same, with a choice of paper and language for this one copy. */
export function PaperPanel({
  fileName,
  compose,
}: {
  fileName: string;
  compose(paper: Paper, language: Language): PaperDocument;
}) {
  const words = useWords();
  const common = useCommonWords();
  const {shop} = useAccount();
  const [paper, setPaper] = useState(usePreferences.getState().paper ?? shop.defaultPaper);
  const [language, setLanguage] = useState(usePaperLanguage());
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Spread className="px-0.5">
        <Text variant="label">{common('paper')}</Text>
        <ChipButton icon={Languages} title={LANGUAGE_NAMES[language]} onPress={() => setChoosing(true)} />
      </Spread>
      <PaperChoice value={paper} onChange={setPaper} />
      <PaperButtons fileName={fileName} compose={() => compose(paper, language)} />
      {choosing && (
        <ChoiceSheet
          title={words('paperLanguage')}
          options={LANGUAGES}
          value={language}
          rowOf={option => ({title: LANGUAGE_NAMES[option]})}
          onPick={setLanguage}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
