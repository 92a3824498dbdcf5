import {datesIn} from '@ayar/core/text/dates';
import {type Figures, figuresIn} from '@ayar/core/text/figures';
import {directionOf} from '@ayar/core/text/language';
import {useMemo} from 'react';

import {useLanguage} from '@/store/preferences';
import {useAccount} from '@/store/session';

export const useDirection = () => directionOf(useLanguage());

export const useFigures = (): Figures => figuresIn(useLanguage());

export function useDates() {
  const language = useLanguage();
  const {timeZone} = useAccount().shop;
  return useMemo(() => datesIn(language, timeZone), [language, timeZone]);
}

/** Stands where there is no figure to show, which is not the same as zero. */
export const NO_FIGURE = '—';
