import 'intl-pluralrules';

import {type Language, LANGUAGES, languageTag, type Phrase, type Values} from '@ayar/core/text/language';
import {createInstance} from 'i18next';
import {useTranslation} from 'react-i18next';

import {usePreferences} from '@/store/preferences';

/** A text that depends on `count`. Arabic has six forms; in Sorani a noun stays singular after any number. */
interface Counted {
  en: Record<'one' | 'other', string>;
  ar: Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;
  ku: string;
}

export type Translate<Key extends string> = (key: Key, values?: Values) => string;

export const i18n = createInstance();

void i18n.init({
  lng: languageTag(usePreferences.getState().language),
  fallbackLng: false,
  resources: {},
  initAsync: false,
  interpolation: {escapeValue: false},
});

usePreferences.subscribe(({language}, before) => {
  if (language !== before.language) void i18n.changeLanguage(languageTag(language));
});

/**
 * Registers a feature's texts, which stand side by side in all three languages, and returns the hook that reads them.
 * Its `in` gives them in any language, for paper and files.
 */
export function defineWords<Key extends string>(namespace: string, table: Record<Key, Phrase | Counted>) {
  for (const language of LANGUAGES) {
    const entries = Object.entries<Phrase | Counted>(table).flatMap(([key, {[language]: text}]) =>
      typeof text === 'string'
        ? [[key, text]]
        : Object.entries(text).map(([form, plural]) => [`${key}_${form}`, plural]),
    );
    i18n.addResourceBundle(languageTag(language), namespace, Object.fromEntries(entries));
  }
  const useWords = () => useTranslation(namespace, {i18n}).t as Translate<Key>;
  return Object.assign(useWords, {
    in: (language: Language) => i18n.getFixedT(languageTag(language), namespace) as Translate<Key>,
  });
}
