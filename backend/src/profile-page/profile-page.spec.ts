import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import sharp from 'sharp';
import { times, useServer } from '../../test/harness';
import { picture, upload } from '../../test/uploads';
import { Notification } from '../notifications/entities/notification.entity';
import { ProfileView } from './entities/profile-view.entity';

const server = useServer();
const viewNotices = (userId: string) => server.db.orm.countBy(Notification, { userId, type: 'view' });
const views = (viewedId: string) => server.db.orm.countBy(ProfileView, { viewedId });

describe('editing', () => {
  test.each([
    ['positionCode', { positionCode: 'point_guard' }],
    ['categoryCode', { categoryCode: 'mx_liga_mx' }],
    ['region', { region: 'MX-JAL' }],
    ['region', { country: 'MX' }],
    ['birthDate', { birthDate: '2005-02-30' }],
    ['birthDate', { birthDate: `${new Date().getFullYear() - 10}-01-01` }],
    ['proRole', { proRole: 'coach' }],
    ['lat', { lat: 40.4 }],
    ['displayName', { displayName: '  ' }],
    ['displayName', { displayName: 'a\0b' }],
    ['photoUrl', { photoUrl: 'https://example.com/me.png' }],
    ['plan', { plan: 'pro' }],
  ])('refuses %s in %j and saves nothing', async (field, changes) => {
    const player = await server.player();
    const { body } = await player.patch('/me', { bio: 'Nueva', ...changes }).expect(400);
    expect(Object.keys(body.fields)).toEqual([field]);
    expect((await player.get('/me')).body.bio).toBeNull();
  });

  test('changing sport clears position and category', async () => {
    const player = await server.player({ positionCode: 'goalkeeper', categoryCode: 'senior' });
    const { body } = await player.patch('/me', { sport: 'basketball' }).expect(200);
    expect(body).toMatchObject({ sport: 'basketball', positionCode: null, categoryCode: null });
  });

  test('coordinates are rounded before they are stored', async () => {
    const player = await server.player({ lat: 40.41678, lng: -3.70379 });
    expect((await player.get('/me')).body).toMatchObject({ lat: 40.42, lng: -3.7 });
  });

  test('a suggested specialty is stored by its code, in whichever language it was typed', async () => {
    const physio = await server.professional({ specialty: 'prevencion de LESIONES' });
    expect((await physio.get('/me')).body.specialty).toBe('injury_prevention');
    expect((await physio.patch('/me', { specialty: 'Punción seca' })).body.specialty).toBe('Punción seca');
  });

  test('a photo loses its EXIF data, and replacing it erases the old one', async () => {
    const player = await server.player();
    const tagged = await picture()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
      .toBuffer();
    const { body: me } = await player.patch('/me', {
      photoUrl: (await upload(player, 'photo', tagged)).body.url,
    });
    const thumbnail = await server.visitor.get(me.thumbnailUrl).expect(200);
    expect((await sharp(thumbnail.body).metadata()).width).toBe(144);
    expect((await sharp((await server.visitor.get(me.photoUrl)).body).metadata()).exif).toBeUndefined();
    await player.patch('/me', { photoUrl: null }).expect(200);
    await server.visitor.get(me.photoUrl).expect(404);
  });
});

test('someone born on 29 February turns a year older on 1 March', async () => {
  const player = await server.player({ birthDate: '2004-02-29' });
  server.clock.set('2027-02-28T22:30:00Z');
  expect((await player.get('/me')).body.age).toBe(22);
  server.clock.set('2027-02-28T23:30:00Z');
  expect((await player.get('/me')).body.age).toBe(23);
});

describe('views', () => {
  test("a club's view notifies once in 24 hours", async () => {
    const [player, club] = [await server.player(), await server.club()];
    await times(20, () => club.get(`/profiles/${player.username}`).expect(200));
    server.clock.advance(23 * millisecondsInHour);
    await club.get(`/profiles/${player.username}`);
    expect(await viewNotices(player.id)).toBe(1);
    server.clock.advance(2 * millisecondsInHour);
    await club.get(`/profiles/${player.username}`);
    expect(await viewNotices(player.id)).toBe(2);
  });

  test("a player's view is recorded without a notification, and one's own is not recorded", async () => {
    const [player, other] = await times(2, () => server.player());
    await other.get(`/profiles/${player.username}`).expect(200);
    await player.get(`/profiles/${player.username}`).expect(200);
    expect([await views(player.id), await viewNotices(player.id)]).toEqual([1, 0]);
  });
});

describe('the limit on opens', () => {
  test('20 parallel opens give a free club 10 profiles, and a refused one records no view', async () => {
    const club = await server.club();
    const players = await times(20, () => server.player({ bio: 'Privada' }));
    const replies = await times(20, (index) => club.get(`/profiles/${players[index].username}`));
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(200),
      ...Array(10).fill(402),
    ]);

    const refused = replies.findIndex(({ status }) => status === 402);
    expect(replies[refused].body).toMatchObject({ code: 'plan_limit', limit: 'profile_opens' });
    expect(await views(players[refused].id)).toBe(0);

    await club.get(`/profiles/${replies.find(({ status }) => status === 200).body.username}`).expect(200);
    await club.get(`/profiles/${(await server.club()).username}`).expect(200);
    expect((await club.get('/me')).body.usage).toMatchObject({ profileOpens: 10, openLimit: 10 });

    await server.setProfile(club.id, { plan: 'gold', planRenewsAt: server.clock.now() + millisecondsInDay });
    await club.get(`/profiles/${players[refused].username}`).expect(200);
  });

  test('opening again within a day spends an open if the month has turned', async () => {
    server.clock.set('2031-01-31T20:00:00Z');
    const [club, player] = [await server.club(), await server.player()];
    const opensAfterOpening = async () => {
      await club.get(`/profiles/${player.username}`).expect(200);
      return (await club.get('/me')).body.usage;
    };
    await opensAfterOpening();
    expect(await opensAfterOpening()).toMatchObject({ month: '2031-01', profileOpens: 1 });
    server.clock.set('2031-02-01T08:00:00Z');
    expect(await opensAfterOpening()).toMatchObject({ month: '2031-02', profileOpens: 1 });
  });

  test("the month turns in the account's own region", async () => {
    const [club, player] = [await server.club({ country: 'MX' }), await server.player()];
    server.clock.set('2027-04-01T03:00:00Z');
    await club.get(`/profiles/${player.username}`).expect(200);
    expect((await club.get('/me')).body.usage).toMatchObject({ month: '2027-03', profileOpens: 1 });
    server.clock.set('2027-04-01T07:00:00Z');
    expect((await club.get('/me')).body.usage).toMatchObject({ month: '2027-04', profileOpens: 0 });
  });
});
