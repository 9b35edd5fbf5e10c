import {api, mutation} from './api';

export const {
  useCreateWarehouseMutation,
  useUpdateWarehouseMutation,
  useCreateAccountMutation,
  useUpdateAccountMutation,
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useCreateProductGroupMutation,
  useUpdateProductGroupMutation,
  useUpdateEntryConfigMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    createWarehouse: mutation(build, 'createWarehouse'),
    updateWarehouse: mutation(build, 'updateWarehouse', ['Reports']),
    createAccount: mutation(build, 'createAccount', ['Reports']),
    updateAccount: mutation(build, 'updateAccount', ['Reports']),
    createCategory: mutation(build, 'createCategory'),
    updateCategory: mutation(build, 'updateCategory', ['Reports']),
    createProductGroup: mutation(build, 'createProductGroup'),
    updateProductGroup: mutation(build, 'updateProductGroup', ['Reports']),
    updateEntryConfig: mutation(build, 'updateEntryConfig'),
  }),
});
