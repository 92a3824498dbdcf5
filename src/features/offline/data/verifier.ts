import {pbkdf2Async} from '@noble/hashes/pbkdf2';
import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {v4 as uuid} from 'uuid';

import type {Keychain} from '@/services/storage';

interface Verifier {
  uid: string;
  salt: string;
  hash: string;
  wrongTries: number;
}

const TRIES = 5;
/** As many as a phone without a JIT can spare. The keychain and the limit on tries are the main guards. */
const ROUNDS = 2_000;

const hashOf = async (password: string, salt: string) =>
  bytesToHex(await pbkdf2Async(sha256, password, salt, {c: ROUNDS}));

async function verifierOf(keychain: Keychain, uid: string): Promise<Verifier | undefined> {
  const verifier = await keychain
    .read()
    .then(stored => JSON.parse(stored ?? '') as Verifier)
    .catch(() => undefined);
  return verifier?.uid === uid ? verifier : undefined;
}

/** Without a keychain the app still works; only the copy cannot be opened after a restart. */
export async function keepVerifier(keychain: Keychain, uid: string, password: string): Promise<void> {
  const salt = uuid();
  await keychain
    .write(JSON.stringify({uid, salt, hash: await hashOf(password, salt), wrongTries: 0} satisfies Verifier))
    .catch(() => undefined);
}

export async function matchesVerifier(keychain: Keychain, uid: string, password: string): Promise<boolean> {
  const verifier = await verifierOf(keychain, uid);
  return verifier !== undefined && verifier.hash === (await hashOf(password, verifier.salt));
}

/** Spends one of the five tries. It is counted first, so that closing the app in mid-check does not give it back. */
export async function tryPassword(
  keychain: Keychain,
  uid: string,
  password: string,
): Promise<{right: boolean; triesLeft: number} | undefined> {
  const verifier = await verifierOf(keychain, uid);
  if (!verifier) return undefined;
  const wrongTries = verifier.wrongTries + 1;
  await keychain.write(JSON.stringify({...verifier, wrongTries}));
  const right = wrongTries <= TRIES && verifier.hash === (await hashOf(password, verifier.salt));
  if (right) await keychain.write(JSON.stringify({...verifier, wrongTries: 0}));
  return {right, triesLeft: Math.max(TRIES - wrongTries, 0)};
}
