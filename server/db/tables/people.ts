import type { User } from '../../../domain/people';

export interface PeopleTables {
  users: User;
  orderingKeys: {
    id: string;
    name: string;
    sha256: string;
    createdAt: string;
    revokedAt: string | null;
  };
}
