import type {Side} from '@stockslip/core/documents/types';
import {dec, isZero, ZERO} from '@stockslip/core/numbers/decimal';
import {
  SIDE_OF,
  tradesAs,
  type TradeKind,
} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';

export interface Balance {
  side: Side;
  /** Never below zero: `state` tells which way it stands. */
  amount: string;
  state: 'owed' | 'credit' | 'settled';
}

/** The balances that this user may see: those of the partner's kind first, and any left from another. */
export function balancesOf(partner: Partner): Balance[] {
  const kinds: TradeKind[] =
    partner.kind === 'supplier'
      ? ['supplier', 'customer']
      : ['customer', 'supplier'];
  return kinds.flatMap(kind => {
    const side = SIDE_OF[kind];
    const figure = partner[side];
    if (figure === undefined) return [];
    if (isZero(figure))
      return tradesAs(partner, kind)
        ? {side, amount: figure, state: 'settled'}
        : [];
    const state = dec(figure).lt(ZERO) ? 'credit' : 'owed';
    return {side, amount: dec(figure).abs().toString(), state};
  });
}
