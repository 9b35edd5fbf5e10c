import {PARTNERS_AT_ONCE, type PartnersBills} from '@stockslip/core/api/bills';
import type {OpenBills} from '@stockslip/core/bills/bill';
import type {Side} from '@stockslip/core/documents/types';
import {billsAfter} from '@stockslip/core/waiting/bills';
import type {SqlStatement} from '../devices/sqlite';
import {readPartner, readRecords, type Reader} from './reads';
import {billEffectsOn, type Counted} from './waiting';

/** A partner whose record has been stored `outdated` times since their bills were. */
export interface Outdated {
  partnerId: string;
  outdated: number;
}

export const readOutdatedBills = (db: Reader) =>
  db.query<Outdated>(
    `select partner_id as partnerId, outdated from open_bills where outdated > 0 limit ${PARTNERS_AT_ONCE}`,
  );

export async function partnersWithOutdatedBills(db: Reader) {
  const rows = await db.query<{id: string}>(
    'select partner_id as id from open_bills where outdated > 0',
  );
  return new Set(rows.map(({id}) => id));
}

/** With `waiting`, they include documents that the server's list may lack. */
export async function readBills(
  db: Reader,
  partnerId: string,
  side: Side,
  counted: readonly Counted[],
): Promise<(OpenBills & {waiting?: true}) | null> {
  const [sides] = await readRecords<PartnersBills[]>(
    db,
    'select record from open_bills where partner_id = ?',
    [partnerId],
  );
  const kept = sides?.find(one => one.side === side) ?? null;
  const effects = billEffectsOn(counted, partnerId);
  const partner = effects && (await readPartner(db, partnerId));
  if (!partner) return kept;
  const onSide = effects.filter(effect => effect.side === side);
  return {...billsAfter(kept, onSide, partner, side), waiting: true};
}

/** Only the changes that were known when asking are counted off, so a partner who changed meanwhile is asked for again. */
export const writeBills = (
  asked: Outdated[],
  items: PartnersBills[],
): SqlStatement[] =>
  asked.map(({partnerId, outdated}) => ({
    sql: 'update open_bills set record = ?, outdated = max(0, outdated - ?) where partner_id = ?',
    params: [
      JSON.stringify(items.filter(item => item.partnerId === partnerId)),
      outdated,
      partnerId,
    ],
  }));
