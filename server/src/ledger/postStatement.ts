import {sql} from 'drizzle-orm';

import {prepared} from '../db/database';
import {clients, dayTotals, entries, postings, receipts, requestKeys, shops} from '../db/schema';

const value = (name: string, type: string) => sql`${sql.placeholder(name)}::${sql.raw(type)}`;

const shopId = value('shopId', 'uuid');
const staffId = value('staffId', 'uuid');
const receiptId = value('receiptId', 'uuid');
const clientId = value('clientId', 'uuid');
const toClientId = value('toClientId', 'uuid');
const type = value('type', 'text');
const day = value('day', 'date');
const issued = value('issued', 'int');
const amounts = (name: string) => value(name, 'numeric[]');

/**
 * The one statement that writes to the books. It holds no rule: it adds the amounts that `core` worked out.
 *
 * Every part hangs on `shop`, so the shop's row is locked first, and nothing at all is written if its terms have
 * changed or its day has turned since they were read. Balances may have moved in the meantime, so they are added to
 * and never set; one that would dip below zero is given the negative dip itself, and the table's check undoes the lot.
 */
export const postStatement = prepared(db => {
  const step = (name: string, statement: ReturnType<typeof sql>) => db.$with(name, {}).as(statement);

  const shop = step(
    'shop',
    sql`update ${shops} set
          next_receipt_no = next_receipt_no + ${issued},
          revision = revision + 2,
          last_entry_at = greatest(last_entry_at, ${value('at', 'timestamptz')}),
          last_entry_day = ${day},
          stock = add_amounts(stock, ${amounts('stock')}),
          owed = add_amounts(owed, ${amounts('owed')})
        where id = ${shopId} and terms_version = ${value('termsVersion', 'bigint')} and (last_entry_day > ${day}) is not true
        returning id, next_receipt_no - 1 as number, revision, last_entry_at as at, last_entry_day as day, owed`,
  );
  const moved = step(
    'moved',
    sql`update ${clients} as client set
          balances = case when 0 <= all(add_amounts(balances, move.dip)) then add_amounts(balances, move.net) else move.dip end,
          revision = shop.revision - move.back,
          last_receipt_at = shop.at
        from shop, (values (${clientId}, ${amounts('clientNet')}, ${amounts('clientDip')}, 0),
                           (${toClientId}, ${amounts('toClientNet')}, ${amounts('toClientDip')}, 1)) as move(id, net, dip, back)
        where client.shop_id = shop.id and client.id in (${clientId}, ${toClientId}) and client.id = move.id
        returning client.id, client.balances`,
  );
  const keyed = step(
    'keyed',
    sql`insert into ${requestKeys} (shop_id, key, fingerprint, record_id)
        select id, ${value('key', 'uuid')}, ${value('fingerprint', 'text')}, ${receiptId} from shop
        where ${value('key', 'uuid')} is not null`,
  );
  const receipt = step(
    'receipt',
    sql`insert into ${receipts} (shop_id, id, number, type, client_id, to_client_id, price_set_id, replaces_id, created_by,
                                 created_at, verify_token, note, lines, issued_with, changes)
        select shop.id, ${receiptId}, number, ${type}, ${clientId}, ${toClientId}, ${value('priceSetId', 'uuid')},
               ${value('replacesId', 'uuid')}, ${staffId}, at, ${value('verifyToken', 'text')}, ${value('note', 'text')},
               ${value('lines', 'jsonb')}, ${value('issuedWith', 'jsonb')},
               (select jsonb_agg(jsonb_build_object('clientId', client, 'asset', asset,
                         'before', (balances[slot] - net)::text, 'after', balances[slot]::text) order by place)
                from json_to_recordset(${value('changes', 'json')}) as change(place int, client uuid, asset text, slot int, net numeric)
                join moved on moved.id = client)
        from shop where ${issued} = 1
        returning changes`,
  );
  const entered = step(
    'entered',
    sql`insert into ${entries} (shop_id, seq, kind, type, receipt_id, staff_id, staff_name, at, day)
        select id, revision - back, kind, ${type}, receipt, ${staffId}, ${value('staffName', 'text')}, at, day
        from shop, (values (1, 'reversal', ${value('reversedId', 'uuid')}), (0, 'receipt', ${receiptId})) as entry(back, kind, receipt)
        where receipt is not null`,
  );
  const posted = step(
    'posted',
    sql`insert into ${postings} (shop_id, client_id, seq, asset, kind, type, amount_in, amount_out, balance_after)
        select shop.id, client, revision - back, asset, kind, ${type}, credit, debit, balances[slot] - later
        from shop, json_to_recordset(${value('postings', 'json')})
          as posting(back int, kind text, client uuid, asset text, slot int, credit numeric, debit numeric, later numeric)
        join moved on moved.id = client`,
  );
  const totalled = step(
    'totalled',
    sql`insert into ${dayTotals} as total (shop_id, day, staff_id, type, count, amounts_in, amounts_out, last_seq, owed_after)
        select id, day, ${staffId}, ${type}, ${issued}, ${amounts('in')}, ${amounts('out')}, revision - 1 + ${issued}, owed from shop
        on conflict (shop_id, day, staff_id, type) do update set
          count = total.count + excluded.count,
          amounts_in = add_amounts(total.amounts_in, excluded.amounts_in),
          amounts_out = add_amounts(total.amounts_out, excluded.amounts_out),
          last_seq = excluded.last_seq,
          owed_after = excluded.owed_after`,
  );

  return db
    .with(shop, moved, keyed, receipt, entered, posted, totalled)
    .select({
      number: sql<number>`number`,
      createdAt: sql`at`.mapWith(receipts.createdAt),
      changes: sql`(select changes from receipt)`.mapWith(receipts.changes),
    })
    .from(sql`shop`)
    .prepare('post_booking');
});
