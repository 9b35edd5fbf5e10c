// Says how each step of a story must end. Like the model, it shares no code with the product.
import {millionths, written} from './arithmetic';
import {billOf} from './bills';
import {asIfAtOnce, placeAmong, type Happening} from './happened';
import {checkpoints, shortProducts} from './quantities';
import {isService, unitsOf} from './records';
import {sourceLineOf, withFigures} from './shares';

export const ACCEPTED = 'accepted';

const worded = (code, named) => [code, ...[...new Set(named)].sort()].join(' ');

const ifAny = (code, named) => named.length > 0 && worded(code, named);

/** A server's refusal as the judge words it: its code, the products that it names, and their book quantities. */
export function asVerdict({code, products = []}, ids) {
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
  const owed = total - waived - millionths(post.paid);
  return (owed < 0n || (owed > 0n && !post.partnerId)) && 'invalid';
}

/** Follows one company's books, step by step. Times are in milliseconds. */
export function createJudge({allowNegative, taxed}) {
  let happenings: Happening[] = [];
  let closedThrough = null;
  /** The figures of each accepted post, by id. */
  const bills = new Map();

  const find = id => happenings.find(({sent}) => sent.id === id);
  const standing = () =>
    happenings.filter(one => one.stands).map(one => one.sent);
  const standingBills = () => standing().map(({id}) => bills.get(id));
  const returnsOf = id =>
    standingBills().filter(({sourceId}) => sourceId === id);

  function withPost(post, arrivedAt) {
    const {at, happening} = placeAmong(happenings, post, arrivedAt);
    return happenings.toSpliced(at, 0, happening);
  }

  const withVoid = id =>
    happenings.map(one => (one.sent.id === id ? {...one, stands: false} : one));

  const bookQty = (count, productId, arrivedAt) =>
    checkpoints(productId, withPost(count, arrivedAt))[count.id];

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
    const {id, replacesId, sourceId} = post;
    if (find(id)) return false;
    if ([replacesId, sourceId].some(named => named && !find(named)))
      return 'not_found';
    if (find(replacesId)?.stands) return 'invalid';
    const source = standingBills().find(one => one.id === sourceId);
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

  return {
    /** What the books hold of a product at a count's place in time. */
    bookQty,

    verdictOn: (step, arrivedAt): string =>
      (step.post && objectionToPost(step.post, arrivedAt)) ||
      (step.void && objectionToVoid(step.void)) ||
      ACCEPTED,

    accept(step, arrivedAt) {
      if (step.post) {
        bills.set(step.post.id, withFigures(step.post, standingBills(), taxed));
        happenings = withPost(step.post, arrivedAt);
      } else if (step.void) happenings = withVoid(step.void);
      else closedThrough = step.close;
    },

    /** What stands, in the order in which it happened. */
    standing: () => standing().map(asIfAtOnce),
    standingBills,
    bills,
  };
}
