import { create, isAxiosError, type AxiosInstance } from 'axios';
import { currentLocale } from '../i18n/setup';
import { eitherSignal } from '../utils/either-signal';
import { probeIfOffline, reportReachable } from './connectivity';
import { isNetworkFailure, replyOf } from './refusal';
import { onServer } from './server-address';

const TIMEOUT_MS = 20_000;

/** A proxy answering for a server that is down. */
const isGatewayFailure = (error: unknown): boolean =>
  isAxiosError(error) && [502, 503, 504].includes(error.response?.status ?? 0) && !replyOf(error);

export function createHttp(signal?: AbortSignal): AxiosInstance {
  // There are no cookies, and axios would hold each request back while it looks for one.
  const http = create({ baseURL: onServer('/api'), timeout: TIMEOUT_MS, withXSRFToken: false });
  http.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', currentLocale().tag);
    request.signal = eitherSignal(request.signal as AbortSignal | undefined, signal);
    return request;
  });
  http.interceptors.response.use(
    (response) => {
      probeIfOffline();
      return response;
    },
    (error: unknown) => {
      if (isNetworkFailure(error) || isGatewayFailure(error)) reportReachable(false);
      throw error;
    },
  );
  return http;
}

/** For the routes that need no account. */
export const visitorHttp = createHttp();
