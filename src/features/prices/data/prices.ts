import {dayOf} from '@ayar/core/text/calendar';

import {useApiQuery} from '@/api/queries';
import {useOnline} from '@/store/connection';
import {useAccount} from '@/store/session';

/** Nothing is written when the day turns, so no hint would tell of it. */
const DAY_CHECK_MS = 60_000;

/** The shop's date, by the server's clock, and its prices. Offline, nothing can vouch that a set is today's. */
export function usePrices() {
  const {shop} = useAccount();
  const online = useOnline();
  const query = useApiQuery('getTodaysPrices', {}, {refetchInterval: DAY_CHECK_MS});
  const {data} = query;
  return {
    query,
    date: data?.date ?? dayOf(Date.now(), shop.timeZone),
    today: online ? (data?.today ?? null) : null,
    latest: data?.latest ?? null,
    missingToday: online && data?.today === null,
  };
}
