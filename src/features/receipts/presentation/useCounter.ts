import type {Counter} from '@ayar/core/ledger/receipts';

import {useParties} from '@/features/clients/data/clients';
import {usePrices} from '@/features/prices/data/prices';
import {useAccount} from '@/store/session';

/** The books as this phone knows them, in the form that the rules in `core` judge a write against. */
export function useCounter(sides: Parameters<typeof useParties>[0] = {}): Counter {
  const {date, latest} = usePrices();
  return {...useAccount(), today: date, latestPrices: latest, clients: useParties(sides).parties};
}
