import { times, useServer } from '../../test/harness';
import { applyTo, publishOffer } from '../../test/offers';
import { Circulars, SENT_AT_ONCE } from './circulars';

const server = useServer();

test("a decision's message reaches every chat once, even if a crash follows the first batch", async () => {
  const club = await server.club();
  const offerId = await publishOffer(club);
  const applications = await times(2 * SENT_AT_ONCE + 1, async () => applyTo(await server.player(), offerId));
  const applicationIds = applications.map(({ id }) => id);
  const decide = (status: string, message: string) =>
    club.post(`/offers/${offerId}/decisions`, { applicationIds, status, message }).expect(204);
  const threads = () =>
    times(applications.length, async (index) => {
      const { body } = await club.get(`/conversations/${applications[index].conversationId}/messages`);
      return body.items.map((message: { body: string }) => message.body).join();
    });

  await decide('shortlisted', 'Bien');
  expect(new Set(await threads())).toEqual(new Set(['Bien']));

  const circulars = server.app.get(Circulars);
  const send = circulars.send.bind(circulars);
  jest.spyOn(circulars, 'send').mockImplementationOnce(send).mockRejectedValueOnce(new Error('Cut short'));
  server.app.useLogger(false);
  await decide('rejected', 'Gracias');
  expect((await threads()).filter((thread) => thread === 'Gracias,Bien')).toHaveLength(SENT_AT_ONCE);
  await times(2, () => circulars.sendLeftovers());
  expect(new Set(await threads())).toEqual(new Set(['Gracias,Bien']));
});
