import {admit} from '@ayar/core/api/admit';
import type {Topic} from '@ayar/core/api/events';
import {type Parsed, type Reply, type RouteName, routeOf} from '@ayar/core/api/routes';
import {Refusal} from '@ayar/core/refusal';
import type {Express, Request, Response} from 'express';

import {type Caller, type Parties, readCaller} from '../auth/caller';
import {hashToken} from '../auth/sessions';
import type {Context} from '../context';

type Call<Name extends RouteName> = Parsed<Name> & {request: Request; response: Response};
type Handler<Name extends RouteName, Extra = object> = (call: Call<Name> & Extra) => Reply<Name> | Promise<Reply<Name>>;

const VERBS = {GET: 'get', POST: 'post', PATCH: 'patch', DELETE: 'delete'} as const;

const rawOf = (request: Request) => ({
  params: request.params,
  query: request.query,
  body: request.body as unknown,
  key: request.get('Idempotency-Key'),
});

/** Mounts handlers by the route table's names, so that no route can skip its session, role or input check. */
export function createApi(
  app: Express,
  {db, clock}: Context,
  announce: (shopId: string, topics: readonly Topic[]) => void,
) {
  function mount(name: RouteName, answer: (request: Request, response: Response) => unknown) {
    const {method, path, status = 200} = routeOf(name);
    app[VERBS[method]](path, async (request, response) => {
      const reply = await answer(request, response);
      if (!response.headersSent) response.status(status).json(reply);
    });
  }

  return {
    /** A route that needs no sign-in. */
    open<Name extends 'health' | 'signIn'>(name: Name, handler: Handler<Name>) {
      mount(name, (request, response) => handler({...admit(name, undefined, rawOf(request)), request, response}));
    },

    /** `partiesOf` names clients to read along with the session, which saves a round trip. */
    handle<Name extends RouteName>(
      name: Name,
      handler: Handler<Name, {caller: Caller}>,
      partiesOf?: (body: unknown) => Parties | undefined,
    ) {
      const {changes} = routeOf(name);
      mount(name, async (request, response) => {
        const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        if (!token) throw new Refusal('session_expired');
        const caller = await readCaller(db, clock, hashToken(token), partiesOf?.(request.body));
        Object.assign(response.locals, {
          language: caller.staff.language,
          shopId: caller.shop.id,
          uid: caller.staff.uid,
        });
        const reply = await handler(
          Object.assign(admit(name, caller.staff.role, rawOf(request)), {request, response}, {caller}),
        );
        if (changes) announce(caller.shop.id, changes);
        return reply;
      });
    },
  };
}

export type Api = ReturnType<typeof createApi>;
