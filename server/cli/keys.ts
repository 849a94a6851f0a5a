import { randomBytes } from 'node:crypto';
import { v7 } from 'uuid';
import { iso } from '../../domain/time';
import type { Context } from '../context';
import { hashKey } from '../http';
import { UsageError } from './environment';
import { ORDERING_KEY_PREFIX } from './settings';

/** Only the hash is kept. With 256 random bits, a fast one is enough. */
export async function issueKey({ db, now }: Context, name: string) {
  const id = v7();
  const key = ORDERING_KEY_PREFIX + randomBytes(32).toString('base64url');
  await db
    .insertInto('orderingKeys')
    .values({ id, name, sha256: hashKey(key), createdAt: iso(now()) })
    .execute();
  return { id, key };
}

export const listKeys = ({ db }: Context) =>
  db
    .selectFrom('orderingKeys')
    .select(['id', 'name', 'createdAt', 'revokedAt'])
    .orderBy('createdAt')
    .execute();

export const revokeKey = ({ db, now }: Context, id: string) =>
  db
    .updateTable('orderingKeys')
    .set((row) => ({ revokedAt: row.fn.coalesce('revokedAt', row.val(iso(now()))) }))
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow(() => new UsageError('No key has that id.'));
