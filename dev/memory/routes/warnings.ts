import {routes} from '@stockslip/core/api/routes';
import {dayIn, type Day} from '@stockslip/core/dates/calendar';
import {sum} from '@stockslip/core/numbers/decimal';
import {
  overdueWarning,
  stockWarning,
  visibleWarningKinds,
  warningMessage,
  type Warning,
  type WarningKind,
} from '@stockslip/core/warnings/warnings';
import {randomUUID} from 'node:crypto';
import type {MemoryCompany} from '../company';
import {pageOf, type MemoryContext} from '../context';
import {debtOf} from '../debts';
import {byBytes} from '../recordStore';
import {holdingsOf} from './stock';

function* breachesOf({records, books}: MemoryCompany, today: Day) {
  for (const partner of records.partners.search()) {
    const entries = books.partnerEntries.filter(
      ({partnerId, side, date}) =>
        partnerId === partner.id && side === 'receivable' && date <= today,
    );
    const {bills} = debtOf(entries, books, partner);
    const cause = overdueWarning({id: partner.id, bills}, today);
    if (cause) yield {...cause, name: partner.name, unit: null};
  }
  for (const product of records.products.search()) {
    const qty = sum(holdingsOf(books, product), held => held.qty);
    const cause = stockWarning(product, qty);
    if (cause) yield {...cause, name: product.name, unit: product.unit};
  }
}

/** Works every warning out afresh. One that was already open keeps its id. */
function refresh(company: MemoryCompany, now: Date) {
  const causes = [...breachesOf(company, dayIn(company.profile.timeZone, now))];
  const warnings = causes.map((cause): Warning => {
    const {id = randomUUID(), createdAt = now.toISOString()} =
      company.warnings.find(
        ({kind, refId}) => kind === cause.kind && refId === cause.refId,
      ) ?? {};
    return {...cause, id, createdAt, message: warningMessage(cause)};
  });
  company.warnings = warnings.sort((a, b) => byBytes(b.createdAt, a.createdAt));
  return company.warnings;
}

export function serveWarnings({serve, clock, companyOf}: MemoryContext) {
  serve(routes.listWarnings, async ({query, caller}) => {
    const company = companyOf(caller);
    const {products, partners} = company.records;
    const kinds = visibleWarningKinds(caller.roles);
    const visible = refresh(company, clock()).filter(({kind}) =>
      kinds.includes(kind),
    );
    const count = (kind: WarningKind) =>
      visible.filter(warning => warning.kind === kind).length;
    const found = [...products.search(query.q), ...partners.search(query.q)];
    const wanted = visible.filter(
      ({kind, refId}) =>
        kind === (query.kind ?? kind) &&
        refId === (query.partnerId ?? refId) &&
        found.some(({id}) => id === refId),
    );
    return {
      ...pageOf(wanted, query),
      counts: {
        low_stock: count('low_stock'),
        over_stock: count('over_stock'),
        overdue: count('overdue'),
      },
    };
  });
}
