import { useServer } from '../harness';
import { callOf, routeCases, send } from './route-table';
import { setScene } from './scene';

const server = useServer();

describe.each(['the caller', 'the other'])('with a block made by %s', (blocker) => {
  // The access test fails when a route is missing from the table.
  test.each(routeCases.filter(({ by }) => by === 'player' || by === 'club'))(
    '$route $block',
    async ({ route, by, block }) => {
      const scene = await setScene(server);
      const [caller, other] = by === 'player' ? [scene.player, scene.club] : [scene.club, scene.player];
      const call = await callOf(route, scene, caller);
      // A username can stay in someone's typed text, but never as an account.
      const showsOther = new RegExp(
        `"(username|mentionedUsernames)":\\[?"${other.username}"|"(id|targetId)":"${other.id}"|"mentions":\\["${other.id}"`,
      );
      if (block === 'omits' && route.startsWith('GET'))
        expect((await send(caller, route, call)).text).toMatch(showsOther);

      await (
        blocker === 'the caller' ? caller.put(`/blocks/${other.id}`) : other.put(`/blocks/${caller.id}`)
      ).expect(204);
      const { status, text = '' } = await send(caller, route, call);
      expect(status < 300 ? 'answered' : status).toBe({ hides: 404, refuses: 400 }[block] ?? 'answered');
      if (block !== 'keeps') expect(text).not.toMatch(showsOther);
    },
  );
});
