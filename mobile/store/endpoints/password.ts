import type { ChangePassword } from '@family-office/core/schemas/me';
import { api } from '@/store/api';

// Never queued, which would put the password on the device's disk.
export const { useChangePasswordMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    changePassword: build.mutation<unknown, ChangePassword>({
      query: (body) => ({ method: 'PUT', path: '/me/password', body }),
      invalidatesTags: ['me'],
    }),
  }),
});
