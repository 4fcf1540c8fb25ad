import sql, { raw, type Sql } from 'sql-template-tag';
import { isAbsent, shieldedFrom, type Onlooker } from '../profiles/shield';
import { existsFor } from '../profiles/visibility';

// Fragments about a `conversations` row aliased `c`.

export const hasMember = (accountId: string): Sql => sql`${accountId} IN (c."firstId", c."secondId")`;

/** The member columns of a pair's conversation hold the lower id first. */
export function isBetween(oneId: string, otherId: string): Sql {
  const [firstId, secondId] = [oneId, otherId].sort();
  return sql`c."firstId" = ${firstId} AND c."secondId" = ${secondId}`;
}

export const otherThan = (accountId: string): Sql =>
  sql`CASE WHEN c."firstId" = ${accountId} THEN c."secondId" ELSE c."firstId" END`;

/** No block parts the two, and the other account is neither suspended nor deleted. */
export const isOpenTo = (accountId: string): Sql =>
  sql`EXISTS (SELECT 1 FROM profiles peer WHERE peer."userId" = ${otherThan(accountId)} AND ${existsFor(accountId, 'peer')})`;

/** The other is a minor and the viewer an outsider, in a chat whose first message is not the minor's. */
export const isShieldedFrom = (viewer: Onlooker): Sql => sql`EXISTS (
  SELECT 1 FROM profiles peer WHERE peer."userId" = ${otherThan(viewer.id)} AND ${shieldedFrom(viewer, 'peer')}
    AND ${isAbsent(sql`messages opening
      WHERE opening."conversationId" = c.id AND opening.sequence = 1 AND opening."senderId" = peer."userId"`)})`;

/** One statement for each column that can hold a member, so that each walks its own index. */
export function onBothSides(select: (member: Sql, unread: Sql) => Sql): Sql {
  const side = (name: string): Sql => select(raw(`c."${name}Id"`), raw(`c."${name}Unread"`));
  return sql`SELECT * FROM (${side('first')}) AS low UNION ALL SELECT * FROM (${side('second')}) AS high`;
}
