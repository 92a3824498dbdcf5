import {type Input, type Reply, type RouteName, routeOf} from '@ayar/core/api/routes';
import type {RefusalCode} from '@ayar/core/refusal';
import {type Language, languageTag} from '@ayar/core/text/language';

import type {Backend, BackendReply, BackendRequest} from './backend';

/** The server answered no, and so changed nothing. Its message is ready to show. */
export class Refused extends Error {
  readonly code: RefusalCode;
  readonly status: number;

  constructor(code: RefusalCode, message: string, status: number) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

/** No answer came from the books, so a write may or may not have landed. */
export class Unreachable extends Error {}

export interface Sender {
  token?: string;
  language?: Language;
}

type Fields = Record<string, string | number | undefined>;

export type InputArgument<Name extends RouteName> =
  object extends Input<Name> ? [input?: Input<Name>] : [input: Input<Name>];

export type Call = <Name extends RouteName>(name: Name, ...input: InputArgument<Name>) => Promise<Reply<Name>>;

export function requestFor(name: RouteName, input: unknown, {token, language}: Sender): BackendRequest {
  const {
    params = {},
    query = {},
    body,
    key,
  } = (input ?? {}) as {params?: Fields; query?: Fields; body?: unknown; key?: string};
  const {method, path} = routeOf(name);
  const search = Object.entries(query).flatMap(([field, value]) =>
    value === undefined ? [] : `${field}=${encodeURIComponent(value)}`,
  );
  return {
    method,
    path:
      path.replace(/:(\w+)/g, (_, field: string) => encodeURIComponent(params[field] ?? '')) +
      (search.length ? `?${search.join('&')}` : ''),
    headers: {
      ...(token && {Authorization: `Bearer ${token}`}),
      ...(language && {'Accept-Language': languageTag(language)}),
      ...(key && {'Idempotency-Key': key}),
      ...(body !== undefined && {'Content-Type': 'application/json'}),
    },
    body: JSON.stringify(body),
  };
}

/** A proxy's error page, or a server without its database, is no answer from the books. */
export function failureOf({status, body}: BackendReply): Refused | Unreachable {
  const {code, message} = (body ?? {}) as {code?: RefusalCode; message?: string};
  return code && message && code !== 'database_away'
    ? new Refused(code, message, status)
    : new Unreachable(`HTTP ${status}`);
}

/** Calls routes by their names in the route table. */
export const clientFor =
  (backend: Backend, sender: Sender): Call =>
  async <Name extends RouteName>(name: Name, ...[input]: InputArgument<Name>) => {
    const reply = await backend.send(requestFor(name, input, sender)).catch((error: unknown) => {
      throw new Unreachable(String(error));
    });
    if (reply.status >= 300) throw failureOf(reply);
    return reply.body as Reply<Name>;
  };
