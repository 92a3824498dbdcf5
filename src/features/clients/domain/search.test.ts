import {listingOf, lookalikes, search} from './search';

const listed = clients =>
  clients.map((client, index) =>
    listingOf({
      id: `id${index}`,
      code: String(1001 + index),
      phone: null,
      ...(typeof client === 'string' ? {name: client} : client),
    }),
  );
const find = (clients, typed) => search(listed(clients), typed).map(({client}) => client.name);

test.each([
  ['ڕێبوار', 'ريبوار'],
  ['دڵشاد', 'دلشاد'],
  ['هێمن', 'هيمن'],
  ['شێرکۆ', 'شيركو'],
  ['ڤیان', 'فيان'],
  ['گۆران', 'كوران'],
  ['چنار', 'جنار'],
  ['پشتیوان', 'بشتيوان'],
  ['ژیان', 'زيان'],
  ['عبد الله', 'عبدالله'],
  ['مُحَمَّد', 'محـــمد'],
  ['فاطمة', 'فاطمه'],
  ['ئازاد', 'آزاد'],
  ['محمود', 'محموود'],
  ['Aram KARIM', ' aram  karim'],
])('%s is found by %s, typed on another keyboard', (name, typed) => {
  expect(find(['Someone Else', `${name} ب`, name], typed)).toEqual([name, `${name} ب`]);
});

test.each([
  ['محەممەد', 'محمد'],
  ['ئەحمەد', 'أحمد'],
  ['عەلی', 'علي'],
  ['کەریم', 'كريم'],
  ['عەبدوڵڵا', 'عبد الله'],
  ['عوسمان', 'عثمان'],
  ['مستەفا', 'مصطفى'],
  ['ڕەزا', 'رضا'],
])('%s and %s find each other, below exact matches', (sorani, arabic) => {
  expect(find([sorani, 'Someone Else', arabic], arabic)).toEqual([arabic, sorani]);
  expect(find([arabic, sorani], sorani)).toEqual([sorani, arabic]);
});

test('the loose spelling is skipped when it has fewer than two letters', () => {
  expect(find(['ليلى', 'علي', 'لاوان'], 'لاو')).toEqual(['لاوان']);
});

test("a name is found without the father's, and in any order", () => {
  for (const typed of ['aram aziz', 'Aziz Aram'])
    expect(find(['Aram Karim Aziz', 'Aram Omar'], typed)).toEqual(['Aram Karim Aziz']);
});

test.each([
  '+964 750 123 4567',
  '009647501234567',
  '9647501234567',
  '٠٧٥٠١٢٣٤٥٦٧',
  '0750-123',
  '(0750) 123 4567',
  '+964 (0) 750 123 4567',
  '4567',
])('the phone %s finds 07501234567', typed => {
  expect(
    find(
      [
        {name: 'A', phone: '07501234567'},
        {name: 'B', phone: '07709999999'},
        {name: 'C', phone: '+٩٦٤ ٧٥٠ ١٢٣ ٤٥٦٧'},
      ],
      typed,
    ),
  ).toEqual(['A', 'C']);
});

test('a code comes before a phone that holds the same digits', () => {
  expect(find([{name: 'Phone', phone: '07500001002'}, 'Code'], '١٠٠٢')).toEqual(['Code', 'Phone']);
});

test('a repeated name or phone is pointed out, but not to the client itself', () => {
  const listings = listed([{name: 'شێرکۆ', phone: '07501234567'}, 'شيركو', 'Other']);
  const others = typed => lookalikes(listings, typed).map(({client, same}) => `${client.id} ${same}`);
  expect(others({id: 'id0', name: 'شێرکۆ', phone: '07501234567'})).toEqual(['id1 sameName']);
  expect(others({name: 'New', phone: '+964 750 123 4567'})).toEqual(['id0 samePhone']);
  expect(others({name: '', phone: ''})).toEqual([]);
});
