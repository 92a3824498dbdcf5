import {randomBytes} from 'node:crypto';

import {hash, verify} from '@node-rs/argon2';

/** Argon2id at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

let decoy: Promise<string> | undefined;

/** Takes as long for an account that does not exist, so that timing does not tell which ones do. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  decoy ??= hash(randomBytes(16));
  return (await verify(passwordHash ?? (await decoy), password)) && passwordHash !== undefined;
}
