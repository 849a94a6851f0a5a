import type { Invite, Member } from '../../../domain/people';
import { api, requestAll, toFailure } from '../api';

interface Team {
  members: Member[];
  invites: Invite[];
}

type Target = { storeId: string; id: string };

const ownerThenByName = (a: Member, b: Member) =>
  a.role.localeCompare(b.role) || a.displayName.localeCompare(b.displayName);

const invalidatesTags = ['Team' as const];

export const {
  useTeamQuery,
  useInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
  useRemoveMemberMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Team'] }).injectEndpoints({
  endpoints: (build) => ({
    team: build.query<Team, string>({
      queryFn: (storeId) =>
        Promise.all([
          requestAll<Member>(`/v1/stores/${storeId}/members`),
          requestAll<Invite>(`/v1/stores/${storeId}/invites`),
        ]).then(
          ([members, invites]) => ({ data: { members: members.sort(ownerThenByName), invites } }),
          (error) => ({ error: toFailure(error) }),
        ),
      providesTags: ['Team'],
    }),
    invite: build.mutation<Invite, { storeId: string; email: string }>({
      query: ({ storeId, email }) => ({
        method: 'POST',
        url: `/v1/stores/${storeId}/invites`,
        body: { email },
      }),
      invalidatesTags,
    }),
    resendInvite: build.mutation<Invite, Target>({
      query: ({ storeId, id }) => ({
        method: 'POST',
        url: `/v1/stores/${storeId}/invites/${id}/resend`,
      }),
      invalidatesTags,
    }),
    revokeInvite: build.mutation<void, Target>({
      query: ({ storeId, id }) => ({
        method: 'DELETE',
        url: `/v1/stores/${storeId}/invites/${id}`,
      }),
      invalidatesTags,
    }),
    removeMember: build.mutation<void, Target>({
      query: ({ storeId, id }) => ({
        method: 'DELETE',
        url: `/v1/stores/${storeId}/members/${id}`,
      }),
      invalidatesTags,
    }),
  }),
});
