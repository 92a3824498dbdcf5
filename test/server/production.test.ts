import {createScratchDatabase, dropDatabase, runSql} from '../../dev/database';
import journal from '../../server/migrations/meta/_journal.json';
import {serverSettings} from '../../server/src/settings';
import {requestFor} from '../../src/api/client';
import {PASSWORD} from '../support/shop';
import {eventually} from './support/eventually';
import {holdClient, untilWaiting} from './support/locks';
import {PUBLIC_URL} from './support/process';
import {atOnce, tally, withTwoServers} from './support/site';

const site = withTwoServers({TRUST_PROXY: '1'});

describe('at start', () => {
  const GOOD = {DATABASE_URL: 'postgres:///ayar', PUBLIC_URL};
  const FEED = {SPOT_GOLD_URL: PUBLIC_URL, SPOT_SILVER_URL: PUBLIC_URL, SPOT_PRICE_PATH: 'price'};

  test.each([
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://localhost/ayar'],
    ['DATABASE_CONNECTIONS', '1'],
    ['DATABASE_TIMEOUT_MS', 'soon'],
    ['PUBLIC_URL', ''],
    ['PUBLIC_URL', 'ayar.example'],
    ['PUBLIC_URL', `${PUBLIC_URL}/?shop=1`],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'the proxy'],
    ['LOG_LEVEL', 'loud'],
    ['SPOT_GOLD_URL', 'https://name:secret@ayar.example'],
    ['SPOT_SILVER_URL', ''],
  ])('%s="%s" is refused by its name', (name, value) => {
    expect(() => serverSettings({...GOOD, ...FEED, [name]: value})).toThrow(new RegExp(`^${name} must [^\n]+$`));
  });

  test.each([
    ['a missing one', 'PUBLIC_URL', () => ''],
    ['a port in use', 'PORT', () => new URL(site.servers[0].url).port],
    ['a database that does not exist', 'DATABASE_URL', () => site.relay.url.replace('ayar_scratch', 'ayar_missing')],
    ['an address that cannot be read', 'DATABASE_URL', () => 'postgres://ayar:secret#@127.0.0.1/ayar'],
  ])('%s ends the process with one line that names %s', async (_, name, value) => {
    const {message} = await site.start({[name]: value()}).catch(error => error);
    expect(message).toMatch(new RegExp(`^The server exited with 1: .*${name}.*\n$`));
    expect(message).not.toContain('secret');
  });

  test('two processes migrate an empty database once between them, and make no account', async () => {
    const empty = await createScratchDatabase();
    try {
      const servers = await Promise.all([site.start({DATABASE_URL: empty}), site.start({DATABASE_URL: empty})]);
      for (const {url} of servers) expect((await fetch(`${url}/health`, {method: 'HEAD'})).status).toBe(204);
      expect(await runSql(empty, 'select from drizzle.__drizzle_migrations')).toHaveLength(journal.entries.length);
      expect(await runSql(empty, 'select from shops union all select from staff')).toEqual([]);
      await Promise.all(servers.map(server => server.stop()));
    } finally {
      await dropDatabase(empty);
    }
  });
});

test('a stop takes no new request, finishes the receipt in flight, and exits with 0, even if signalled twice', async () => {
  const {shop} = site;
  const [server, client] = await Promise.all([site.start(), shop.addClient()]);
  const release = await holdClient(site.databaseUrl, client);
  const inFlight = shop.issue('bring', client, '1 G21', {by: site.through(server, shop.owner)}).catch(error => error);
  await untilWaiting(site.databaseUrl, 1);

  void server.stop('SIGTERM');
  await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
  // npm passes on a signal that the whole process group has already had.
  const exit = server.stop('SIGTERM');
  await release();
  expect(await inFlight).toMatchObject({number: 1});
  expect(await exit).toBe(0);
  expect(server.output()).toMatch(/"msg":"stopped"}\n$/);
});

test('the log is JSON lines with no password, token, verify link or name, also when a request fails', async () => {
  const {shop} = site;
  const server = await site.start();
  const signIn = password =>
    site
      .through(server, {})('signIn', {body: {email: shop.owner.staff.email, password}})
      .catch(error => error);
  const {token} = await signIn(PASSWORD);
  await signIn('a mistyped password');
  await fetch(`${server.url}/auth/login`, {method: 'POST', body: `{"password": ${PASSWORD}`});
  const by = site.through(server, {token});
  const {verifyToken} = await shop.issue('bring', await shop.addClient('Aram'), '1 G21', {by});
  for (const ending of ['', '/more', '%E0'])
    await fetch(`${server.url}/verify/${verifyToken}${ending}`, {method: 'HEAD'});

  await runSql(site.databaseUrl, "alter table staff add check (name <> 'Shilan')");
  const doomed = {name: 'Shilan', email: 'shilan@shop.example', password: PASSWORD, role: 'cashier'};
  await expect(by('addStaff', {body: doomed})).rejects.toMatchObject({status: 500, code: 'server_fault'});
  await server.stop();

  const log = server.output();
  expect(
    log
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual(
    expect.arrayContaining([
      expect.objectContaining({route: '/receipts', status: 201, shopId: shop.owner.staff.shopId}),
      expect.objectContaining({route: '/verify/:token', status: 200}),
      expect.objectContaining({fault: expect.stringContaining('violates check constraint')}),
    ]),
  );
  const secrets = [PASSWORD, 'mistyped', '$argon2', token, verifyToken, 'Aram', 'Shilan', shop.owner.staff.email];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

describe('a reply', () => {
  const get = (path, headers = {}) =>
    fetch(site.servers[0].url + path, {headers: {Authorization: `Bearer ${site.shop.owner.token}`, ...headers}});

  test('carries the security headers, whatever its kind', async () => {
    for (const path of ['/me', '/nowhere', '/verify/0', '/export/full']) {
      const response = await get(path);
      await response.text();
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringMatching(/^default-src 'none';.*frame-ancestors 'none'/),
        'referrer-policy': 'no-referrer',
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
      });
      expect(response.headers.has('x-powered-by')).toBe(false);
    }
  });

  test('is compressed when it is long and the phone accepts that', async () => {
    await atOnce(20, () => site.shop.addClient());
    const [packed, plain] = await Promise.all(
      ['gzip', 'identity'].map(way => get('/clients', {'Accept-Encoding': way})),
    );
    expect([packed, plain].map(({headers}) => headers.get('content-encoding'))).toEqual(['gzip', null]);
    expect(await packed.text()).toBe(await plain.text());
  });
});

describe('counted across both processes,', () => {
  /** The address is only a header, as the proxy would add it. */
  async function signIn(address, {staff: {email}}, password) {
    const request = requestFor('signIn', {body: {email, password}}, {});
    const {body} = await site.backend.send({...request, headers: {'X-Forwarded-For': address}});
    return body.code ?? 'signed in';
  }

  test('an account gets ten wrong tries from an address, even all at once, and nobody else is locked out', async () => {
    const [{owner}, clerk] = [site.shop, await site.shop.hire('cashier')];
    const guesses = await atOnce(30, index => signIn('127.0.1.1', owner, `guess ${index}`));
    expect(tally(guesses)).toEqual({bad_credentials: 10, too_many_attempts: 20});

    expect(await signIn('127.0.1.1', owner, PASSWORD)).toBe('too_many_attempts');
    expect(await signIn('127.0.1.9, 127.0.1.1', owner, PASSWORD)).toBe('too_many_attempts');
    expect(await signIn('127.0.1.1', clerk, PASSWORD)).toBe('signed in');
    expect(await signIn('127.0.1.2', owner, PASSWORD)).toBe('signed in');
  });

  /** Spends what is left of every allowance, in place of sending a thousand more requests. */
  const useUp = name =>
    runSql(site.databaseUrl, 'update rate_limits set points = 100000, expire = expire + 600000 where key like $1', [
      `${name}:%`,
    ]);
  const letTimePass = () => runSql(site.databaseUrl, 'update rate_limits set expire = 1');
  afterEach(letTimePass);

  async function verify(address, index = 0) {
    const request = {method: 'HEAD', headers: {'X-Forwarded-For': address}};
    return (await fetch(`${site.servers[index % 2].url}/verify/7K3M9Q2XW4HD8R5T`, request)).status;
  }

  test.each([
    [60, 'sign-in', address => signIn(address, site.shop.owner, PASSWORD), 'signed in', 'too_many_requests'],
    [600, 'verify', verify, 404, 429],
  ])('an address may send %i %s requests a minute, but not without end', async (count, name, send, served, limited) => {
    const answers = [];
    while (answers.length < count) answers.push(...(await atOnce(20, index => send('127.0.2.1', index))));
    expect(tally(answers)).toEqual({[served]: count});

    await useUp(name);
    expect([await send('127.0.2.1'), await send('127.0.2.2')]).toEqual([limited, served]);
    await letTimePass();
    expect(await send('127.0.2.1')).toBe(served);
  });
});
