import assert from 'node:assert/strict';
import {emptyDraft} from '@stockslip/core/drafts/draft';
import {draftFigures, setStatedTaxes} from '@stockslip/core/drafts/figures';
import {rateAmong, usualRate} from '@stockslip/core/drafts/lineRates';
import {asSold} from '@stockslip/core/drafts/returns';
import {findUnit} from '@stockslip/core/records/packs';
import {tallyOf} from '@stockslip/core/returns/returnable';
import {withIds} from '../support/stories/steps';
import {sourceLineOf} from '../support/stories/shares';

async function catalogueOf(owner) {
  const [rates, ...others] = await Promise.all(
    ['listTaxRates', 'listProducts', 'listPartners', 'listCategories'].map(
      async route => (await owner[route]()).items,
    ),
  );
  return {rates, records: new Map(others.flat().map(one => [one.id, one]))};
}

/** A post as a phone would hold it, with rates from the catalogue, or from the source of a linked return. */
function draftOf(post, {rates, records}, sourceTally) {
  const setup = {rates, partner: records.get(post.partnerId)};
  const lines = post.lines.map((line, at) => {
    const subject = records.get(line.productId ?? line.categoryId);
    const taxRate = line.taxRateId
      ? rateAmong(rates, line.taxRateId)
      : subject && usualRate(setup, subject);
    const entered = {...line, id: String(at), taxRate};
    if (!sourceTally) return entered;
    const {factor} = findUnit(subject, line.unit ?? subject.unit);
    const sold = sourceTally.lines[sourceLineOf(line, sourceTally)];
    return asSold({...entered, factor}, sold, sourceTally);
  });
  const draft = {
    ...emptyDraft({type: post.type}),
    [post.lines[0].productId ? 'lines' : 'moneyLines']: lines,
    taxIncluded: post.taxIncluded ?? false,
    sourceTally,
  };
  const stated = post.taxes?.map(({taxRateId, tax}) => [taxRateId, tax]);
  return stated ? setStatedTaxes(draft, Object.fromEntries(stated)) : draft;
}

const HAS_NO_SUMS = [
  'count',
  'transfer',
  'write_off',
  'cash_count',
  'fund_transfer',
];

/** The phone never states the price as sold, so it cannot write such a return. */
const statesPriceAsSold = ({sourceId, lines}) =>
  sourceId && lines.some(line => line.price);

/** Fails unless each post of the history, voided since or not, was booked at what the phone works out for it. */
export async function checkPhoneTotals({owner, ids}, history, replies) {
  const catalogue = await catalogueOf(owner);
  const standing = new Map();
  const tallyFor = id =>
    tallyOf({
      document: standing.get(id),
      returns: [...standing.values()].filter(one => one.sourceId === id),
    });

  for (const {step} of history) {
    standing.delete(step.void);
    const {post} = step;
    if (!post || HAS_NO_SUMS.includes(post.type)) continue;
    // A repeat may have been answered after the void.
    const reply = {...replies.get(post.id), status: 'posted'};
    if (!statesPriceAsSold(post)) {
      const tally = post.sourceId ? tallyFor(post.sourceId) : null;
      const draft = draftOf(withIds(post, ids), catalogue, tally);
      const {total, taxes} = draftFigures(draft);
      assert.deepEqual(
        [reply.total, reply.taxes],
        [total, taxes],
        `expected the phone’s total and tax on ${reply.number}`,
      );
    }
    standing.set(post.id, reply);
  }
}
