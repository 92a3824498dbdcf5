import {randomUUID} from 'node:crypto';
import {gzipSync} from 'node:zlib';

import {ROUTE_NAMES, routeOf} from '@ayar/core/api/routes';
import {LANGUAGES} from '@ayar/core/text/language';
import fc from 'fast-check';

import {checkBooks} from '../../server/src/provider/checkBooks';
import {requestFor} from '../../src/api/client';
import {withWorld} from '../support/backends';
import {sampleInputs} from '../support/samples';

const SEED = 20270108;

const world = withWorld();
const taking = (...parts) => ROUTE_NAMES.filter(name => parts.some(part => routeOf(name)[part]));

/** Values at the edges of what some field takes, so some are valid where they land. */
const AWKWARD = fc.oneof(
  fc.constantFrom(undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, [], [[]], [null], {}, {length: 1}),
  fc.constantFrom('', ' ', '0', '-1', '1e3', '0.0001', '9'.repeat(30), '9'.repeat(16), '2147483648', '١٢', 'NaN'),
  fc.constantFrom('0000-00-00', '1900-01-01', '2027-02-30', '9999-12-31', '9999-12', '2027-13', randomUUID()),
  fc.constantFrom('__proto__', 'constructor', "'", '%', '\\u0000', '{{field}}', '\u202E', 'USD', 'mithqal', 'convert'),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

/** No field takes any of these. */
const INVALID = fc.oneof(
  fc.string({minLength: 101, maxLength: 110}).map(text => `a${text}\0a`),
  fc.stringMatching(/^[a-z0-9]$/).map(letter => letter.repeat(501)),
  fc.string({minLength: 101, maxLength: 110}).map(text => [[`a${text}\0a`]]),
);

const copyOf = input => JSON.parse(JSON.stringify(input));

const placesIn = (value, path = []) =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => [[...path, key], ...placesIn(inner, [...path, key])])
    : [];

function replaced(input, path, value) {
  const copy = copyOf(input);
  const asText = typeof value === 'string' ? value : JSON.stringify(value);
  // A URL or a header can carry only text, and a header only ASCII.
  const carried = path[0] === 'body' ? value : path[0] === 'key' ? encodeURIComponent(asText) : asText;
  path.slice(0, -1).reduce((node, key) => node[key], copy)[path.at(-1)] = carried;
  return copy;
}

/** Valid requests for a route, each with one of its parts replaced. Every part has `tries` turns. */
function spoiled(name, input, values, tries) {
  const places = placesIn(copyOf(input)).filter(path => path.length > 1 || ['body', 'key'].includes(path[0]));
  const seed = SEED + ROUTE_NAMES.indexOf(name);
  return fc.sample(values, {seed, numRuns: places.length * tries}).map((value, index) => {
    const fresh = {...input, key: input.key && randomUUID()};
    const sender = {token: world.shop.owner.token, language: LANGUAGES[index % 3]};
    return requestFor(name, replaced(fresh, places[Math.floor(index / tries)], value), sender);
  });
}

const isClearRefusal = ({status, body}) =>
  status >= 400 &&
  status < 500 &&
  /\p{L}+ \p{L}+/u.test(body.message) &&
  !/undefined|NaN|\{\{|\[object/.test(body.message);

async function answersOtherThan(isFine, requests) {
  const others = [];
  for (const request of requests) {
    const reply = await world.backend.send(request);
    if (!isFine(reply)) others.push({path: request.path, body: request.body, reply});
  }
  return others;
}

describe('on every route that takes input,', () => {
  async function requestsWith(values, tries) {
    const inputs = await sampleInputs(world.shop);
    return taking('params', 'query', 'body').flatMap(name => spoiled(name, inputs[name], values, tries));
  }

  test('an invalid value in any field gets a 4xx with a clear message, and changes nothing', async () => {
    const requests = await requestsWith(INVALID, 3);
    const before = await world.shop.owner('getClientChanges');
    expect(await answersOtherThan(isClearRefusal, requests)).toEqual([]);
    expect(await world.shop.owner('getClientChanges')).toEqual(before);
  });

  test('an awkward value in any field is taken or clearly refused, never a 500, and the books still agree', async () => {
    const isFine = reply => reply.status < 300 || isClearRefusal(reply);
    expect(await answersOtherThan(isFine, await requestsWith(AWKWARD, 10))).toEqual([]);
    expect(await checkBooks(world.db, world.shop.owner.staff.shopId)).toEqual([]);
  });

  const ofBytes = length => JSON.stringify('x'.repeat(length - 2));

  test.each(
    [
      ['a body that is not JSON', 400, 'not_json', '{"name": '],
      ['a form', 400, 'not_json', 'name=Aram', {'Content-Type': 'application/x-www-form-urlencoded'}],
      ['a body in another character set', 400, 'not_json', '{}', {'Content-Type': 'application/json; charset=cp1256'}],
      ['a body that only claims to be compressed', 400, 'not_json', '{}', {'Content-Encoding': 'gzip'}],
      ['a body over 64 KB', 413, 'too_large', ofBytes(65_537)],
      ['a body that unpacks to over 64 KB', 413, 'too_large', gzipSync(ofBytes(1e6)), {'Content-Encoding': 'gzip'}],
      ['a string of exactly 64 KB', 422, 'invalid_field', ofBytes(65_536)],
      ['a list nested 30,000 deep', 422, 'invalid_field', '['.repeat(30_000) + ']'.repeat(30_000)],
    ].map(([what, status, code, body, headers]) => ({what, status, code, body, headers})),
  )('$what gets $status', async ({status, code, body, headers}) => {
    const input = {params: {id: randomUUID(), uid: randomUUID()}, key: randomUUID()};
    const requests = taking('body')
      .map(name => requestFor(name, input, world.shop.owner))
      .map(request => ({...request, body, headers: {...request.headers, ...headers}}));
    const isFine = reply => isClearRefusal(reply) && reply.status === status && reply.body.code === code;
    expect(await answersOtherThan(isFine, requests)).toEqual([]);
  });
});

test.each([
  ['GET /nowhere', 404],
  ['PUT /clients', 404],
  ['GET /clients/%E0%A4%A', 404],
  ['GET /clients?limit=1&limit=2', 422],
  ['GET /receipts?token=%00', 422],
  ['POST /clients', 422],
  ['POST /clients {"name":"\\ud800"}', 422],
])('%s gets %i', async (request, status) => {
  const [method, path, body] = request.split(' ');
  const reply = await world.backend.send({...requestFor('getMe', {}, world.shop.owner), method, path, body});
  expect([reply.status, isClearRefusal(reply)]).toEqual([status, true]);
});
