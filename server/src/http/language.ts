import {type Language, languageFromTag} from '@ayar/core/text/language';
import type {Request} from 'express';

/** The first of our languages that Accept-Language names. A bare `*` names none. */
export const askedLanguage = (request: Request): Language | undefined =>
  request
    .acceptsLanguages()
    .map(tag => languageFromTag(tag.toLowerCase().split('-')[0]))
    .find(Boolean);
