export const LANGUAGES = ['ku', 'ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in all three languages, so that a missing translation is a type error. */
export type Phrase = Record<Language, string>;
export type Values = Record<string, string | number>;

export const LANGUAGE_NAMES: Phrase = {ku: 'کوردی', ar: 'العربية', en: 'English'};

/** Software reads `ku` as Kurmanji, in Latin letters; Sorani's tag is `ckb`. */
export const languageTag = (language: Language): string => (language === 'ku' ? 'ckb' : language);

export const directionOf = (language: Language): 'ltr' | 'rtl' => (language === 'en' ? 'ltr' : 'rtl');

export function languageFromTag(tag: unknown): Language | undefined {
  return LANGUAGES.find(language => language === tag || languageTag(language) === tag);
}

export const fill = (template: string, values: Values): string =>
  template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
