import {drawsOnCard} from '@stockslip/core/drafts/checkout';
import {keepCount} from '@stockslip/core/drafts/count';
import {isWaiting} from '@stockslip/core/drafts/draft';
import {requestOf} from '@stockslip/core/drafts/request';
import {firstTapped, waitedSeconds} from '@stockslip/core/drafts/stamp';
import {isLimitedToPurchases} from '@stockslip/core/returns/unlinked';
import {expect} from 'vitest';
import {expectBooked, giveDates} from './posting';

const inPostingOrder = drafts =>
  [...drafts].sort((a, b) => firstTapped(a).localeCompare(firstTapped(b)));

const lost = () => Promise.reject(new Error('Lost on purpose'));

const whilePosting = fault => device => {
  device.fault = act =>
    act.name === 'POST /documents' ? fault(act) : act.perform();
};

/**
 * Makes a shop's phones lose their signal now and then, while its `twin` is sent
 * every document at the moment that Post is tapped. Gives Post all.
 */
export function withOutages(shop, twin) {
  const {dice, phones, asOwner, post} = shop;
  const inTwin = request =>
    JSON.parse(JSON.stringify(request), (key, value) =>
      ['bookQty', 'settles'].includes(key)
        ? undefined
        : (twin.records[shop.records.indexOf(value)] ?? value),
    );
  const waitingOn = phone => phone.drafts().filter(isWaiting);
  /** The drafts written with all that comes before them in view, until the past changes. */
  const wellInformed = new Set();

  /** For a clerk's return with no link, what its customer had bought when Post was tapped. */
  const boughtThen = new Map();
  const boughtFor = ({partner, lines: [{productId}]}) =>
    shop.owner.getBought({query: {productId, partnerId: partner?.id}});

  const lostReplies = new Map();
  const waysToLoseSignal = [
    device => (device.online = false),
    whilePosting(lost),
    whilePosting(async act => {
      const document = JSON.parse((await act.perform()).data);
      lostReplies.set(document.id, document);
      return lost();
    }),
  ];

  shop.hasOutages = true;

  shop.asOwner = (route, request) => {
    if (route === 'voidDocument') wellInformed.clear();
    return Promise.all([
      asOwner(route, request),
      twin.owner[route](inTwin(request)),
    ]);
  };

  shop.post = async editor => {
    const {phone} = editor;
    giveDates(shop, editor);
    const draft = editor.draft();
    if (draft.date) wellInformed.clear();
    if (isLimitedToPurchases(requestOf(draft), phone.staff.roles))
      boughtThen.set(draft.id, await boughtFor(draft));
    // With no signal a pack may have changed unseen, which only a post that waited gets past.
    const waited = !phone.hasSignal() && {waitedSeconds: 0.001};
    await twin.owner.postDocument({
      body: inTwin({...requestOf(draft), ...waited}),
    });
    if (phone.hasSignal()) {
      if (drawsOnCard(draft) || dice.chance(0.7)) return post(editor);
      if (phones.flatMap(waitingOn).length === 0) wellInformed.add(draft.id);
      dice.one(waysToLoseSignal)(phone.device);
    }
    const outcome = await phone.post(draft);
    expect(outcome).toEqual({kind: 'offline'});
    phone.device.online = false;
    return outcome;
  };

  /** Answers a refusal that the rules call for because of what happened during the wait. */
  async function answer(error, {draft, edit, phone}) {
    if (error.code === 'book_changed' && !wellInformed.has(draft().id)) {
      for (const {productId, bookQty} of error.products)
        edit(current => keepCount(current, productId, bookQty));
    }
    if (error.code === 'over_return' && boughtThen.has(draft().id)) {
      expect(await boughtFor(draft())).not.toEqual(boughtThen.get(draft().id));
      const waited = {
        waitedSeconds: waitedSeconds(draft(), phone.device.now()),
      };
      await shop.owner.postDocument({body: {...requestOf(draft()), ...waited}});
    }
  }

  return async function postAll(phone) {
    phone.device.online = true;
    phone.device.mend();
    for (const editor of inPostingOrder(waitingOn(phone)).map(phone.reopen)) {
      let draft = editor.draft();
      let outcome = await phone.post(draft);
      if (outcome.error) {
        await answer(outcome.error, editor);
        draft = editor.draft();
        outcome = await phone.post(draft);
      }
      // A repeat gives a count's differences as they are by now.
      const document = lostReplies.get(draft.id) ?? outcome.document;
      expectBooked(shop, draft, {...outcome, document});
    }
  };
}
