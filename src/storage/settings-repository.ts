import { sql } from 'drizzle-orm/sql';

import { settingsSchema, type Settings } from '../domain/settings';
import type { Database } from './database';
import { settings } from './schema';

export async function readSettings({ orm }: Database): Promise<Settings> {
  const rows = await orm.select().from(settings);
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

/** `changes` must have at least one field. */
export async function writeSettings({ orm }: Database, changes: Partial<Settings>): Promise<void> {
  await orm
    .insert(settings)
    .values(Object.entries(changes).map(([key, value]) => ({ key, value })))
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } });
}
