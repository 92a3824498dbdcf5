import {clientFor} from '../../src/api/client';
import {contract, refusal} from '../support/backends';
import {PASSWORD} from '../support/shop';

const notFound = refusal('bad_credentials', 401, /^Account not found or disabled$/);
const revoked = refusal('session_revoked', 401);

contract(world => {
  let shop, dana;
  beforeEach(async () => {
    shop = world.shop;
    dana = await shop.hire('cashier', 'Dana');
  });
  const change = (member, body) => shop.owner('updateStaff', {params: member.staff, body});

  test('an email signs in whatever its case and spaces', async () => {
    expect((await shop.signIn(` ${dana.staff.email.toUpperCase()}\u200f `)).staff).toEqual(dana.staff);
  });

  test('an unknown account, a wrong password and a disabled account get the same answer', async () => {
    await expect(shop.signIn('nobody@shop.example')).rejects.toEqual(notFound);
    await expect(shop.signIn(dana.staff.email, 'no')).rejects.toEqual(notFound);
    await change(dana, {active: false});
    await expect(shop.signIn(dana.staff.email)).rejects.toEqual(notFound);
  });

  test('a session lasts 16 hours', async () => {
    world.now = '2027-01-08T21:59:59Z';
    expect((await dana('getMe')).staff).toEqual(dana.staff);
    world.now = '2027-01-08T22:00:00Z';
    await expect(dana('getMe')).rejects.toEqual(refusal('session_expired', 401));
  });

  test.each([
    ['signing out', () => dana('signOut')],
    ['being signed out everywhere', () => shop.owner('signOutStaff', {params: dana.staff})],
    ['a password reset', () => change(dana, {password: 'another password'})],
    [
      'being disabled, even if enabled again',
      () => change(dana, {active: false}).then(() => change(dana, {active: true})),
    ],
  ])('a session ends on %s', async (_, end) => {
    await end();
    await expect(dana('getMe')).rejects.toEqual(revoked);
  });

  test('a new role takes effect on the next request', async () => {
    await change(dana, {role: 'accountant'});
    await expect(dana('addClient', {body: {name: 'A'}})).rejects.toEqual(refusal('forbidden', 403));
  });

  test("one's own new password needs the current one, ends the other sessions, and is never logged", async () => {
    const otherPhone = await shop.signIn(dana.staff.email);
    await expect(dana('updateMe', {body: {password: 'another password'}})).rejects.toEqual(refusal('wrong_password'));
    await dana('updateMe', {body: {password: 'another password', currentPassword: PASSWORD}});
    await expect(otherPhone('getMe')).rejects.toEqual(revoked);
    expect((await dana('getMe')).staff).toEqual((await shop.signIn(dana.staff.email, 'another password')).staff);
    expect((await shop.owner('listActivity', {query: {limit: 1}})).items).toMatchObject([
      {action: 'staff.passwordChanged', changes: []},
    ]);
  });

  test('a shop keeps one active owner', async () => {
    await expect(change(shop.owner, {active: false})).rejects.toEqual(refusal('last_owner'));
    await expect(change(shop.owner, {role: 'manager'})).rejects.toEqual(refusal('last_owner'));
    await change(dana, {role: 'owner'});
    const demotions = [
      change(shop.owner, {role: 'cashier'}),
      dana('updateStaff', {params: dana.staff, body: {role: 'cashier'}}),
    ];
    expect((await Promise.allSettled(demotions)).map(result => result.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('an email is unique across shops', async () => {
    const body = {name: 'Twin', email: dana.staff.email.toUpperCase(), password: PASSWORD, role: 'cashier'};
    await expect((await world.openShop()).owner('addStaff', {body})).rejects.toEqual(refusal('email_taken'));
  });

  test("a refusal speaks the language asked for, or else the staff member's", async () => {
    await dana('updateMe', {body: {language: 'ar'}});
    await expect(dana('getVault')).rejects.toEqual(refusal('forbidden', 403, /دورك/));
    await expect(clientFor(world.backend, {token: dana.token, language: 'ku'})('getVault')).rejects.toEqual(
      refusal('forbidden', 403, /ڕۆڵەکەت/),
    );
  });

  test('a mithqal is 1 to 10 grams', async () => {
    for (const mithqalGrams of ['0.9999', '10.0001', '4.60831']) {
      await expect(shop.owner('updateShop', {body: {mithqalGrams}})).rejects.toEqual(
        refusal('invalid_field', 422, /^Grams per mithqal/),
      );
    }
  });
});
