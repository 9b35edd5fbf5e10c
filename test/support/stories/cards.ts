// The money on member cards. Like the model, it shares no code with the product.
import {millionths, sumOf} from './arithmetic';

const ONTO_THE_CARD = {sale: -1n, sale_return: 1n, receipt: 1n, payment: -1n};

/** What a document adds to a card. */
export const addedTo = (card, {type, payments = [], lines}) =>
  sumOf(
    [...payments, ...lines]
      .filter(part => part.memberCardId === card)
      .map(part => ONTO_THE_CARD[type] * millionths(part.amount)),
  );

export const heldOn = (card, documents) =>
  sumOf(documents.map(document => addedTo(card, document)));
