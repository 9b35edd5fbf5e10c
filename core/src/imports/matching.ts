import {indexBy} from '../collections/groups';
import {generatedCode} from '../records/generatedCodes';
import {codeKey, type StoredRecord} from '../records/rules';
import {barcodeKey} from '../text/barcode';
import type {ReadRow, Identity} from './importer';
import type {ImportOptions} from './options';
import type {Finding} from './remarks';
import {isRetyped, mayBeRetyped, withoutZeros} from './retyping';
import {wordsKey} from './wordsKey';

const codeOf = ({code}: Identity) => code && codeKey(code);
const barcodeOf = ({barcode}: Identity) => barcode && barcodeKey(barcode);
const nameOf = ({name}: Identity) => wordsKey(name);
const fullNameOf = (identity: Identity, detail = identity.detail) =>
  `${nameOf(identity)}\n${detail}`;

/** The same for two rows that surely stand for one record. */
export function identityKey(identity: Identity) {
  // 104 and 00104 may both have become 104.
  if (identity.code)
    return `code ${codeOf(identity)}\n${mayBeRetyped(identity.code) ? nameOf(identity) : ''}`;
  if (identity.barcode) return `barcode ${barcodeOf(identity)}`;
  return (
    identity.name &&
    `name ${fullNameOf(identity, identity.detail || identity.address)}`
  );
}

/** What a row is among the stored records. With no record and no fault, it is a new one. */
export interface Match<Whole> {
  record?: Whole;
  /** The record keeps its code, barcode and address, although the row gives different ones. */
  keepsIdentity?: boolean;
  fault?: Finding;
  note?: Finding;
}

/** A row with a new code is compared with at most this many namesakes, so that a list of one name cannot take hours. */
const MOST_COMPARED = 200;

const only = <Item>(items: Item[]) =>
  items.length === 1 ? items[0] : undefined;

/**
 * Finds each row's record among those stored before the import. The surest ways
 * are tried first on all the rows, so a record goes to the row that names it best.
 */
export function matchRows<Whole extends StoredRecord>(
  rows: Identity[],
  records: Whole[],
  identify: (record: Whole) => Identity,
  {lookalikes, namesakes}: Pick<ImportOptions, 'lookalikes' | 'namesakes'>,
) {
  const stored = records.map(record => ({record, ...identify(record)}));
  type Stored = (typeof stored)[number];
  const withCode = indexBy(stored, codeOf);
  const withBarcode = indexBy(stored, barcodeOf);
  const withCodeNumber = indexBy(stored, ({code}) => withoutZeros(code));
  const withBarcodeNumber = indexBy(stored, ({barcode}) =>
    withoutZeros(barcode),
  );
  const withName = indexBy(stored, nameOf);
  const withFullName = indexBy(stored, own => fullNameOf(own));
  const rowsNamed = indexBy(rows, row =>
    row.code || row.barcode ? null : nameOf(row),
  );

  const matches = new Map<Identity, Match<Whole>>();
  const matched = new Set<Whole | undefined>();
  const isFree = ({record}: Stored) => !matched.has(record);
  const mayBeNamed = (row: Identity) => (own: Stored) =>
    !row.name || nameOf(own) === nameOf(row) || isRetyped(row.name, own.name);

  function byCode(row: Identity) {
    const [exact] = withCode(codeOf(row));
    if (!row.code || !mayBeRetyped(row.code)) return exact;
    if (exact && mayBeNamed(row)(exact)) return exact;
    const retyped = [
      ...new Set([
        ...withCodeNumber(row.code),
        ...withName(nameOf(row)).slice(0, MOST_COMPARED),
      ]),
    ].filter(({code}) => isRetyped(row.code, code));
    return only(retyped.filter(mayBeNamed(row))) ?? exact;
  }

  function byBarcode(row: Identity) {
    const holders = [
      ...withBarcode(barcodeOf(row)),
      ...withBarcodeNumber(row.barcode).filter(mayBeNamed(row)),
    ].filter(isFree);
    // With a code and a name of its own, a row is another product that wants this barcode.
    const fitting = row.code ? holders.filter(mayBeNamed(row)) : holders;
    const active = fitting.find(({record}) => record.active);
    return active ?? (row.code ? undefined : fitting[0]);
  }

  /** Namesakes are told apart by their address only where nothing else does. */
  function byFullName(row: Identity) {
    if (row.code || row.barcode) return undefined;
    const alike = withFullName(fullNameOf(row)).filter(isFree);
    const isOneOfMany = rowsNamed(nameOf(row)).length > 1;
    return (
      (row.detail ? only(alike) : undefined) ??
      (row.address || isOneOfMany
        ? only(alike.filter(({address}) => address === row.address))
        : undefined)
    );
  }

  function lookalike(row: Identity, own: Stored): Match<Whole> {
    if (lookalikes === 'add') return {};
    if (lookalikes === 'update' || lookalikes === 'overwrite')
      return {record: own.record, keepsIdentity: lookalikes === 'update'};
    const other = [own.name, own.code].filter(Boolean).join(' · ');
    return {fault: {code: 'lookalike', value: row.name, other}};
  }

  /** The free records of a row's name that no specification or phone sets apart from it. */
  const alikeTo = (row: Identity, most?: number) =>
    (row.detail
      ? [row.detail, ''].map(detail => withFullName(fullNameOf(row, detail)))
      : [withName(nameOf(row))]
    ).flatMap(group => group.slice(0, most).filter(isFree));

  function byName(row: Identity): Match<Whole> | undefined {
    if (row.code || row.barcode) return undefined;
    const isAlone = rowsNamed(nameOf(row)).length === 1;
    const [own, rival] = alikeTo(row).filter(
      ({detail}) => isAlone || detail === row.detail,
    );
    if (rival) return {fault: {code: 'several_matches', value: row.name}};
    if (own)
      return row.address && own.address && row.address !== own.address
        ? lookalike(row, own)
        : own;
    const namesake = withName(nameOf(row)).find(isFree);
    if (!namesake) return undefined;
    if (namesakes !== 'overwrite')
      return {note: {code: 'namesake', value: row.name}};
    return (
      only(withName(nameOf(row)).filter(isFree)) ?? {
        fault: {code: 'several_matches', value: row.name},
      }
    );
  }

  /** A row with a new code or barcode may be a record that was given another since the file was made. */
  function byResemblance(row: Identity) {
    if (!row.code && !row.barcode) return undefined;
    const own = [
      ...withCodeNumber(row.code).filter(isFree),
      ...alikeTo(row, MOST_COMPARED),
    ].find(
      other =>
        !row.barcode ||
        !other.barcode ||
        barcodeOf(other) === barcodeOf(row) ||
        isRetyped(row.barcode, other.barcode),
    );
    return own && lookalike(row, own);
  }

  const ways = [byCode, byBarcode, byFullName, byName, byResemblance];
  for (const way of stored.length > 0 ? ways : [])
    for (const row of rows) {
      const match: Match<Whole> | undefined = matches.has(row)
        ? undefined
        : way(row);
      if (!match) continue;
      matches.set(row, match);
      matched.add(match.record);
    }
  return matches;
}

/** Makes up codes such as P00042, counting on from the last one stored and passing over those in the file. */
export function codeMaker(
  prefix: string,
  entries: ReadRow<unknown>[],
  last: number,
) {
  const inFile = indexBy(entries, ({identity}) => codeOf(identity));
  return () => {
    let code;
    do code = generatedCode(prefix, ++last);
    while (inFile(codeKey(code)).length > 0);
    return code;
  };
}
