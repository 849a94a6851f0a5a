export { InviteForm } from './InviteForm';
export { InviteRow } from './InviteRow';
export { MemberRow } from './MemberRow';
export { useTeamQuery } from './staffApi';
