import {Refusal} from '@ayar/core/refusal';

import {driverError} from './db/database';

function describe(error: unknown): string {
  if (error instanceof Refusal) return error.messageIn('en');
  if (error instanceof AggregateError) return error.errors.map(describe).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describe(error.cause)}` : error.message;
}

/** Ends a command with its reason in plain words. */
export function fail(error: unknown): never {
  process.stderr.write(`${describe(driverError(error))}\n`);
  process.exit(1);
}
