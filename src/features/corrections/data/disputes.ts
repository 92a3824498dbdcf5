import type {Disputes} from '@ayar/core/api/records';

import {useApiQuery} from '@/api/queries';

const UNKNOWN = {items: [], toDecide: 0};

export const useDisputes = (): Omit<Disputes, 'otherApprovers'> & Partial<Disputes> =>
  useApiQuery('getDisputes', {}).data ?? UNKNOWN;
