import {api, mutation, query} from './api';
import {MOVED_BY_A_DOCUMENT} from './documentsApi';

// Settling has no hook: it is kept on the device first, by features/closings.
export const {
  useGetExpectedGoodsQuery,
  useGetVanSettlementQuery,
  useVoidVanSettlementMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getExpectedGoods: query(build, 'getExpectedGoods', ['Documents']),
    getVanSettlement: query(build, 'getVanSettlement', ['Documents']),
    voidVanSettlement: mutation(
      build,
      'voidVanSettlement',
      MOVED_BY_A_DOCUMENT,
    ),
  }),
});
