import {
  itemsOf,
  messagesOf,
  moreApplicants,
  oneApplicant,
  setStatus,
  statusNews,
} from '../../test/applications';
import { times, useServer } from '../../test/harness';
import { applyTo, NEXT_YEAR } from '../../test/offers';
import { Circulars } from '../chat/circulars';
import { OfferCloser } from '../offers/offer-closer';
import { ClosingAnswers } from './closing-answers';

const server = useServer();
const STATUSES = ['submitted', 'shortlisted', 'trial', 'signed', 'rejected', 'withdrawn'];

/** An offer with an applicant in each status. */
async function everyStatus() {
  const scene = await oneApplicant(server);
  const all = [scene, ...(await moreApplicants(server, scene.offerId, 5))];
  for (const [index, { id, player }] of all.entries())
    await setStatus(index === 5 ? player : scene.club, id, STATUSES[index]).expect(200);
  const each = (read) => Promise.all(all.map(read));
  return {
    ...scene,
    close: (input?: object) => scene.club.post(`/offers/${scene.offerId}/close`, input).expect(200),
    told: () =>
      each(async ({ player }) => (await statusNews(player)).filter((news) => news === 'offerClosed').length),
    statuses: () => each(async ({ player }) => (await itemsOf(player, '/me/applications'))[0].status),
    messages: () => each(({ player, conversationId }) => messagesOf(player, conversationId)),
  };
}

test.each(['hand', 'date', 'deletion'])('closing by %s tells each undecided applicant once', async (way) => {
  const { club, offerId, close, told, statuses } = await everyStatus();
  if (way === 'hand') await times(3, () => close());
  if (way === 'date') {
    server.clock.set(`${NEXT_YEAR}-06-30T22:00:01Z`);
    await times(3, () => server.app.get(OfferCloser).retireExpired());
    server.clock.reset();
  }
  if (way === 'deletion') await club.delete(`/offers/${offerId}`).expect(204);
  expect(await told()).toEqual([1, 1, 1, 0, 0, 0]);

  await club.post(`/offers/${offerId}/publish`);
  await club.delete(`/offers/${offerId}`);
  expect([await told(), await statuses()]).toEqual([[1, 1, 1, 0, 0, 0], STATUSES]);
});

test('editing an offer that has just expired tells its applicants too', async () => {
  const { club, player, offerId } = await oneApplicant(server, { offer: { closesAt: `${NEXT_YEAR}-01-01` } });
  server.clock.set(`${NEXT_YEAR}-01-05T12:00:00Z`);
  await club.patch(`/offers/${offerId}`, { title: 'Cubierta' }).expect(200);
  expect(await statusNews(player)).toEqual(['offerClosed']);
});

test('rejecting the rest spares trials and signings, and sends one message to each', async () => {
  const { close, told, statuses, messages } = await everyStatus();
  await times(3, () => close({ rejectRest: true, message: 'Plaza cubierta' }));
  expect(await statuses()).toEqual(['rejected', 'rejected', ...STATUSES.slice(2)]);
  expect(await told()).toEqual([1, 1, 1, 0, 0, 0]);
  expect(await messages()).toEqual([['Plaza cubierta'], ['Plaza cubierta'], [], [], [], []]);
});

test('a message alone goes to all who are undecided, and the rest can be rejected later', async () => {
  const { close, statuses, messages } = await everyStatus();
  await close({ message: 'Decidimos pronto' });
  expect((await messages()).map(({ length }) => length)).toEqual([1, 1, 1, 0, 0, 0]);
  await close({ rejectRest: true });
  expect(await statuses()).toEqual(['rejected', 'rejected', ...STATUSES.slice(2)]);
});

test('nothing crosses a block', async () => {
  const { club, player, offerId, conversationId } = await oneApplicant(server);
  await player.put(`/blocks/${club.id}`).expect(204);
  await club.post(`/offers/${offerId}/close`, { rejectRest: true, message: 'Adiós' }).expect(200);
  await player.delete(`/blocks/${club.id}`).expect(204);
  expect([await statusNews(player), await messagesOf(player, conversationId)]).toEqual([[], []]);
});

test('a closing that fails between batches is finished later, and leaves newer applicants alone', async () => {
  const { club, offerId, path } = await oneApplicant(server);
  const others = await moreApplicants(server, offerId, 54);
  const circulars = server.app.get(Circulars);
  const send = circulars.send.bind(circulars);
  jest
    .spyOn(circulars, 'send')
    .mockImplementationOnce(send)
    .mockRejectedValueOnce('A fault that this test injects');
  await club.post(`/offers/${offerId}/close`, { rejectRest: true, message: 'Gracias' }).expect(200);
  expect((await club.get(path)).body.counts).toMatchObject({ submitted: 5, rejected: 50 });

  await club.post(`/offers/${offerId}/publish`).expect(200);
  await applyTo(await server.player(), offerId);
  await times(2, () => server.app.get(ClosingAnswers).answerLeftovers());
  expect((await club.get(path)).body.counts).toMatchObject({ submitted: 1, rejected: 55 });
  for (const { player, conversationId } of others)
    expect(await messagesOf(player, conversationId)).toEqual(['Gracias']);
});

test('whoever applies as the offer closes is refused or answered', async () => {
  const { club, offerId } = await oneApplicant(server);
  const players = await times(8, () => server.player());
  const applying = players.map((player) =>
    player.post(`/offers/${offerId}/applications`).then(({ status }) => status),
  );
  await club.post(`/offers/${offerId}/close`, { rejectRest: true }).expect(200);
  for (const [index, status] of (await Promise.all(applying)).entries())
    expect([status, await statusNews(players[index])]).toEqual(
      status === 201 ? [201, ['offerClosed']] : [409, []],
    );
});
