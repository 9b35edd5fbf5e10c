import {routes} from '@stockslip/core/api/routes';
import type {ImportKind} from '@stockslip/core/imports/fields';
import type {ImportOptions} from '@stockslip/core/imports/options';
import {canEditPartner} from '@stockslip/core/records/partners';
import {z} from 'zod';
import {forbidden, type Caller} from '../auth/caller';
import {lockImports} from '../books/lock';
import type {BookContext} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {run, transaction} from '../db/transaction';
import {found} from '../records/store';
import type {Edit} from '../records/table';
import {findImport, findImportsBefore} from './history';
import {createImportQueue} from './queue';
import {withTarget} from './targets';
import {undoImport, undoStateOf} from './undo';
import {pricesUndoState, undoPrices} from './undoPrices';

export function serveImports({serve, pool, clock}: BookContext) {
  const queue = createImportQueue();
  const databaseUrl = pool.options.connectionString ?? '';

  const importing =
    (kind: ImportKind) =>
    async ({
      body,
      query,
      caller,
    }: {
      body: Uint8Array;
      query: ImportOptions;
      caller: Caller;
    }) => {
      if (kind === 'partners' && !canEditPartner(caller.roles, 'both'))
        throw forbidden();
      return queue.run({
        databaseUrl,
        kind,
        bytes: body,
        options: query,
        caller,
        now: clock(),
      });
    };

  serve(routes.importProducts, importing('products'));
  serve(routes.importPartners, importing('partners'));
  serve(routes.importMemberCards, importing('cards'));
  serve(routes.importPrices, importing('prices'));
  serve(routes.getImportProgress, async ({caller}) =>
    queue.progressOf(caller.staffId),
  );

  serve(routes.listImports, async ({caller, query: {kind, cursor, limit}}) => {
    const rows = await run(pool, findImportsBefore, [
      caller.companyId,
      readCursor(cursor, z.int()),
      limit + 1,
      kind,
    ]);
    const {items, next} = toPage(rows, limit, ({serial}) => serial);
    return {items: items.map(({serial, ...past}) => past), next};
  });

  async function readImport({tx, caller}: Edit, id: string) {
    const {serial, ...past} = found(
      await tx.run(findImport, [caller.companyId, id]),
    );
    return past;
  }

  const stateOf = (caller: Caller, id: string) =>
    transaction(
      pool,
      async tx => {
        const edit = {tx, caller, now: clock()};
        const past = await readImport(edit, id);
        if (past.kind === 'prices') return pricesUndoState(edit, past);
        return withTarget(past.kind, target => undoStateOf(edit, target, past));
      },
      'snapshot',
    );

  serve(routes.getImport, ({caller, params}) => stateOf(caller, params.id));

  serve(routes.undoImport, async ({caller, params}) => {
    await transaction(pool, async tx => {
      const edit = {tx, caller, now: clock()};
      const past = await readImport(edit, params.id);
      await lockImports(tx, caller.companyId);
      if (past.kind === 'prices') return undoPrices(edit, past);
      await withTarget(past.kind, target => undoImport(edit, target, past));
    });
    return stateOf(caller, params.id);
  });
}
