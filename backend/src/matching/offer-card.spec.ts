import { useServer } from '../../test/harness';
import { applyTo, draftOffer, publishOffer } from '../../test/offers';

const server = useServer();

test("an offer's card spends no open and leaves out what costs one; applying from it counts", async () => {
  const [club, ana] = [await server.club(), await server.player()];
  const offerId = await publishOffer(club);
  const opens = async () => (await ana.get('/me')).body.usage.offerOpens;

  const { body: card } = await ana.get(`/offers/${offerId}/card`).expect(200);
  expect(card).toMatchObject({ id: offerId, applied: false, application: null, fit: { sport: true } });
  expect(JSON.stringify(card)).not.toMatch(/Entrenamos|Ficha en vigor/);
  expect(await opens()).toBe(0);

  const { id } = await applyTo(ana, offerId);
  expect((await ana.get(`/offers/${offerId}/card`)).body).toMatchObject({
    applied: true,
    application: { id },
  });
  expect(await opens()).toBe(1);
});

test("a closed offer's card says so, and a draft has none", async () => {
  const [club, ana] = [await server.club(), await server.player()];
  const offerId = await publishOffer(club);
  await club.post(`/offers/${offerId}/close`).expect(200);
  expect((await ana.get(`/offers/${offerId}/card`)).body.status).toBe('closed');
  await ana.get(`/offers/${await draftOffer(club)}/card`).expect(404);
});
