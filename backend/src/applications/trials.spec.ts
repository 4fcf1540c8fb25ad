import ICAL from 'ical.js';
import { itemsOf, moreApplicants, oneApplicant, setStatus, statusNews } from '../../test/applications';
import { useServer, type Actor } from '../../test/harness';
import { NEXT_YEAR, trialFields } from '../../test/offers';

const server = useServer();
const call = (club: Actor, id: string, fields?: object) =>
  setStatus(club, id, 'trial', { trial: trialFields(fields) });
const answer = (player: Actor, id: string, input: object) => player.post(`/applications/${id}/trial`, input);

async function eventsOf(reader: Actor, id: string) {
  const reply = await reader
    .get(`/applications/${id}/trial.ics`)
    .expect(200)
    .expect('Content-Type', /text\/calendar/);
  return new ICAL.Component(ICAL.parse(reply.text)).getAllSubcomponents().map((part) => new ICAL.Event(part));
}

test('the applicant answers, the club sees who is coming, and a changed trial asks again', async () => {
  const { club, player, id, offerId, path } = await oneApplicant(server);
  const [absent, silent] = await moreApplicants(server, offerId, 2);
  for (const each of [id, absent.id, silent.id]) await call(club, each).expect(200);
  expect((await answer(player, id, { answer: 'accepted' }).expect(200)).body.trial).toMatchObject({
    ...trialFields(),
    answer: 'accepted',
    withGuardian: false,
  });
  await answer(absent.player, absent.id, { answer: 'declined' }).expect(200);
  expect((await club.get(path, { status: 'trial' })).body.attendance).toEqual({
    accepted: 1,
    declined: 1,
    unanswered: 1,
  });
  expect(await statusNews(club)).toEqual(['accepted', 'declined']);

  expect((await call(club, id)).body.trial).toMatchObject({ answer: 'accepted', revision: 1 });
  expect((await call(club, id, { time: '19:00' })).body.trial).toMatchObject({ answer: null, revision: 2 });
  expect(await statusNews(player)).toEqual(['trial', 'trialChanged']);
  expect((await answer(player, id, { answer: 'accepted', revision: 1 }).expect(409)).body.code).toBe(
    'trial_changed',
  );
  await answer(player, id, { answer: 'accepted', revision: 2 }).expect(200);
  expect(await statusNews(club)).toEqual(['declined', 'accepted']);
});

test('undoing a decision brings the trial back with its answer, even once it has been held', async () => {
  const { club, player, id } = await oneApplicant(server);
  await call(club, id).expect(200);
  await answer(player, id, { answer: 'accepted' }).expect(200);
  expect((await setStatus(club, id, 'rejected')).body.trial).toBeNull();
  await answer(player, id, { answer: 'declined' }).expect(409);
  await player.get(`/applications/${id}/trial.ics`).expect(404);

  server.clock.set(`${NEXT_YEAR}-03-01T12:00:00Z`);
  expect((await setStatus(club, id, 'trial', { trial: undefined })).body.trial.answer).toBe('accepted');
  await answer(player, id, { answer: 'declined' }).expect(409);
  expect((await setStatus(club, id, 'signed')).body.trial.answer).toBe('accepted');
});

test.each([
  [{ date: '2031-02-30' }, 'trial.date'],
  [{ date: '2031-03-01', time: '11:59' }, 'trial.date'],
  [{ date: '2031-03-30', time: '02:30' }, 'trial.time'],
  [{ date: '2031-03-30', time: '18:60' }, 'trial.time'],
  [{ date: '2031-03-30', place: ' ' }, 'trial.place'],
  [{ date: '2031-03-30', hour: 1 }, 'trial.hour'],
])('a trial with %j is refused, and changes nothing', async (fields, field) => {
  const { club, player, id } = await oneApplicant(server);
  server.clock.set('2031-03-01T11:00:00Z');
  const { body } = await call(await server.signIn(club.email), id, fields).expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
  server.clock.reset();
  expect(await itemsOf(player, '/me/applications')).toMatchObject([{ status: 'submitted', trial: null }]);
});

test('only a verified club calls a minor, who is told to bring a guardian', async () => {
  const { club, player, id } = await oneApplicant(server, {
    player: { birthDate: `${NEXT_YEAR - 16}-01-01` },
  });
  expect((await call(club, id).expect(403)).body.code).toBe('club_not_verified');
  await server.setProfile(club.id, { verified: true });
  await call(club, id).expect(200);
  expect(await itemsOf(player, '/me/applications')).toMatchObject([{ trial: { withGuardian: true } }]);
  expect((await eventsOf(player, id))[0].description).toContain('parent or guardian');
});

test.each([
  [
    'Madrid',
    { region: 'ES-M' },
    { '2099-03-28': '03-28T17:30', '2099-03-29': '03-29T16:30', '2099-10-25': '10-25T17:30' },
  ],
  [
    'the Canaries',
    { region: 'ES-GC', lat: 28.1, lng: -15.4 },
    { '2099-03-28': '03-28T18:30', '2099-03-29': '03-29T17:30' },
  ],
  [
    'Tijuana',
    { region: 'MX-BCN', lat: 32.5, lng: -117 },
    { '2099-03-07': '03-08T02:30', '2099-03-08': '03-09T01:30' },
  ],
  [
    'Cancún',
    { region: 'MX-ROO', lat: 21.1, lng: -86.8 },
    { '2099-03-07': '03-07T23:30', '2099-04-06': '04-06T23:30' },
  ],
])(
  '18:30 in %s is the right instant in the calendar, across summer time',
  async (_place, offer, instants) => {
    const { club, player, id } = await oneApplicant(server, { offer });
    let sequence = 0;
    for (const [date, instant] of Object.entries(instants)) {
      await call(club, id, { date }).expect(200);
      const [event] = await eventsOf(player, id);
      expect([event.uid, event.sequence, event.startDate.toJSDate()]).toEqual([
        id,
        ++sequence,
        new Date(`2099-${instant}Z`),
      ]);
    }
  },
);

test("users' text stays text in the calendar", async () => {
  const text = `C/ Ñu, 3; \\n "B"\r\nEND:VEVENT\rBEGIN:VEVENT\nATTENDEE:mailto:x@example.com\u0007${'⚽😀'.repeat(30)}`;
  const { club, player, id } = await oneApplicant(server, {
    club: { displayName: 'CD Sur; Este, B' },
    offer: { title: null },
  });
  await call(club, id, { place: text, note: text }).expect(200);
  const events = await eventsOf(player, id);
  const read = text.replace(/\r\n?/g, '\n').replace('\u0007', ' ');
  expect(
    events.map(({ summary, location, description, attendees }) => [
      summary,
      location,
      description,
      attendees,
    ]),
  ).toEqual([['Trial: CD Sur; Este, B', read, read, []]]);
});
