import {
  documentTypes,
  type DocumentType,
} from '@stockslip/core/documents/types';
import type {Phone} from './browserPhone';

interface Figures {
  qty?: string;
  price?: string;
  /** In percent. */
  discount?: string;
}

const startingWith = (text: string) =>
  new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** The steps of entering a document, in the phone's language. */
export function editorOn(phone: Phone) {
  const {app, tap, fill} = phone;
  const {common, editor: words} = phone.words;

  const sheet = () => app.getByRole('dialog').last();
  const inSheet = (name: string) =>
    sheet().getByRole('button', {name}).first().click();
  const line = (name: string) =>
    app.getByRole(phone.wide ? 'row' : 'group', {name, exact: true}).first();

  async function done() {
    await tap(common.done);
    await sheet().waitFor({state: 'detached'});
  }

  const amountField = () => phone.control('textbox', words.fields.amount);
  async function typeAmount(amount: string, chips: string[]) {
    await amountField().fill(amount);
    for (const chip of chips) await inSheet(chip);
    await done();
  }

  async function editLine(name: string, {qty, price, discount}: Figures) {
    await line(name).click({position: {x: 20, y: 20}});
    if (qty) await sheet().getByRole('textbox').first().fill(qty);
    if (price) await fill(words.fields.price, price);
    if (discount) await fill(words.fields.percentOff, discount);
    await done();
  }

  async function numberOnSlip() {
    await phone.control('heading', common.print).waitFor();
    const number = /[A-Z]{2}\d{12,}/;
    const text = app.getByText(number).filter({visible: true}).first();
    return number.exec(await text.innerText())![0];
  }

  return {
    line,
    editLine,
    done,
    inSheet,
    total: () => phone.control('status', common.total).innerText(),

    /** From Home. */
    async start(type: DocumentType) {
      await tap(
        type === 'write_off'
          ? phone.words.losses.writeOff
          : common.documentTiles[type],
      );
      await phone.control('heading', common.documentTypes[type]).waitFor();
      if (documentTypes[type].line === 'spent' && !phone.wide)
        await amountField().waitFor();
    },

    /** From the Drafts screen. */
    openDraft: (title: string) =>
      phone
        .control(phone.wide ? 'cell' : 'button', startingWith(title))
        .click(),

    async choosePartner(name: string) {
      const labels = Object.values(words.partner).map(({label}) => label);
      await tap(new RegExp(`^(${labels.join('|')})[:：]`));
      await inSheet(name);
    },

    async choose(field: 'warehouse' | 'account' | 'from' | 'to', name: string) {
      await tap(new RegExp(`^${words.fields[field]}[:：]`));
      await sheet().getByRole('radio', {name}).click();
    },

    /** Finds a product by its name. */
    async addProduct(name: string, figures?: Figures) {
      await fill(words.addProduct, name);
      await app
        .getByRole(phone.wide ? 'option' : 'button', {
          name: startingWith(`${name} `),
        })
        .first()
        .click();
      await line(name).waitFor();
      if (figures) await editLine(name, figures);
    },

    async swipeAway(name: string) {
      await line(name).hover({position: {x: 220, y: 20}});
      const {x, y} = (await line(name).boundingBox())!;
      await phone.page.mouse.down();
      await phone.page.mouse.move(x + 60, y + 20, {steps: 6});
      await phone.page.mouse.up();
      await tap(common.remove);
    },

    /** Into the keypad that has opened by itself, or else on a new line. */
    async addAmount(amount: string, ...chips: string[]) {
      if (!(await amountField().isVisible())) await tap(words.addAmount);
      await typeAmount(amount, chips);
    },

    /** In place of the balance that a receipt or payment was filled in with. */
    async changeAmount(amount: string, ...chips: string[]) {
      await app.getByText(words.fromBalance).click();
      await typeAmount(amount, chips);
    },

    openCheckout: () => tap(new RegExp(`^${words.checkout.name}[:：]`)),

    /** Posts, and resolves to the number on the slip that is then offered for printing. */
    async post() {
      await tap(words.post);
      return numberOnSlip();
    },

    /** The same from the slip of a document that waits, once the signal is back. */
    async postWaiting() {
      await tap(phone.words.waiting.bar.post);
      await phone.seeNo(phone.words.errors.offline.title);
      return numberOnSlip();
    },

    async fromMenu(name: string) {
      await tap(common.moreActions);
      await tap(name);
    },
  };
}

/** Lets a test shop's catalogue reach the phone, then cuts the network and starts the app afresh. */
export async function goOffline(phone: Phone) {
  await phone.goTo('Stock');
  await phone.see('Tea');
  await phone.flip('offline');
  await phone.restart();
}

/** The next post reaches the server, changed by `tamper`, but the signal goes before its reply. */
export const loseNextReply = (phone: Phone, tamper = body => body) =>
  phone.page.route(
    '**/documents',
    async route => {
      await route.fetch({postData: tamper(route.request().postDataJSON())});
      await phone.flip('offline');
      await route.abort();
    },
    {times: 1},
  );
