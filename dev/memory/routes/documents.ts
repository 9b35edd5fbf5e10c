import {routes} from '@stockslip/core/api/routes';
import {countsCash} from '@stockslip/core/documents/types';
import type {Caller} from '@stockslip/server/auth/caller';
import {whoAndWhenOf} from '@stockslip/server/books/lock';
import {notSupported, pageOf, type MemoryContext} from '../context';

export function serveDocuments({serve, clock, companyOf}: MemoryContext) {
  const booksOf = (caller: Caller) => companyOf(caller).books;
  const whoAndWhen = (caller: Caller) => whoAndWhenOf(caller, clock());

  serve(routes.postDocument, async ({body, caller, reply}) => {
    if (countsCash(body.type)) throw notSupported();
    const {document, repeated} = booksOf(caller).post(body, whoAndWhen(caller));
    if (repeated) reply.code(200);
    return document;
  });

  serve(routes.voidDocument, async ({params, body, caller}) =>
    booksOf(caller).void(params.id, body?.reason ?? null, whoAndWhen(caller)),
  );

  serve(routes.getDocument, async ({params, caller}) =>
    booksOf(caller).read(params.id, caller.roles),
  );

  serve(routes.listDocuments, async ({query, caller}) =>
    pageOf(booksOf(caller).search(query, caller.roles), query),
  );
}
