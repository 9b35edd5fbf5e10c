// Says how each step of a story must end. Like the model, it shares no code with the product.
import {millionths, paidOn, written} from './arithmetic';
import {EXPIRED, SHORT} from './batchRules';
import {billOf} from './bills';
import {addedTo, heldOn} from './cards';
import {debtOf, isBill, namedBy, objectionToNames, versionsOf} from './debts';
import {asIfAtOnce, placeAmong, type Happening} from './happened';
import {createOrderBook} from './orders';
import {createPriceBook, wordedOffer} from './prices';
import {checkpoints, shortProducts} from './quantities';
import {isService, unitsOf} from './records';
import {remembered} from './remembered';
import {isTransfer, settlementOf, voidsOf} from './settlements';
import {sourceLineOf, withFigures} from './shares';

export const ACCEPTED = 'accepted';

const worded = (code, named) => [code, ...[...new Set(named)].sort()].join(' ');

const ifAny = (code, named) => named.length > 0 && worded(code, named);

/** A server's refusal as the judge words it: its code, the products that it names, and their book quantities. */
export function asVerdict({code, products = []}, ids) {
  if (code === EXPIRED) return EXPIRED;
  if (products.some(({batch}) => batch)) return SHORT;
  const keyOf = id => Object.keys(ids).find(key => ids[key] === id);
  return worded(
    code,
    products.map(({productId, bookQty}) =>
      bookQty
        ? `${keyOf(productId)}=${written(millionths(bookQty))}`
        : keyOf(productId),
    ),
  );
}

/** Services bought alone, or a supplier's tax that is more than its lines come to. */
function objectionToBill(post, taxed) {
  const hasNoGoods = post.type === 'purchase' && post.lines.every(isService);
  const isOvertaxed = post.taxes?.some(
    ({taxRateId, tax}) =>
      millionths(tax) > billOf(post, taxed).taxes[taxRateId].worth,
  );
  return (hasNoGoods || isOvertaxed) && 'invalid';
}

function objectionToReturn(post, source, earlierReturns) {
  if (!source || post.date < source.date) return 'invalid';
  const returns = [...earlierReturns, post];

  const left = source.lines.map(unitsOf);
  for (const line of returns.flatMap(({lines}) => lines))
    left[sourceLineOf(line, source)] -= unitsOf(line);
  const overdrawn = source.lines.filter((_, at) => left[at] < 0n);
  if (overdrawn.length > 0)
    return worded(
      'over_return',
      overdrawn.map(line => line.productId),
    );

  const {total, waived} = withFigures(post, [source, ...earlierReturns]);
  const owed = total - waived - paidOn(post);
  return (owed < 0n || (owed > 0n && !post.partnerId)) && 'invalid';
}

/** Follows one company's books, step by step. Times are in milliseconds. */
export function createJudge({allowNegative, taxed}) {
  let happenings: Happening[] = [];
  let closedThrough = null;
  /** The figures of each accepted post, by id. */
  const bills = new Map();

  const postsOf = remembered(all =>
    all.filter(one => one.stands).map(one => one.sent),
  );
  const billsOf = remembered(all => postsOf(all).map(({id}) => bills.get(id)));

  const find = id => happenings.findLast(one => one.id === id);
  const standing = () => postsOf(happenings);
  const standingBills = () => billsOf(happenings);
  const standingBill = id => (find(id)?.stands ? bills.get(id) : undefined);
  const returnsOf = id =>
    standingBills().filter(({sourceId}) => sourceId === id);

  const orders = createOrderBook(standing);
  const prices = createPriceBook();
  /** The van's settlements, by the id of their count. */
  const settlements = new Map();
  const figuresOf = post => withFigures(post, standingBills(), taxed);

  /** The id of the bill that stands for a named one: itself, or else the first correction that stands. */
  function heirOf(id) {
    if (!find(id) || find(id).stands) return id;
    const {partnerId} = bills.get(id);
    return versionsOf(id, partnerId, bills).find(
      one => find(one).stands && bills.get(one).partnerId === partnerId,
    );
  }

  /** A correction that is not paid in full takes the money that named a voided version of its bill. */
  function inherit(bill) {
    const {id, replacesId, partnerId} = bill;
    if (!replacesId || !isBill(bill) || debtOf(bill).owed === 0n) return;
    const voided = versionsOf(replacesId, partnerId, bills).filter(
      one => one !== id && !find(one).stands,
    );
    const own = standingBills().filter(one => one.partnerId === partnerId);
    for (const name of own.flatMap(one => one.named))
      if (voided.includes(name.documentId)) name.documentId = id;
  }

  function withPost(post, arrivedAt) {
    const {at, happening} = placeAmong(happenings, post, arrivedAt);
    return happenings.toSpliced(at, 0, happening);
  }

  const withVoid = id =>
    happenings.map(one => (one.id === id ? {...one, stands: false} : one));

  const bookQty = (count, productId, arrivedAt) =>
    checkpoints(productId, withPost(count, arrivedAt))[count.id];

  const qtyOf = (productId, warehouseId, among = happenings) =>
    checkpoints(productId, among)[warehouseId] ?? 0n;

  const ifClosed = ({date}) =>
    closedThrough && date <= closedThrough && 'period_locked';

  const ifShort = (document, after) =>
    !allowNegative.includes(document.type) &&
    ifAny('insufficient_stock', shortProducts(document, happenings, after));

  const ifStale = (count, arrivedAt) =>
    ifAny(
      'book_changed',
      count.lines
        .filter(line => line.bookQty)
        .flatMap(({productId, bookQty: shown}) => {
          const held = bookQty(count, productId, arrivedAt);
          return held === millionths(shown)
            ? []
            : `${productId}=${written(held)}`;
        }),
    );

  function objectionToPost(post, arrivedAt) {
    const {replacesId, sourceId} = post;
    if ([replacesId, sourceId].some(named => named && !find(named)))
      return 'not_found';
    if (find(replacesId)?.stands) return 'invalid';
    const source = standingBill(sourceId);
    return (
      (sourceId
        ? objectionToReturn(post, source, returnsOf(sourceId))
        : objectionToBill(post, taxed)) ||
      ifClosed(post) ||
      ifStale(post, arrivedAt) ||
      ifShort(post, withPost(post, arrivedAt))
    );
  }

  function objectionToVoid(id) {
    const found = find(id);
    if (!found) return 'not_found';
    if (!found.stands) return false;
    return (
      ifClosed(found.sent) ||
      (returnsOf(id).length > 0 && 'has_returns') ||
      ifShort(found.sent, withVoid(id))
    );
  }

  const ifOverdrawn = added =>
    added < 0n && heldOn('gold', standing()) + added < 0n && 'card_balance';

  function ifOverDelivered(post) {
    const over = post.orderId ? orders.overDelivered(post) : [];
    return over ? ifAny('over_delivery', over) : 'not_found';
  }

  /** The first objection to several documents that are posted or voided as one. It leaves the books as they were. */
  function objectionToAll(steps, arrivedAt, replaced?) {
    const before = happenings;
    try {
      for (const {post, void: id} of steps) {
        // A correction's voids may leave stock short until its posts have followed.
        const objection = post
          ? objectionToPost(post, arrivedAt)
          : replaced
            ? ifClosed(find(id).sent)
            : objectionToVoid(id);
        if (objection) return objection;
        happenings = post ? withPost(post, arrivedAt) : withVoid(id);
      }
      if (!replaced || allowNegative.includes('transfer')) return false;
      const isLowered = productId =>
        ['shop', 'van'].some(at => {
          const qty = qtyOf(productId, at);
          return qty < 0n && qty < qtyOf(productId, at, before);
        });
      const counted = replaced.documents[0].lines.map(line => line.productId);
      return ifAny('insufficient_stock', counted.filter(isLowered));
    } finally {
      happenings = before;
    }
  }

  function objectionsAboutVan(step, arrivedAt) {
    if (step.void) {
      const voided = settlements.get(step.void);
      return [voided ? objectionToAll(voidsOf(voided)) : 'not_found'];
    }
    const {id, replacesId} = step.post;
    if (find(id)) return [];
    if (replacesId && !find(replacesId)?.stands) return ['invalid'];
    const replaced = settlements.get(replacesId);
    const {documents, settledAt} = settlementOf(step, arrivedAt, replaced);
    const isSecond = [...settlements.values()].some(
      other => other.settledAt >= settledAt && find(other.id).stands,
    );
    const steps = [...voidsOf(replaced), ...documents.map(post => ({post}))];
    return [
      !replaced && isSecond && 'already_settled',
      objectionToAll(steps, arrivedAt, replaced),
    ];
  }

  /** Where there are several, the rules do not say which one is given. */
  function objectionsTo(step, arrivedAt) {
    const {post, loads, reprice, undo} = step;
    if (step.van) return objectionsAboutVan(step, arrivedAt);
    if (reprice) return [ifAny('changed_meanwhile', prices.overtaken(reprice))];
    if (undo) return [!prices.changes.has(undo) && 'not_found'];
    if (post && !find(post.id))
      return [
        objectionToPost(post, arrivedAt),
        ifOverdrawn(addedTo('gold', post)),
        objectionToNames(post, standingBills(), find),
        ifOverDelivered(post),
        loads && orders.objectionToLoad(post, loads),
      ];
    if (!step.void) return orders.objectionsTo(step);
    const voided = find(step.void);
    return [
      objectionToVoid(step.void),
      voided?.stands && ifOverdrawn(-addedTo('gold', voided.sent)),
    ];
  }

  function verdictsOn(step, arrivedAt): string[] {
    if (step.quote) return [wordedOffer(prices.offerOn(step.quote))];
    const objections = objectionsTo(step, arrivedAt).filter(Boolean);
    return objections.length > 0 ? objections : [ACCEPTED];
  }

  function acceptAboutVan(step, arrivedAt) {
    const voided = settlements.get(step.void ?? step.post.replacesId);
    for (const part of voidsOf(voided)) accept(part, arrivedAt);
    if (step.void) return;
    const settlement = settlementOf(step, arrivedAt, voided);
    settlements.set(settlement.id, settlement);
    for (const post of settlement.documents) accept({post}, arrivedAt);
    orders.sendBack(
      productId => qtyOf(productId, 'van'),
      settlement.documents.find(isTransfer),
    );
  }

  function accept(step, arrivedAt) {
    const {post} = step;
    if (step.van) acceptAboutVan(step, arrivedAt);
    else if (post) {
      const named = namedBy(post, standingBills(), heirOf);
      bills.set(post.id, {...figuresOf(post), named});
      inherit(bills.get(post.id));
      happenings = withPost(post, arrivedAt);
      if (step.loads) orders.load(post, step.loads);
    } else if (step.void) {
      happenings = withVoid(step.void);
      orders.unload(bills.get(step.void));
    } else if ('close' in step) closedThrough = step.close;
    else if (step.setPrice || step.reprice || step.undo) prices.accept(step);
    else orders.accept(step);
  }

  /** What moves a product in the same warehouses after the document that a step posts or voids. */
  function movesAfter({post, void: id = post.id}, productId, arrivedAt) {
    const inOrder = (post ? withPost(post, arrivedAt) : happenings)
      .filter(({stands}) => stands)
      .map(({sent}) => sent)
      .sort((a, b) => a.date.localeCompare(b.date));
    const at = inOrder.findIndex(one => one.id === id);
    const placesOf = ({warehouseId, toWarehouseId, sourceId}) =>
      [
        warehouseId ?? bills.get(sourceId)?.warehouseId,
        toWarehouseId ?? [],
      ].flat();
    const places = placesOf(inOrder[at]);
    return inOrder
      .slice(at + 1)
      .filter(one => placesOf(one).some(place => places.includes(place)))
      .filter(({lines}) => lines.some(line => line.productId === productId));
  }

  return {
    /** What the books hold of a product at a count's place in time. */
    bookQty,
    qtyOf,
    /** What they hold just before a count that stands. */
    heldBefore: (countId, productId) => qtyOf(productId, countId),
    movesAfter,
    figuresOf,

    /** The ways in which a step may end, batches aside. */
    verdictsOn,
    accepts: (step, arrivedAt) => verdictsOn(step, arrivedAt)[0] === ACCEPTED,

    accept,

    /** What stands, in the order in which it happened. */
    standing: () => standing().map(asIfAtOnce),
    standingBills,
    standingBill,
    bills,
    orders,
    prices,
    settlements,
  };
}
