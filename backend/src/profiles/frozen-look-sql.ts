import sql, { raw, type Sql } from 'sql-template-tag';

// For the few places that still show an account across a block. `alias` names its `profiles` row.

const frozenLook = (viewerId: string, alias: string): Sql =>
  sql`frozen_looks look WHERE look."viewerId" = ${viewerId} AND look."accountId" = ${raw(alias)}."userId"`;

/** The name at the time of the block, or today's if there is no block. */
export const nameAsSeenBy = (viewerId: string, alias: string): Sql =>
  sql`COALESCE((SELECT look."displayName" FROM ${frozenLook(viewerId, alias)}), ${raw(alias)}."displayName")`;

export const photoKeyAsSeenBy = (viewerId: string, alias: string): Sql => sql`CASE
  WHEN (SELECT 1 FROM ${frozenLook(viewerId, alias)}) IS NULL THEN ${raw(alias)}."photoKey"
  ELSE (SELECT look."photoKey" FROM ${frozenLook(viewerId, alias)}) END`;
