import { sql } from 'kysely';
import type { Point } from '../../../domain/place';
import type { Db } from '../../db';
import { FARTHEST_KM, kmFrom, roughlyWithin } from './sphere';

/** The last store of the page before. It has no distance where stores are listed by name. */
export interface After {
  id: string;
  km: number | null;
}

export interface Search {
  q?: string;
  tag?: string;
  near?: Point;
  radiusKm?: number;
  after?: After;
}

const FIRST_RING_KM = 4;
const RING_GROWTH = 4;

// Written out, because a partial index is not used for a parameter.
const listed = sql<boolean>`state in ('live', 'paused')`;

/** Up to this many matches are simply all measured. */
const FEW = 300;

function wording({ q, tag }: Search) {
  // The trigrams let the index narrow the stores down, and the words themselves then decide.
  const hasWords = sql`search_keys @> (select trigrams(folded(${q})))
    and not exists (
      select from unnest((select regexp_split_to_array(folded(${q}), '\\s+'))) as word
      where strpos(search_text, word) = 0)`;
  const hasTag = sql`search_keys @> (select tag_keys(array[${tag}]))`;
  const tests = [listed, ...(q ? [hasWords] : []), ...(tag ? [hasTag] : [])];
  return sql<boolean>`${sql.join(tests, sql` and `)}`;
}

/**
 * The stores that a rare word or tag names. The planner cannot tell a rare one from a common one,
 * and would walk outwards past every store to find it.
 */
async function fewMatches(db: Db, search: Search): Promise<string[] | undefined> {
  if (!search.q && !search.tag) return undefined;
  const { rows } = await sql<{ id: string }>`
    with matches as materialized (select id from stores where ${wording(search)})
    select id from matches limit ${sql.lit(FEW + 1)}`.execute(db);
  return rows.length > FEW ? undefined : rows.map(({ id }) => id);
}

type Narrowed = Search & { ids: string[] | undefined };

const matching = (db: Db, search: Narrowed) =>
  db
    .selectFrom('stores')
    .select(['id', 'name', 'address', 'lat', 'lng', 'photoUrl', 'tags', 'state', 'country'])
    .select(['currency', 'timezone', 'hours', 'specialHours', 'lastOrdersMin', 'phone'])
    .where(search.ids ? sql<boolean>`${listed} and id = any(${search.ids})` : wording(search));

/** Looks in ever wider circles until one holds enough, so that far stores are never measured. */
async function nearest(db: Db, search: Narrowed, near: Point, count: number) {
  const { after, radiusKm = FARTHEST_KM } = search;
  const widest = Math.min(radiusKm, FARTHEST_KM);
  const km = kmFrom(near);
  for (let ring = Math.max(FIRST_RING_KM, (after?.km ?? 0) * 1.5); ; ring *= RING_GROWTH) {
    const within = search.ids ? widest : Math.min(ring, widest);
    const rows = await matching(db, search)
      .select(km.as('km'))
      .where(search.ids ? sql<boolean>`lat is not null` : roughlyWithin(near, within))
      .where(km, '<=', within)
      .$if(Boolean(after), (query) =>
        query.where(sql<boolean>`(${km}, id) > (${after?.km}, ${after?.id})`),
      )
      .orderBy('km')
      .orderBy('id')
      .limit(count)
      .execute();
    if (rows.length === count || within === widest) return rows;
  }
}

function byName(db: Db, search: Narrowed, count: number) {
  const place = sql`lat is null, name, id`;
  const afterId = search.after?.km === null ? search.after.id : null;
  return matching(db, search)
    .select(sql<null>`null`.as('km'))
    .$if(Boolean(search.near), (query) => query.where(sql<boolean>`(lat is null) = true`))
    .$if(Boolean(afterId), (query) =>
      query.where(sql<boolean>`(${place}) > (select ${place} from stores where id = ${afterId})`),
    )
    .orderBy(place)
    .limit(count)
    .execute();
}

/** Nearest first, or by name without a position. Stores with no pin come last, and in no radius. */
export async function findStores(db: Db, asked: Search, count: number) {
  const search = { ...asked, ids: await fewMatches(db, asked) };
  const { near, after, radiusKm } = search;
  const pinned = near && after?.km !== null ? await nearest(db, search, near, count) : [];
  const more = pinned.length < count && radiusKm === undefined;
  return [...pinned, ...(more ? await byName(db, search, count - pinned.length) : [])];
}

export type Found = Awaited<ReturnType<typeof findStores>>[number];
