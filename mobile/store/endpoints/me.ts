import type { User } from '@family-office/core/schemas/me';
import { api } from '@/store/api';

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<User, void>({ query: () => ({ path: '/me' }), providesTags: ['me'] }),
  }),
});

export const { useGetMeQuery } = meApi;
