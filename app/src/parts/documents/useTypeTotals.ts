import {countsCash, type DocumentType} from '@stockslip/core/documents/types';
import type {DecimalSource} from '@stockslip/core/numbers/decimal';
import {hasTotal} from '@stockslip/core/slips/totals';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';

/**
 * Sales and purchases cannot be added together. So a table has a total only where just one
 * type bears money, and otherwise each type's is told in a few words.
 */
export function useTypeTotals<
  Sum extends {type: DocumentType; total: DecimalSource},
>(sums: Sum[]) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  // Counts of the same cash do not add up to anything.
  const priced = sums.filter(sum => hasTotal(sum) && !countsCash(sum.type));
  return priced.length === 1
    ? {only: priced[0], each: []}
    : {
        each: priced.map(({type, total}) =>
          `${t(`common.documentTiles.${type}`)} ${format.amount(total)}`.replaceAll(
            ' ',
            '\u00a0',
          ),
        ),
      };
}
