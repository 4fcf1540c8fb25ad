import sql from 'sql-template-tag';
import type { Actor, TestServer } from './harness';

export const addEntry = async (owner: Actor, fields: object = {}) =>
  (
    await owner
      .post('/me/history', { kind: 'club', name: 'Real Capital', season: '2019-20', ...fields })
      .expect(201)
  ).body;

export const answer = (club: Actor, id: string, confirmation: string, version?: number) =>
  club.patch(`/confirmations/${id}`, { confirmation, version });

export async function asked(owner: Actor, club: Actor, fields: object = {}) {
  const { id } = await addEntry(owner, { clubId: club.id, ...fields });
  return (await owner.post(`/me/history/${id}/confirmation`).expect(200)).body;
}

export const confirmed = async (owner: Actor, club: Actor, fields: object = {}) =>
  (await answer(club, (await asked(owner, club, fields)).id, 'confirmed').expect(200)).body;

/** The notices about confirmations that an account has had, oldest first. */
export const heardBy = async ({ db }: TestServer, { id }: Actor) =>
  (
    await db.all<{ detail: string }>(
      sql`SELECT detail FROM notifications WHERE "userId" = ${id} AND type = 'confirmation' ORDER BY id`,
    )
  ).map(({ detail }) => JSON.parse(detail).confirmation);
