import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';

/** Random choices that repeat for the same seed. */
export function chanceFrom(seed: number) {
  const generator = mersenne(seed);
  const between = (least: number, most: number) => uniformInt(generator, least, most);
  return {between, pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item};
}

export type Chance = ReturnType<typeof chanceFrom>;

const script = (women: string, men: string) => ({given: `${women} ${men}`.split(' '), fathers: men.split(' ')});

const SCRIPTS = [
  script('ڤیان چنار ژیان شیلان نەسرین کوێستان', 'هێمن شێرکۆ دڵشاد ڕێبوار گۆران پشتیوان محەممەد ئەحمەد کەریم عوسمان'),
  script('زينب فاطمة نور مريم سارة', 'حيدر علي محمد حسين مصطفى جاسم كريم عباس'),
  script('Shilan Zainab Noor Avin Tara', 'Aram Rebin Haider Karim Omar Aziz Salim Kawa'),
];

/** A made-up client, named in Sorani, Arabic or Latin letters. */
export function madeUpClient({pick, between}: Chance, serial: number) {
  const {given, fathers} = pick(SCRIPTS);
  const name = [pick(given), pick(fathers), between(0, 2) === 0 ? pick(fathers) : ''].join(' ').trim();
  return {name, phone: pick(['0750', '0770', '0780']) + String(serial).padStart(7, '0')};
}
