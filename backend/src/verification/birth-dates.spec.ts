import { everyPage, useServer, type Actor } from '../../test/harness';
import { filesOf, picture, upload } from '../../test/uploads';

const server = useServer();
let moderator: Actor;
beforeAll(async () => void (moderator = await server.moderator()));

const aged = (years: number) => `${new Date().getFullYear() - years}-01-01`;
const change = async (actor: Actor, fields: object) => (await actor.patch('/me', fields).expect(200)).body;
const queued = async ({ id }: Actor) =>
  (await everyPage(moderator, '/staff/verifications')).find(({ userId }) => userId === id);
const decide = async (actor: Actor, status: string, reason?: string) =>
  moderator.patch(`/staff/verifications/${(await queued(actor)).id}`, { status, reason });

async function sendDocument(actor: Actor, more = {}) {
  const docKey = (await upload(actor, 'id_document', await picture().toBuffer())).body.key;
  await actor.post('/me/verification', { docKey, ...more }).expect(201);
  return docKey;
}

test.each([false, true])(
  "a minor's older date waits for an ID photo and a moderator, and the badge stays %s",
  async (verified) => {
    const ana = await server.player({ birthDate: aged(16), verified });
    const outsider = await server.player();
    const restricted = async () => Boolean((await outsider.get(`/profiles/${ana.username}`)).body.restricted);
    expect(await change(ana, { birthDate: aged(20), bio: 'Portera' })).toMatchObject({
      birthDate: aged(16),
      bio: 'Portera',
      pendingIdentity: { birthDate: aged(20), needsDocument: true },
    });
    expect((await decide(ana, 'approved')).body.code).toBe('document_missing');

    const docKey = await sendDocument(ana);
    expect(await queued(ana)).toMatchObject({ kind: 'birth_date', needsDocument: false, docKey });
    expect(await restricted()).toBe(true);
    expect((await decide(ana, 'approved')).status).toBe(200);
    expect((await ana.get('/me')).body).toMatchObject({ birthDate: aged(20), verified });
    expect(await restricted()).toBe(false);
    expect(filesOf(server, docKey)).toEqual([]);
    expect((await ana.get('/notifications')).body.items).toMatchObject([
      { detail: { action: 'change_approved' } },
    ]);
  },
);

test("a younger date and an adult's apply at once, and a day older waits", async () => {
  const [ana, adult] = [await server.player({ birthDate: aged(16) }), await server.player()];
  expect((await change(adult, { birthDate: aged(40) })).birthDate).toBe(aged(40));
  const younger = aged(16).replace(/01$/, '02');
  expect((await change(ana, { birthDate: younger })).birthDate).toBe(younger);
  expect((await change(ana, { birthDate: aged(16) })).birthDate).toBe(younger);
});

test('a new name shows at once and keeps the document, and going back to the old date erases it', async () => {
  const ana = await server.player({ birthDate: aged(16) });
  await change(ana, { birthDate: aged(20) });
  const docKey = await sendDocument(ana);
  const renamed = await change(ana, { displayName: 'Ana Nueva' });
  expect([renamed.displayName, renamed.pendingIdentity]).toEqual(['Ana Nueva', { birthDate: aged(20) }]);
  expect(await queued(ana)).toMatchObject({ displayName: 'Ana Nueva', docKey });
  expect((await change(ana, { birthDate: aged(16) })).pendingIdentity).toBeUndefined();
  expect([await queued(ana), filesOf(server, docKey)]).toEqual([undefined, []]);
});

test('a rejection keeps the date, and says why', async () => {
  const ana = await server.player({ birthDate: aged(16) });
  await change(ana, { birthDate: aged(20) });
  await decide(ana, 'rejected', 'No coincide');
  expect((await ana.get('/me')).body.birthDate).toBe(aged(16));
  expect((await ana.get('/notifications')).body.items).toMatchObject([
    { type: 'moderation', detail: { action: 'change_rejected', reason: 'No coincide' } },
  ]);
});

test('an older date cannot ride on a request for the badge', async () => {
  const ana = await server.player({ birthDate: aged(16) });
  await sendDocument(ana, { licenceNumber: '1' });
  expect((await ana.patch('/me', { birthDate: aged(20) }).expect(409)).body.fields).toHaveProperty(
    'birthDate',
  );
  await decide(ana, 'approved');
  expect((await ana.get('/me')).body).toMatchObject({ birthDate: aged(16), verified: true });
});
