import { millisecondsInDay } from 'date-fns/constants';
import { everyPage, PASSWORD, useServer, type Actor } from '../../test/harness';
import { applyTo, publishOffer } from '../../test/offers';
import { chatBetween, connect } from '../../test/sockets';
import { AccountEraser } from '../account/account-eraser';

const server = useServer();

const SIXTEEN = `${new Date().getFullYear() - 16}-01-01`;
const aMinor = (fields = {}) => server.player({ birthDate: SIXTEEN, ...fields });
const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);
const profileOf = async (reader: Actor, { username }: Actor) =>
  (await reader.get(`/profiles/${username}`).expect(200)).body;
const sees = async (reader: Actor, minor: Actor) => !(await profileOf(reader, minor)).restricted;
const finds = async (reader: Actor, { id, username }: Actor) =>
  idsOf(await everyPage(reader, '/search', { q: username })).includes(id);
const noticesOf = async (actor: Actor) => (await everyPage(actor, '/notifications')).map(({ type }) => type);
const write = async (author: Actor, path: string, text: string) =>
  (await author.post(path, { text }).expect(201)).body;

async function justSignedUp(username: string, accountType = 'player') {
  const email = `${username}@example.com`;
  const account = { email, password: PASSWORD, username, accountType, country: 'ES', sport: 'football' };
  await server.visitor.post('/auth/signup', account).expect(201);
  return server.signIn(email);
}

describe('an outsider', () => {
  test('finds no one by searching for children nearby, as a verified club does', async () => {
    const place = { lat: 43.3, lng: -8.4 };
    const minor = await aMinor({ region: 'ES-C', ...place });
    const query = { ageMin: 14, ageMax: 16, radiusKm: 5, ...place };
    for (const outsider of [await server.player({ verified: true }), await server.club(), await aMinor()])
      expect(await everyPage(outsider, '/search', query)).toEqual([]);
    expect(idsOf(await everyPage(await server.club({ verified: true }), '/search', query))).toEqual([
      minor.id,
    ]);
  });

  test('opens a restricted card, which spends no open and records no view', async () => {
    const [minor, club] = [await aMinor({ displayName: 'Leo' }), await server.club()];
    expect(await profileOf(club, minor)).toEqual({
      ...{ id: minor.id, username: minor.username, displayName: 'Leo', accountType: 'player' },
      ...{ restricted: true, following: false },
    });
    expect((await club.get('/me')).body.usage.profileOpens).toBe(0);
    expect((await minor.get('/me/profile-views')).body.viewers).toBe(0);
    expect(await noticesOf(minor)).toEqual([]);
  });

  test('reaches a minor with one follow notice ever, and with nothing else', async () => {
    const [minor, outsider] = [await aMinor(), await server.player()];
    const post = await write(minor, '/posts', 'Mi gol');
    for (let month = 0; month < 3; month++) {
      await outsider.delete(`/follows/${minor.id}`).expect(204);
      await outsider.put(`/follows/${minor.id}`).expect(204);
      server.clock.advance(25 * millisecondsInDay);
    }
    expect((await outsider.get('/feed')).body).toEqual({ items: [], nextCursor: null });
    await outsider.get(`/posts/${post.id}`).expect(404);
    await outsider.put(`/posts/${post.id}/like`).expect(404);
    await outsider.post(`/posts/${post.id}/comments`, { text: 'Hola' }).expect(404);
    const own = await write(outsider, '/posts', `Hola, @${minor.username}`);
    const comment = await write(outsider, `/posts/${own.id}/comments`, `@${minor.username}`);
    expect([own.mentions, comment.mentions]).toEqual([[], []]);
    await outsider.post('/conversations', { userId: minor.id }).expect(403);
    expect(await noticesOf(minor)).toEqual(['follow']);

    await minor.put(`/follows/${outsider.id}`).expect(204);
    expect(idsOf((await outsider.get('/feed')).body.items)).toEqual([own.id, post.id]);
  });

  test("sees a minor's comment and its notice under the restricted card", async () => {
    const [minor, author] = [await aMinor(), await server.player()];
    const post = await write(author, '/posts', 'Final');
    await write(minor, `/posts/${post.id}/comments`, 'Enhorabuena');
    const { following, ...card } = await profileOf(author, minor);
    expect(following).toBe(false);
    expect((await everyPage(author, `/posts/${post.id}/comments`)).map((each) => each.author)).toEqual([
      card,
    ]);
    expect((await everyPage(author, '/notifications')).map((each) => each.actor)).toEqual([card]);
    expect((await author.get(`/posts/${post.id}`)).body.commentCount).toBe(1);
  });

  test('is not told of a mention in a post that they cannot open', async () => {
    const [minor, friend, outsider] = [await aMinor(), await server.player(), await server.player()];
    await minor.put(`/follows/${friend.id}`);
    const post = await write(minor, '/posts', `@${friend.username} @${outsider.username}`);
    await write(friend, `/posts/${post.id}/comments`, `Mira, @${outsider.username}`);
    expect(post.mentions).toEqual([friend.id]);
    expect(await noticesOf(outsider)).toEqual([]);
  });

  test('gets lists and counts that leave minors out', async () => {
    const [minor, adult, outsider] = [await aMinor(), await server.player(), await server.player()];
    const post = await write(adult, '/posts', 'Final');
    await minor.put(`/follows/${adult.id}`);
    await adult.put(`/follows/${minor.id}`);
    await minor.put(`/posts/${post.id}/like`);
    const figuresFor = async (reader: Actor) => {
      const { followerCount, followingCount } = await profileOf(reader, adult);
      const lists = ['followers', 'following'].map((list) =>
        everyPage(reader, `/accounts/${adult.id}/${list}`),
      );
      const { likeCount } = (await reader.get(`/posts/${post.id}`)).body;
      return [
        followerCount,
        followingCount,
        likeCount,
        ...(await Promise.all(lists)).map(({ length }) => length),
      ];
    };
    expect(await figuresFor(outsider)).toEqual([0, 0, 0, 0, 0]);
    expect(await figuresFor(adult)).toEqual([1, 1, 1, 1, 1]);
  });
});

describe('the circle', () => {
  test('a verified club finds, opens and writes to a minor', async () => {
    const [minor, club] = [await aMinor(), await server.club({ verified: true })];
    expect(await finds(club, minor)).toBe(true);
    expect(await profileOf(club, minor)).toMatchObject({ age: 16, region: 'ES-M' });
    await (await chatBetween(club, minor)).say(club, 'Ven a probar');
    expect(await noticesOf(minor)).toEqual(['message', 'view']);
  });

  test('an account is in it for as long as the minor follows it', async () => {
    const [minor, friend] = [await aMinor(), await aMinor()];
    await minor.put(`/follows/${friend.id}`);
    expect([await sees(friend, minor), await finds(friend, minor)]).toEqual([true, true]);
    expect(await sees(minor, friend)).toBe(false);
    await minor.delete(`/follows/${friend.id}`).expect(204);
    expect([await sees(friend, minor), await finds(friend, minor)]).toEqual([false, false]);
  });

  test('a club is in it while it holds an application that is under 90 days old and not withdrawn', async () => {
    const [minor, club] = [await aMinor(), await server.club()];
    const offerId = await publishOffer(club);
    const applicants = async (reader: Actor) => {
      const { items, counts } = (await reader.get(`/offers/${offerId}/applications`).expect(200)).body;
      return [items.length, counts.submitted, await sees(reader, minor)];
    };
    const { id } = await applyTo(minor, offerId);
    expect(await applicants(club)).toEqual([1, 1, true]);
    await minor.patch(`/applications/${id}`, { status: 'withdrawn' }).expect(200);
    expect(await applicants(club)).toEqual([0, 0, false]);

    await applyTo(minor, offerId);
    server.clock.advance(89 * millisecondsInDay);
    expect(await applicants(club)).toEqual([2, 1, true]);
    server.clock.advance(millisecondsInDay);
    expect(await applicants(club)).toEqual([0, 0, false]);
  });
});

describe('a chat', () => {
  test('closes to someone who is unfollowed, on every way of writing', async () => {
    const [minor, adult] = [await aMinor(), await server.player()];
    await minor.put(`/follows/${adult.id}`);
    const chat = await chatBetween(adult, minor);
    const first = await chat.say(adult, 'Hola');
    await chat.say(minor, 'Hola');
    await minor.delete(`/follows/${adult.id}`);

    const socket = await connect(server.url, adult.token());
    const refusals = [
      (await adult.post(`${chat.path}/messages`, { body: 'Sigo' })).body,
      (await adult.patch(`/messages/${first.id}`, { body: 'Sigo' })).body,
      (await adult.post('/conversations', { userId: minor.id })).body,
      await socket.emitWithAck('message.send', { conversationId: chat.id, body: 'Sigo' }),
    ];
    for (const refusal of refusals)
      expect(refusal).toMatchObject({ statusCode: 403, code: 'minor_protected' });
    expect((await adult.get(chat.path)).body).toMatchObject({ canWrite: false, shielded: true });
    expect((await minor.get(chat.path)).body).toMatchObject({ canWrite: true, shielded: false });
    expect(await chat.seenBy(adult)).toHaveLength(2);
  });

  test("takes an outsider's replies once its first message is the minor's", async () => {
    const [minor, adult] = [await aMinor(), await server.player()];
    const chat = await chatBetween(minor, adult);
    await adult.post(`${chat.path}/messages`, { body: 'Hola' }).expect(403);
    await chat.say(minor, '¿Hay pruebas?');
    await chat.say(adult, 'El martes');
    expect(await noticesOf(minor)).toEqual(['message']);
  });
});

describe('an unfinished account', () => {
  test('a player with no birth date is hidden and shielded, until an adult date is saved', async () => {
    const [player, adult, club] = [
      await justSignedUp('sin_fecha'),
      await server.player(),
      await server.club({ verified: true }),
    ];
    await player.patch('/me', { region: 'ES-M' }).expect(200);
    expect([await finds(club, player), await finds(adult, player), await sees(adult, player)]).toEqual([
      false,
      false,
      false,
    ]);
    await adult.post('/conversations', { userId: player.id }).expect(403);
    await player.patch('/me', { birthDate: '2000-01-01' }).expect(200);
    expect([await finds(adult, player), await sees(adult, player)]).toEqual([true, true]);
  });

  test('a club that has not finished onboarding is in no search', async () => {
    expect(await finds(await server.player(), await justSignedUp('a_medias', 'club'))).toBe(false);
  });

  test('a child under 14 stays hidden, and can delete the account, which is erased within a day', async () => {
    const child = await justSignedUp('muy_joven');
    await child.patch('/me', { birthDate: `${new Date().getFullYear() - 12}-01-01` }).expect(400);
    expect(await finds(await server.club({ verified: true }), child)).toBe(false);
    expect(await sees(await server.player(), child)).toBe(false);
    await child.delete('/me', { password: PASSWORD }).expect(204);
    server.clock.advance(millisecondsInDay);
    await server.app.get(AccountEraser).eraseDue();
    expect((await justSignedUp('muy_joven')).id).not.toBe(child.id);
  });
});

test.each([
  ['2013-06-15', '2031-06-14T21:59:00Z', '2031-06-14T22:00:00Z'],
  ['2012-02-29', '2030-02-28T22:59:00Z', '2030-02-28T23:00:00Z'],
])(
  'the shield of someone born on %s ends by itself on their 18th birthday',
  async (birthDate, eve, birthday) => {
    server.clock.set(eve);
    const [player, outsider] = [await server.player({ birthDate }), await server.player()];
    expect([await sees(outsider, player), await finds(outsider, player)]).toEqual([false, false]);
    server.clock.set(birthday);
    expect([await sees(outsider, player), await finds(outsider, player)]).toEqual([true, true]);
    await chatBetween(outsider, player);
  },
);
