import { type User, type UserEdit, userSchema } from '../../core/contract/account';
import { api } from './api';

export const meApi = api.enhanceEndpoints({ addTagTypes: ['Me'] }).injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<User, void>({
      query: () => '/me',
      responseSchema: userSchema,
      providesTags: ['Me'],
    }),
    updateMe: build.mutation<User, UserEdit>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      responseSchema: userSchema,
    }),
    deleteMe: build.mutation<void, { messages: 'keep' | 'delete' }>({
      query: (params) => ({ url: '/me', method: 'DELETE', params }),
    }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation, useDeleteMeMutation } = meApi;
