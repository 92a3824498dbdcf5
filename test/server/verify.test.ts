import {createHash} from 'node:crypto';

import {withWorld} from '../support/backends';

const world = withWorld();
let shop, client, receipt;

beforeEach(async () => {
  shop = world.shop;
  client = await shop.addClient('Aram Karim', {phone: '07501234567'});
  receipt = await shop.issue('bring', client, '777.123 G21');
});

async function open(ending, language = '*') {
  const response = await fetch(`${world.url}/verify/${ending}`, {headers: {'Accept-Language': language}});
  const html = await response.text();
  const text = html
    .replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
  return {status: response.status, headers: Object.fromEntries(response.headers), html, text};
}

test("a receipt's link shows its shop, number, time, type and lines to anyone", async () => {
  await shop.setPrices();
  const {verifyToken, verifyUrl} = await shop.issue('convert', client, '2 mithqal G21 > USD');
  expect(verifyUrl).toBe(`https://ayar.example/verify/${verifyToken}`);
  const {status, text} = await open(verifyToken);
  expect(status).toBe(200);
  expect(text).toMatch(/is genuine.* Test Gold Receipt number 2 Date 08\/01\/2027 09:00 Type Convert Status Active/);
  expect(text).toMatch(/From .*21k.* 10\.000 g 2 mithqal .*To .*700\.00/);
});

test.each([
  ['*', 'en', 'ltr', 'This receipt is genuine'],
  ['fr, ar-IQ;q=0.8, en;q=0.5', 'ar', 'rtl', 'هذا الوصل أصلي'],
  ['ckb', 'ckb', 'rtl', 'ئەم پسوڵەیە ڕەسەنە'],
  ['ku', 'ckb', 'rtl', 'ئەم پسوڵەیە ڕەسەنە'],
])('a browser that asks for "%s" reads it in %s, %s, with links to the other two', async (asked, tag, dir, title) => {
  const {html} = await open(receipt.verifyToken, asked);
  expect(html).toContain(`<html lang="${tag}" dir="${dir}">`);
  expect(html).toContain(`<h1>${title}</h1>`);
  const links = [...html.matchAll(/<a href="(\?lang=(\w+))"/g)];
  expect([tag, ...links.map(link => link[2])].sort()).toEqual(['ar', 'ckb', 'en']);
  for (const [, href, other] of links)
    expect((await open(receipt.verifyToken + href, asked)).html).toContain(`<html lang="${other}"`);
});

test('it shows no client, staff member, note or balance', async () => {
  const to = await shop.addClient('Shilan Omar');
  const {html} = await open((await shop.issue('transfer', client, '7 G21', {to, note: 'Dowry'})).verifyToken);
  expect(html).toContain('7.000');
  const secrets = [
    'Aram',
    'Shilan',
    'Soran',
    'Dowry',
    '777.123',
    '770.123',
    '1234567',
    client.id,
    client.code,
    to.code,
  ];
  expect(secrets.filter(secret => html.includes(secret))).toEqual([]);
});

test("a shop's name stays text, and the page runs no script and loads only its own style and fonts", async () => {
  await shop.owner('updateShop', {body: {name: '<script>alert(1)</script> & "Sons"'}});
  const {html, headers} = await open((await shop.issue('bring', client, '1 USD')).verifyToken);
  expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt; &amp; &quot;Sons&quot;');
  expect(html).not.toMatch(/<script|https?:/);

  const styleHash = createHash('sha256')
    .update(/<style>(.*)<\/style>/s.exec(html)[1])
    .digest('base64');
  expect(headers['content-security-policy']).toContain(`default-src 'none';style-src 'sha256-${styleHash}';`);
  const fonts = [...html.matchAll(/url\((.+?)\)/g)].map(([, font]) => new URL(font, `${world.url}/verify/token`));
  const served = await Promise.all(fonts.map(font => fetch(font, {method: 'HEAD'})));
  expect(served.map(font => font.headers.get('content-type'))).toEqual(['font/woff2', 'font/woff2']);
});

test('a token is read in either case', async () => {
  const [upper, lower] = [await open(receipt.verifyToken), await open(receipt.verifyToken.toLowerCase())];
  expect([lower.status, lower.html]).toEqual([200, upper.html]);
});

test('a corrected receipt names its replacement without giving its link, and a void one says so', async () => {
  const clerk = await shop.hire('cashier');
  const {replacementId} = await shop.decide(shop.owner, await shop.ask(clerk, receipt, '77 G21'));
  const replacement = await shop.owner('getReceipt', {params: {id: replacementId}});
  const {text, html} = await open(receipt.verifyToken);
  expect(text).toContain('This receipt was corrected Receipt 2 replaces it.');
  expect(html).not.toContain(replacement.verifyToken);

  await shop.decide(shop.owner, await shop.ask(clerk, replacement));
  expect((await open(replacement.verifyToken)).text).toContain('This receipt is void');
});

test('any other link is a page that says "Receipt not found", and repeats nothing of it', async () => {
  for (const ending of ['7K3M9Q2XW4HD8R5T', '', '%E0%A4%A', '%00', 'one/two', '<marquee>?lang=<marquee>']) {
    const {status, html} = await open(ending);
    expect([ending, status]).toEqual([ending, 404]);
    expect(html).toContain('<h1>Receipt not found</h1>');
    expect(html).not.toContain('marquee');
  }
});

test('neither a receipt nor its absence is cached or indexed', async () => {
  for (const {headers, html} of [await open(receipt.verifyToken), await open('unknown')]) {
    expect(headers).toMatchObject({'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow'});
    expect(html).toContain('<meta name="robots" content="noindex, nofollow">');
  }
});
