import {api, pages, TAGS} from './api';

export const {useListActivityInfiniteQuery} = api.injectEndpoints({
  // Whatever else changes, Activity does too.
  endpoints: build => ({listActivity: pages(build, 'listActivity', TAGS)}),
});
