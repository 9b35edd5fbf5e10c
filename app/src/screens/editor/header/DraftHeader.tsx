import {hasField} from '@stockslip/core/documents/types';
import {useEditor} from '../editorContext';
import {HeaderChips} from './HeaderChips';
import {PartnerCard} from './PartnerCard';
import {RouteCard} from './RouteCard';

/** The fields above the lines. The type's row in the table decides which there are. */
export function DraftHeader() {
  'use memo';
  const {type} = useEditor().draft;
  return (
    <>
      {hasField(type, 'partnerId') && <PartnerCard />}
      {hasField(type, 'toWarehouseId') && (
        <RouteCard from="warehouse" to="toWarehouse" />
      )}
      {hasField(type, 'toAccountId') && (
        <RouteCard from="account" to="toAccount" />
      )}
      <HeaderChips />
    </>
  );
}
