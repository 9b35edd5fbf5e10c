import {api, mutation} from './api';

export const {
  useCreateTaxRateMutation,
  useUpdateTaxRateMutation,
  useMoveTaxRateMutation,
  useApplyTaxRateMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    createTaxRate: mutation(build, 'createTaxRate'),
    updateTaxRate: mutation(build, 'updateTaxRate', ['Reports']),
    moveTaxRate: mutation(build, 'moveTaxRate', ['Me']),
    applyTaxRate: mutation(build, 'applyTaxRate'),
  }),
});
