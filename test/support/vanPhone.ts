import {namedOf} from '@stockslip/core/drafts/draft';
import {expect} from 'vitest';
import {putDraft} from '../../app/src/features/drafts/draftActions';
import {postDraft} from '../../app/src/features/drafts/posting';
import {followWaiting} from '../../app/src/features/waiting/followWaiting';
import {outlookOf} from '../../app/src/features/waiting/outlook';
import {postInTurn} from '../../app/src/features/waiting/queue';
import {selectQueue} from '../../app/src/features/waiting/selectors';
import {request} from '../../app/src/services/api';
import {createCatalogue} from '../../app/src/sync/catalogue';
import {createPuller} from '../../app/src/sync/puller';
import {qtyIn} from '../../app/src/sync/stockLevels';
import {memorySqlite} from '../../dev/browser/sqlite/memorySqlite';
import {faultyPhone} from './faultyPhone';
import {withProduct} from './sampleDrafts';

const rules = {requiredFields: [], waiveLimit: null};

function onFailure(error) {
  throw error;
}

/** The driver's device without its screens: the app's store, copy and puller, on `openRound`'s shop. */
export async function vanPhone(shop) {
  const {driver, customer, product, van, purse} = shop;
  const device = faultyPhone();
  const sqlite = memorySqlite();
  let app, catalogue, puller, following;

  async function start(user?) {
    following?.stop();
    await catalogue?.withCounted(async () => {});
    app = await device.start(user);
    catalogue = createCatalogue(sqlite, 'copy');
    following = followWaiting(app, catalogue, onFailure);
    puller = createPuller({
      catalogue,
      clock: {now: () => new Date()},
      fetchPage: cursor =>
        app.dispatch(request('pullChanges', {query: {cursor}})),
      watchPosts: following.watchPosts,
      onFailure,
    });
    await puller.load();
  }

  async function pull() {
    await puller.pull();
    const asked = await catalogue.outdatedBills();
    if (asked.length === 0) return;
    const partnerIds = asked.map(one => one.partnerId).join();
    const {items} = await driver.listBillsToKeep({query: {partnerIds}});
    await catalogue.storeBills(asked, items);
  }

  const draft = (type, fields = {}) =>
    app.newDraft(type, {
      partner: namedOf(customer),
      warehouse: namedOf(van),
      account: namedOf(purse),
      ...fields,
    });

  function goods(qty, fields = {}, type = 'sale', of = product) {
    const started = withProduct(draft(type, fields), of);
    return {
      ...started,
      lines: [
        {...started.lines[0], qty, price: type === 'transfer' ? '0' : '8'},
      ],
    };
  }

  const send = ({id}, confirmed = {}) =>
    app.dispatch(
      postDraft(id, {
        rules,
        outlook: one => app.dispatch(outlookOf(one, catalogue)),
        ...confirmed,
      }),
    );

  async function post(one) {
    await app.dispatch(putDraft(one));
    return send(one);
  }

  const queue = () => selectQueue(app.getState());
  const bills = () => catalogue.bills(customer.id, 'receivable');

  await start(driver);
  await pull();
  return {
    device,
    get catalogue() {
      return catalogue;
    },
    dispatch: action => app.dispatch(action),
    state: () => app.getState(),
    restart: () => start(),
    pull,
    draft,
    goods,
    send,
    post,
    queue,
    bills,

    async sell(qty, fields = {}, type = 'sale') {
      const sale = goods(qty, fields, type);
      expect((await post(sale)).error).toBeUndefined();
      return sale;
    },

    async postAll() {
      const kinds = [];
      await app.dispatch(
        postInTurn(queue(), send, (_, {kind}) => kinds.push(kind)),
      );
      return kinds;
    },

    /** As the shop's `holds` gives the server's figures. */
    async shows() {
      const open = await bills();
      return {
        stock: qtyIn((await catalogue.product(product.id)).stock, van.id),
        owes: (await catalogue.partner(customer.id)).receivable,
        cash: catalogue.lists().accounts.find(({id}) => id === purse.id)
          .balance,
        bills: open?.items.map(bill => bill.open) ?? [],
      };
    },
  };
}
