import type {Client, Receipt} from '@ayar/core/api/records';
import type {Code} from '@ayar/core/codes';
import {useQueryClient} from '@tanstack/react-query';

import {useCall} from '@/api/call';
import {Unreachable} from '@/api/client';
import {useDirectory} from '@/features/clients/data/clients';
import {findSeenReceipt} from '@/features/receipts/data/receipts';
import {useOnline} from '@/store/connection';

export interface Found {
  client?: Client;
  receipt?: Receipt;
}

/** Finds what a code stands for in this shop. Offline, finding nothing proves nothing, so that is a failure instead. */
export function useLookUp(): (code: Code, wanted: {receipts: boolean}) => Promise<Found> {
  const call = useCall();
  const queryClient = useQueryClient();
  const online = useOnline();
  const {directory, sync} = useDirectory();

  async function clientOf(code: Code) {
    if (code.kind === 'token') return undefined;
    const listed = () =>
      code.kind === 'card'
        ? directory.get(code.clientId)
        : directory.sorted().find(({client}) => client.code === String(code.number))?.client;
    if (online && !listed()) await sync();
    return listed();
  }

  async function receiptOf(code: Code) {
    if (code.kind === 'card') return undefined;
    const query = code.kind === 'token' ? {token: code.token} : {number: code.number};
    if (online) return (await call('listReceipts', {query})).items[0];
    return findSeenReceipt(queryClient, seen => seen.verifyToken === query.token || seen.number === query.number);
  }

  return async (code, wanted) => {
    const [client, receipt] = await Promise.all([clientOf(code), wanted.receipts ? receiptOf(code) : undefined]);
    if (!online && !client && !receipt) throw new Unreachable('Offline');
    return {client, receipt};
  };
}
