import {routes} from '@stockslip/core/api/routes';
import {describeFrom} from '@stockslip/core/books/stockChecks';
import {Refusal} from '@stockslip/core/checks/refusal';
import {countsCash} from '@stockslip/core/documents/types';
import {
  requireReadable,
  requireReader,
  visibleDocument,
} from '@stockslip/core/documents/visibility';
import {returnableOf} from '@stockslip/core/returns/returnable';
import {asNewestBill, withOwnOpen} from '../bills/ofDocuments';
import {mayBePosting, whoAndWhenOf} from '../books/lock';
import type {BookContext} from '../context';
import {longRead} from '../db/longReads';
import {transaction} from '../db/transaction';
import {ONLY_SHOWN} from '../heavy/weigh';
import {readBought} from './limits';
import {postDocument} from './post';
import {readDocument, showDocument, weighDocument} from './read';
import {idsIn, readReferences} from './references';
import {readsEveryMatch, searchDocuments} from './search';
import {voidDocument} from './void';

export function serveDocuments({serve, db, pool, clock}: BookContext) {
  serve(
    routes.postDocument,
    async ({session, caller, body, reply}) => {
      const {companyId} = caller;
      const {document, repeated} = await transaction(pool, tx =>
        postDocument(tx, {companyId, sessionId: session.id}, body, clock()),
      );
      if (repeated) reply.code(200);
      // Explained only now, since the whole shop waits while a count is posted.
      if (countsCash(body.type)) return showDocument(pool, caller, body.id);
      return (
        (!repeated &&
          !body.waitedSeconds &&
          asNewestBill(document, caller, clock())) ||
        withOwnOpen(db, caller, document)
      );
    },
    {rereadsSession: true},
  );

  serve(routes.voidDocument, async ({caller, params, body}) =>
    withOwnOpen(
      db,
      caller,
      await transaction(pool, tx =>
        voidDocument(
          tx,
          whoAndWhenOf(caller, clock()),
          params.id,
          body?.reason ?? null,
        ),
      ),
    ),
  );

  serve(routes.getDocument, async ({caller, params: {id}}) => {
    // A device that hears of no such document lets its draft be changed or deleted.
    const isUnsure = await mayBePosting(pool, caller.companyId, id);
    try {
      return await transaction(
        pool,
        async tx => {
          await weighDocument(tx, caller.companyId, id, ONLY_SHOWN);
          const {document} = await readDocument(tx, caller.companyId, id);
          return withOwnOpen(tx.db, caller, visibleDocument(document, caller));
        },
        'snapshot',
      );
    } catch (error) {
      if (isUnsure && error instanceof Refusal && error.code === 'not_found')
        throw new Refusal(
          'unavailable',
          'It may be being posted. Ask again shortly.',
        );
      throw error;
    }
  });

  serve(routes.listReturnable, ({caller, params}) =>
    transaction(
      pool,
      async tx => {
        await weighDocument(tx, caller.companyId, params.id);
        const source = await readDocument(tx, caller.companyId, params.id);
        requireReadable(caller, source.document);
        const {records} = await readReferences(
          tx,
          caller.companyId,
          source.document.type,
          idsIn(source.document),
        );
        return returnableOf(source, describeFrom(records.products));
      },
      'snapshot',
    ),
  );

  serve(routes.getBought, async ({caller: {companyId, roles}, query}) => {
    requireReader({roles}, 'sale');
    const {partnerId = null, productId} = query;
    const [bought = null] = await transaction(
      pool,
      tx => readBought(tx, companyId, partnerId, [productId]),
      'snapshot',
    );
    return {bought};
  });

  serve(routes.listDocuments, ({caller, query}) =>
    readsEveryMatch(query)
      ? longRead(pool, 'report', caller.companyId, db =>
          searchDocuments(db, caller, query, clock()),
        )
      : searchDocuments(db, caller, query, clock()),
  );
}
