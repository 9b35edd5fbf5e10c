import type {PostedDocument} from '@stockslip/core/documents/document';
import type {AppThunk} from '../store/types';
import {api, mutation, pages, query, request, type Tag} from './api';
import {isUnseen} from './failure';
import {call, type Reply, type Request} from './transport';

export const MOVED_BY_A_DOCUMENT: Tag[] = [
  'Documents',
  'Partners',
  'Stock',
  'Members',
  'Warnings',
  'Reports',
];

// Posting has no hook: a document goes up only as a draft, through features/drafts/posting.ts.
const documentsApi = api.injectEndpoints({
  endpoints: build => ({
    listDocuments: pages(build, 'listDocuments', ['Documents']),
    getDocument: query(build, 'getDocument', ['Documents']),
    listDocumentNumbers: query(build, 'listDocumentNumbers', ['Documents']),
    // Never from the cache, since a draft may already hold newer figures.
    listReturnable: build.query<
      Reply<'listReturnable'>,
      Request<'listReturnable'>
    >({
      query: sent => call('listReturnable', sent),
      providesTags: ['Documents'],
      keepUnusedDataFor: 0,
    }),
    voidDocument: mutation(build, 'voidDocument', MOVED_BY_A_DOCUMENT),
  }),
});

export const {
  useListDocumentsInfiniteQuery,
  useGetDocumentQuery,
  useListDocumentNumbersQuery,
  useListReturnableQuery,
  useVoidDocumentMutation,
} = documentsApi;

/** Lets a document that was just posted be shown and printed without asking for it again. */
export const rememberPosted =
  (document: PostedDocument): AppThunk =>
  dispatch => {
    dispatch(api.util.invalidateTags(MOVED_BY_A_DOCUMENT));
    dispatch(
      documentsApi.util.upsertQueryEntries([
        {
          endpointName: 'getDocument',
          arg: {params: {id: document.id}},
          value: document,
        },
      ]),
    );
  };

/** The document that has this id, if the user can see one. It throws while that cannot be told. */
export const findDocument =
  (id: string): AppThunk<Promise<PostedDocument | undefined>> =>
  dispatch =>
    dispatch(request('getDocument', {params: {id}})).catch((error: unknown) => {
      if (isUnseen(error)) return undefined;
      throw error;
    });
