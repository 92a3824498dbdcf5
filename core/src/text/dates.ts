import {lightFormat} from 'date-fns/lightFormat';

import {type Day, dayOf, dayToDate, type Month, wallClock} from './calendar';
import {figuresIn} from './figures';
import type {Language} from './language';
import {MONTH_NAMES, WEEKDAY_NAMES} from './terms';

/** Writes dates day first, in the shop's time zone, with Iraq's month names. */
export function datesIn(language: Language, timeZone: string) {
  const {ltr} = figuresIn(language);
  // Sorani joins a day to its month, and a month to its year, with ی.
  const of = language === 'ku' ? 'ی ' : ' ';
  const numeric = (day: Day) => lightFormat(dayToDate(day), 'dd/MM/yyyy');
  const clock = (instant: string) => wallClock(instant, timeZone).slice(11, 16);
  const monthName = (month: Month) => MONTH_NAMES[language][Number(month.slice(5, 7)) - 1] ?? '';
  const month = (value: Month) => monthName(value) + of + value.slice(0, 4);

  return {
    monthName,
    month,
    day: (day: Day) => ltr(numeric(day)),
    longDay: (day: Day) => `${Number(day.slice(8))}${of}${month(day)}`,
    weekday: (day: Day) => WEEKDAY_NAMES[language][dayToDate(day).getDay()] ?? '',
    time: (instant: string) => ltr(clock(instant)),
    dateTime: (instant: string) => ltr(`${numeric(dayOf(instant, timeZone))} ${clock(instant)}`),
  };
}
