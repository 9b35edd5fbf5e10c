import {subjectsOf} from '@stockslip/core/activity/events';
import type {ActivityEvent} from '@stockslip/core/api/activity';
import {routes} from '@stockslip/core/api/routes';
import {dayIn, endOfDay} from '@stockslip/core/dates/calendar';
import {listSorts, sortingOf} from '@stockslip/core/lists/sorting';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Context} from '../context';
import {readCursor, toPage} from '../db/cursor';

const ofDocument = `
  'document' as subject, id as subject_id, number::text collate "default" as name, '[]'::jsonb as fields, null::uuid as import_id,
  jsonb_build_object('type', type, 'date', date, 'total', total::text,
    'partnerName', partner_name, 'salespersonName', salesperson_name) as document`;

/** The three kinds of event, each read in order from an index of its own. At one moment, a later kind stands first. */
const KINDS = [
  {
    table: 'changes',
    at: 'created_at',
    serial: 'id',
    staffId: 'staff_id',
    marks: 'marks',
    columns: `action, staff_name, note, subject, subject_id, name, coalesce(fields, '[]') as fields, import_id, null::jsonb as document`,
  },
  {
    table: 'documents',
    at: 'created_at',
    serial: 'seq',
    staffId: 'created_by',
    marks: 'marks',
    columns: `'posted' as action, created_by_name as staff_name, null as note, ${ofDocument}`,
  },
  {
    table: 'documents',
    at: 'voided_at',
    serial: 'seq',
    staffId: 'voided_by',
    marks: `array['voided']`,
    columns: `'voided' as action, voided_by_name as staff_name, void_reason as note, ${ofDocument}`,
  },
];

const sortKey = z.tuple([z.iso.datetime(), z.int32(), z.int()]);

type Row = Omit<ActivityEvent, 'id' | 'at'> & {
  at: Date;
  kind: number;
  serial: string;
  inBulk: boolean;
};

export function serveActivity({serve, db, clock}: Context) {
  serve(routes.listActivity, async ({query, caller: {company}}) => {
    const {about, marked, staffId, subjectId, to, cursor, limit} = query;
    const last = readCursor(cursor, sortKey);
    const {timeZone} = company;
    const end = to && to < dayIn(timeZone, clock()) && endOfDay(timeZone, to);
    const wantedChanges = subjectId
      ? sql`(subject_id = ${subjectId} or import_id = ${subjectId})`
      : sql`import_id is null`;

    const {order} = sortingOf(listSorts.activity, query);
    const [way, beyond] = [
      sql.raw(order),
      sql.raw(order === 'asc' ? '>' : '<'),
    ];

    function eventsIn(from: (typeof KINDS)[number]) {
      const at = sql.ref(from.at);
      const filters = [
        sql`company_id = ${company.id} and ${at} is not null`,
        ...(from.table === 'changes'
          ? [wantedChanges, about && sql`subject = any(${subjectsOf[about]})`]
          : [sql.lit(!subjectId && (about ?? 'documents') === 'documents')]),
        marked && sql`${sql.raw(from.marks)} <> '{}'`,
        staffId && sql`${sql.ref(from.staffId)} = ${staffId}`,
        end && sql`${at} < ${end}`,
      ].filter(Boolean);
      return sql`${sql.table(from.table)} where ${sql.join(filters, sql` and `)}`;
    }

    async function countAll() {
      const counts = KINDS.map(
        from => sql`(select count(*) from ${eventsIn(from)})`,
      );
      const {rows} = await sql<{count: number}>`
        select (${sql.join(counts, sql` + `)})::int as count`.execute(db);
      return rows[0];
    }

    const first = KINDS.map((from, kind) => {
      const [at, serial] = [sql.ref(from.at), sql.ref(from.serial)];
      const rest = last
        ? sql`${at} ${beyond}= ${last[0]} and (${at}, ${sql.lit(kind)}, ${serial}) ${beyond} (${sql.join(last)})`
        : sql`true`;
      return sql`(
        select ${at} as at, ${sql.lit(kind)} as kind, ${serial} as serial, ${sql.raw(from.marks)} as marks, ${sql.raw(from.columns)}
        from ${eventsIn(from)} and ${rest}
        order by 1 ${way}, 3 ${way} limit ${limit + 1})`;
    });
    const {rows} = await sql<Row>`
      select *, exists(
        select from changes whole where company_id = ${company.id} and subject_id = page.import_id and subject = 'bulk_change' offset 0
      ) as in_bulk
      from (${sql.join(first, sql` union all `)}) page
      order by at ${way}, kind ${way}, serial ${way} limit ${limit + 1}`.execute(
      db,
    );

    const {items, next} = toPage(rows, limit, ({at, kind, serial}) => [
      at,
      kind,
      Number(serial),
    ]);
    return {
      items: items.map(({at, kind, serial, inBulk, ...event}) => ({
        id: `${kind}-${serial}`,
        at: at.toISOString(),
        ...event,
        ...(inBulk && {
          importId: null,
          bulkChangeId: event.importId ?? undefined,
        }),
      })),
      next,
      totals: query.totals ? await countAll() : undefined,
    };
  });
}
