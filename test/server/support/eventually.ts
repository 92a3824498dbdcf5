import {setTimeout as sleep} from 'node:timers/promises';

const PATIENCE_MS = 20_000;

/** Repeats `check` until it stops throwing, and gives its result. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await check();
    } catch {
      await sleep(20);
    }
  }
  return check();
}
