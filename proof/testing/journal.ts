import { sql } from 'kysely';

/** Has the database itself note every row that changes, and every task that is queued. */
export async function startJournal(db) {
  await sql`
    create schema proof;
    create table proof.journal (id bigserial, name text, before jsonb, after jsonb);
    create function proof.note() returns trigger language plpgsql as $$ begin
      if to_jsonb(old) is distinct from to_jsonb(new) then
        insert into proof.journal (name, before, after)
        values (tg_table_name, to_jsonb(old), to_jsonb(new));
      end if;
      return null;
    end $$;
    do $$ declare name text; begin
      for name in select tablename from pg_tables where schemaname = 'public' loop
        execute format(
          'create trigger noted after %s on %I for each row execute function proof.note()',
          case name when 'outbox' then 'insert' else 'insert or update or delete' end, name);
      end loop;
    end $$`.execute(db);

  /** What was committed since the last call. */
  return async function takeChanges() {
    const { rows } = await sql`delete from proof.journal returning *`.execute(db);
    return rows.sort((a, b) => a.id - b.id);
  };
}

/** Changes as counts. A row that is rewritten counts once, and each new version of it counts. */
export function effectOf(changes) {
  const effect = {};
  const add = (what, count = 1) => (effect[what] = (effect[what] ?? 0) + count);
  const rows = new Map();
  for (const { name, before, after } of changes) {
    if (name === 'outbox') {
      add(`${after.kind} tasks`);
      continue;
    }
    if (before?.version && after) add(`${name} versions`, after.version - before.version);
    const keyOf = (row) => name + JSON.stringify(row);
    const { existed = Boolean(before) } = rows.get(keyOf(before)) ?? {};
    rows.delete(keyOf(before));
    if (after) rows.set(keyOf(after), { name, existed });
    else if (existed) add(`${name} deleted`);
  }
  for (const { name, existed } of rows.values()) add(`${name} ${existed ? 'changed' : 'added'}`);
  return effect;
}
