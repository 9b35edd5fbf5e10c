import {invalid, parseOrRefuse} from '../api/errors';
import type {ImportColumn} from '../api/imports';
import {newPartner, type Partner} from '../api/records';
import {fits, PLACES} from '../numbers/decimal';
import {
  canEditPartner,
  partnerRules,
  type PartnerChanges,
  type PartnerKind,
  type WholePartner,
} from '../records/partners';
import {fold} from '../text/search';
import type {Cells} from './cells';
import {zeroIsNoLimit} from './dialects';
import {openingsOf, type Defaults, type Importer} from './importer';

const partnerRow = newPartner.partial();

const CUSTOMER = /customer|client|receivable|cobrar|客户|应收/;
const SUPPLIER = /supplier|vendor|proveedor|payable|pagar|供应商|应付/;
const BOTH = new RegExp(
  `^(both|ambos|两者|(?=.*(${CUSTOMER.source}))(?=.*(${SUPPLIER.source})))`,
);
const DAYS = /net|days?|d[ií]as?|天|due on receipt|contado/gi;

/** The kind of partner that the headings speak of, if they speak of only one. */
export function kindInHeadings(
  columns: ImportColumn[],
): PartnerKind | undefined {
  const headings = fold(columns.map(column => column.heading).join());
  if (CUSTOMER.test(headings) === SUPPLIER.test(headings)) return undefined;
  return CUSTOMER.test(headings) ? 'customer' : 'supplier';
}

export const kindOfNew = ({
  partnerKind,
  roles,
}: Pick<Defaults, 'partnerKind' | 'roles'>) =>
  partnerKind ?? (canEditPartner(roles, 'customer') ? 'customer' : 'supplier');

/** Zoho repeats the partner's name as its contact, beside the person's own in parts. */
function contactOf(cells: Cells, name?: string, person?: string) {
  const contact = cells.text('contact');
  return cells.columns('personName').length > 0
    ? [contact, person].find(other => other && other !== name)
    : contact;
}

function read(cells: Cells, zeroIsNone: boolean) {
  const {name, person} = cells.names('name');
  const creditDays = cells.figure('creditDays', 0, DAYS);
  const creditLimit = cells.figure('creditLimit', PLACES.amount);
  const fields = parseOrRefuse(partnerRow, {
    name,
    kind: cells.choice('kind', [
      [BOTH, 'both'],
      [CUSTOMER, 'customer'],
      [SUPPLIER, 'supplier'],
    ]),
    contact: contactOf(cells, name, person),
    phone: cells.phone(),
    address: cells.joined('address', ', '),
    creditDays: creditDays && Number(creditDays),
    creditLimit: zeroIsNone && creditLimit === '0' ? undefined : creditLimit,
  });
  return {
    changes: {active: cells.active(), ...fields},
    openings: openingsOf(
      balancesIn(cells).map(field => [
        field,
        cells.figure(field, PLACES.amount),
      ]),
    ),
  };
}

/** Beside the two sides, a plain balance is only their difference. */
function balancesIn(cells: Cells) {
  const sides = (['receivable', 'payable'] as const).filter(
    side => cells.texts(side).length > 0,
  );
  return sides.length > 0 ? sides : (['balance'] as const);
}

export const partnerImporter: Importer<WholePartner, Partner, PartnerChanges> =
  {
    rules: partnerRules,
    nameField: 'name',
    reader({headings}) {
      const zeroIsNone = zeroIsNoLimit(headings);
      return cells => read(cells, zeroIsNone);
    },
    identify: ({name, phone, address}) => ({name, detail: phone ?? address}),
    keys: {},
    forNew: (changes, defaults) => ({
      ...changes,
      kind: changes.kind ?? kindOfNew(defaults),
    }),
    // A customer who turns up in a list of suppliers is both.
    forStored: (changes, {kind}, {partnerKind = kind}) => ({
      ...changes,
      kind: changes.kind ?? (partnerKind === kind ? kind : 'both'),
    }),
    open(opening, {kind}, {partnerKind}) {
      if (!fits(opening.figure, 'amount'))
        throw invalid({[opening.field]: 'too_large'});
      if (opening.field !== 'balance') return opening;
      const weOwe = (kind === 'both' ? partnerKind : kind) === 'supplier';
      return {...opening, field: weOwe ? 'payable' : 'receivable'};
    },
  };
