import type { Actor, TestServer } from '../test-server';
import type { Scene } from './scene';
import { ACCOUNTS_ROUTES } from './table/accounts';
import { APPLICATIONS_ROUTES } from './table/applications';
import { CHAT_ROUTES } from './table/chat';
import type { Call, Entry } from './table/entry';
import { HISTORY_ROUTES } from './table/history';
import { MEDIA_ROUTES } from './table/media';
import { NETWORK_ROUTES } from './table/network';
import { OFFERS_ROUTES } from './table/offers';
import { TRUST_ROUTES } from './table/trust';

/** Every route, with a call that succeeds for `by`. The access, block, privacy and bad-input tests all walk it. */
export const ROUTES: Record<string, Entry> = {
  ...ACCOUNTS_ROUTES,
  ...OFFERS_ROUTES,
  ...APPLICATIONS_ROUTES,
  ...HISTORY_ROUTES,
  ...NETWORK_ROUTES,
  ...CHAT_ROUTES,
  ...MEDIA_ROUTES,
  ...TRUST_ROUTES,
};

export const routeCases = Object.entries(ROUTES).map(([route, [by, outsidersLetIn, block]]) => ({
  route,
  by,
  outsidersLetIn,
  block,
}));

export const callOf = async (route: string, scene: Scene, caller?: Actor): Promise<Call> =>
  (await ROUTES[route][3]?.(scene, caller)) ?? {};

export function send(client: TestServer['visitor'], route: string, { id, input }: Call) {
  const [method, path] = route.split(' ');
  const request = client[method.toLowerCase() as keyof typeof client](
    path.replace(/\{\w+\}/, () => encodeURIComponent(id)),
    Buffer.isBuffer(input) ? undefined : input,
  );
  return Buffer.isBuffer(input) ? request.type('image/jpeg').send(input) : request;
}

export async function openApiOf(server: TestServer) {
  const { body } = await server.visitor.get('/docs-json').expect(200);
  const operations = Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.slice('/api'.length)}`,
      operation,
    ]),
  );
  return { operations: Object.fromEntries(operations), schemas: body.components.schemas };
}
