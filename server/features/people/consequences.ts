import type { Context } from '../../context';
import type { Db } from '../../db';

// What else follows when someone joins or leaves, in the transaction that makes the change.

interface Membership {
  storeId: string;
  userId: string;
}

export async function afterJoining(_ctx: Context, _tx: Db, _member: Membership) {}

export async function afterLeaving(_ctx: Context, _tx: Db, _member: Membership) {}

/** The person has already left every store. */
export async function afterDeletion(_ctx: Context, _tx: Db, _userId: string) {}
