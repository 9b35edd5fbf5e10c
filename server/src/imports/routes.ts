import type {ImportOptions, ImportProgress} from '@stockslip/core/api/imports';
import {routes} from '@stockslip/core/api/routes';
import type {ImportKind} from '@stockslip/core/imports/fields';
import {canEditPartner} from '@stockslip/core/records/partners';
import {forbidden, type Caller} from '../auth/caller';
import {tooOften} from '../auth/limits';
import type {Context} from '../context';
import {createImportThread} from './thread';

/** Each holds its file in memory while it waits. */
const MOST_UNDER_WAY = 8;
const RETRY_SECONDS = 30;

const at = (stage: ImportProgress['stage']) => ({stage, done: 0, total: 0});

export function serveImports({serve, pool, clock}: Context) {
  const runOnThread = createImportThread(pool.options.connectionString);
  const underWay = new Set<{staffId: string; progress: ImportProgress}>();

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
      if (underWay.size >= MOST_UNDER_WAY) throw tooOften(RETRY_SECONDS);
      const task = {staffId: caller.staffId, progress: at('waiting')};
      underWay.add(task);
      return runOnThread(
        {kind, bytes: body, options: query, caller, now: clock()},
        progress => (task.progress = progress),
      ).finally(() => underWay.delete(task));
    };

  serve(routes.importProducts, importing('products'));
  serve(routes.importPartners, importing('partners'));
  serve(routes.importMemberCards, importing('cards'));
  serve(
    routes.getImportProgress,
    async ({caller}) =>
      [...underWay].find(({staffId}) => staffId === caller.staffId)?.progress ??
      at('none'),
  );
}
