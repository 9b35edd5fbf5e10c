import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {
  buildCreateApi,
  coreModule,
  reactHooksModule,
  type BaseQueryFn,
  type createApi,
  type EndpointBuilder,
} from '@reduxjs/toolkit/query/react';
import type {Page} from '@stockslip/core/api/paging';
import type {RouteName} from '@stockslip/core/api/routes';
import type {Devices} from '../devices/devices';
import {ANSWER, answersModule, type Answers} from './answers';
import type {Client} from './client';
import {asFailure, type Failure} from './failure';
import type {ServerClock} from './serverClock';
import {call, type Call, type Reply, type Request} from './transport';

/** What every thunk and query is handed. */
export type ThunkExtra = Devices & {
  client: Client;
  answers: Answers;
  clock: ServerClock;
  /** Resolves once the slices' pending writes have ended, well or not. */
  flushSlices(): Promise<unknown>;
};

type Thunk<Result> = ThunkAction<Result, unknown, ThunkExtra, UnknownAction>;

export const TAGS = [
  'Me',
  'Staff',
  'Closings',
  'Documents',
  'Products',
  'Partners',
  'Stock',
  'Members',
  'Warnings',
  'Reports',
  'Imports',
] as const;
export type Tag = (typeof TAGS)[number];

/** A promise's outcome in the form that RTK Query takes. */
export const asQueryResult = <Data>(reply: Promise<Data>) =>
  reply.then(
    data => ({data}),
    (error: unknown) => ({error: asFailure(error)}),
  );

const baseQuery: BaseQueryFn<Call, unknown, Failure> = (sent, {extra}) =>
  asQueryResult((extra as ThunkExtra).client.send(sent));

const createAppApi = buildCreateApi(
  coreModule(),
  reactHooksModule(),
  answersModule,
) as typeof createApi;

/** Each resource's file adds its endpoints to this. */
export const api = createAppApi({
  baseQuery,
  tagTypes: [...TAGS, ANSWER],
  endpoints: () => ({}),
});

type Build = EndpointBuilder<typeof baseQuery, Tag | typeof ANSWER, 'api'>;

export const query = <Name extends RouteName>(
  build: Build,
  name: Name,
  providesTags: readonly Tag[] = [],
) =>
  build.query<Reply<Name>, Request<Name>>({
    query: sent => call(name, sent),
    providesTags,
  });

export const mutation = <Name extends RouteName>(
  build: Build,
  name: Name,
  invalidatesTags: readonly Tag[] = [],
) =>
  build.mutation<Reply<Name>, Request<Name>>({
    query: sent => call(name, sent),
    invalidatesTags,
  });

/** A list that is read page by page, following each reply's `next`. */
export const pages = <Name extends RouteName>(
  build: Build,
  name: Name,
  providesTags: readonly Tag[] = [],
) =>
  build.infiniteQuery<Reply<Name>, Request<Name>, string | null>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page => (page as Page<unknown>).next,
    },
    query: ({queryArg, pageParam}) => {
      const first = call(name, queryArg);
      return {...first, query: {...first.query, cursor: pageParam}};
    },
    providesTags,
  });

/** A call outside the cache, for what is too large to keep there. It rejects with a Failure. */
export const request =
  <Name extends RouteName>(
    name: Name,
    sent?: Request<Name>,
  ): Thunk<Promise<Reply<Name>>> =>
  (_dispatch, _getState, {client}) =>
    client.send(call(name, sent));

/** Asks again for whatever is shown under these tags, and resolves when it has come. */
export const reload =
  (tags: readonly Tag[]): Thunk<Promise<unknown>> =>
  dispatch => {
    dispatch(api.util.invalidateTags([...tags]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
