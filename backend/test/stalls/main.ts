// Calls every route on very large accounts, and with the costliest bodies, and reports how long each holds up the rest.
import 'reflect-metadata';
import { millisecondsInDay } from 'date-fns/constants';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { AccountEraser } from '../../dist/account/account-eraser';
import { RedatedTies } from '../../dist/account/redated-ties';
import * as backend from '../../dist/testing';
import { callOf, ROUTES, send } from '../routes/route-table';
import { runCantera } from '../server-process';
import { launch, PASSWORD, type TestServer } from '../test-server';
import { PROFILES, setBigScene } from './big-scene';

const LIMIT_MS = 100;
const SHOWN = 20;
/** These end something that other routes need, so they go last. */
const FINAL = /^DELETE |\/(close|revoke|password)$|^PUT \/blocks|^PATCH \/staff\/reports/;

const stalls: { name: string; status: number; ms: number }[] = [];

/** Processor time of this thread, which a busy machine does not inflate as it does the clock's. */
const threadMs = () => Number(readFileSync('/proc/thread-self/schedstat', 'utf8').split(' ')[0]) / 1e6;

/** Notes the longest turn of the event loop. The client shares the loop, so the figure errs high. */
async function watch(name: string, work: () => PromiseLike<{ status: number } | void>) {
  let [last, ms] = [threadMs(), 0];
  const timer = setInterval(() => {
    ms = Math.max(ms, threadMs() - last);
    last = threadMs();
  }, 1);
  const reply = await work();
  await pause(3);
  clearInterval(timer);
  stalls.push({ name, status: reply ? reply.status : 200, ms: Math.round(ms) });
}

/** Bodies of nearly 1 MB, as JSON text. */
function* heavyBodies(input: object): Generator<[string, string]> {
  yield [
    'many keys',
    JSON.stringify(Object.fromEntries(Array.from({ length: 90_000 }, (_, index) => [`k${index}`, 0]))),
  ];
  const values = {
    nesting: '['.repeat(450_000) + ']'.repeat(450_000),
    'a list': `[${'{},'.repeat(300_000)}{}]`,
    text: JSON.stringify('@a \u{FDFA}'.repeat(160_000)),
  };
  for (const field of Object.keys(input))
    for (const [shape, value] of Object.entries(values))
      yield [`${shape} in ${field}`, JSON.stringify({ ...input, [field]: '*' }).replace('"*"', () => value)];
}

async function callEverything(server: TestServer) {
  const scene = await setBigScene(server);
  const { club, player, moderator, offer, applicationIds } = scene;
  const routes = Object.keys(ROUTES).toSorted(
    (one, other) => Number(other.startsWith('GET')) - Number(one.startsWith('GET')),
  );
  const call = async (route: string, by = ROUTES[route][0]) => {
    const request = await callOf(route, scene, scene[by]);
    await watch(`${route} (${by})`, () => send(scene[by], route, request));
    return request;
  };
  for (const route of routes.filter((each) => !FINAL.test(each))) {
    const { id, input } = await call(route);
    if (/^GET \/(me|feed|notif|conv)|^POST \/notif/.test(route))
      await call(route, ROUTES[route][0] === 'club' ? 'player' : 'club');
    if (route.startsWith('GET') || !input || Buffer.isBuffer(input)) continue;
    for (const [shape, body] of heavyBodies(input))
      await watch(`${route}, ${shape}`, () =>
        send(scene[ROUTES[route][0]], route, { id }).type('json').send(body),
      );
  }

  const message = 'á'.repeat(4000);
  const decisions = { applicationIds: applicationIds.slice(0, 200), status: 'rejected', message };
  await watch('Decide 200, with a message', () => club.post(`/offers/${offer.id}/decisions`, decisions));
  await watch('Close on 2,000', () => club.post(`/offers/${offer.id}/close`, { rejectRest: true, message }));
  await watch("A famous club's profile", () => player.get(`/profiles/${club.username}`));
  await server.setProfile(player.id, { verified: false });
  for (const birthDate of ['2010-05-10', '2011-05-10'])
    await watch(`The player is born on ${birthDate}`, () => player.patch('/me', { birthDate }));
  await watch('Follow up the birth date', () => server.app.get(RedatedTies).moveAll());
  await club.patch('/me', { displayName: 'Club Famoso' }).expect(200);
  const renaming = (await club.get('/me/verification')).body.latest;
  await watch("Approve a club's new name", () =>
    moderator.patch(`/staff/verifications/${renaming.id}`, { status: 'approved' }).expect(200),
  );
  await call('POST /staff/badges/{userId}/revoke');
  await call('PUT /blocks/{userId}');
  await call('DELETE /blocks/{userId}');
  await watch('Remove a post with 2,000 reports', () =>
    moderator.patch(`/staff/reports/${scene.report.id}`, { outcome: 'removed' }),
  );
  for (const [name, { id, email }] of Object.entries({ club, player })) {
    const { body } = await scene.stranger.post('/reports', {
      targetType: 'user',
      targetId: id,
      reason: 'Spam',
    });
    await watch(`Suspend the ${name}`, () =>
      moderator.patch(`/staff/reports/${body.id}`, { outcome: 'suspended' }),
    );
    await watch(`Reinstate the ${name}`, () => moderator.delete(`/staff/suspensions/${id}`));
    const owner = await server.signIn(email);
    await watch(`Delete the ${name}`, () => owner.delete('/me', { password: PASSWORD }));
  }
  server.clock.advance(30 * millisecondsInDay);
  await watch('Erase both', () => server.app.get(AccountEraser).eraseDue());
}

void (async () => {
  const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'cantera-stalls-')) };
  await runCantera(['seed', '--profiles', String(PROFILES)], env);
  const server = await launch(backend, env);
  try {
    await callEverything(server);
  } finally {
    await server.stop();
    rmSync(env.DATA_DIR, { recursive: true });
    console.log(`${stalls.length} calls. The longest turns, in ms of processor time:`);
    console.table(stalls.toSorted((one, other) => other.ms - one.ms).slice(0, SHOWN));
  }
  const faults = stalls.filter(({ ms, status }) => ms > LIMIT_MS || status >= 500);
  console.log(
    faults.length > 0
      ? faults.map((each) => Object.values(each).join(' ')).join('\n')
      : 'None is over the limit.',
  );
  process.exitCode = faults.length > 0 ? 1 : 0;
})();
