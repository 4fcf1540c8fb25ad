import { WATCHED_MAX } from '@cantera/domain/watchlist/limits';
import sql from 'sql-template-tag';
import { itemsOf, oneApplicant } from '../../test/applications';
import { everyPage, PASSWORD, times, useServer } from '../../test/harness';
import { applyTo, draftOffer, NEXT_YEAR, publishOffer } from '../../test/offers';
import { insertMany } from '../common/database/insert-many';
import { newId } from '../common/ids';
import { Profile } from '../profiles/entities/profile.entity';
import { User } from '../profiles/entities/user.entity';
import { Watch } from './entities/watch.entity';

const server = useServer();
const MINOR = { birthDate: `${NEXT_YEAR - 17}-01-01` };

describe('the watch list', () => {
  test('keeps a note that only its club sees, on every card, and tells and costs nothing', async () => {
    const { club, player, path } = await oneApplicant(server, { player: { displayName: 'Vega Anotada' } });
    const put = (input?: object) => club.put(`/me/watchlist/${player.id}`, input).expect(200);
    await times(4, () => put({ note: 'Zurda, sale bien' }));
    const noted = { id: player.id, watched: true, note: 'Zurda, sale bien' };
    expect((await put()).body).toMatchObject(noted);
    expect(await itemsOf(club, '/me/watchlist')).toMatchObject([noted]);
    expect(await itemsOf(club, path)).toMatchObject([{ applicant: noted }]);
    expect(await itemsOf(club, '/search', { q: 'anotada' })).toMatchObject([noted]);
    expect((await club.get('/me')).body.usage.profileOpens).toBe(0);
    expect(await itemsOf(player, '/notifications')).toEqual([]);
    expect((await club.get(`/profiles/${player.username}`)).body).toMatchObject(noted);

    for (const other of [player, await server.club()]) {
      for (const route of ['/search?q=anotada', `/profiles/${player.username}`, '/me/applications'])
        expect((await other.get(route)).text).not.toMatch(/Zurda|watched/);
    }
    expect((await put({ note: '' })).body).toMatchObject({ watched: true, note: null });
    await times(2, () => club.delete(`/me/watchlist/${player.id}`).expect(204));
    expect(await itemsOf(club, '/me/watchlist')).toEqual([]);
  });

  test('takes people only, and notes within the limit', async () => {
    const [club, other, player] = [await server.club(), await server.club(), await server.player()];
    await club.put(`/me/watchlist/${other.id}`).expect(400);
    await club.put(`/me/watchlist/${newId()}`).expect(404);
    const { body } = await club.put(`/me/watchlist/${player.id}`, { note: 'x'.repeat(2001) }).expect(400);
    expect(body.fields.note).toContain('2000');
  });

  test('shows a minor only while the club is in their circle', async () => {
    const [club, minor] = [await server.club(), await server.player(MINOR)];
    await club.put(`/me/watchlist/${minor.id}`).expect(403);
    await minor.put(`/follows/${club.id}`).expect(204);
    await club.put(`/me/watchlist/${minor.id}`, { note: 'Promete' }).expect(200);
    await minor.delete(`/follows/${club.id}`).expect(204);
    expect(await itemsOf(club, '/me/watchlist')).toEqual([]);
    expect((await club.get(`/profiles/${minor.username}`)).text).not.toContain('Promete');
  });

  test.each(['club', 'player'] as const)('loses its note when the %s is erased', async (leaver) => {
    const scene = await oneApplicant(server);
    await scene.club.put(`/me/watchlist/${scene.player.id}`, { note: 'Rápida' }).expect(200);
    await scene[leaver].delete('/me', { password: PASSWORD }).expect(204);
    if (leaver === 'player') expect(await itemsOf(scene.club, '/me/watchlist')).toEqual([]);
    await server.db.orm.delete(User, scene[leaver].id);
    expect(await server.db.all(sql`SELECT 1 FROM watches WHERE "clubId" = ${scene.club.id}`)).toEqual([]);
  });

  test('holds 1,000 people, latest first, however many are added at once', async () => {
    const [club, model] = [await server.club(), await server.player()];
    const user = await server.db.orm.findOneByOrFail(User, { id: model.id });
    const profile = await server.db.orm.findOneByOrFail(Profile, { userId: model.id });
    const ids = Array.from({ length: WATCHED_MAX + 3 }, newId);
    await insertMany(
      server.db,
      User,
      ids.map((id) => ({ ...user, id, email: `${id}@example.com` })),
    );
    await insertMany(
      server.db,
      Profile,
      ids.map((userId) => ({ ...profile, userId, username: userId })),
    );
    const kept = ids.slice(5);
    await insertMany(
      server.db,
      Watch,
      kept.map((userId) => ({ clubId: club.id, userId, id: newId(), note: null })),
    );

    const replies = await times(5, (index) => club.put(`/me/watchlist/${ids[index]}`));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 400, 400, 400]);
    await club.put(`/me/watchlist/${kept[0]}`, { note: 'Cabe' }).expect(200);
    expect((await everyPage(club, '/me/watchlist')).slice(2).map(({ id }) => id)).toEqual(kept.toReversed());
  });
});

describe('an invitation', () => {
  test('is one notice for each person and offer, which names the offer', async () => {
    const [club, player] = [await server.club(), await server.player()];
    const offerIds = [
      await publishOffer(club, { title: 'Portera' }),
      await publishOffer(club, { title: 'Central' }),
    ];
    for (const offerId of offerIds)
      await times(4, () => club.post(`/offers/${offerId}/invitations`, { userId: player.id }).expect(204));
    expect(await itemsOf(player, '/notifications')).toMatchObject([
      { type: 'invitation', targetId: offerIds[1], offer: { title: 'Central' } },
      { type: 'invitation', targetId: offerIds[0], offer: { title: 'Portera' } },
    ]);
    expect((await club.get('/me')).body.usage.profileOpens).toBe(0);
  });

  test('needs an open offer, and a minor only from their circle', async () => {
    const [club, adult, minor] = [await server.club(), await server.player(), await server.player(MINOR)];
    const [draft, open, other] = [await draftOffer(club), await publishOffer(club), await publishOffer(club)];
    const invite = (offerId: string, userId: string) =>
      club.post(`/offers/${offerId}/invitations`, { userId });
    await invite(draft, adult.id).expect(409);
    await invite(open, club.id).expect(400);
    await invite(open, minor.id).expect(403);
    await applyTo(minor, other);
    await invite(open, minor.id).expect(204);
    expect(await itemsOf(minor, '/notifications')).toMatchObject([{ type: 'invitation' }]);

    server.clock.set(`${NEXT_YEAR}-07-01T12:00:00Z`);
    await invite(open, adult.id).expect(409);
    expect(await itemsOf(adult, '/notifications')).toEqual([]);
  });
});
