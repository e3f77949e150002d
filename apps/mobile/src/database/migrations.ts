import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** WatermelonDB erases a database whose version has no migration path to `schema.version`. */
export const migrations = schemaMigrations({ migrations: [] });
