import { useServer } from '../harness';
import { callOf, openApiOf, routeCases, ROUTES, send } from './route-table';
import { BIRTH_DATE, HOME, LICENCE, setScene } from './scene';
import { OUTSIDERS } from './table/entry';

const server = useServer();

test('every route is in the table', async () => {
  expect(Object.keys((await openApiOf(server)).operations).sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(routeCases)(
  '$route lets in only those it should, and gives no one private fields',
  async ({ route, by, outsidersLetIn }) => {
    const scene = await setScene(server);
    const turnedAway = OUTSIDERS.filter((name) => name !== by && !outsidersLetIn.includes(name));
    const outcomes = {};
    // Those turned away go first, so that they find the thing still there.
    for (const name of new Set([...turnedAway, ...outsidersLetIn, by])) {
      const caller = name === 'visitor' ? undefined : scene[name];
      const { status, text = '' } = await send(
        caller ?? server.visitor,
        route,
        await callOf(route, scene, caller),
      );
      outcomes[name] =
        status < 300
          ? 'in'
          : (name === 'visitor' ? [401] : [403, 404]).includes(status)
            ? 'out'
            : `${status} ${text}`;

      expect(text).not.toMatch(/\$2b\$|passwordHash/);
      if (name === 'player' || route === 'GET /catalog') continue;
      // A moderator compares the birth date and licence with the document.
      const forStaff = route.includes('/staff/verifications') ? [] : [BIRTH_DATE, LICENCE];
      for (const secret of [scene.player.email, `:${HOME.lat}`, `:${HOME.lng}`, ...forStaff])
        expect(text).not.toContain(secret);
    }
    expect(outcomes).toEqual(
      Object.fromEntries(
        Object.keys(outcomes).map((name) => [name, turnedAway.some((out) => out === name) ? 'out' : 'in']),
      ),
    );
  },
);
