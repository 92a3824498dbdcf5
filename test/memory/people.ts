import {deedOf} from '@ayar/core/api/activity';
import type {Staff} from '@ayar/core/api/records';
import type {Parsed} from '@ayar/core/api/routes';
import {LIMITS} from '@ayar/core/limits';
import {found, Refusal} from '@ayar/core/refusal';
import {checkOwnerRemains} from '@ayar/core/roles';
import {v4 as uuid} from 'uuid';

import {type Books, type Handlers, log, paged, type Visit} from './books';

interface Login {
  books: Books;
  staff: Staff;
  password: string;
}

/** Accounts and sessions, which span all shops. */
export function createPeople(clock: () => Date) {
  const logins = new Map<string, Login>();
  const sessions = new Map<string, {login: Login; expiresAt: number; revoked: boolean}>();

  function addMember(by: Parameters<typeof log>[0], {password, ...details}: Parsed<'addStaff'>['body']): Staff {
    const {books} = by;
    if (logins.has(details.email)) throw new Refusal('email_taken');
    const staff = {uid: uuid(), shopId: books.shop.id, active: true, language: by.staff?.language ?? 'en', ...details};
    books.team.push(staff);
    logins.set(staff.email, {books, staff, password});
    log(by, deedOf('staff.created', staff, {after: staff}));
    return staff;
  }

  function revoke(member: Staff, exceptToken?: string) {
    for (const [token, session] of sessions)
      session.revoked ||= session.login.staff === member && token !== exceptToken;
  }

  const memberOf = ({books}: Visit, uid: string) => found(books.team.find(member => member.uid === uid));

  function changeMember(
    visit: Visit,
    member: Staff,
    {password, ...changes}: Partial<Staff> & {password?: string},
  ): Staff {
    const before = {...member};
    checkOwnerRemains(visit.books.team.map(other => (other === member ? {...member, ...changes} : other)));
    Object.assign(member, changes);
    log(visit, deedOf('staff.changed', member, {before, after: member}));
    if (password) {
      found(logins.get(member.email)).password = password;
      log(visit, deedOf('staff.passwordChanged', member));
    }
    if (password || !member.active) revoke(member, member.active ? visit.token : undefined);
    return member;
  }

  function loginOf(token: string): Login {
    const session = sessions.get(token);
    if (session?.revoked) throw new Refusal('session_revoked');
    if (!session || session.expiresAt <= clock().getTime()) throw new Refusal('session_expired');
    return session.login;
  }

  const handlers = {
    signIn({body}) {
      const login = logins.get(body.email);
      if (!login?.staff.active || login.password !== body.password) throw new Refusal('bad_credentials');
      const token = uuid();
      sessions.set(token, {login, expiresAt: clock().getTime() + LIMITS.sessionHours * 3_600_000, revoked: false});
      return {token, staff: login.staff, shop: login.books.shop};
    },
    signOut(_, {token}) {
      found(sessions.get(token)).revoked = true;
    },
    getMe: (_, {staff, shop}) => ({staff, shop}),
    updateMe({body: {currentPassword, ...changes}}, visit) {
      if (changes.password && loginOf(visit.token).password !== currentPassword) throw new Refusal('wrong_password');
      return changeMember(visit, visit.staff, changes);
    },
    registerDevice: ({body}, {staff, now}) => ({uid: staff.uid, platform: body.platform, registeredAt: now}),
    listStaff: ({query}, {books}) => paged(books.team, query, 'oldest'),
    addStaff: ({body}, visit) => addMember(visit, body),
    updateStaff: ({params, body}, visit) => changeMember(visit, memberOf(visit, params.uid), body),
    signOutStaff({params}, visit) {
      revoke(memberOf(visit, params.uid), visit.token);
      log(visit, deedOf('staff.signedOut', memberOf(visit, params.uid)));
    },
  } satisfies Partial<Handlers>;

  return {addMember, loginOf, handlers};
}
