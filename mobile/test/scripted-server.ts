import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

export interface Call {
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  token: string | undefined;
}

class Refusal {
  constructor(readonly reply: { statusCode: number }) {}
}

let script: Record<string, unknown> = {};

/** Every request that the app has made in this test. */
export const calls: Call[] = [];

/**
 * Scripts replies by route, as in `serve({'GET /feed': page([])})`. A function gets the call.
 * It holds no rules: those are tested on the real server.
 */
export const serve = (replies: Record<string, unknown>) => void Object.assign(script, replies);
export const page = (items: unknown[], nextCursor: string | null = null) => ({ items, nextCursor });
export const refuse = (statusCode: number, code: string, message: string, more = {}) =>
  new Refusal({ statusCode, code, message, ...more } as never);
export const NETWORK_FAILURE = Symbol('network failure');

export function resetScript() {
  script = {};
  calls.length = 0;
}

export async function answer(config: InternalAxiosRequestConfig) {
  const route = `${config.method.toUpperCase()} ${config.url.replace(/^.*?\/api\//, '/')}`;
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const call = {
    route,
    params: config.params ?? {},
    body,
    token: config.headers.Authorization?.toString().slice('Bearer '.length),
  };
  calls.push(call);
  const scripted = route in script ? script[route] : refuse(404, 'not_found', `Not scripted: ${route}`);
  const data = await (typeof scripted === 'function' ? scripted(call) : scripted);
  if (config.signal?.aborted) throw new CanceledError();
  if (data === NETWORK_FAILURE) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const response = { data, status: 200, statusText: '', headers: {}, config };
  if (!(data instanceof Refusal)) return response;
  throw new AxiosError('Refused', undefined, config, undefined, {
    ...response,
    data: data.reply,
    status: data.reply.statusCode,
  });
}
