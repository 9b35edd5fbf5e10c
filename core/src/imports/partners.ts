import {invalid} from '../checks/refusal';
import {dec, fits, PLACES} from '../numbers/decimal';
import {
  canEditPartner,
  partnerRules,
  type PartnerChanges,
  type PartnerKind,
  type WholePartner,
} from '../records/partners';
import {newPartner, type Partner} from '../records/schemas';
import {fold} from '../text/search';
import {phoneKey, type Cells} from './cells';
import {parseRest} from './faults';
import type {Defaults, FileFacts, Importer, Opening} from './importer';
import {wordsKey} from './wordsKey';
import {CUSTOMER, DEBIT_OR_CREDIT, SUPPLIER} from './values';

const partnerRow = newPartner.partial();

const BOTH = new RegExp(
  `^(both|ambos|两者|(?=.*(${CUSTOMER.source}))(?=.*(${SUPPLIER.source})))`,
);
const DAYS = /neto?|days?|d[ií]as?|天|due on receipt|contado/gi;
const SIDES: [RegExp, Opening['side']][] = [
  [/^(d|借)|receiv|collect|cobrar/, 'receivable'],
  [/^(c|haber|acreedor|贷)|pay|pagar/, 'payable'],
];

/** The kind of partner that a sheet's name, a title or some headings speak of, if they speak of only one. */
export function kindNamedIn(text: string): PartnerKind | undefined {
  const words = fold(text);
  if (CUSTOMER.test(words) === SUPPLIER.test(words)) return undefined;
  return CUSTOMER.test(words) ? 'customer' : 'supplier';
}

export const kindOfNew = ({
  partnerKind,
  roles,
}: Pick<Defaults, 'partnerKind' | 'roles'>) =>
  partnerKind ?? (canEditPartner(roles, 'customer') ? 'customer' : 'supplier');

/** Some programs repeat the partner's name as its contact, beside the person's own in parts. */
function contactOf(cells: Cells, name?: string, person?: string) {
  const contact = cells.text('contact');
  return cells.columns('personName').length > 0
    ? [contact, person].find(other => other && other !== name)
    : contact;
}

function balancesOf(cells: Cells) {
  const sides = (['receivable', 'payable'] as const).filter(
    side => cells.texts(side).length > 0,
  );
  // Beside the two sides, a plain balance is only their difference.
  const fields = sides.length > 0 ? sides : (['balance'] as const);
  return fields.flatMap((field): Opening | [] => {
    const figure = cells.figure(field, PLACES.amount, DEBIT_OR_CREDIT);
    if (!figure) return [];
    const mark = DEBIT_OR_CREDIT.exec(cells.texts(field)[0] ?? '')?.[0];
    const side = mark
      ? SIDES.find(([pattern]) => pattern.test(fold(mark)))?.[1]
      : cells.choice('side', SIDES);
    return {field, figure, side};
  });
}

function creditDaysOf(cells: Cells) {
  const [column] = cells.columns('creditDays');
  const days = cells.figure('creditDays', 0, DAYS);
  if (!column || !days) return undefined;
  return (
    newPartner.shape.creditDays.safeParse(Number(days)).data ??
    cells.fault('invalid', column)
  );
}

function emailOf(cells: Cells) {
  const [column] = cells.columns('email');
  const {success, data} = newPartner.shape.email.safeParse(cells.text('email'));
  return column && !success ? cells.fault('invalid', column) : data;
}

function read(
  cells: Cells,
  section: string,
  zeroIsNoLimit: boolean,
  facts: FileFacts,
) {
  // A report of open invoices may have no column of names, and each partner's above its rows.
  const [heading, group] =
    cells.columns('name').length + cells.columns('personName').length === 0
      ? [section || undefined, '']
      : [undefined, section];
  const {name = heading, person} = cells.names('name');
  const creditDays = cells.minor(() => creditDaysOf(cells));
  const creditLimit = cells.figure('creditLimit', PLACES.amount);
  const {fields, problems} = parseRest(partnerRow, {
    name,
    kind:
      cells.choice('kind', [
        [BOTH, 'both'],
        [CUSTOMER, 'customer'],
        [SUPPLIER, 'supplier'],
      ]) ?? kindNamedIn(group),
    contact: contactOf(cells, name, person),
    phone: cells.phone(),
    address: cells.joined('address', ', '),
    email: cells.minor(() => emailOf(cells)),
    taxNumber: cells.minor(() => cells.code('taxNumber')),
    taxRateId: cells.taxRateId(facts.ratesMeantBy),
    creditDays,
    openingDate: cells.day('openingDate', facts.today),
    creditLimit: zeroIsNoLimit && creditLimit === '0' ? undefined : creditLimit,
  });
  return {
    changes: {active: cells.active(), ...fields},
    mentions: {priceList: cells.label('priceListId')},
    openings: balancesOf(cells),
    problems,
  };
}

export const partnerImporter: Importer<WholePartner, Partner, PartnerChanges> =
  {
    rules: partnerRules,
    nameField: 'name',
    reader(facts) {
      // Zoho writes a credit limit of 0 for a customer who has none. Here, 0 allows no credit at all.
      const isZoho = facts.headings.includes('Customer Sub Type');
      return (cells, section) => read(cells, section, isZoho, facts);
    },
    identify: ({name, phone, address}) => ({
      name,
      detail: phoneKey(phone ?? ''),
      address: wordsKey(address),
    }),
    keys: {},
    forNew: (changes, defaults) => ({
      ...changes,
      kind: changes.kind ?? kindOfNew(defaults),
    }),
    forStored: (changes, {kind}, _, {partnerKind = kind}) => ({
      ...changes,
      // A customer who turns up in a list of suppliers is both.
      kind: changes.kind ?? (partnerKind === kind ? kind : 'both'),
    }),
    resolve: ({priceList}, {priceListId}, find, notes) => ({
      priceListId: priceList && find.priceListId(priceList, priceListId, notes),
    }),
    open({field, figure, side}, {kind}, {partnerKind}) {
      if (!fits(figure, 'amount')) throw invalid({[field]: 'too_large'});
      const weOwe = (kind === 'both' ? partnerKind : kind) === 'supplier';
      const usual = weOwe ? 'payable' : 'receivable';
      const own =
        field === 'balance' ? (kind === 'both' && side) || usual : field;
      if (!side) return {field: own, figure};
      // A customer's 120.00 CR is credit, and so is a supplier's 120.00 DR.
      const size = dec(figure).abs();
      return {field: own, figure: (side === own ? size : size.neg()).toFixed()};
    },
  };
