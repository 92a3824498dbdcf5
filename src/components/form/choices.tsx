import {type Paper, PAPERS} from '@ayar/core/api/records';
import {LANGUAGE_NAMES, LANGUAGES} from '@ayar/core/text/language';

import {Segmented} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {prefer, useLanguage} from '@/store/preferences';

export function LanguageChoice() {
  return (
    <Segmented
      label={useCommonWords()('language')}
      options={LANGUAGES}
      value={useLanguage()}
      nameOf={language => LANGUAGE_NAMES[language]}
      onChange={language => prefer({language, languageUnsaved: true})}
    />
  );
}

export function usePaperName(): (paper: Paper) => string {
  const common = useCommonWords();
  return paper => (paper === '80mm' ? common('roll') : paper);
}

export function PaperChoice(choice: {value: Paper; onChange(paper: Paper): void}) {
  return <Segmented label={useCommonWords()('paper')} options={PAPERS} nameOf={usePaperName()} {...choice} />;
}
