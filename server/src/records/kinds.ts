import {invalid} from '@stockslip/core/checks/refusal';
import {dayIn} from '@stockslip/core/dates/calendar';
import {LAST_ACTIVE} from '@stockslip/core/records/inactive';
import {
  accountRules,
  CATEGORY_IN_USE,
  categoryRules,
  taxRateRules,
  warehouseRules,
} from '@stockslip/core/records/lists';
import {memberCardRules} from '@stockslip/core/records/memberCards';
import {
  partnerRules,
  type PartnerChanges,
  type WholePartner,
} from '@stockslip/core/records/partners';
import {productGroupRules} from '@stockslip/core/records/productGroups';
import {productRules, UNIT_IN_USE} from '@stockslip/core/records/products';
import type {Revision, StoredRecord} from '@stockslip/core/records/rules';
import type {Partner} from '@stockslip/core/records/schemas';
import {followDating} from '../batches/dating';
import {lockBooks, whoAndWhenOf} from '../books/lock';
import {setOpeningBalances} from '../books/openings';
import {statement} from '../db/transaction';
import {placeChangedPrices} from '../margins/pricePlaces';
import {checkCardDiscounts} from '../prices/cardLimit';
import {followUnitChanges} from '../prices/following';
import {lapseListsLeft} from '../prices/lapsing';
import {requireActiveLists} from '../prices/priceLists';
import {noteListPriceChanges} from './listPrices';
import {
  checkGroupEdits,
  checkGroupsAndSuppliers,
  leaveInactiveGroups,
} from './productGroups';
import {checkServiceChanges} from './services';
import {recordTable, type Edit} from './table';
import {checkRateEdit, requireActiveRates} from './taxRates';

// An order's quantities are in the product's own unit too.
const findUseOfUnit = statement(`
  select from stock_entries where company_id = $1 and product_id = $2 and document_id is not null
  union all select from stock where company_id = $1 and product_id = $2 and reserved + incoming > 0
  limit 1`);

const findCategoryLine = statement(
  'select from document_lines where company_id = $1 and category_id = $2 limit 1',
);

const lockList = statement(
  'select pg_advisory_xact_lock(uuid_hash($1), hashtext($2))',
);

function keepingOneActive(table: 'warehouses' | 'accounts') {
  const findActive = statement(
    `select from ${table} where company_id = $1 and active limit 1`,
  );
  return async (
    {tx, caller}: Edit,
    {before, after}: Revision<StoredRecord>,
  ) => {
    if (!before?.active || after.active) return;
    // Locked, so that two requests cannot each deactivate one of the last two.
    await tx.run(lockList, [caller.companyId, table]);
    const others = await tx.run(findActive, [caller.companyId]);
    if (others.length === 0) throw invalid(LAST_ACTIVE);
  };
}

const keepAnAccount = keepingOneActive('accounts');

export const products = recordTable({
  name: 'products',
  subject: 'product',
  rules: productRules,
  fields: {
    code: 'text',
    barcode: 'text',
    name: 'text',
    spec: 'text',
    unit: 'text',
    costPrice: 'numeric',
    retailPrice: 'numeric',
    wholesalePrice: 'numeric',
    minStock: 'numeric',
    maxStock: 'numeric',
    photoUrl: 'text',
    packs: 'jsonb',
    taxRateId: 'uuid',
    service: 'boolean',
    dated: 'boolean',
    groupId: 'uuid',
    supplierId: 'uuid',
    shelf: 'text',
    saleUnit: 'text',
    purchaseUnit: 'text',
  },
  readOnly: ['photoUrl'],
  async afterChanges(edit, revisions) {
    await requireActiveRates(edit, revisions);
    await checkGroupsAndSuppliers(edit, revisions);
    await leaveInactiveGroups(edit, revisions);
    await checkServiceChanges(edit, revisions);
    await followDating(edit, revisions);
    await noteListPriceChanges(edit, revisions);
    await placeChangedPrices(edit, revisions);
    await followUnitChanges(edit, revisions);
  },
  async afterEdit({tx, caller, now}, {before, after: {id, unit}}) {
    if (!before || before.unit === unit) return;
    await lockBooks(tx, whoAndWhenOf(caller, now), {productIds: [id]});
    const used = await tx.run(findUseOfUnit, [caller.companyId, id]);
    if (used.length > 0) throw invalid(UNIT_IN_USE);
  },
});

export const productGroups = recordTable({
  name: 'product_groups',
  subject: 'product_group',
  rules: productGroupRules,
  fields: {name: 'text', parentId: 'uuid'},
  afterChanges: checkGroupEdits,
});

export const partners = recordTable<WholePartner, Partner, PartnerChanges>({
  name: 'partners',
  subject: 'partner',
  rules: partnerRules,
  fields: {
    name: 'text',
    kind: 'text',
    contact: 'text',
    phone: 'text',
    address: 'text',
    email: 'text',
    taxNumber: 'text',
    taxRateId: 'uuid',
    priceListId: 'uuid',
    creditDays: 'integer',
    creditLimit: 'numeric',
    openingReceivable: 'numeric',
    openingPayable: 'numeric',
    openingDate: 'date',
    receivable: 'numeric',
    payable: 'numeric',
  },
  readOnly: ['openingReceivable', 'openingPayable', 'receivable', 'payable'],
  async afterChanges(edit, revisions) {
    await requireActiveRates(edit, revisions);
    await requireActiveLists(edit, revisions);
    await lapseListsLeft(edit, revisions);
  },
  async afterEdit({tx, caller, now}, {after}) {
    if ((after.openingDate ?? '') > dayIn(caller.company.timeZone, now))
      throw invalid({openingDate: 'future_date'});
    await setOpeningBalances(tx, caller, now, {
      partners: [
        {
          id: after.id,
          receivable: after.openingReceivable,
          payable: after.openingPayable,
        },
      ],
    });
  },
});

export const accounts = recordTable({
  name: 'accounts',
  subject: 'account',
  rules: accountRules,
  fields: {
    name: 'text',
    cash: 'boolean',
    openingBalance: 'numeric',
    balance: 'numeric',
  },
  readOnly: ['openingBalance', 'balance'],
  async afterEdit(edit, revision) {
    const {id, openingBalance: balance} = revision.after;
    await keepAnAccount(edit, revision);
    await setOpeningBalances(edit.tx, edit.caller, edit.now, {
      accounts: [{id, balance}],
    });
  },
});

export const warehouses = recordTable({
  name: 'warehouses',
  subject: 'warehouse',
  rules: warehouseRules,
  fields: {name: 'text'},
  afterEdit: keepingOneActive('warehouses'),
});

export const categories = recordTable({
  name: 'categories',
  subject: 'category',
  rules: categoryRules,
  fields: {name: 'text', kind: 'text', taxRateId: 'uuid'},
  afterChanges: requireActiveRates,
  async afterEdit({tx, caller}, {before, after: {id, kind}}) {
    if (!before || before.kind === kind) return;
    const used = await tx.run(findCategoryLine, [caller.companyId, id]);
    if (used.length > 0) throw invalid(CATEGORY_IN_USE);
  },
});

export const taxRates = recordTable({
  name: 'tax_rates',
  subject: 'tax_rate',
  rules: taxRateRules,
  fields: {name: 'text', percent: 'numeric'},
  afterEdit: checkRateEdit,
});

export const memberCards = recordTable({
  name: 'member_cards',
  subject: 'card',
  rules: memberCardRules,
  fields: {
    cardNo: 'text',
    holder: 'text',
    phone: 'text',
    level: 'text',
    discount: 'numeric',
    points: 'bigint',
    balance: 'numeric',
  },
  readOnly: ['points', 'balance'],
  afterChanges: checkCardDiscounts,
});
