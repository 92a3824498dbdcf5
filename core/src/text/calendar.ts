import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** A calendar day in the shop's time zone: `2027-01-08`. Days sort as text. */
export type Day = string;
/** `2027-01` */
export type Month = string;
/** Both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

export const DEFAULT_TIME_ZONE = 'Asia/Baghdad';

const DAY_MS = 86_400_000;
const zones = new Map<string, {clock: Intl.DateTimeFormat; offsetAtMidnight: Map<number, number>}>();

function zoneOf(timeZone: string) {
  let zone = zones.get(timeZone);
  if (!zone) {
    const fields = {year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric'} as const;
    zone = {clock: new Intl.DateTimeFormat('en-US', {timeZone, hour12: false, ...fields}), offsetAtMidnight: new Map()};
    zones.set(timeZone, zone);
  }
  return zone;
}

// Time zone libraries ask Intl for `longOffset` or for parts, neither of which Hermes gives on every phone.
function measureOffsetMs(ms: number, clock: Intl.DateTimeFormat): number {
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = (clock.format(ms).match(/\d+/g) ?? []).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(ms / 60_000) * 60_000;
}

/** Intl is slow, so it is asked once per day, and per instant only on a day when the clocks change. */
function offsetMs(ms: number, timeZone: string): number {
  const {clock, offsetAtMidnight} = zoneOf(timeZone);
  const atMidnight = (day: number) => {
    const offset = offsetAtMidnight.get(day) ?? measureOffsetMs(day * DAY_MS, clock);
    offsetAtMidnight.set(day, offset);
    return offset;
  };
  const day = Math.floor(ms / DAY_MS);
  return atMidnight(day) === atMidnight(day + 1) ? atMidnight(day) : measureOffsetMs(ms, clock);
}

/** What a clock on the shop's wall shows: `2027-01-08T10:42:07`. */
export function wallClock(instant: Date | string | number, timeZone: string): string {
  const ms = new Date(instant).getTime();
  return new Date(ms + offsetMs(ms, timeZone)).toISOString().slice(0, 19);
}

export const dayOf = (instant: Date | string | number, timeZone: string): Day =>
  wallClock(instant, timeZone).slice(0, 10);

export function isTimeZone(timeZone: string): boolean {
  try {
    zoneOf(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** A day as the device's own midnight, and back: the form that date-fns and date pickers work in. */
export const dayToDate = (day: Day): Date => parseISO(day);
export const dateToDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

export const shiftDay = (day: Day, days: number): Day => dateToDay(addDays(dayToDate(day), days));

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(dateToDay(addMonths(dayToDate(`${month}-01`), months)));

export const periodOfMonth = (month: Month): Period => ({
  from: `${month}-01`,
  to: dateToDay(lastDayOfMonth(dayToDate(`${month}-01`))),
});

export const daysOf = ({from, to}: Period): Day[] =>
  eachDayOfInterval({start: dayToDate(from), end: dayToDate(to)}).map(dateToDay);
