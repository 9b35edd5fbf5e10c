import {TOPICS} from '@stockslip/core/activity/events';
import {STANDINGS} from '@stockslip/core/bills/bill';
import {day, id, TEXT_LIMITS} from '@stockslip/core/checks/fields';
import {DOCUMENT_STATUSES} from '@stockslip/core/documents/document';
import {DOCUMENT_TYPES} from '@stockslip/core/documents/types';
import {listSorts, ORDERS, sortQuery} from '@stockslip/core/lists/sorting';
import {FILTERS, SORTS} from '@stockslip/core/reports/columns';
import {ACCOUNTING_PRESETS, PRESETS} from '@stockslip/core/reports/periods';
import {warningKind} from '@stockslip/core/warnings/warnings';
import {z} from 'zod';
import {NO_GROUP} from '../sync/search';

const q = z.string().max(TEXT_LIMITS.name);
const groupId = z.union([z.literal(NO_GROUP), id]);

/** Where rows lead to several kinds of screen, `at` is the address of the open one's. */
const anyRow = {open: z.string(), at: z.string()};

const view = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape).partial();

/** What each list keeps in its address. `open` is the key of the row that is open. */
export const views = {
  Documents: view({
    q,
    type: z.enum(DOCUMENT_TYPES),
    from: day,
    to: day,
    partnerId: id,
    status: z.enum(DOCUMENT_STATUSES),
    standing: z.enum(['unpaid', ...STANDINGS]),
    ...sortQuery(listSorts.documents),
    open: id,
  }),
  Products: view({
    q,
    show: z.literal('inactive'),
    groupId,
    ...sortQuery(listSorts.products),
    open: id,
  }),
  Stock: view({
    q,
    show: z.union([z.literal('low'), id]),
    groupId,
    ...sortQuery(listSorts.products),
    open: id,
  }),
  Partners: view({
    q,
    show: z.enum(['customer', 'supplier', 'inactive']),
    ...sortQuery(listSorts.partners),
    open: id,
  }),
  Members: view({q, ...sortQuery(listSorts.cards), open: id}),
  Orders: view({
    q,
    show: z.enum(['mine', 'customer', 'supplier', 'finished']),
    ...sortQuery(listSorts.orders),
    open: id,
  }),
  Drafts: view(sortQuery(listSorts.drafts)),
  Warnings: view({
    kind: warningKind,
    ...sortQuery(listSorts.warnings),
    ...anyRow,
  }),
  Activity: view({
    marked: z.literal('true'),
    staffId: id,
    about: z.enum(TOPICS),
    to: day,
    ...sortQuery(listSorts.activity),
    ...anyRow,
  }),
};

export type Views = {
  [Name in keyof typeof views]: z.output<(typeof views)[Name]>;
};

export interface OpenRow {
  open?: string;
  at?: string;
}

/** As in `partnerId.<id>_warehouseId.<id>`. */
const filters = z.codec(
  z.string(),
  z.partialRecord(z.enum(FILTERS), id.optional()),
  {
    decode: text =>
      Object.fromEntries(text.split('_').map(pair => pair.split('.'))),
    encode: chosen =>
      Object.entries(chosen)
        .flatMap(([filter, value]) => (value ? `${filter}.${value}` : []))
        .join('_'),
  },
);

/** A preset is kept by its name, so that a bookmark of this month moves on with the months. */
export const reportView = view({
  preset: z.enum([...PRESETS, ...ACCOUNTING_PRESETS]),
  from: day,
  to: day,
  filters,
  sort: z.enum(SORTS),
  order: z.enum(ORDERS),
});
export type ReportView = z.output<typeof reportView>;
