import { zUser } from '../../api/generated/schemas';
import { baseApi } from '../baseApi';

const createPublicPost = url => data => ({
  method: 'post',
  url,
  data,
  isPublic: true,
});

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Updates the session slice, from which screens read the user. */
    getCurrentUser: build.query({
      query: () => ({ url: '/me', schema: zUser }),
    }),
    requestDeletion: build.mutation({
      query: () => ({ method: 'post', url: '/me/deletion', schema: zUser }),
    }),
    /** Takes `{email}`. */
    requestPasswordReset: build.mutation({
      query: createPublicPost('/auth/password-reset'),
    }),
    /** Takes `{email, code, password}`. */
    confirmPasswordReset: build.mutation({
      query: createPublicPost('/auth/password-reset/confirm'),
    }),
  }),
});

export const {
  useRequestDeletionMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
} = accountApi;
