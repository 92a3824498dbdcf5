import type {Client} from '@ayar/core/api/records';
import {tableOf} from '@ayar/core/tableOf';
import {foldDigits} from '@ayar/core/text/digits';
import {looseKey, nameKey, phoneKey} from '@ayar/core/text/fold';

/** A client with the keys that it is searched by. */
export interface Listing {
  client: Client;
  name: string;
  loose: string;
  phone: string;
  /** The code, the phone and any digits in the name: all that a typed number can match. */
  numbers: string;
}

export function listingOf(client: Client): Listing {
  const [name, phone] = [nameKey(client.name), phoneKey(client.phone ?? '')];
  return {client, name, loose: looseKey(name), phone, numbers: [client.code, phone, name.match(/\d+/g)].join(' ')};
}

// The two loops below run over every client at each key, on a phone with no JIT, so they call no function of ours for
// a client that does not match.

function byNumber(listings: readonly Listing[], typed: string): Listing[] {
  const digits = typed.replace(/\D/g, '');
  // Half of Iraq's country code says nothing yet about which phone is meant.
  const phone = /^(\+|00)(9|96)?$/.test(typed) ? '' : phoneKey(typed);
  const [exact, starts, contains]: [Listing[], Listing[], Listing[]] = [[], [], []];
  for (let index = 0, count = listings.length; index < count; index++) {
    const listing = listings[index] as Listing;
    // Only digits typed without a 0 or +964 can be a code, and then one look rules most clients out.
    const at = phone === digits ? listing.numbers.indexOf(digits) : undefined;
    if (at === -1) continue;
    if (at === 0) (listing.numbers[digits.length] === ' ' ? exact : starts).push(listing);
    else if (phone ? listing.phone.indexOf(phone) === 0 : listing.phone)
      (listing.phone.length === phone.length ? exact : starts).push(listing);
    else if (listing.numbers.includes(digits)) contains.push(listing);
  }
  return exact.concat(starts, contains);
}

const holdsAll = (text: string, parts: string[]) => parts.every(part => text.includes(part));

function byName(listings: readonly Listing[], typed: string): Listing[] {
  const key = nameKey(typed);
  const words = typed.split(/\s+/).map(nameKey);
  const loose = looseKey(key);
  const looseWords = words.map(looseKey).sort((a, b) => b.length - a.length);
  const [longest = '', second = ''] = looseWords;
  const [byWords, byLooseWords] = [words.length > 1, words.length > 1 && looseWords.every(word => word.length > 1)];
  const found = tableOf(['exact', 'sameFolded', 'starts', 'contains', 'otherSpelling'], (): Listing[] => []);
  for (let index = 0, count = listings.length; index < count; index++) {
    const listing = listings[index] as Listing;
    // Every kind of match holds each word's loose spelling, so a look or two rules most clients out.
    if (listing.loose.indexOf(longest) < 0 || (second && listing.loose.indexOf(second) < 0)) continue;
    const at = listing.name.indexOf(key);
    if (at === 0 && listing.name.length > key.length) found.starts.push(listing);
    else if (at === 0)
      found[listing.client.name.toLowerCase() === typed.toLowerCase() ? 'exact' : 'sameFolded'].push(listing);
    // People leave out the father's name, or give the names in another order.
    else if (at > 0 || (byWords && holdsAll(listing.name, words))) found.contains.push(listing);
    else if (
      (loose.length > 1 && listing.loose.includes(loose)) ||
      (byLooseWords && holdsAll(listing.loose, looseWords))
    )
      found.otherSpelling.push(listing);
  }
  return found.exact.concat(found.sameFolded, found.starts, found.contains, found.otherSpelling);
}

/** The listings that match a name, phone or code: best matches first, and otherwise in the order given. */
export function search(listings: readonly Listing[], query: string): readonly Listing[] {
  const typed = foldDigits(query).trim();
  if (!typed) return listings;
  return (/^[\d\s+()#.-]+$/.test(typed) ? byNumber : byName)(listings, typed);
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
