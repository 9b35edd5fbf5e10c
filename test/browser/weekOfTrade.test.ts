import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {newAddress} from '../support/company';
import {openDocument, voidOpenDocument} from '../support/documentScreens';
import {editorOn} from '../support/editor';
import {printedSlips} from '../support/paper';
import {scan, showQrImage} from '../support/scanner';

const BEANS = '4006381333931';
const MILK = '5000112637922';
const PRODUCTS = `Name,Barcode,Unit,Price,Cost,Stock,Minimum stock
Arabica beans,${BEANS},bag,18.50,10,20,5
Oat milk,${MILK},carton,2.10,1,6,12`;

const daysAgo = days => shiftDay(dayIn('UTC', new Date()), -days);

async function foundCompany(phone) {
  const address = newAddress();
  await phone.fill('E-mail or phone number', address);
  await phone.tap('Send me a code');
  await phone.see('Enter your code');
  await phone.fill('Code', server.mailbox.codeFor(address));
  await phone.fill('Company name', 'Kea Traders');
  await phone.fill('Your name', 'Aroha');
  await phone.see('US dollar · USD');
  await phone.tap('Create company');
}

async function importProducts(phone) {
  await phone.tap('Add or import your products');
  await phone.tap(/^Import/);
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  const buffer = Buffer.from(PRODUCTS);
  await (
    await choosing
  ).setFiles({name: 'list.csv', mimeType: 'text/csv', buffer});
  await phone.tap('Import 2 products');
  await phone.tap('Done');
  await phone.see('Arabica beans');
  await phone.tap('Back');
  await phone.see('2 of 4');
}

async function inviteClerk(owner) {
  await owner.goTo('Settings');
  await owner.tap(/^Staff and roles/);
  await owner.tap('Invite someone');
  await owner.fill('Name', 'Noor');
  await owner.control('checkbox', 'Sales').click();
  await owner.tap('Create invite');
  const invite = owner.control('img', 'The invite as a QR code');

  const clerk = await openPhone({url: ''});
  await clerk.tap('Invite');
  await clerk.tap('Scan');
  await showQrImage(clerk.page, await owner.picture(invite));
  await clerk.seeNo('Scan the invite');
  await clerk.tap('Join the company');

  await owner.tap('Close');
  await owner.tap('Back');
  await owner.goTo('Home');
  return clerk;
}

async function addCustomer(phone) {
  await phone.tap('Add customers and suppliers');
  await phone.tap('Create a partner');
  await phone.fill('Name', 'Harbour Café');
  await phone.fill('Credit days', '3');
  await phone.tap('Save');
  await phone.control('textbox', 'Credit days').waitFor({state: 'detached'});
  await phone.tap('Back');
}

async function postAndLeave(phone) {
  const number = await editorOn(phone).post();
  await phone.tap('Back');
  return number;
}

async function reorderMilk(phone) {
  await phone.tap(/^1 warning/);
  await phone.tap('Reorder low stock');
  await phone.tap(/^Supplier:/);
  await phone.fill('Name or phone', 'Hill Dairy');
  await phone.tap('Create a supplier');
  await phone.tap('Save');
  await editorOn(phone).editLine('Oat milk', {qty: '24'});
  await postAndLeave(phone);
  await phone.tap('Back');
}

async function sellForCash(phone) {
  await phone.tap('Sale');
  await phone.tap('Scan');
  await scan(phone.page, BEANS);
  await editorOn(phone).line('Arabica beans').waitFor();
  await editorOn(phone).post();
  await phone.tap('Print');
  await phone.tap(/^Counter printer/);
  expect((await printedSlips(phone))[0]).toMatch(
    /Kea Traders.*TOTAL.* 18\.50/s,
  );
  await phone.tap('Back');
}

/** The camera and the printer are remembered, which leaves three taps from Home to paper. */
async function sellTheSameAgain(phone) {
  await phone.tap('Sale');
  await scan(phone.page, BEANS);
  await editorOn(phone).line('Arabica beans').waitFor();
  const number = await editorOn(phone).post();
  await phone.tap('Print');
  expect((await printedSlips(phone, 2))[1]).toContain(number);
  await phone.tap('Back');
  return number;
}

async function sellOnCredit(phone) {
  const editor = editorOn(phone);
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await phone.tap('Date: Today');
  await phone.pickDate(daysAgo(5));
  await editor.addProduct('Arabica beans', {qty: '4'});
  await phone.see('$74.00 on credit');
  return postAndLeave(phone);
}

async function sellOffline(phone) {
  await phone.flip('offline');
  await phone.tap('Sale');
  await scan(phone.page, MILK);
  await editorOn(phone).line('Oat milk').waitFor();
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');
  await phone.restart();

  await phone.flip('offline', false);
  await phone.tap(/^1 draft/);
  await phone.tap(/^Post all/);
  await phone.see('1 of 1 posted');
  await editorOn(phone).done();
  await phone.tap('Back');
}

async function deliverShort(phone) {
  const editor = editorOn(phone);
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Oat milk', {qty: '3'});
  await editor.fromMenu('Inspect');
  await phone.tap(/^Add one: Oat milk/);
  await scan(phone.page, MILK);
  await phone.see('2 of 3 inspected');
  await phone.tap('Partial');
  await phone.tap('Finish');
  await editor.post();

  await phone.see('What was not delivered is kept as a new draft.');
  await phone.tap('Discard');
  await phone.tap('Delete');
  await phone.seeNo('What was not delivered');
  await phone.tap('Back');
  await phone.see(/^(0|No) drafts/);
}

async function takeOneBagBack(phone, number) {
  await openDocument(phone, {number});
  await phone.tap('Start a return');
  await editorOn(phone).editLine('Arabica beans', {qty: '1'});
  await phone.see('$18.50 off the balance');
  await editorOn(phone).post();
}

async function countShelf(phone) {
  await phone.tap('Stock count');
  await phone.tap('Fill from the warehouse');
  await phone.control('radio', /^Start from the books/).click();
  await editorOn(phone).editLine('Oat milk', {qty: '26'});
  await phone.see('Books: 27 · 1 short');
  await postAndLeave(phone);
}

async function payRent(phone) {
  await editorOn(phone).start('cash_expense');
  await editorOn(phone).addAmount('15', 'Rent');
  await postAndLeave(phone);
}

async function chaseDebt(phone) {
  await phone.tap(/1 overdue/);
  await phone.tap(/^Harbour Café/);
  await phone.see('$55.50 is overdue.');
  await phone.tap('Receipt');
  await phone.see('Owes $59.70');
  await phone.see('In full');
  await postAndLeave(phone);
  await phone.tap('Back');
  await phone.see('No warnings');
  await phone.tap('Back');
}

async function voidMistake(phone, number) {
  await openDocument(phone, {number});
  await voidOpenDocument(phone);
  await phone.see(`${number} is voided`);
  await phone.tap('Back');
}

async function closeBooks(phone) {
  await phone.goTo('Settings');
  await phone.tap(/^Close the books/);
  await phone.tap(/^Last day to close/);
  await phone.pickDate(daysAgo(1));
  await phone.tap('Close the books');
  await phone.see(/^Close the books through/);
  await phone.tap('Close the books');
  await phone.see(/^Closed through/);
  await phone.tap('Back');
}

test(
  'a week of trade, from an empty company and through the screens alone',
  {timeout: 300_000},
  async () => {
    const owner = await openPhone(server);
    await foundCompany(owner);
    await importProducts(owner);
    await addCustomer(owner);
    const clerk = await inviteClerk(owner);
    await reorderMilk(owner);

    await sellForCash(clerk);
    const mistake = await sellTheSameAgain(clerk);
    const onCredit = await sellOnCredit(clerk);
    await sellOffline(clerk);
    await deliverShort(clerk);
    await takeOneBagBack(clerk, onCredit);

    await voidMistake(owner, mistake);
    await owner.goTo('Home');
    await countShelf(owner);
    await payRent(owner);
    await chaseDebt(owner);
    await closeBooks(owner);

    // 18.50 and 2.10 at the counter and 59.70 of debt, less 15.00 of rent.
    await owner.tap(/^Accounts/);
    await owner.control('button', /^Cash.*65\.30/).waitFor();
    await owner.tap('Back');
    await owner.goTo('Stock');
    await owner.control('button', /^Arabica beans.* 16 bag/).waitFor();
    await owner.control('button', /^Oat milk.* 26 carton/).waitFor();

    await openDocument(owner, {number: onCredit});
    await voidOpenDocument(owner);
    await owner.see('The books are closed through');
  },
);
