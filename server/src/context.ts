import type {Database} from './db/database';

export type Clock = () => Date;

/** What every part of the server works with. */
export interface Context {
  db: Database;
  clock: Clock;
  publicUrl: string;
}
