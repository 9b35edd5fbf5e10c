import type {DocumentSummary} from '@stockslip/core/documents/document';
import {documentTypes} from '@stockslip/core/documents/types';
import {vanWords} from '@stockslip/core/vans/words';
import {ListRow} from '../../components/lists/ListRow';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppNavigation} from '../../navigation/types';
import {joinNotes} from '../../parts/records/joinNotes';
import {useGetVanSettlementQuery} from '../../services/vansApi';
import {useWarehouses} from '../../sync/useLists';

/** The van settlement that a count or a transfer is part of, if it is. */
export function SettlementLink({
  document: {id, type},
}: {
  document: DocumentSummary;
}) {
  const words = vanWords[useLanguage()];
  const navigation = useAppNavigation();
  const mayBePart = useWarehouses().length > 1 && documentTypes[type].own;
  const {currentData: settlement} = useGetVanSettlementQuery(
    {params: {id}},
    {skip: !mayBePart},
  );
  if (!settlement) return null;
  return (
    <ListRow
      chevron
      icon="bus-outline"
      title={words.title}
      subtitle={joinNotes(settlement.warehouseName, settlement.salespersonName)}
      onPress={() => navigation.push('VanSettlement', {id: settlement.id})}
    />
  );
}
