import type {Order} from '@stockslip/core/orders/order';
import type {AppThunk} from '../store/types';
import {api, mutation, pages, query} from './api';

// A delivery or its void changes an order, so orders share the documents' tag.
const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: pages(build, 'listOrders', ['Documents']),
    getOrder: query(build, 'getOrder', ['Documents']),
    updateOrder: mutation(build, 'updateOrder', ['Documents']),
    closeOrder: mutation(build, 'closeOrder', ['Documents']),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  useUpdateOrderMutation,
  useCloseOrderMutation,
} = ordersApi;

/** Lets an order that was just saved be shown before the next pull has brought it. */
export const rememberOrder =
  (order: Order): AppThunk =>
  dispatch => {
    dispatch(
      ordersApi.util.upsertQueryEntries([
        {endpointName: 'getOrder', arg: {params: {id: order.id}}, value: order},
      ]),
    );
  };
