import {PASSWORD} from '../support/shop';
import {expect, test} from './fixtures';

test('sign-in tells a wrong password from an unreachable server, and remembers the email but not the session', async ({
  shop,
  phone,
  page,
}) => {
  const {email} = shop.owner.staff;
  await page.goto(process.env.APP_URL);
  await phone.enter(email, 'not the password');
  await expect(phone.alert()).toHaveText('Account not found or disabledCheck both the email and the password.');
  await page.route('**/auth/login', route => route.abort(), {times: 1});
  await phone.enter(email);
  await expect(phone.alert()).toContainText('The server cannot be reached');

  const [reply] = await Promise.all([page.waitForResponse('**/auth/login'), phone.enter(` ${email.toUpperCase()} `)]);
  await expect(phone.text('No clients yet')).toBeVisible();
  expect(await phone.stored()).not.toContain((await reply.json()).token);
  await page.reload();
  await expect(phone.field('Email')).toHaveValue(email);
});

test('an owner adds a cashier, whose phone follows a new role and being disabled', async ({
  shop,
  phone: owner,
  otherPhone: dana,
  clientWith,
}) => {
  await clientWith('1 G21');
  const email = shop.owner.staff.email.replace('owner', 'dana');
  await owner.signIn(shop.owner);
  await owner.more('Staff');
  await owner.tap('Add');
  for (const [label, text] of Object.entries({Name: 'Dana', Email: email, Password: PASSWORD}))
    await owner.type(label, text);
  await owner.tap('Save');
  await owner.open('Dana');

  await dana.signIn({staff: {email}});
  await dana.tab('Reports · Locked');
  await expect(dana.text('Your role is Cashier. This is open to: Owner, Manager, Accountant.')).toBeVisible();
  await owner.choose(/^Accountant/);
  await owner.tap('Save');
  await dana.tab('New Receipt · Locked');
  await expect(dana.text('Not for your role')).toBeVisible();
  await expect.poll(dana.stored).toContain('Aram Karim');

  await owner.open('Dana');
  for (const step of ['Disable', 'Disable']) await owner.tap(step);
  await expect(dana.text('You were signed out')).toBeVisible();
  await expect.poll(dana.stored).not.toMatch(/Aram Karim|wrongTries/);
  for (const step of ['Back', 'Back', 'Activity log']) await owner.tap(step);
  await expect(owner.text(/^Role:CashierAccountant$/)).toBeVisible();
});

test('a new mithqal shows its effect first, and changes no balance', async ({shop, phone, clientWith}) => {
  await clientWith('46.083 G21');
  await phone.signIn(shop.owner);
  await phone.more('Shop settings');
  await phone.type('Grams per mithqal', '46');
  await phone.tap('Save');
  await expect(phone.alert()).toHaveText('This must be from 1 to 10.');
  await phone.type('Grams per mithqal', '٤,٦٠٨٣');
  await expect(phone.text('10 mithqal will weigh 46.083 g')).toBeVisible();
  await phone.tap('Save');
  await phone.tab('Clients');
  await phone.open('Aram Karim');
  await expect(phone.group('21k gold')).toContainText('46.083 g10 mithqal');
});

test('a changed password is the one that signs in', async ({shop, phone}) => {
  await phone.signIn(shop.owner);
  await phone.more('Change password');
  await phone.type('Current password', PASSWORD);
  await phone.type('New password', 'a newer password');
  await phone.tap('Save');
  await phone.signOut();
  await phone.enter(shop.owner.staff.email, 'a newer password');
  await expect(phone.heading('Clients')).toBeVisible();
});
