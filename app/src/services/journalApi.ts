import {api, mutation, query} from './api';

export const {useListJournalAccountsQuery, useNameJournalAccountMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      listJournalAccounts: query(build, 'listJournalAccounts', ['Reports']),
      nameJournalAccount: mutation(build, 'nameJournalAccount', ['Reports']),
    }),
  });
