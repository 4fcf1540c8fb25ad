import 'reflect-metadata';
import * as backend from '../src/testing';
import { launch, type Actor, type TestServer } from './test-server';

export { PASSWORD, type Actor, type TestServer } from './test-server';

/** One server for the tests of a file. Its clock goes back to the real time after each test. */
export function useServer(env?: NodeJS.ProcessEnv): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await launch(backend, env)));
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}

export const times = <Result>(count: number, make: (index: number) => PromiseLike<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Follows `nextCursor` to the end of a list. */
export async function everyPage(actor: Actor, path: string, query: object = {}) {
  const items = [];
  let cursor: string | undefined;
  do {
    const { body } = await actor.get(path, { ...query, cursor }).expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
