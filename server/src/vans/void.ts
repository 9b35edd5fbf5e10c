import type {WhoAndWhen} from '@stockslip/core/books/change';
import {distinctIds} from '../books/lock';
import type {Transaction} from '../db/transaction';
import {voidDocument} from '../documents/void';
import type {StoredSettlement} from './read';

/** Voids its documents, the last first. All the books must be locked. */
export async function voidSettlement(
  tx: Transaction,
  whoAndWhen: WhoAndWhen,
  {handedInId, cashCountId, transferId, countId}: StoredSettlement,
  reason: string | null,
  options?: {allowNegative: boolean},
) {
  for (const id of distinctIds([handedInId, cashCountId, transferId, countId]))
    await voidDocument(tx, whoAndWhen, id, reason, options);
}
