import {WRITING_OFF_TYPES} from '@stockslip/core/documents/groups';
import {REASON_FIGURES} from '@stockslip/core/losses/reasons';
import {sql} from 'kysely';
import {reasonOf} from '../../stock/reasons';
import type {ReportQuery, ReportScope} from '../query';
import {adjustments, linePlace} from './goods';

/** Each line that stands, with what it lost as figures above zero. */
const writtenOff = (scope: ReportScope) => sql`
  select e.*, ${reasonOf('d')} as reason
  from (
    select date, document_id, product_id, warehouse_id, ${linePlace} as place, -sum(qty) as qty, -sum(value) as value
    from ${adjustments(scope, WRITING_OFF_TYPES)}
    group by date, seq, line_no, document_id, product_id, warehouse_id having sum(posting_sign) > 0
  ) e join documents d on d.company_id = ${scope.companyId} and d.id = e.document_id`;

const valueByReason = Object.entries(REASON_FIGURES).map(
  ([reason, figure]) =>
    sql`coalesce(sum(value) filter (where reason = ${reason}), 0) as ${sql.ref(figure)}`,
);

export const writeOffs = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select product_id, sum(qty) as qty, sum(value) as value, ${sql.join(valueByReason)}
    from (${writtenOff(scope)}) lines group by product_id`,
});

export const writeOffDetail = (scope: ReportScope): ReportQuery => ({
  rows: writtenOff(scope),
});
