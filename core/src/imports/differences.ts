import {dec} from '../numbers/decimal';
import type {Pack} from '../records/schemas';
import {ALL_FIELDS, type ImportField} from './fields';
import type {PreviewRow} from './preview';

type RecordValues = Partial<Record<ImportField, unknown>> & {packs?: Pack[]};

const packText = ({unit, factor, barcode, retailPrice, wholesalePrice}: Pack) =>
  [
    `${unit} × ${dec(factor).toFixed()}`,
    barcode,
    retailPrice,
    wholesalePrice && `/ ${wholesalePrice}`,
  ]
    .filter(Boolean)
    .join(' ');

const shown = (record: RecordValues, field: ImportField) =>
  String(
    (field === 'packUnit'
      ? record.packs?.map(packText).join('; ')
      : record[field]) ?? '',
  );

/** The fields in which two states of a record differ. */
export const differences = (
  before: RecordValues,
  after: RecordValues,
  among = ALL_FIELDS,
): PreviewRow['changes'] =>
  among
    .filter(field => shown(before, field) !== shown(after, field))
    .map(field => ({
      field,
      from: shown(before, field) || null,
      to: shown(after, field),
    }));
