import {dayOf, periodOfMonth, wallClock} from './calendar';
import {datesIn} from './dates';
import {figuresIn} from './figures';
import {markup} from './html';

test('an amount has its unit and Latin digits, isolated inside right-to-left text', () => {
  const {amount, signed, mithqal} = figuresIn('en');
  expect([
    amount('G21', '10'),
    amount('USD', '2450'),
    signed('USD', '-800'),
    signed('IQD', '3451000'),
    signed('G21', '-0.0001'),
    mithqal('6.000', '5'),
  ]).toEqual(['10.000 g', '$2,450.00', '−$800.00', '+3,451,000 IQD', '0.000 g', '1.2 mithqal']);
  expect(figuresIn('ku').signed('G21', '-1250.5')).toBe('\u2066−1,250.500\u2069 گرام');
});

test('a name cannot turn the figures after it around', () => {
  expect(figuresIn('en').name('Aram\u202e')).toBe('Aram');
  expect(figuresIn('en').name('هێمن\u2069')).toBe('\u2068هێمن\u2069');
});

test("the day is the shop's, also where the clocks change", () => {
  expect(['20:59', '21:00'].map(time => dayOf(`2027-01-31T${time}:00Z`, 'Asia/Baghdad'))).toEqual([
    '2027-01-31',
    '2027-02-01',
  ]);
  expect(['00:59', '01:00'].map(time => wallClock(`2027-03-28T${time}:30Z`, 'Europe/Berlin'))).toEqual([
    '2027-03-28T01:59:30',
    '2027-03-28T03:00:30',
  ]);
  expect(wallClock('2027-01-08T00:10:00Z', 'UTC')).toBe('2027-01-08T00:10:00');
  expect(wallClock('2027-01-08T20:45:00Z', 'Asia/Tehran')).toBe('2027-01-09T00:15:00');
  expect(periodOfMonth('2028-02').to).toBe('2028-02-29');
});

test("dates are day first, with Iraq's month names", () => {
  expect(['en', 'ar', 'ku'].map(language => datesIn(language, 'Asia/Baghdad').longDay('2027-01-08'))).toEqual([
    '8 January 2027',
    '8 كانون الثاني 2027',
    '8ی کانوونی دووەمی 2027',
  ]);
  expect(datesIn('en', 'Asia/Baghdad').dateTime('2027-01-08T07:42:00Z')).toBe('08/01/2027 10:42');
});

test('text stays text in markup', () => {
  expect(markup`<p title="${'"x'}">${['<b>', markup`<i>${0}</i>`, null, false]}</p>`.markup).toBe(
    '<p title="&quot;x">&lt;b&gt;<i>0</i></p>',
  );
});
