// What the shelves hold from one document to the next. Like the model, it shares no code with the product.
import {isService, unitsOf} from './records';

const GOES_OUT = ['sale', 'purchase_return', 'transfer', 'write_off'];

export const isLeaving = ({type}) => GOES_OUT.includes(type);

const productsOf = ({lines}) => [
  ...new Set(
    lines.flatMap(line => (isService(line) ? [] : (line.productId ?? []))),
  ),
];

/**
 * A product's quantity wherever it is looked at: just before each count, by the
 * count's id, and after the last movement, by warehouse.
 */
export function checkpoints(productId, happenings) {
  const isIt = line => line.productId === productId;
  const documents = happenings
    .filter(({sent, stands}) => stands && sent.lines.some(isIt))
    .map(({sent}) => sent)
    .sort((a, b) => a.date.localeCompare(b.date));
  const held = {};
  const warehouseOf = {};
  const add = (at, qty) => (held[at] = (held[at] ?? 0n) + qty);

  for (const {
    id,
    type,
    lines,
    sourceId,
    warehouseId,
    toWarehouseId,
  } of documents) {
    const at = (warehouseOf[id] = warehouseId ?? warehouseOf[sourceId]);
    const qty = lines
      .filter(line => isIt(line) && !line.damaged)
      .reduce((sum, line) => sum + unitsOf(line), 0n);
    if (type === 'count') [held[id], held[at]] = [held[at] ?? 0n, qty];
    else add(at, GOES_OUT.includes(type) ? -qty : qty);
    if (toWarehouseId) add(toWarehouseId, qty);
  }
  return held;
}

/** The products of a document that its post or void lowers to below zero. */
export const shortProducts = (document, before, after) =>
  productsOf(document).filter(productId => {
    const was = checkpoints(productId, before);
    return Object.entries(checkpoints(productId, after)).some(
      ([at, qty]) => at !== document.id && qty < 0n && qty < (was[at] ?? 0n),
    );
  });
