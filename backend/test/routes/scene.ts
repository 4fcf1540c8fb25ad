import { randomUUID } from 'node:crypto';
import { PASSWORD, type Actor, type TestServer } from '../test-server';
import { picture, upload } from '../uploads';

export type Scene = Awaited<ReturnType<typeof setScene>>;

export const BIRTH_DATE = '2001-07-23';
export const LICENCE = 'LIC-778899';
export const HOME = { lat: 40.46, lng: -3.62 };

export const offerFields = () => ({
  sport: 'football',
  targetRole: 'player',
  description: 'Buscamos portera.',
  region: 'ES-M',
  lat: 40.3,
  lng: -3.8,
  closesAt: `${new Date().getFullYear() + 1}-01-31`,
});

async function make(actor: Actor, path: string, body?: object) {
  const reply = await actor.post(path, body);
  if (reply.status >= 300) throw new Error(`${path}: ${reply.text}`);
  return reply.body;
}

/** A player and a club who are tied in every way that the product allows, and some bystanders. */
export async function setScene(server: TestServer) {
  const surname = `Zu${randomUUID().slice(0, 8)}`;
  const bytes = await picture(40, 40).toBuffer();
  const player = await server.player({ displayName: `Ana ${surname}`, birthDate: BIRTH_DATE, ...HOME });
  const club = await server.club({ displayName: `CD ${surname}`, verified: true, plan: 'star' });
  const [stranger, otherClub, moderator] = [
    await server.player(),
    await server.club(),
    await server.moderator(),
  ];

  const offerIn = async (status: string) => {
    const offer = await make(club, '/offers', offerFields());
    return status === 'open' ? make(club, `/offers/${offer.id}/publish`) : offer;
  };
  const [offer, freshOffer, draft] = [await offerIn('open'), await offerIn('open'), await offerIn('draft')];
  const application = await make(player, `/offers/${offer.id}/applications`);
  const message = await make(player, `/conversations/${application.conversationId}/messages`, {
    body: 'Hola',
  });

  for (const [follower, followee] of [
    [player, club],
    [club, player],
    [club, stranger],
    [stranger, club],
  ])
    await follower.put(`/follows/${followee.id}`);
  const post = await make(player, '/posts', { text: `Gracias, @${club.username}` });
  const comment = await make(player, `/posts/${post.id}/comments`, { text: 'Y a la afición' });
  const publicPost = await make(stranger, '/posts', { text: `Vi jugar a @${player.username}` });
  await make(player, `/posts/${publicPost.id}/comments`, { text: 'Gracias' });
  await player.put(`/posts/${publicPost.id}/like`);
  await club.get(`/profiles/${player.username}`);

  const spellAt = (season: string) =>
    make(player, '/me/history', { kind: 'club', name: 'CD Norte', season, clubId: club.id, federated: true });
  const [entry, asked, confirmed] = [
    await spellAt('2019/20'),
    await spellAt('2020/21'),
    await spellAt('2021/22'),
  ];
  for (const { id } of [asked, confirmed]) await make(player, `/me/history/${id}/confirmation`);
  await club.patch(`/confirmations/${confirmed.id}`, { confirmation: 'confirmed' }).expect(200);
  await player.patch(`/me/history/${entry.id}`, { name: 'CD Sur', version: 1 }).expect(200);
  const alerts = (await moderator.get('/staff/history-alerts')).body.items;

  const photo = (await upload(player, 'photo', bytes)).body;
  const awaited = await make(player, '/media/uploads', {
    kind: 'photo',
    contentType: 'image/jpeg',
    size: bytes.length,
  });
  const documentOf = async (actor: Actor) => (await upload(actor, 'id_document', bytes)).body.key as string;
  const recoverable = async () => {
    const owner = await server.player();
    const { code } = await make(owner, '/me/recovery-code', { password: PASSWORD });
    return { email: owner.email, code, password: PASSWORD };
  };
  const docKey = await documentOf(player);
  const verification = await make(player, '/me/verification', { docKey, licenceNumber: LICENCE });
  const report = await make(stranger, '/reports', { targetType: 'post', targetId: post.id, reason: 'Spam' });
  const suspendOne = async () => {
    const bully = await server.player();
    const serious = await make(stranger, '/reports', {
      targetType: 'user',
      targetId: bully.id,
      reason: 'Acoso',
    });
    await moderator.patch(`/staff/reports/${serious.id}`, { outcome: 'suspended' }).expect(200);
    return bully;
  };
  const suspended = await suspendOne();

  return {
    ...{
      player,
      club,
      stranger,
      otherClub,
      moderator,
      suspended,
      surname,
      bytes,
      documentOf,
      recoverable,
      suspendOne,
    },
    ...{ offer, freshOffer, draft, application, message, post, comment, publicPost },
    ...{ entry, asked, alert: alerts[0], photo, awaited, docKey, verification, report },
  };
}
