import {admit} from '@ayar/core/api/admit';
import type {PushMessage} from '@ayar/core/api/events';
import type {Staff} from '@ayar/core/api/records';
import {ROUTE_NAMES, type RouteName, routeOf} from '@ayar/core/api/routes';
import {attempt, found} from '@ayar/core/refusal';
import {dayOf, DEFAULT_TIME_ZONE} from '@ayar/core/text/calendar';
import {languageFromTag} from '@ayar/core/text/language';
import {match} from 'path-to-regexp';
import {v4 as uuid} from 'uuid';

import type {BackendReply, BackendRequest} from '@/api/backend';

import {type Handlers, openBooks, type Visit} from './books';
import {createPeople} from './people';
import {reads} from './reads';
import {writes} from './writes';

const MATCHERS = ROUTE_NAMES.map(name => ({name, matches: match(routeOf(name).path)}));

/** Ayar's API on plain objects. It holds no rule of its own: it calls `core`, as the real server does. */
export function createMemoryBackend(clock: () => Date = () => new Date()) {
  const people = createPeople(clock);
  const handlers: Handlers = {...people.handlers, ...reads, ...writes};
  const listeners = new Set<{staff: Staff; hear: (message: PushMessage) => void}>();

  function emit(reaches: (staff: Staff) => boolean, message: PushMessage) {
    for (const {staff, hear} of listeners) if (reaches(staff)) queueMicrotask(() => hear(message));
  }

  function visitOf(token: string): Visit {
    const {books, staff} = people.loginOf(token);
    const {shop, clients} = books;
    const now = clock().toISOString();
    const notify: Visit['notify'] = (staffId, notice) => emit(({uid}) => uid === staffId, {type: 'notice', notice});
    return {
      books,
      staff,
      shop,
      clients,
      token,
      now,
      today: dayOf(now, shop.timeZone),
      latestPrices: books.priceSets.at(-1) ?? null,
      notify,
    };
  }

  function answer<Name extends RouteName>(name: Name, raw: Parameters<typeof admit>[2], token: string): BackendReply {
    const {needs, changes, status = 200} = routeOf(name);
    const visit = needs && visitOf(token);
    const reply: unknown = handlers[name](admit(name, visit?.staff.role, raw), visit as Visit);
    if (changes) emit(({shopId}) => shopId === visit?.shop.id, {type: 'changed', topics: changes});
    return {status, body: reply && JSON.parse(JSON.stringify(reply))};
  }

  return {
    async send({method, path, headers, body}: BackendRequest): Promise<BackendReply> {
      const {pathname, searchParams} = new URL(path, 'memory://books');
      const token = headers.Authorization?.replace('Bearer ', '') ?? '';
      const {value, refusal} = attempt(() => {
        const {name, matches} = found(
          MATCHERS.find(route => routeOf(route.name).method === method && route.matches(pathname)),
        );
        const {params} = matches(pathname) || {};
        return answer(
          name,
          {
            params,
            query: Object.fromEntries(searchParams),
            body: body && JSON.parse(body),
            key: headers['Idempotency-Key'],
          },
          token,
        );
      });
      if (!refusal) return value;
      const language =
        languageFromTag(headers['Accept-Language']) ??
        attempt(() => people.loginOf(token)).value?.staff.language ??
        'en';
      return {status: refusal.status, body: {code: refusal.code, message: refusal.messageIn(language)}};
    },

    createShop({
      name,
      ownerName,
      ownerEmail,
      password,
    }: {
      name: string;
      ownerName: string;
      ownerEmail: string;
      password: string;
    }) {
      const books = openBooks({
        id: uuid(),
        name,
        phone: null,
        address: null,
        timeZone: DEFAULT_TIME_ZONE,
        mithqalGrams: '5',
        defaultPaper: '80mm',
        nextReceiptNo: 1,
      });
      people.addMember(
        {books, now: clock().toISOString()},
        {name: ownerName, email: ownerEmail, password, role: 'owner'},
      );
    },

    /** Hears what the holder of `token` may hear, until the returned function is called. */
    listen(token: string, hear: (message: PushMessage) => void): () => void {
      const listener = {staff: people.loginOf(token).staff, hear};
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type MemoryBackend = ReturnType<typeof createMemoryBackend>;
