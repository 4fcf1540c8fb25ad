import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { times, useServer } from '../../test/harness';
import { ALERTED, matchesOf, saveSearch } from '../../test/matches';
import { draftOffer, publishOffer } from '../../test/offers';
import { connect, next } from '../../test/sockets';
import { MatchSender } from './match-sender';
import { OfferAlerts } from './offer-alerts';

const server = useServer();

/** The first call may join a round that began before the publish. */
async function settle() {
  await server.app.get(OfferAlerts).sendPending();
  await server.app.get(OfferAlerts).sendPending();
}
async function publish(club, fields?: object) {
  const id = await publishOffer(club, fields);
  await settle();
  return id;
}
const player = (fields = {}) => server.player({ ...ALERTED, ...fields });
const aClub = (fields = {}) => server.club({ plan: 'star', ...fields });
const told = async (people: object, offerId: string) => {
  const names = [];
  for (const [name, actor] of Object.entries(people)) {
    const count = (await matchesOf(actor)).filter((id) => id === offerId).length;
    names.push(...Array(count).fill(name));
  }
  return names;
};
const MINOR = { birthDate: `${new Date().getFullYear() - 16}-01-01` };

test('an offer reaches those whom it is for, within 50 km, or in its region if they share no location', async () => {
  const keeper = { positionCode: 'goalkeeper', branch: 'women' };
  const people = {
    near: await player({ ...keeper, lat: 40.5, lng: -3.7 }),
    overTheBorder: await player({ ...keeper, region: 'ES-TO', lat: 40.12, lng: -3.84 }),
    noLocation: await player(keeper),
    secondPosition: await player({ ...keeper, positionCode: 'striker', secondPositionCode: 'goalkeeper' }),
    blank: await player(),
    farInRegion: await player({ ...keeper, lat: 41.08, lng: -3.62 }),
    otherRegion: await player({ ...keeper, region: 'ES-B' }),
    man: await player({ ...keeper, branch: 'men' }),
    striker: await player({ ...keeper, positionCode: 'striker' }),
    tooOld: await player({ ...keeper, birthDate: '1980-01-01' }),
    handball: await player({ ...keeper, sport: 'handball' }),
    physio: await server.professional(ALERTED),
    muted: await player({ ...keeper, mutedNotifications: ['match'] }),
  };
  const offerId = await publish(await aClub(), { ...keeper, ageMax: 35 });
  expect(await told(people, offerId)).toEqual([
    'near',
    'overTheBorder',
    'noLocation',
    'secondPosition',
    'blank',
  ]);
});

test('it arrives by itself over the socket, names the offer, and spends no open', async () => {
  const [ana, club] = [await player(), await aClub()];
  const socket = await connect(server.url, ana.token());
  const [heard, offerId] = await Promise.all([next(socket, 'notification.new'), publishOffer(club)]);
  expect(heard).toMatchObject({ type: 'match', targetId: offerId });
  expect((await ana.get('/notifications')).body.items).toMatchObject([
    { actor: { id: club.id }, offer: { title: 'Portera para el primer equipo' } },
  ]);
  expect((await ana.get('/me')).body.usage.offerOpens).toBe(0);
});

test('a saved search brings an offer from anywhere, once however many of them it meets', async () => {
  const far = { region: 'ES-B', positionCode: 'striker' };
  const people = {
    several: await player(),
    byRegion: await player(far),
    byRadius: await player(far),
    anySport: await server.club(ALERTED),
    onlyForMe: await player(far),
    tooFar: await player(far),
    ofPeople: await player(far),
  };
  const club = await aClub(ALERTED);
  await times(3, () => saveSearch(people.several, 'offers', { sport: 'football' }));
  await saveSearch(people.byRegion, 'offers', { sport: 'football', region: 'ES-TO,ES-M' });
  await saveSearch(people.byRadius, 'offers', { lat: 40.3, lng: -3.7, radiusKm: 20 });
  await saveSearch(people.anySport, 'offers', { clubId: club.id });
  await saveSearch(people.onlyForMe, 'offers', { forMe: true });
  await saveSearch(people.tooFar, 'offers', { lat: 40.3, lng: -3.7, radiusKm: 10 });
  await saveSearch(people.ofPeople, 'people', { sport: 'handball' });
  await saveSearch(club, 'offers', {});
  const offerId = await publish(club, { positionCode: 'goalkeeper' });
  expect(await told({ ...people, club }, offerId)).toEqual(['several', 'byRegion', 'byRadius', 'anySport']);
});

test('only the first publication alerts', async () => {
  const [ana, club] = [await player(), await aClub()];
  await draftOffer(club);
  const offerId = await publish(club);
  server.clock.advance(2 * millisecondsInDay);
  await server.app.get(MatchSender).forgetOld();
  await club.post(`/offers/${offerId}/close`).expect(200);
  await club.post(`/offers/${offerId}/publish`).expect(200);
  await settle();
  expect(await matchesOf(ana)).toEqual([offerId]);
});

test('a person hears once a day from a club, and five times a day in all', async () => {
  const ana = await player();
  const [first, ...others] = await times(6, () => aClub());
  const heard = [await publish(first)];
  await publish(first);
  for (const club of others) heard.push(await publish(club));
  expect(await matchesOf(ana)).toEqual(heard.slice(0, 5));

  server.clock.advance(23 * millisecondsInHour);
  await server.app.get(MatchSender).forgetOld();
  await publish(others[4]);
  server.clock.advance(2 * millisecondsInHour);
  const nextDay = await publish(first);
  expect(await matchesOf(ana)).toEqual([...heard.slice(0, 5), nextDay]);
});

test('a minor hears only from verified clubs, even with a saved search and following the club', async () => {
  const [minor, plain, verified] = [await player(MINOR), await aClub(), await aClub({ verified: true })];
  await saveSearch(minor, 'offers', {});
  await minor.put(`/follows/${plain.id}`);
  await publish(plain);
  const offerId = await publish(verified);
  expect(await matchesOf(minor)).toEqual([offerId]);
});

test('nothing crosses a block, either way, and an unblock does not bring it', async () => {
  const [blocker, blocked, club] = [await player(), await player(), await aClub()];
  await saveSearch(blocker, 'offers', {});
  await blocker.put(`/blocks/${club.id}`);
  await club.put(`/blocks/${blocked.id}`);
  const offerId = await publish(club);
  await blocker.delete(`/blocks/${club.id}`);
  await club.delete(`/blocks/${blocked.id}`);
  await settle();
  expect(await told({ blocker, blocked }, offerId)).toEqual([]);
});
