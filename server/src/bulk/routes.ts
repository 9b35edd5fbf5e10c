import {routes} from '@stockslip/core/api/routes';
import type {BookContext} from '../context';
import {transaction} from '../db/transaction';
import {applyChange} from './apply';
import {previewChange} from './preview';
import {readChange, undoChange} from './undo';

export function serveBulkChanges({serve, pool, clock}: BookContext) {
  serve(routes.previewBulkChange, ({body, caller}) =>
    transaction(
      pool,
      tx => previewChange(tx, caller, body.productIds, body.change),
      'snapshot',
    ),
  );
  serve(routes.applyBulkChange, ({body, caller}) =>
    transaction(pool, tx =>
      applyChange({tx, caller, now: clock()}, body.id, body.steps),
    ),
  );
  serve(routes.getBulkChange, ({params, caller}) =>
    transaction(
      pool,
      tx => readChange({tx, caller, now: clock()}, params.id),
      'snapshot',
    ),
  );
  serve(routes.undoBulkChange, ({params, caller}) =>
    transaction(pool, tx => undoChange({tx, caller, now: clock()}, params.id)),
  );
}
