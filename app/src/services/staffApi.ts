import {api, mutation, pages} from './api';

export const {
  useListStaffInfiniteQuery,
  useCreateStaffMutation,
  useUpdateStaffMutation,
  useInviteStaffMutation,
  useSignOutStaffMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listStaff: pages(build, 'listStaff', ['Staff']),
    createStaff: mutation(build, 'createStaff', ['Staff']),
    updateStaff: mutation(build, 'updateStaff', ['Staff', 'Me']),
    inviteStaff: mutation(build, 'inviteStaff', ['Staff']),
    signOutStaff: mutation(build, 'signOutStaff', ['Staff']),
  }),
});
