// What the shelves hold from one document to the next. Like the model, it shares no code with the product.
import {isService, unitsOf} from './records';
import {remembered} from './remembered';

const GOES_OUT = ['sale', 'purchase_return', 'transfer', 'write_off'];

export const isLeaving = ({type}) => GOES_OUT.includes(type);

const productsOf = ({lines}) => [
  ...new Set(
    lines.flatMap(line => (isService(line) ? [] : (line.productId ?? []))),
  ),
];

/** How much of each of its products a document moves or counts, and where. */
const movesOf = remembered(sent => {
  const {id, type, date, sourceId, warehouseId, toWarehouseId} = sent;
  const units = new Map();
  for (const line of sent.lines.filter(line => line.productId)) {
    const qty = line.damaged ? 0n : unitsOf(line);
    units.set(line.productId, (units.get(line.productId) ?? 0n) + qty);
  }
  return {id, type, date, sourceId, warehouseId, toWarehouseId, units};
});

const inTurn = remembered(happenings =>
  happenings
    .filter(({stands}) => stands)
    .map(({sent}) => movesOf(sent))
    .sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date))),
);

function follow(productId, moves) {
  const held = {};
  const add = (at, qty) => (held[at] = (held[at] ?? 0n) + qty);
  for (const {id, type, sourceId, warehouseId, toWarehouseId, units} of moves) {
    const qty = units.get(productId);
    if (qty === undefined) continue;
    const at =
      warehouseId ?? moves.find(one => one.id === sourceId)?.warehouseId;
    if (type === 'count') [held[id], held[at]] = [held[at] ?? 0n, qty];
    else add(at, GOES_OUT.includes(type) ? -qty : qty);
    if (toWarehouseId) add(toWarehouseId, qty);
  }
  return held;
}

const followed = remembered(() => ({}));

/**
 * A product's quantity wherever it is looked at: just before each count, by the
 * count's id, and after the last movement, by warehouse.
 */
export const checkpoints = (productId, happenings) =>
  (followed(happenings)[productId] ??= follow(productId, inTurn(happenings)));

/** The products of a document that its post or void lowers to below zero. */
export const shortProducts = (document, before, after) =>
  productsOf(document).filter(productId => {
    const was = checkpoints(productId, before);
    return Object.entries(checkpoints(productId, after)).some(
      ([at, qty]) => at !== document.id && qty < 0n && qty < (was[at] ?? 0n),
    );
  });
