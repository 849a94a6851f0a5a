import type { Role } from './roles';

export interface User {
  id: string;
  authSubject: string;
  displayName: string;
  email: string;
  createdAt: string;
}

export interface Membership {
  storeId: string;
  role: Role;
}

/** Why someone is not in a store that they may have expected to be in. */
export interface AccessNotice {
  kind: 'removed' | 'storeClosed' | 'inviteExpired' | 'inviteRevoked' | 'emailUnverified';
  /** Withheld from someone who has not shown that the invited address is theirs. */
  storeName: string | null;
}

export interface Session {
  user: User;
  memberships: Membership[];
  /** Empty for anyone who is in a store. */
  notices: AccessNotice[];
}

export interface Member {
  userId: string;
  displayName: string;
  email: string;
  role: Role;
  createdAt: string;
}

export interface Invite {
  id: string;
  storeId: string;
  email: string;
  state: 'pending' | 'accepted' | 'revoked' | 'expired';
  expiresAt: string;
}

export const INVITE_LIFE_DAYS = 7;

/** Two addresses are the same whatever their case and outer spaces. */
export const emailKey = (email: string) => email.trim().toLowerCase();

export const inviteState = (invite: Pick<Invite, 'state' | 'expiresAt'>, now: number) =>
  invite.state === 'pending' && now >= Date.parse(invite.expiresAt) ? 'expired' : invite.state;
