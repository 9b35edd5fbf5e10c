import type {ImportKind} from '@stockslip/core/imports/fields';
import type {ImportOptions} from '@stockslip/core/imports/options';
import {api, mutation, query, request, TAGS} from './api';

export const {
  useGetImportProgressQuery,
  useListImportsQuery,
  useGetImportQuery,
  useUndoImportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getImportProgress: {
      ...query(build, 'getImportProgress'),
      keepUnusedDataFor: 0,
    },
    listImports: query(build, 'listImports', ['Imports']),
    // Untagged, since it is too much work to repeat after every sale.
    getImport: {...query(build, 'getImport'), keepUnusedDataFor: 0},
    undoImport: mutation(build, 'undoImport', TAGS),
  }),
});

const ROUTES = {
  products: 'importProducts',
  partners: 'importPartners',
  cards: 'importMemberCards',
  prices: 'importPrices',
} as const;

/** Outside the cache, which has no use for a file's bytes. */
export const sendImport = (
  kind: ImportKind,
  body: Uint8Array,
  {commit, mapping, warehouses, ...rest}: ImportOptions,
) =>
  request(ROUTES[kind], {
    body,
    query: {
      ...rest,
      commit: String(commit),
      mapping: JSON.stringify(mapping),
      warehouses: JSON.stringify(warehouses),
    },
  });
