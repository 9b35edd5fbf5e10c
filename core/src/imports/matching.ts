import {madeUpCode} from '../records/madeUpCodes';
import {codeKey, type StoredRecord} from '../records/rules';
import {barcodeKey} from '../text/barcode';
import type {Entry, Identity, Importer} from './importer';
import {LeftOut} from './remarks';

const codeOf = ({code}: Identity) => code && codeKey(code);
const barcodeOf = ({barcode}: Identity) => barcode && barcodeKey(barcode);
const wordsKey = (words: string) => codeKey(words).replace(/\s+/g, ' ');
const nameOf = ({name}: Identity) => name && wordsKey(name);
const detailOf = ({detail}: Identity) => wordsKey(detail ?? '');

/** The same for two rows that stand for one record. */
export function identityKey(identity: Identity) {
  if (identity.code) return `code ${codeOf(identity)}`;
  if (identity.barcode) return `barcode ${barcodeOf(identity)}`;
  return `name ${nameOf(identity)}\n${detailOf(identity)}`;
}

type Key = string | null | undefined;

/** Makes a function that finds the items with a key. */
export function indexBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else if (key) groups.set(key, [item]);
  }
  return (key: Key) => groups.get(key) ?? [];
}

/**
 * Makes the function that finds a row's record among those stored before the
 * import: by code, else by barcode, and by name only if the row has neither.
 */
export function createMatcher<Whole extends StoredRecord>(
  rows: Identity[],
  stored: Whole[],
  identify: (record: Whole) => Identity,
) {
  const withCode = indexBy(stored, record => codeOf(identify(record)));
  const withBarcode = indexBy(stored, record => barcodeOf(identify(record)));
  const withName = indexBy(stored, record => nameOf(identify(record)));
  const codesInFile = new Set(rows.map(codeOf).filter(Boolean));
  const barcodesInFile = new Set(rows.map(barcodeOf).filter(Boolean));
  const rowsNamed = indexBy(rows, row =>
    row.code || row.barcode ? null : nameOf(row),
  );

  // A record belongs to the row that names it most surely, wherever that row stands.
  const unclaimed = (record: Whole) =>
    !codesInFile.has(codeOf(identify(record)));

  function byBarcode(row: Identity) {
    const holders = withBarcode(barcodeOf(row)).filter(unclaimed);
    // An inactive product's barcode is free for a product with another code.
    return (
      holders.find(({active}) => active) ?? (row.code ? undefined : holders[0])
    );
  }

  function byName(row: Identity) {
    const namesakes = withName(nameOf(row)).filter(
      record =>
        unclaimed(record) && !barcodesInFile.has(barcodeOf(identify(record))),
    );
    const isAlone = rowsNamed(nameOf(row)).length === 1;
    if (isAlone && namesakes.length <= 1) return namesakes[0];
    const alike = namesakes.filter(
      record => detailOf(identify(record)) === detailOf(row),
    );
    if (alike.length > 1 || (alike.length === 0 && isAlone && !row.detail))
      throw new LeftOut({code: 'several_matches', value: row.name});
    return alike[0];
  }

  return (row: Identity) =>
    row.code || row.barcode
      ? (withCode(codeOf(row))[0] ?? byBarcode(row))
      : byName(row);
}

/** Makes up codes such as P00042, counting on from the last one stored and passing over those in the file. */
export function codeMaker<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  {codes, identify}: Importer<Whole, Seen, Changes>,
  entries: Entry<Changes>[],
  last: number,
) {
  const inFile = new Set(entries.map(({changes}) => codeOf(identify(changes))));
  return () => {
    let code;
    do code = madeUpCode(codes?.prefix ?? '', ++last);
    while (inFile.has(codeKey(code)));
    return code;
  };
}
