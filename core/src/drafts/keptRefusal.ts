import type {ApiError} from '../checks/refusal';

/** A long draft nearly fills what a phone can store under one key. Posting it again names the rest. */
const MOST_KEPT = 100;

const first = <Item>(items: Item[]) => items.slice(0, MOST_KEPT);

/** A refusal as it is stored with its draft. The app words it from its code, so the message is left out. */
export function keptRefusal(error: ApiError): ApiError {
  const kept = {...error, message: ''};
  if (kept.fields)
    kept.fields = Object.fromEntries(first(Object.entries(kept.fields)));
  if ('products' in kept) {
    Object.assign(kept, {
      productIds: first(kept.productIds),
      products: first<object>(kept.products),
    });
  }
  return kept;
}
