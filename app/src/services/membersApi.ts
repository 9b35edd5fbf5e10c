import {api, mutation, pages, query} from './api';

const membersApi = api.injectEndpoints({
  endpoints: build => ({
    listMemberCards: pages(build, 'listMemberCards', ['Members']),
    getMemberCard: query(build, 'getMemberCard', ['Members']),
    listCardHistory: pages(build, 'listCardHistory', ['Members']),
    createMemberCard: mutation(build, 'createMemberCard', ['Members']),
    updateMemberCard: mutation(build, 'updateMemberCard', ['Members']),
    adjustMemberCard: mutation(build, 'adjustMemberCard', ['Members']),
  }),
});

export const {
  useListMemberCardsInfiniteQuery,
  useGetMemberCardQuery,
  useListCardHistoryInfiniteQuery,
  useCreateMemberCardMutation,
  useUpdateMemberCardMutation,
  useAdjustMemberCardMutation,
} = membersApi;
