import type * as z from 'zod';

import {Refusal} from '../refusal';
import {can, type Role} from '../roles';
import {fieldTerm} from '../text/terms';
import {causeOf, id} from './fields';
import {type Parsed, type RouteName, routeOf} from './routes';

export interface RawRequest {
  params: unknown;
  query: unknown;
  body: unknown;
  key: string | undefined;
}

/** Parses input, or refuses it naming the first bad field and the cause. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown, name?: string): z.output<Schema> {
  const {data, error} = schema.safeParse(input, {reportInput: true});
  const issue = error?.issues[0];
  if (!issue) return data as z.output<Schema>;
  const cause = causeOf(issue);
  const field = issue.path.filter(step => typeof step === 'string').pop() ?? name;
  if (!field && issue.code === 'custom') throw cause;
  throw new Refusal('invalid_field', ({language}) => ({
    field: fieldTerm(field ?? 'body', language),
    cause: cause.messageIn(language),
  }));
}

/** Checks a request against its route: the caller's role first, then each part of the input. */
export function admit<Name extends RouteName>(name: Name, role: Role | undefined, raw: RawRequest): Parsed<Name> {
  const route = routeOf(name);
  if (route.needs && !(role && can(role, route.needs))) throw new Refusal('forbidden');
  const params = route.params?.safeParse(raw.params);
  if (params?.error) throw new Refusal('not_found');
  const keyed = route.key === 'required' || (route.key === 'optional' && raw.key !== undefined);
  return {
    params: params?.data,
    query: route.query && parseInput(route.query, raw.query),
    body: route.body && parseInput(route.body, raw.body),
    key: keyed ? parseInput(id, raw.key, 'Idempotency-Key') : undefined,
  } as unknown as Parsed<Name>;
}

/** One spelling of a parsed request, in which an absent field and an empty one are the same. */
export const canonicalRequest = (name: RouteName, body: unknown): string =>
  JSON.stringify([name, body], (_, value: unknown) => value ?? undefined);

/** What an idempotency key has been used for. A settled key that saved nothing has neither field. */
export interface KeyUse {
  fingerprint: string | null;
  recordId: string | null;
}

/** The record that a repeated request gets back. */
export function replayOf(use: KeyUse, fingerprint: string): string {
  if (!use.recordId) throw new Refusal('key_cancelled');
  if (use.fingerprint !== fingerprint) throw new Refusal('idempotency_mismatch');
  return use.recordId;
}
