import type { AxiosRequestConfig } from 'axios';
import { createOnce, type Draft } from './creation';
import { activeClient } from './session';

async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  return (await activeClient().http.request<Reply>(request)).data;
}

/** Calls the API as the active account, and gives the reply's body. */
export const api = {
  get: <Reply>(url: string, params?: object) => send<Reply>({ method: 'get', url, params }),
  post: <Reply = void>(url: string, data?: object) => send<Reply>({ method: 'post', url, data }),
  /** A POST that makes something. Sent again after a lost reply, it still makes only one. */
  create: <Made>(url: string, data?: object, draft?: Draft<Made>) =>
    createOnce(activeClient(), url, data, draft),
  put: <Reply = void>(url: string, data?: object) => send<Reply>({ method: 'put', url, data }),
  patch: <Reply = void>(url: string, data: object) => send<Reply>({ method: 'patch', url, data }),
  delete: <Reply = void>(url: string, options?: Pick<AxiosRequestConfig, 'params' | 'data'>) =>
    send<Reply>({ method: 'delete', url, ...options }),
};
