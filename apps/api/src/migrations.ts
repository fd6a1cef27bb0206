import type { Migration } from './platform/database/migrate.ts';

/** Append a step whenever stored documents change shape. New indexes need none: modules create their own. */
export const MIGRATIONS: readonly Migration[] = [];
