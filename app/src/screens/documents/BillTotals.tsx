import {documentTypes} from '@stockslip/core/documents/types';
import {sum} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {useFormat} from '../../hooks/useFormat';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';
import {searchOf, type DocumentFilters} from './filters';

/** What the listed bills come to: what is open of them, or for paid bills their total. */
export function BillTotals({filters}: {filters: DocumentFilters}) {
  const {t} = useTranslation();
  const format = useFormat();
  const totals = useListDocumentsInfiniteQuery({
    query: {...searchOf(filters), totals: 'true', limit: 1},
  }).currentData?.pages[0]?.totals;
  if (!totals?.length) return null;
  const paid = filters.standing === 'paid';

  return (
    <Card flush className="px-3.5 py-2">
      {(['receivable', 'payable'] as const).map(side => {
        const own = totals.filter(
          ({type}) => documentTypes[type].side === side,
        );
        const count = own.reduce((all, one) => all + one.count, 0);
        return (
          count > 0 && (
            <DetailRow
              key={side}
              strong
              label={t(`bills.totals.${side}.${paid ? 'paid' : 'open'}`, {
                count,
              })}
              value={format.money(
                sum(own, one => (paid ? one.total : (one.open ?? '0'))),
              )}
            />
          )
        );
      })}
    </Card>
  );
}
