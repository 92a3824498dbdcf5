import type {Activity, FieldValue} from './records';

/** Only these fields reach the activity log, so a password never can. */
const LOGGED = [
  'name',
  'code',
  'phone',
  'note',
  'archived',
  'email',
  'role',
  'active',
  'address',
  'mithqalGrams',
  'defaultPaper',
] as const;

type Subject = {name: string} & ({id: string} | {uid: string}) & Partial<Record<(typeof LOGGED)[number], FieldValue>>;

export type Deed = Pick<Activity, 'action' | 'subjectId' | 'subjectName' | 'changes'>;

/** What the log says of an action on a client, a staff member or the shop. */
export function deedOf(
  action: Activity['action'],
  subject: Subject,
  {before, after}: {before?: Subject; after?: Subject} = {},
): Deed {
  const changes = LOGGED.map(field => ({field, from: before?.[field] ?? null, to: after?.[field] ?? null}));
  return {
    action,
    subjectId: 'id' in subject ? subject.id : subject.uid,
    subjectName: subject.name,
    changes: changes.filter(({from, to}) => from !== to),
  };
}

/** Saving a form unchanged leaves no trace. */
export const worthLogging = ({action, changes}: Deed): boolean => changes.length > 0 || !action.endsWith('.changed');
