import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {
  defaultSerializeQueryArgs,
  skipToken,
  type Module,
} from '@reduxjs/toolkit/query/react';
import {createContext, useContext, useEffect} from 'react';
import {useDispatch} from 'react-redux';

// An answer is one entry of RTK Query's cache. One that only covered screens
// hold is not asked for again after someone else's change, until it is in sight.

/** What a query needs to know of its screen, as React Navigation tells it. */
export interface Holder {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/** What lies outside every screen is always in sight. */
export const HolderContext = createContext<Holder>({
  isFocused: () => true,
  addListener: () => () => {},
});

/** Each answer that a change can outdate has a tag of this type, with its key in the cache for an id. */
export const ANSWER = 'Answer';

export function createAnswers(invalidate: (keys: string[]) => void) {
  const holders = new Map<string, Holder[]>();
  const outdated = new Set<string>();

  return {
    /** Returns the way to let go. */
    hold(key: string, holder: Holder) {
      const catchUp = () => outdated.delete(key) && invalidate([key]);
      const ignoreFocus = holder.addListener('focus', catchUp);
      holders.set(key, [...(holders.get(key) ?? []), holder]);
      if (holder.isFocused()) catchUp();
      return () => {
        ignoreFocus();
        const all = holders.get(key)!;
        all.splice(all.indexOf(holder), 1);
        if (all.length > 0) return;
        holders.delete(key);
        catchUp();
      };
    },

    /** Asks again for those in sight, and drops those that nothing holds. */
    outdate(keys: string[]) {
      const due = keys.filter(key => {
        const covered = holders.get(key)?.every(one => !one.isFocused());
        if (covered) outdated.add(key);
        else outdated.delete(key);
        return !covered;
      });
      if (due.length > 0) invalidate(due);
    },
  };
}
export type Answers = ReturnType<typeof createAnswers>;

const name = Symbol();

declare module '@reduxjs/toolkit/query' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- merging needs the same parameters
  interface ApiModules<BaseQuery, Definitions, ReducerPath, TagTypes> {
    [name]: unknown;
  }
}

type QueryHook = (arg: unknown, options?: {skip?: boolean}) => unknown;

function useHolding(key: string | undefined) {
  const dispatch =
    useDispatch<ThunkDispatch<unknown, {answers: Answers}, UnknownAction>>();
  const holder = useContext(HolderContext);
  useEffect(
    () =>
      dispatch((_dispatch, _getState, {answers}) =>
        key ? answers.hold(key, holder) : undefined,
      ),
    [dispatch, key, holder],
  );
}

/** Gives each tagged query's answers their own tag, and has its hook say which screen holds them. */
export const answersModule: Module<typeof name> = {
  name,
  init: api => ({
    injectEndpoint(endpointName, endpointDefinition) {
      const tags = endpointDefinition.providesTags;
      if (!Array.isArray(tags) || tags.length === 0) return;
      const keyOf = (queryArgs: unknown) =>
        defaultSerializeQueryArgs({
          endpointName,
          endpointDefinition,
          queryArgs,
        });
      endpointDefinition.providesTags = (
        _data: unknown,
        _error: unknown,
        arg: unknown,
      ) => [...tags, {type: ANSWER, id: keyOf(arg)}];

      const hooks = api as unknown as Record<string, QueryHook>;
      const kind =
        'infiniteQueryOptions' in endpointDefinition ? 'Infinite' : '';
      const hookName = `use${endpointName[0]!.toUpperCase()}${endpointName.slice(1)}${kind}Query`;
      const useQuery = hooks[hookName]!;
      hooks[hookName] = function useHeldQuery(arg, options) {
        const answer = useQuery(arg, options);
        useHolding(arg === skipToken || options?.skip ? undefined : keyOf(arg));
        return answer;
      };
    },
  }),
};
