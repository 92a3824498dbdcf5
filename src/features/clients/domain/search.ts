import type {Client} from '@ayar/core/api/records';
import {foldDigits} from '@ayar/core/text/digits';
import {looseKey, nameKey, phoneKey} from '@ayar/core/text/fold';

/** A client with the keys that it is searched by. */
export interface Listing {
  client: Client;
  name: string;
  loose: string;
  phone: string;
  /** Everything that a typed number can match, in one string: `#code +phone`, then any digits in the name. */
  numbers: string;
}

export function listingOf(client: Client): Listing {
  const [name, phone] = [nameKey(client.name), phoneKey(client.phone ?? '')];
  const digitsInName = name.match(/\d+/g)?.join('_');
  const numbers = ['#', client.code, phone && ' +', phone, ' ', digitsInName].join('');
  return {client, name, loose: looseKey(name), phone, numbers};
}

const [EXACT, SAME_FOLDED, STARTS, CONTAINS, OTHER_SPELLING, NO_MATCH] = [0, 1, 2, 3, 4, 5];

function rankByNumber(typed: string): (listing: Listing) => number {
  const digits = typed.replace(/\D/g, '');
  // Half of Iraq's country code says nothing yet about which phone is meant.
  const phone = /^(\+|00)(9|96)?$/.test(typed) ? '' : phoneKey(typed);
  const [codeStart, phoneStart] = [`#${digits}`, `+${phone}`];
  const rankOfStart = (numbers: string, start: string) => {
    const at = numbers.indexOf(start);
    return at < 0 ? NO_MATCH : numbers[at + start.length] === ' ' ? EXACT : STARTS;
  };
  return ({numbers}) => {
    // The typed digits end in `phone`, so one look rules most clients out.
    if (numbers.indexOf(phone) < 0) return NO_MATCH;
    const rank = Math.min(rankOfStart(numbers, codeStart), rankOfStart(numbers, phoneStart));
    return rank === NO_MATCH && numbers.includes(digits, numbers.indexOf(' ')) ? CONTAINS : rank;
  };
}

function rankByName(typed: string): (listing: Listing) => number {
  const key = nameKey(typed);
  const words = typed.split(/\s+/).map(nameKey);
  const loose = looseKey(key);
  const looseWords = words.map(looseKey);
  const [byWords, byLooseWords] = [words.length > 1, words.length > 1 && looseWords.every(word => word.length > 1)];
  const holdsAll = (text: string, parts: string[]) => {
    for (let index = 0; index < parts.length; index++) if (!text.includes(parts[index] ?? '')) return false;
    return true;
  };
  const [longest = ''] = [...looseWords].sort((a, b) => b.length - a.length);
  return listing => {
    // Every kind of match holds each word's loose spelling, so one look rules most clients out.
    if (listing.loose.indexOf(longest) < 0) return NO_MATCH;
    const at = listing.name.indexOf(key);
    if (at === 0 && listing.name.length === key.length)
      return listing.client.name.toLowerCase() === typed.toLowerCase() ? EXACT : SAME_FOLDED;
    if (at === 0) return STARTS;
    // People leave out the father's name, or give the names in another order.
    if (at > 0 || (byWords && holdsAll(listing.name, words))) return CONTAINS;
    return (loose.length > 1 && listing.loose.includes(loose)) || (byLooseWords && holdsAll(listing.loose, looseWords))
      ? OTHER_SPELLING
      : NO_MATCH;
  };
}

/** The listings that match a name, phone or code: best matches first, and otherwise in the order given. */
export function search(listings: readonly Listing[], query: string): readonly Listing[] {
  const typed = foldDigits(query).trim();
  if (!typed) return listings;
  const rank = /^[\d\s+()#.-]+$/.test(typed) ? rankByNumber(typed) : rankByName(typed);
  const ranks = Array.from({length: NO_MATCH}, (): Listing[] => []);
  listings.forEach(listing => {
    const place = rank(listing);
    if (place !== NO_MATCH) ranks[place]?.push(listing);
  });
  return ([] as Listing[]).concat(...ranks);
}

/** Other clients with the same name or phone. They are only pointed out, never merged. */
export function lookalikes(
  listings: readonly Listing[],
  {id, name, phone}: {id?: string; name: string; phone: string},
) {
  const [sameName, samePhone] = [nameKey(name), phoneKey(phone)];
  const hasPhone = (listing: Listing) => samePhone !== '' && listing.phone === samePhone;
  return listings
    .filter(
      listing => ((sameName !== '' && listing.name === sameName) || hasPhone(listing)) && listing.client.id !== id,
    )
    .map(listing => ({
      client: listing.client,
      same: hasPhone(listing) ? ('samePhone' as const) : ('sameName' as const),
    }))
    .sort((a, b) => Number(b.same === 'samePhone') - Number(a.same === 'samePhone'));
}
