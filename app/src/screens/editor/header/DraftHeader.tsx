import {hasField} from '@stockslip/core/documents/types';
import {useEditor} from '../editorContext';
import {HeaderChips} from './HeaderChips';
import {PartnerCard} from './PartnerCard';
import {RouteCard} from './RouteCard';

/** Whom the draft is with, or between which places. The type's row in the table decides. */
export function Parties() {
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
    </>
  );
}

/** The fields above the lines. */
export function DraftHeader() {
  'use memo';
  return (
    <>
      <Parties />
      <HeaderChips />
    </>
  );
}
