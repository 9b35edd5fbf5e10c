import type {Push} from '@stockslip/core/api/sync';
import type {Request} from '../services/transport';

type Rule = (asked: never, push: Push) => boolean;

/** The answers that nearly every device holds, and whether a push outdates each. It outdates any other. */
const RULES: Record<string, Rule | undefined> = {
  // The server says `changed` when the company's settings or this person's record do.
  me: () => false,
  warningCounts: () => false,
  firstWarnings: ({query}: Request<'listWarnings'>, {page}) =>
    page.partners.some(({id}) => id === query.partnerId),
  getReport({params, query: {to}}: Request<'getReport'>, {own, earliest}) {
    if (params.name === 'own-sales' && !own) return false;
    return !to || !earliest || earliest <= to;
  },
};

export const isOutdatedBy = (
  push: Push,
  {
    endpointName = '',
    originalArgs,
  }: {endpointName?: string; originalArgs?: unknown},
) => RULES[endpointName]?.(originalArgs as never, push) ?? true;
