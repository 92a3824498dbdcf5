import type {Client, Paper, Shop} from '@ayar/core/api/records';
import {cardCode} from '@ayar/core/codes';
import {figuresIn} from '@ayar/core/text/figures';
import type {Language} from '@ayar/core/text/language';

import {useCommonWords} from '@/i18n/common';

import {useWords} from '../words';
import type {PaperDocument} from './document';
import {group, letterhead, qr, slip, text} from './slip';

export function cardPaper(shop: Shop, {id, name, code}: Client, paper: Paper, language: Language): PaperDocument {
  const [words, common] = [useWords.in(language), useCommonWords.in(language)];
  return slip(
    {paper, language, title: common('card')},
    letterhead(shop, language),
    group(
      'ruled centred',
      text(common('card')),
      text(figuresIn(language).name(name), 'large'),
      qr(cardCode(id)),
      text(`${common('code')} ${code}`, 'large'),
      text(words('showAtCounter')),
    ),
  );
}
