import {once} from 'node:events';
import {createServer} from 'node:http';

import {pino} from 'pino';

import {jsonFeed} from '../../server/src/prices/spot';
import {refusal, startTestServer} from '../support/backends';
import {openShop} from '../support/shop';

const PRICES = {gold: 4299.5, silver: '65.25'};
const FEED_KEY = 'the-providers-key';

const quoting = prices => (metal, response) => response.end(JSON.stringify({data: [{usd: prices[metal]}]}));

let answer, asked, log, now, server;
const feed = createServer((request, response) => {
  asked += 1;
  answer(/\w+/.exec(request.url)[0], response);
});

beforeAll(() => once(feed.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => server.stop());
afterAll(() => feed.close().closeAllConnections());

async function spotFrom(answering) {
  [answer, asked, log, now] = [answering, 0, '', Date.parse('2027-01-08T06:00:00Z')];
  const urlOf = metal => `http://127.0.0.1:${feed.address().port}/${metal}?key=${FEED_KEY}`;
  server = await startTestServer({
    spotFeed: answering && jsonFeed({gold: urlOf('gold'), silver: urlOf('silver')}, 'data.0.usd'),
    clock: () => new Date(now),
    logger: pino({level: 'warn'}, {write: line => (log += line)}),
  });
  const {owner} = await openShop(server);
  return () => owner('getSpot');
}

test('without a feed, the answer says to type the prices by hand', async () => {
  const getSpot = await spotFrom(undefined);
  await expect(getSpot()).rejects.toEqual(refusal('feed_not_set', 503, /by hand/));
});

test('the feed is asked once a minute, however many ask', async () => {
  const getSpot = await spotFrom(quoting(PRICES));
  const quote = {goldUsdPerOunce: '4299.5', silverUsdPerOunce: '65.25', at: '2027-01-08T06:00:00.000Z'};
  expect(await Promise.all([getSpot(), getSpot(), getSpot()])).toEqual([quote, quote, quote]);

  answer = quoting({...PRICES, gold: 4300});
  now += 59_000;
  expect([await getSpot(), asked]).toEqual([quote, 2]);
  now += 1_000;
  expect([(await getSpot()).goldUsdPerOunce, asked]).toEqual(['4300', 4]);
});

test('a feed that never answers, or never finishes, is given up on before the phone gives up', async () => {
  const getSpot = await spotFrom((metal, response) => metal === 'gold' && response.write('{"data": '));
  await expect(getSpot()).rejects.toEqual(refusal('feed_away', 503, /by hand/));
});

test("a failure or nonsense is never passed on or kept, and the log does not hold the feed's key", async () => {
  const nonsense = [undefined, null, 0, -4299, '4,299', 'NaN', true, [4299], 0.00023, 6_100_000];
  const failures = [
    (metal, response) => quoting(PRICES)(metal, response.writeHead(500)),
    (_, response) => response.destroy(),
    (_, response) => response.end(FEED_KEY),
    (_, response) => response.end('null'),
    quoting({gold: 300, silver: 4299}),
    ...nonsense.map(gold => quoting({...PRICES, gold})),
  ];
  const getSpot = await spotFrom(failures[0]);
  for (answer of failures) await expect(getSpot()).rejects.toEqual(refusal('feed_away', 503, /by hand/));
  expect(log.match(/price feed failed/g)).toHaveLength(failures.length);
  expect(log).not.toContain(FEED_KEY);

  answer = quoting(PRICES);
  expect((await getSpot()).goldUsdPerOunce).toBe('4299.5');
});
