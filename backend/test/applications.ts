import { applyTo, publishOffer, trialFields } from './offers';
import type { Actor, TestServer } from './test-server';

export const itemsOf = async (reader: Actor, path: string, query?: object) =>
  (await reader.get(path, query).expect(200)).body.items;

export const setStatus = (actor: Actor, id: string, status: string, terms?: object) =>
  actor.patch(`/applications/${id}`, {
    status,
    ...(status === 'trial' && { trial: trialFields() }),
    ...terms,
  });

/** The details of the notices about applications' statuses, oldest first. */
export const statusNews = async (reader: Actor) =>
  (await itemsOf(reader, '/notifications'))
    .filter(({ type }) => type === 'status')
    .map(({ detail }) => detail.news ?? detail.status)
    .reverse();

export const messagesOf = async (reader: Actor, conversationId: string) =>
  (await itemsOf(reader, `/conversations/${conversationId}/messages`)).map(({ body }) => body);

type Fields = Parameters<TestServer['club']>[0];

/** A club's open offer, with one application. */
export async function oneApplicant(
  server: TestServer,
  cast: { club?: Fields; player?: Fields; offer?: object } = {},
) {
  const [club, player] = [await server.club(cast.club), await server.player(cast.player)];
  const offerId = await publishOffer(club, cast.offer);
  const { id, conversationId } = await applyTo(player, offerId);
  return { club, player, offerId, id, conversationId, path: `/offers/${offerId}/applications` };
}

export async function moreApplicants(server: TestServer, offerId: string, count: number, fields?: Fields) {
  const applicants = [];
  while (applicants.length < count) {
    const player = await server.player(fields);
    applicants.push({ ...(await applyTo(player, offerId)), player });
  }
  return applicants;
}
