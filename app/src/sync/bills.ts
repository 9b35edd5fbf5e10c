import {PARTNERS_AT_ONCE, type PartnersBills} from '@stockslip/core/api/bills';
import type {Side} from '@stockslip/core/documents/types';
import type {SqlStatement} from '../devices/sqlite';
import {readRecords, type Reader} from './reads';

/** A partner whose record has been stored `outdated` times since their bills were. */
export interface Outdated {
  partnerId: string;
  outdated: number;
}

export const readOutdatedBills = (db: Reader) =>
  db.query<Outdated>(
    `select partner_id as partnerId, outdated from open_bills where outdated > 0 limit ${PARTNERS_AT_ONCE}`,
  );

export async function readBills(db: Reader, partnerId: string, side: Side) {
  const [sides] = await readRecords<PartnersBills[]>(
    db,
    'select record from open_bills where partner_id = ?',
    [partnerId],
  );
  return sides?.find(kept => kept.side === side) ?? null;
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
