import {dayIn} from '@stockslip/core/dates/calendar';
import {namedOf} from '@stockslip/core/drafts/draft';
import {requestOf} from '@stockslip/core/drafts/request';
import {afterEach, beforeAll, describe, expect, test, vi} from 'vitest';
import {
  closeDraft,
  editDraft,
  loadDrafts,
  putDraft,
  saveAllDrafts,
  saveDraft,
} from '../../app/src/features/drafts/draftActions';
import {draftEvents} from '../../app/src/features/drafts/draftsReducer';
import {deleteDraft} from '../../app/src/features/drafts/deleting';
import {postDraft} from '../../app/src/features/drafts/posting';
import {
  reissueDraft,
  settleDraft,
} from '../../app/src/features/drafts/unanswered';
import {
  selectDraftsLoad,
  selectUnreadableKeys,
} from '../../app/src/features/drafts/selectors';
import {addStaff} from '../support/company';
import {faultyPhone} from '../support/faultyPhone';
import {withProduct} from '../support/sampleDrafts';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();
const POST = 'POST /documents';
const DAY = 86_400_000;
let shop;

beforeAll(async () => {
  shop = await openShop(server);
  await shop.buy(shop.line('1000', '5'));
});
afterEach(() => server.clock.reset());

const post = id =>
  postDraft(id, {rules: {requiredFields: [], waiveLimit: null}});
const note = (id, text) => editDraft(id, draft => ({...draft, note: text}));
const on = (name, fault) => act =>
  act.name === name ? fault(act) : act.perform();
const fail = () => Promise.reject(new Error('Failed on purpose'));
const loseReply = on(POST, act => act.perform().then(fail));

/** A clerk's phone with one saved sale of 2, to a customer who has no other document. */
async function phoneWithSale(fields = {}) {
  const [clerk, customer] = await Promise.all([
    addStaff(shop.owner, 'Sam', ['sales']),
    shop.owner.createPartner({
      body: {name: crypto.randomUUID(), kind: 'customer'},
    }),
  ]);
  const phone = faultyPhone();
  const app = await phone.start(clerk);
  const empty = app.newDraft('sale', {
    partner: namedOf(customer),
    warehouse: namedOf(shop.store),
    ...fields,
  });
  const draft = withProduct(withProduct(empty, shop.product), shop.product);
  expect(await app.dispatch(putDraft(draft))).toBe(true);

  const posted = async () =>
    (await shop.owner.listDocuments({query: {partnerId: customer.id}})).items;
  return {phone, app, clerk, draft, id: draft.id, posted};
}

describe('the app is killed', () => {
  const partly = {
    inspection: {
      mode: 'partial',
      state: 'partial',
      inspected: {'Tea each': '1'},
    },
  };

  test.each([
    ['a sale', {}, ['setItem', POST, 'removeItem'], []],
    [
      'a partly inspected sale',
      partly,
      ['setItem', POST, 'setItem', 'removeItem'],
      [{lines: [{qty: '1'}], inspection: null}],
    ],
  ])(
    'before and after each step of posting %s',
    async (_, fields, steps, draftsLeft) => {
      for (let moment = 0; moment < steps.length * 2; moment++) {
        const {phone, app, id, posted} = await phoneWithSale(fields);
        const begun = [];
        await new Promise(killed => {
          const die = () => (killed(), phone.kill());
          phone.fault = async act => {
            const step = begun.push(act.name) - 1;
            if (moment === step * 2) await die();
            const result = await act.perform();
            return moment === step * 2 + 1 ? die() : result;
          };
          app.dispatch(post(id));
        });
        expect(begun).toEqual(steps.slice(0, (moment >> 1) + 1));

        phone.mend();
        const restarted = await phone.start();
        if (restarted.entry(id))
          expect((await restarted.dispatch(post(id))).kind).toBe('posted');
        expect(await posted()).toMatchObject([{id}]);
        expect((await phone.start()).drafts()).toMatchObject(draftsLeft);
      }
    },
  );
});

describe('a post gets no answer', () => {
  test('worked example 18: posted again after a restart, on the next day, it is one document with one number', async () => {
    const {phone, app, id, posted} = await phoneWithSale();
    phone.fault = loseReply;
    expect(await app.dispatch(post(id))).toEqual({kind: 'offline'});
    const [{number, date}] = await posted();

    phone.mend();
    server.clock.advance(DAY);
    phone.now = server.clock.now;
    const restarted = await phone.start();
    expect(await restarted.dispatch(post(id))).toMatchObject({
      kind: 'posted',
      document: {number, date},
    });
    expect(await posted()).toHaveLength(1);
    expect(phone.draftKeys()).toEqual([]);
  });

  test('its draft is neither edited nor deleted until the server has been asked', async () => {
    const {phone, app, id} = await phoneWithSale();
    phone.fault = loseReply;
    await app.dispatch(post(id));

    phone.fault = on(`GET /documents/${id}`, fail);
    app.dispatch(note(id, 'Changed'));
    expect(await app.dispatch(deleteDraft(id))).toEqual({kind: 'offline'});
    expect(app.drafts()).toMatchObject([{note: '', sendState: 'unanswered'}]);

    phone.mend();
    expect(await app.dispatch(deleteDraft(id))).toMatchObject({
      kind: 'posted',
      document: {id},
    });
  });

  test('asking about one that never arrived posts nothing, and unlocks its draft', async () => {
    const {phone, app, id, posted} = await phoneWithSale();
    phone.fault = on(POST, async () => ({status: 503, headers: {}}));
    expect(await app.dispatch(post(id))).toEqual({kind: 'offline'});

    phone.mend();
    expect(await app.dispatch(settleDraft(id))).toEqual({kind: 'not_posted'});
    app.dispatch(note(id, 'Changed'));
    expect(app.drafts()).toMatchObject([
      {note: 'Changed', sendState: 'unsent'},
    ]);
    expect(await posted()).toEqual([]);
  });

  test('with no network, or a server known to be away, the draft waits and can still be changed', async () => {
    const {phone, app, draft, id} = await phoneWithSale();
    phone.online = false;
    expect(await app.dispatch(post(id))).toEqual({kind: 'offline'});
    expect(app.entry(id)).toMatchObject({
      save: 'saved',
      draft: {sendState: 'waiting', date: dayIn('UTC', new Date())},
    });

    phone.online = true;
    phone.fault = act => (act.key ? act.perform() : fail());
    await app.dispatch(post(id));
    const next = {...draft, id: crypto.randomUUID()};
    await app.dispatch(putDraft(next));
    await app.dispatch(post(next.id));
    expect(app.entry(id).draft.sendState).toBe('waiting');
    expect(app.entry(next.id).draft.sendState).toBe('waiting');
  });

  test('another document under its id keeps the draft, which can take a new id', async () => {
    const {phone, app, draft, id, posted} = await phoneWithSale();
    phone.fault = on(POST, fail);
    await app.dispatch(post(id));
    await shop.owner.postDocument({
      body: requestOf({...draft, note: 'From another phone'}),
    });

    phone.mend();
    expect(await app.dispatch(settleDraft(id))).toEqual({kind: 'conflict'});
    const restarted = await phone.start();
    expect(await restarted.dispatch(post(id))).toEqual({kind: 'conflict'});

    const newId = await restarted.dispatch(
      reissueDraft(restarted.entry(id).draft),
    );
    expect((await restarted.dispatch(post(newId))).kind).toBe('posted');
    expect(await posted()).toHaveLength(2);
    expect(phone.draftKeys()).toEqual([]);
  });
});

describe('storage', () => {
  test('full: nothing is called saved or sent, and the change is kept until there is room', async () => {
    const {phone, app, id, posted} = await phoneWithSale();
    phone.fault = on('setItem', fail);
    vi.spyOn(console, 'error').mockImplementation(() => {});
    app.dispatch(note(id, 'Back door'));
    expect(await app.dispatch(saveDraft(id))).toBe(false);
    expect(await app.dispatch(post(id))).toEqual({kind: 'storage_failed'});
    expect(await posted()).toEqual([]);
    expect(app.entry(id).save).toBe('failed');
    vi.restoreAllMocks();

    phone.mend();
    app.dispatch(saveAllDrafts());
    await vi.waitUntil(() => app.entry(id).save === 'saved');
    expect((await phone.start()).drafts()).toMatchObject([
      {note: 'Back door', sendState: 'unsent'},
    ]);
  });

  test('slow: a burst of typing is saved in order, and called saved only when the last of it is', async () => {
    const {phone, app, id} = await phoneWithSale();
    const held = [];
    phone.fault = on(
      'setItem',
      act => new Promise(done => held.push(() => done(act.perform()))),
    );
    app.dispatch(note(id, 'a'));
    await vi.waitUntil(() => held.length === 1);
    for (const text of ['ab', 'abc', 'abcd']) app.dispatch(note(id, text));

    held[0]();
    await vi.waitUntil(() => held.length === 2);
    expect(app.entry(id).save).toBe('saving');
    held[1]();
    expect(await app.dispatch(saveDraft(id))).toBe(true);
    expect(held).toHaveLength(2);
    expect((await phone.start()).drafts()).toMatchObject([{note: 'abcd'}]);
  });

  test('slow to be read: a draft written meanwhile joins the stored ones', async () => {
    const {phone, draft} = await phoneWithSale();
    phone.fault = on('getAllKeys', fail);
    const app = await phone.start();
    expect(selectDraftsLoad(app.getState())).toBe('failed');

    let release;
    phone.fault = on(
      'getAllKeys',
      act => new Promise(done => (release = () => done(act.perform()))),
    );
    app.dispatch(loadDrafts());
    const saving = app.dispatch(putDraft({...draft, id: crypto.randomUUID()}));
    (await vi.waitUntil(() => release))();
    expect(await saving).toBe(true);
    expect(app.drafts()).toHaveLength(2);
    expect(phone.draftKeys()).toHaveLength(2);
  });

  test.each([
    ['cut short', text => text.slice(0, 200)],
    ['emptied', () => ''],
    [
      'of a later release',
      text => text.replace('"version":"1"', '"version":"2"'),
    ],
    [
      'with a figure that is none',
      text => text.replace('"waived":"\\"0\\""', '"waived":"\\"x\\""'),
    ],
  ])(
    'a draft %s is reported and left as it is, and the others open',
    async (_, damage) => {
      const {phone, app, draft} = await phoneWithSale();
      const [key] = phone.draftKeys();
      const sound = {...draft, id: crypto.randomUUID()};
      await app.dispatch(putDraft(sound));
      const damaged = damage(phone.disk.get(key));
      phone.disk.set(key, damaged);

      const restarted = await phone.start();
      expect(selectUnreadableKeys(restarted.getState())).toHaveLength(1);
      expect((await restarted.dispatch(post(sound.id))).kind).toBe('posted');
      expect(phone.disk.get(key)).toBe(damaged);
    },
  );

  test('a draft that cannot be read once opens on the next try', async () => {
    const {phone, id} = await phoneWithSale();
    phone.fault = act => (act.key?.includes(id) ? fail() : act.perform());
    const app = await phone.start();
    expect(app.drafts()).toEqual([]);

    phone.mend();
    await app.dispatch(loadDrafts());
    expect(app.drafts()).toMatchObject([{id}]);
    expect(selectUnreadableKeys(app.getState())).toEqual([]);
  });

  test('an untouched draft leaves nothing behind, and neither does an emptied one', async () => {
    const {phone, app, id} = await phoneWithSale();
    const untouched = app.newDraft('sale');
    app.dispatch(draftEvents.opened(untouched));
    app.dispatch(
      editDraft(untouched.id, draft => ({
        ...draft,
        warehouse: namedOf(shop.store),
      })),
    );
    expect(app.drafts()).toMatchObject([{id}]);

    app.dispatch(
      editDraft(id, draft => ({...draft, partner: null, lines: []})),
    );
    app.dispatch(closeDraft(untouched.id));
    app.dispatch(closeDraft(id));
    await vi.waitUntil(() => !app.entry(id));
    expect(app.getState().drafts.entries).toEqual({});
    expect(phone.draftKeys()).toEqual([]);
  });
});

describe('signing in and out', () => {
  test('a token that expires in mid-post, with the first refresh reply lost, posts once', async () => {
    const {phone, app, id, posted} = await phoneWithSale();
    server.clock.advance(DAY / 12);
    phone.fault = on('POST /auth/refresh', act => act.perform().then(fail));
    expect(await app.dispatch(post(id))).toEqual({kind: 'offline'});

    phone.mend();
    expect((await app.dispatch(post(id))).kind).toBe('posted');
    expect(await posted()).toHaveLength(1);
  });

  test('another user of the phone can neither see nor touch a draft, and its owner finds it again', async () => {
    const {phone, app, clerk, id} = await phoneWithSale();
    await app.signIn(await addStaff(shop.owner, 'Sue', ['sales']));
    app.dispatch(note(id, 'Not mine'));
    expect(await app.dispatch(post(id))).toEqual({kind: 'skipped'});
    expect(await app.dispatch(deleteDraft(id))).toEqual({kind: 'skipped'});

    const restarted = await phone.start();
    expect(restarted.drafts()).toEqual([]);
    await restarted.signIn(clerk);
    expect(restarted.drafts()).toMatchObject([{id, note: ''}]);
  });

  test('a post under way is never sent as the user who signs in next', async () => {
    const {phone, app, id, posted} = await phoneWithSale();
    const next = await addStaff(shop.owner, 'Sue', ['sales']);
    phone.fault = on('setItem', act => app.signIn(next).then(act.perform));
    expect(await app.dispatch(post(id))).toEqual({kind: 'skipped'});
    expect(await posted()).toEqual([]);
    expect(phone.draftKeys()).toHaveLength(1);
  });
});

test('a try without a network leaves the waiting drafts in their order', async () => {
  const {phone, app, draft, id} = await phoneWithSale();
  const later = {...draft, id: crypto.randomUUID()};
  await app.dispatch(putDraft(later));
  app.dispatch(note(later.id, 'Written second'));
  const order = () => app.drafts().map(each => each.id);
  const before = order();

  phone.online = false;
  await app.dispatch(post(id));
  expect(app.entry(id).draft.savedAt).toBe(draft.savedAt);
  expect(order()).toEqual(before);
});

test('a posted draft stays locked when its repeat is turned away', async () => {
  const {phone, app, id, posted} = await phoneWithSale();
  phone.fault = loseReply;
  await app.dispatch(post(id));

  phone.fault = on(POST, async () => ({
    status: 429,
    headers: {'content-type': 'application/json'},
    config: {},
    data: {error: {code: 'rate_limited', message: 'Too many requests'}},
  }));
  expect(await app.dispatch(deleteDraft(id))).toEqual({kind: 'offline'});
  expect(app.entry(id).draft.sendState).toBe('unanswered');

  phone.mend();
  expect(await app.dispatch(settleDraft(id))).toMatchObject({kind: 'posted'});
  expect(await posted()).toHaveLength(1);
});

test('Post tapped twice sends once', async () => {
  const {app, id} = await phoneWithSale();
  const outcomes = await Promise.all([
    app.dispatch(post(id)),
    app.dispatch(post(id)),
  ]);
  expect(outcomes).toMatchObject([{kind: 'posted'}, {kind: 'skipped'}]);
});

test.each(['2001-01-01', '2099-01-01'])(
  'a post that waited offline on a phone that thinks it is %s is dated by the server',
  async day => {
    const {phone, id} = await phoneWithSale();
    phone.now = () => new Date(day);
    phone.online = false;
    const app = await phone.start();
    await app.dispatch(post(id));
    expect(app.entry(id).draft.date).toBe(day);

    phone.online = true;
    expect(await app.dispatch(post(id))).toMatchObject({
      document: {date: dayIn('UTC', server.clock.now())},
    });
  },
);

describe('the moment of a post', () => {
  const refuseOnce = (phone, error) => {
    phone.fault = on(POST, async () => {
      phone.mend();
      return {
        status: 409,
        headers: {'content-type': 'application/json'},
        config: {},
        data: {error},
      };
    });
  };
  const closed = {code: 'period_locked', closedThrough: '2099-01-01'};

  test('is fixed by neither a refusal nor an answer that comes at once', async () => {
    const {phone, app, id} = await phoneWithSale();
    refuseOnce(phone, closed);
    await app.dispatch(post(id));

    const restarted = await phone.start();
    expect(restarted.entry(id)).toMatchObject({
      refused: {error: closed},
      draft: {sendState: 'unsent', date: null, waitingSince: null},
    });
    expect(await restarted.dispatch(post(id))).toMatchObject({
      document: {waitedSince: null},
    });
  });

  test('outlasts a refusal and a restart, on a phone whose clock is ten minutes slow', async () => {
    const {phone, id} = await phoneWithSale();
    const slowBy = minutes => () => new Date(Date.now() - minutes * 60_000);
    phone.now = slowBy(10 + 5);
    phone.online = false;
    await (await phone.start()).dispatch(post(id));

    phone.now = slowBy(10);
    phone.online = true;
    refuseOnce(phone, closed);
    await (await phone.start()).dispatch(post(id));
    const restarted = await phone.start();
    expect(restarted.drafts()).toMatchObject([
      {sendState: 'waiting', refusal: closed},
    ]);

    const {createdAt, waitedSince} = (await restarted.dispatch(post(id)))
      .document;
    expect(
      (Date.parse(createdAt) - Date.parse(waitedSince)) / 60_000,
    ).toBeCloseTo(5, 0);
  });
});

describe('the app and the server do not go together', () => {
  const identify = (_dispatch, _getState, {client}) =>
    client.identify().catch(() => {});

  test.each([
    ['app', {'stockslip-app': '1.3.9'}],
    ['server', {'stockslip-needs': '99.0.0'}],
  ])(
    'with the %s too old a sale waits, and after the update it is posted once, on its own day',
    async (which, headers) => {
      const {phone, app, id, posted} = await phoneWithSale();
      const day = dayIn('UTC', new Date());
      phone.headers = headers;
      for (let tries = 0; tries < 2; tries++)
        expect(await app.dispatch(post(id))).toEqual({kind: 'offline'});
      expect(app.getState().session).toMatchObject({
        tooOld: which,
        status: 'signedIn',
      });
      expect(app.entry(id).draft.refusal).toBeNull();
      expect(await posted()).toEqual([]);

      phone.headers = {};
      phone.now = () => new Date(Date.now() + DAY);
      server.clock.advance(DAY);
      const updated = await phone.start();
      await updated.dispatch(identify);
      expect(updated.getState().session.tooOld).toBeNull();
      expect(await updated.dispatch(post(id))).toMatchObject({kind: 'posted'});
      expect(await posted()).toMatchObject([{id, date: day}]);
    },
  );

  test('a server from before 1.4.0, which compares no releases, is known by its settings and sent nothing', async () => {
    const {phone, app, id, posted} = await phoneWithSale();
    phone.fault = on('GET /me', async act => {
      const reply = await act.perform();
      return {...reply, data: reply.data.replace('"usesOrders":false,', '')};
    });
    await app.dispatch(identify);
    expect(app.getState().session.tooOld).toBe('server');
    expect(await app.dispatch(post(id))).toEqual({kind: 'offline'});
    expect(await posted()).toEqual([]);

    phone.mend();
    await app.dispatch(identify);
    expect(await app.dispatch(post(id))).toMatchObject({kind: 'posted'});
  });
});
