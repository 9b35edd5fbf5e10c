import assert from 'node:assert/strict';
import {everyPage} from '../reports';
import {sumOf} from './arithmetic';
import {
  afterChanges,
  afterPost,
  asBatches,
  changesBetween,
  NO_DATE,
  SHORT,
} from './batchRules';
import {withoutZeros} from './model';
import {isLeaving} from './quantities';
import {cast, DATED, unitsOf} from './records';

const byWarehouse = make =>
  Object.fromEntries(Object.keys(cast.warehouses).map(at => [at, make(at)]));

/** Reads a product's batches by warehouse, and fails unless they add up to the judge's stock. */
export async function checkedBatches({owner, ids}, judge, productId) {
  const rows = await everyPage(owner, 'listBatches', {
    query: {productId: ids[productId]},
  });
  return byWarehouse(at => {
    const batches = asBatches(rows.filter(row => row.warehouseId === ids[at]));
    const stock = judge.qtyOf(productId, at);
    const said = `of ${productId} in the ${at}`;
    assert.equal(
      sumOf(Object.values(batches)),
      stock,
      `expected the batches ${said} to add up to its stock`,
    );
    if (stock < 0n || Object.values(batches).some(qty => qty < 0n))
      assert.deepEqual(
        batches,
        {[NO_DATE]: stock},
        `expected only "no date" ${said} below zero, and only with the stock`,
      );
    return batches;
  });
}

const linesOf = ({lines}, productId) =>
  lines.filter(line => line.productId === productId);

const isCount = ({type}) => type === 'count';

const statedBy = lines => asBatches(lines.flatMap(line => line.batches ?? []));

/**
 * Batches follow the order of posting, so each step is held to the rules from
 * where the last one left them. Where a count has a say, only the sums are.
 */
export function watchBatches(company, judge, replies) {
  const {ids} = company;
  const held = Object.fromEntries(
    DATED.map(productId => [productId, byWarehouse(() => ({}))]),
  );
  const documentOf = step => step.post ?? judge.standingBill(step.void);
  const productsOf = document =>
    DATED.filter(id => document && linesOf(document, id).length > 0);
  const repliedLines = (id, productId) =>
    linesOf(replies.get(id), ids[productId]);
  /** What each post did to a product's batches, if no count had a say. */
  const changes = new Map();

  /** The batches after a step, or its refusal, or undefined where the rules leave it open. */
  function foresee(step, productId, arrivedAt, later) {
    const document = documentOf(step);
    const lines = linesOf(document, productId);
    const isByBatch = isCount(document) && lines.some(line => line.expiresOn);
    if (later.some(isCount) || (isByBatch && later.length > 0)) return;
    if (step.void) {
      const made = changes.get(`${document.id} ${productId}`);
      return made && afterChanges(held[productId], made, -1n);
    }
    // These take the batches of another document.
    if (document.sourceId || (document.replacesId && isLeaving(document)))
      return;
    const book = judge.bookQty(document, productId, arrivedAt);
    const after = afterPost(held[productId], document, lines, book);
    // Goods that have left already are not refused for the batch that they name.
    return after === SHORT && document.waitedSeconds ? undefined : after;
  }

  /** Fails unless the linked sales returns that stand have put back no more of a batch than the sale took. */
  function checkReturned(sourceId, productId) {
    const sold = statedBy(repliedLines(sourceId, productId));
    const back = statedBy(
      judge
        .standingBills()
        .filter(one => one.sourceId === sourceId)
        .flatMap(({id}) => repliedLines(id, productId)),
    );
    for (const [date, qty] of Object.entries(back))
      assert.ok(qty <= sold[date], `expected no more of ${date} to come back`);
  }

  /** Call it before the step is sent. */
  return function watch(step, arrivedAt) {
    const document = documentOf(step);
    const foreseen = productsOf(document).map(productId => {
      const later = judge.movesAfter(step, productId, arrivedAt);
      const after = foresee(step, productId, arrivedAt, later);
      return {productId, after, isCounted: later.some(isCount)};
    });
    return {
      /** The refusals that it must have, and whether the rules leave room for one. */
      objections: foreseen
        .map(({after}) => after)
        .filter(after => typeof after === 'string'),
      isOpen: !step.post?.waitedSeconds && foreseen.some(({after}) => !after),

      /** Call it once the judge has accepted the step. */
      async check() {
        for (const {productId, isCounted, ...outlook} of foreseen) {
          let {after} = outlook;
          const said = `${productId} after ${JSON.stringify(step)}`;
          const {id, type, sourceId} = document;
          if (step.post && type !== 'count')
            assert.equal(
              sumOf(Object.values(statedBy(repliedLines(id, productId)))),
              sumOf(linesOf(document, productId).map(unitsOf)),
              `expected the lines to state all their batches of ${said}`,
            );
          if (step.post && sourceId && !isCounted) {
            if (type === 'sale_return') checkReturned(sourceId, productId);
            const sound = repliedLines(id, productId).filter(
              line => !line.damaged,
            );
            const moved = {
              [judge.standingBill(id).warehouseId]: statedBy(sound),
            };
            after = afterChanges(
              held[productId],
              moved,
              isLeaving(document) ? -1n : 1n,
            );
          }
          const before = held[productId];
          held[productId] = await checkedBatches(company, judge, productId);
          if (step.post && !isCounted && !isCount(document))
            changes.set(
              `${id} ${productId}`,
              changesBetween(before, held[productId]),
            );
          if (typeof after === 'object')
            assert.deepEqual(
              {before, after: held[productId]},
              {before, after: byWarehouse(at => withoutZeros(after[at]))},
              `expected the rules’ batches of ${said}`,
            );
        }
      },
    };
  };
}
