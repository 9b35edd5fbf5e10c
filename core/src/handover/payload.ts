import {base32nopad} from '@scure/base';
import {deflateSync, inflateSync, strFromU8, strToU8} from 'fflate/browser';
import type {z} from 'zod';
import {draftSchema, type Draft} from '../drafts/draft';
import {inspectedUnits, unitsToGo} from '../drafts/inspection';
import {dec, ZERO} from '../numbers/decimal';
import {liftIds, readIds} from './ids';
import {HandOverRefusal} from './refusal';

export const MOST_LINES_HANDED_OVER = 100;

const MOST_UNPACKED_BYTES = 256 * 1024;

/**
 * Text that nearly every draft holds, which then costs no room in the code.
 * It is part of the format: changing it takes a new version in `codes.ts`.
 */
const DICTIONARY = strToU8(
  '"moneyLines":[{"id":"0","amount":"","category":null,"account":null}],"cardNo":"","holder":"","number":"' +
    '{"version":1,"id":"","type":"sale","date":null,"partner":{"id":"","name":""},"warehouse":{"id":"' +
    '"},"toWarehouse":null,"account":{"id":""},"toAccount":null,"salesperson":{"id":"' +
    '"},"memberCard":null,"source":null,"paid":null,"waived":"0","refund":false,"note":"",' +
    '"lines":[{"id":"0","productId":"","code":"","name":"","unit":"","baseUnit":"","factor":"1",' +
    '"barcodes":[{"barcode":"","factor":"1"}],"qty":"1","price":".00","listPrice":".00","discount":"0",' +
    '"discountedByHand":false,"bookQty":null}],"moneyLines":[],"inspection":null}' +
    '{"mode":"normal","state":"complete","inspected":{"0":"partial","in_progress"',
);

/** A draft without what belongs to the phone that holds it. */
const payloadSchema = draftSchema.omit({
  owner: true,
  savedAt: true,
  sendState: true,
  waited: true,
  refusal: true,
  handedOver: true,
  exchanged: true,
});
export type DraftPayload = z.output<typeof payloadSchema>;

const isSound = ({lines, moneyLines, inspection}: DraftPayload) =>
  lines.length + moneyLines.length <= MOST_LINES_HANDED_OVER &&
  [lines, moneyLines].every(list =>
    list.every(
      ({id, taxRate}, index) =>
        id === String(index) && ZERO.lte(taxRate?.percent ?? ZERO),
    ),
  ) &&
  lines.every(
    line =>
      dec(line.factor).gt(ZERO) &&
      ZERO.lt(line.priceFactor ?? line.factor) &&
      inspectedUnits(inspection, line).gte(ZERO) &&
      unitsToGo(inspection, line).gte(ZERO),
  );

/** Line ids matter only within their draft, so positions serve and are far shorter. */
function renumbered(draft: Draft): Draft {
  const {lines, moneyLines, inspection} = draft;
  const byPosition = <Line>(line: Line, index: number) => ({
    ...line,
    id: String(index),
  });
  const counts = lines.flatMap(({id}, index) => {
    const count = inspection?.inspected[id];
    return count ? [[index, count] as const] : [];
  });
  return {
    ...draft,
    lines: lines.map(byPosition),
    moneyLines: moneyLines.map(byPosition),
    inspection: inspection && {
      ...inspection,
      inspected: Object.fromEntries(counts),
    },
  };
}

/** A field that reads the same when it is left out need take no room in the code. */
const withoutDefaults = (fields: object, shape: Record<string, z.ZodType>) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== shape[name]?.safeParse(undefined).data,
    ),
  );

function compact(payload: DraftPayload) {
  const {shape} = payloadSchema;
  const lines = payload.lines.map(line =>
    withoutDefaults(line, shape.lines.element.shape),
  );
  const moneyLines = payload.moneyLines.map(line =>
    withoutDefaults(line, shape.moneyLines.element.shape),
  );
  const statedTaxes =
    payload.statedTaxes.length > 0 ? payload.statedTaxes : undefined;
  // A return's figures need only its own products' source lines. The editor fetches the rest.
  const productIds = new Set(payload.lines.map(line => line.productId));
  const sourceTally = payload.sourceTally && {
    ...payload.sourceTally,
    lines: payload.sourceTally.lines.filter(sold =>
      productIds.has(sold.productId),
    ),
  };
  return withoutDefaults(
    {...payload, lines, moneyLines, statedTaxes, sourceTally},
    shape,
  );
}

/** Names and barcodes travel too, so that a phone whose catalogue is behind can still inspect it. */
export function pack(draft: Draft) {
  const payload = payloadSchema.parse(renumbered(draft));
  const {text, head} = liftIds(JSON.stringify(compact(payload)));
  const json = strToU8(text);
  if (json.length > MOST_UNPACKED_BYTES) throw new HandOverRefusal('too_large');
  const deflated = deflateSync(json, {level: 9, dictionary: DICTIONARY});
  return base32nopad.encode(Uint8Array.from([...head, ...deflated]));
}

export function unpack(packed: string, version?: number): DraftPayload {
  try {
    const bytes = base32nopad.decode(packed);
    // Version 1 had no ids in front.
    const {rest, fill} = readIds(
      version === 1 ? Uint8Array.from([0, ...bytes]) : bytes,
    );
    // Given a buffer, fflate cuts off whatever would overflow it, and that is no longer JSON.
    const json = inflateSync(rest, {
      dictionary: DICTIONARY,
      out: new Uint8Array(MOST_UNPACKED_BYTES),
    });
    return payloadSchema
      .refine(isSound)
      .parse(JSON.parse(fill(strFromU8(json))));
  } catch (error) {
    throw new HandOverRefusal('damaged', error);
  }
}
