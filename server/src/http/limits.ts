import {hash} from 'node:crypto';

import {Refusal} from '@ayar/core/refusal';
import {RateLimiterPostgres} from 'rate-limiter-flexible';

import type {Database} from '../db/database';

/** Counts live in PostgreSQL, so they hold across server processes. */
const counter = (db: Database, keyPrefix: string, points: number, duration: number) =>
  new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration,
  });

const keyOf = (...parts: (string | undefined)[]) => hash('sha256', JSON.stringify(parts), 'base64url');

export function limitByAddress(db: Database, name: string, perMinute: number) {
  const requests = counter(db, name, perMinute, 60);
  return async (address: string | undefined): Promise<void> => {
    const {consumedPoints} = await requests.penalty(keyOf(address));
    if (consumedPoints > perMinute) throw new Refusal('too_many_requests');
  };
}

const WRONG_TRIES = 10;
const WAIT_SECONDS = 15 * 60;

/** Runs a password check, unless this account has had ten wrong tries from this address. */
export function limitGuesses(db: Database) {
  const wrongTries = counter(db, 'guess', WRONG_TRIES, WAIT_SECONDS);

  async function checkOpen(key: string) {
    if (((await wrongTries.get(key))?.consumedPoints ?? 0) >= WRONG_TRIES) throw new Refusal('too_many_attempts');
  }

  return async (email: string, address: string | undefined, check: () => Promise<boolean>): Promise<boolean> => {
    const key = keyOf(email, address);
    await checkOpen(key);
    // Guesses sent all at once pass that check together, so each is judged again once its outcome is known.
    if (await check()) {
      await checkOpen(key);
      await wrongTries.delete(key);
      return true;
    }
    const {consumedPoints} = await wrongTries.penalty(key);
    if (consumedPoints > WRONG_TRIES) throw new Refusal('too_many_attempts');
    if (consumedPoints === WRONG_TRIES) await wrongTries.block(key, WAIT_SECONDS);
    return false;
  };
}
