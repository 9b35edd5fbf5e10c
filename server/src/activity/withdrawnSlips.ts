import {fieldChanges} from '@stockslip/core/activity/changes';
import {routes} from '@stockslip/core/api/routes';
import {sql} from 'kysely';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {logChanges} from './log';

export function serveWithdrawnSlips({serve, pool, clock}: Context) {
  serve(routes.withdrawSlip, ({body, caller}) =>
    transaction(pool, async tx => {
      const {id, type, action, partnerName, total} = body;
      const fields = fieldChanges(undefined, {customer: partnerName, total});
      // A device that got no reply tells of it again.
      const {rows: told} = await sql`
        select from changes where company_id = ${caller.companyId} and subject_id = ${id}
          and action = ${action} and fields = ${JSON.stringify(fields)}::jsonb`.execute(
        tx.db,
      );
      if (told.length > 0) return;
      await logChanges({tx, caller, now: clock()}, [
        {
          subject: 'slip',
          subjectId: id,
          name: type,
          action,
          fields,
          marks: ['slip_withdrawn'],
        },
      ]);
    }),
  );
}
