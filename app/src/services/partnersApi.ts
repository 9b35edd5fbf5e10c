import {api, mutation} from './api';

export const {useCreatePartnerMutation, useUpdatePartnerMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      createPartner: mutation(build, 'createPartner', ['Reports']),
      updatePartner: mutation(build, 'updatePartner', ['Reports', 'Warnings']),
    }),
  });
