import type {Phone} from './browserPhone';

/** Finds a posted document in the Documents tab and opens it. */
export async function openDocument(phone: Phone, {number}: {number: string}) {
  await phone.goTo('Documents');
  await phone.fill(phone.words.documents.search, number);
  await phone.tap(new RegExp(number));
  await phone.control('button', phone.words.common.print).waitFor();
}

/** Asks for the open document to be voided. */
export async function voidOpenDocument(phone: Phone, reason = 'Entered twice') {
  const words = phone.words.documents.void;
  await phone.tap(words.action);
  await phone.fill(words.reason, reason);
  await phone.tap(words.confirm);
}
