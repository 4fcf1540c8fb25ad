import type { SessionReply } from '@cantera/domain/accounts/replies';
import { isAxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import { accountKey } from './account-storage';
import { createHttp, visitorHttp } from './http';
import { replyOf } from './refusal';
import { tokenVault } from './token-vault';

export const refreshTokenKey = (userId: string): string => accountKey(userId, 'refresh');

type Attempt = InternalAxiosRequestConfig & { sentWith?: string; retried?: boolean };

/** Speaks for one account only. Closing it drops its late replies, so nothing of one account reaches another. */
export class AccountClient {
  readonly http: AxiosInstance;
  private readonly lifetime = new AbortController();
  private renewal: Promise<string> | undefined;

  constructor(
    readonly userId: string,
    private readonly onExpired: () => void,
    private token?: string,
  ) {
    this.http = createHttp(this.lifetime.signal);
    this.http.interceptors.request.use(async (request: Attempt) => {
      request.sentWith = await this.accessToken();
      request.headers.setAuthorization(`Bearer ${request.sentWith}`);
      return request;
    });
    this.http.interceptors.response.use(undefined, (error: unknown) => this.retryIfSignedOut(error));
  }

  /** Pass the token that the server refused to get another. Callers that ask together share one refresh. */
  accessToken(refused?: string): Promise<string> {
    if (this.token && this.token !== refused) return Promise.resolve(this.token);
    this.token = undefined;
    this.renewal ??= this.renew().finally(() => (this.renewal = undefined));
    return this.renewal;
  }

  close(): void {
    this.lifetime.abort();
  }

  private async renew(): Promise<string> {
    const key = refreshTokenKey(this.userId);
    try {
      const refreshToken = await tokenVault.read(key);
      const { data } = await visitorHttp.post<SessionReply>(
        '/auth/refresh',
        { refreshToken },
        { signal: this.lifetime.signal },
      );
      await tokenVault.write(key, data.refreshToken);
      return (this.token = data.accessToken);
    } catch (error) {
      // Only the server's own refusal ends a session: never a network failure or a busy server.
      if ([400, 401].includes(replyOf(error)?.statusCode ?? 0)) this.onExpired();
      throw error;
    }
  }

  private async retryIfSignedOut(error: unknown): Promise<unknown> {
    const attempt: Attempt | undefined = isAxiosError(error) ? error.config : undefined;
    if (replyOf(error)?.code !== 'signed_out' || !attempt?.sentWith || attempt.retried) throw error;
    await this.accessToken(attempt.sentWith);
    return this.http.request({ ...attempt, retried: true } as Attempt);
  }
}
