import { MAX_PAGE_SIZE, type Page } from '@family-office/core/schemas/common';
import type { InviteMember, Member } from '@family-office/core/schemas/members';
import type { Role } from '@family-office/core/schemas/portfolios';
import { api } from '@/store/api';

// Never queued: an owner who removes someone must know that it has taken effect.
export const { useGetMembersQuery, useInviteMemberMutation, useChangeRoleMutation, useRemoveMemberMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getMembers: build.query<Member[], string>({
        query: (portfolioId) => ({ path: '/members', params: { portfolioId, limit: MAX_PAGE_SIZE } }),
        transformResponse: ({ items }: Page<Member>) => items.filter(({ status }) => status !== 'removed'),
        providesTags: ['members'],
      }),
      inviteMember: build.mutation<Member, InviteMember>({
        query: (body) => ({ method: 'POST', path: '/members', body }),
        invalidatesTags: ['members'],
      }),
      changeRole: build.mutation<Member, { id: string; role: Role }>({
        query: ({ id, role }) => ({ method: 'PUT', path: `/members/${id}`, body: { role } }),
        invalidatesTags: ['members', 'portfolios'],
      }),
      removeMember: build.mutation<unknown, string>({
        query: (id) => ({ method: 'DELETE', path: `/members/${id}` }),
        invalidatesTags: ['members', 'portfolios', 'links', 'accounts', 'views'],
      }),
    }),
  });
