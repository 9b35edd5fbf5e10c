import type {ImportOptions} from '@stockslip/core/api/imports';
import type {ImportKind} from '@stockslip/core/imports/fields';
import {api, query, request} from './api';

export const {useGetImportProgressQuery} = api.injectEndpoints({
  endpoints: build => ({
    getImportProgress: {
      ...query(build, 'getImportProgress'),
      keepUnusedDataFor: 0,
    },
  }),
});

const ROUTES = {
  products: 'importProducts',
  partners: 'importPartners',
  cards: 'importMemberCards',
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
