import {routes} from '@stockslip/core/api/routes';
import {ownDebtOf} from '@stockslip/core/bills/bill';
import {Refusal} from '@stockslip/core/checks/refusal';
import {dayIn} from '@stockslip/core/dates/calendar';
import {sideOf, type Side} from '@stockslip/core/documents/types';
import {requireReadable} from '@stockslip/core/documents/visibility';
import {canSeeBalance} from '@stockslip/core/roles/permissions';
import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import {transaction, type Transaction} from '../db/transaction';
import {readDocument} from '../documents/read';
import {readBillsToKeep, readOpenBills} from './list';
import {withOwnOpen} from './ofDocuments';
import {readSettlers} from './settlers';

async function settlersOf(tx: Transaction, caller: Caller, id: string) {
  const {companyId} = caller;
  const {document} = await readDocument(tx, companyId, id);
  requireReadable(caller, document);
  const {partnerId, status} = document;
  const side = sideOf(document);
  if (side) requireSide(caller, side);
  const {open} = await withOwnOpen(tx.db, caller, document);
  if (!open || !partnerId || !side || status === 'voided') return [];
  return readSettlers(
    tx.db,
    {companyId, id, partnerId, side, open},
    ownDebtOf(document),
  );
}

function requireSide({roles}: Caller, side: Side) {
  if (!canSeeBalance(roles, side))
    throw new Refusal('forbidden', `Your roles do not see what is ${side}`);
}

export function serveBills({serve, db, pool, clock}: Context) {
  const todayOf = ({company}: Caller) => dayIn(company.timeZone, clock());

  serve(routes.listOpenBills, ({caller, params: {id}, query}) => {
    requireSide(caller, query.side);
    return readOpenBills(db, caller.companyId, id, query, todayOf(caller));
  });

  serve(routes.listBillsToKeep, async ({caller, query: {partnerIds}}) => ({
    items: await readBillsToKeep(db, caller, partnerIds, todayOf(caller)),
  }));

  serve(routes.listSettlers, async ({caller, params: {id}}) => ({
    items: await transaction(
      pool,
      tx => settlersOf(tx, caller, id),
      'snapshot',
    ),
  }));
}
