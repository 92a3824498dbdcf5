import type {Account} from '@ayar/core/api/records';

import type {Services} from '@/services';
import type {Storage} from '@/services/storage';

type Device = Pick<Services, 'storage' | 'keychain' | 'files'>;

/** One staff member's copy of the books, for reading while the server is away. */
export interface OfflineCopy {
  /** A missing or damaged value reads as undefined. */
  read<Value>(name: string): Promise<Value | undefined>;
  /** False if the value could not be stored. */
  write(name: string, value: unknown): Promise<boolean>;
  remove(names: string[]): Promise<void>;
  namesStarting(prefix: string): Promise<string[]>;
}

export interface Holder {
  account: Account;
  lastContactAt: number;
}

const PREFIX = 'copy.';
const HOLDER = 'holder';
/** Raise this when the shape of anything in the copy changes: older values then read as missing and are fetched again. */
const FORMAT = 1;
const DAY_MS = 86_400_000;

let queue: Promise<unknown> = Promise.resolve();
let generation = 0;

/** Storage calls run one at a time, so no write that was under way can land after a wipe. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
  const result = queue.then(task).catch(() => undefined);
  queue = result;
  return result;
}

const sealOf = (json: string) => `${FORMAT}/${json.length}|`;

function copyIn(storage: Storage): OfflineCopy {
  const opened = generation;
  const whileOpen = <Result>(task: () => Promise<Result>) =>
    inTurn(async () => (opened === generation ? task() : undefined));
  return {
    read: name =>
      whileOpen(async () => {
        const stored = (await storage.getItem(PREFIX + name)) ?? '';
        const json = stored.slice(stored.indexOf('|') + 1);
        return stored.startsWith(sealOf(json)) ? JSON.parse(json) : undefined;
      }),
    write: (name, value) =>
      whileOpen(async () => {
        const json = JSON.stringify(value);
        await storage.setItem(PREFIX + name, sealOf(json) + json);
        return true;
      }).then(Boolean),
    remove: names => whileOpen(() => storage.removeMany(names.map(name => PREFIX + name))),
    async namesStarting(prefix) {
      const keys = (await whileOpen(() => storage.getAllKeys())) ?? [];
      return keys.filter(key => key.startsWith(PREFIX + prefix)).map(key => key.slice(PREFIX.length));
    },
  };
}

async function emptyCopy({storage, files}: Device): Promise<void> {
  generation += 1;
  await Promise.all([
    inTurn(async () => storage.removeMany((await storage.getAllKeys()).filter(key => key.startsWith(PREFIX)))),
    inTurn(() => files.removeAll()),
  ]);
}

/** Removes the copy, the files made from the books, and the means to open them. */
export async function wipeCopy(device: Device): Promise<void> {
  await Promise.all([inTurn(() => device.keychain.clear()), emptyCopy(device)]);
}

/** A copy lasts seven days for an owner and two for other staff. Setting the phone's clock back does not stretch that. */
export function hasExpired({account, lastContactAt}: Holder, now: number): boolean {
  const age = now - lastContactAt;
  return age > (account.staff.role === 'owner' ? 7 : 2) * DAY_MS || age < -DAY_MS / 24;
}

/** Whose copy is on this phone. An expired one is wiped on sight. */
export async function holderOfCopy(device: Device): Promise<Holder | undefined> {
  const holder = await copyIn(device.storage).read<Holder>(HOLDER);
  if (!holder || !hasExpired(holder, Date.now())) return holder;
  await wipeCopy(device);
  return undefined;
}

export const noteHolder = (copy: OfflineCopy, holder: Holder): Promise<boolean> => copy.write(HOLDER, holder);

/** Opens the copy for a staff member. One that was made for anyone else, or for another role, is emptied first. */
export async function openCopy(device: Device, holder: Holder): Promise<OfflineCopy> {
  const last = (await copyIn(device.storage).read<Holder>(HOLDER))?.account.staff;
  const {uid, role} = holder.account.staff;
  if (last?.uid !== uid || last.role !== role) await emptyCopy(device);
  generation += 1;
  const copy = copyIn(device.storage);
  await noteHolder(copy, holder);
  return copy;
}
