import type { Language } from '@cantera/domain/common/wording';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { InjectThrottlerStorage, minutes, type ThrottlerStorage } from '@nestjs/throttler';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type { Socket } from 'socket.io';
import { AccessTokens } from '../auth/access-tokens';
import { Clock } from '../common/clock';
import { Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Config } from '../config/config';

export const EVENTS_PER_MINUTE = 600;

function tokenOf({ handshake }: Socket): string {
  const token: unknown = handshake.auth.token;
  return typeof token === 'string' ? token : '';
}

/** A browser cannot set a WebSocket's headers, so the app names its language beside the token. */
export function socketLanguage({ handshake }: Socket): Language {
  const asked: unknown = handshake.auth.language ?? handshake.headers['accept-language'];
  return typeof asked === 'string' && /^es\b/i.test(asked) ? 'es' : 'en';
}

/** Does for a socket what the guards do for a request. */
@Injectable()
export class SocketAccess {
  private readonly jwt = new JwtService();

  constructor(
    private readonly accessTokens: AccessTokens,
    private readonly clock: Clock,
    private readonly config: Config,
    @InjectThrottlerStorage() private readonly counts: ThrottlerStorage,
  ) {}

  viewerOf(socket: Socket): Promise<Viewer> {
    return this.accessTokens.viewerOf(tokenOf(socket));
  }

  /** Of a token that `viewerOf` has accepted. */
  millisecondsLeft(socket: Socket): number {
    return secondsToMilliseconds(this.jwt.decode<{ exp: number }>(tokenOf(socket)).exp) - this.clock.now();
  }

  /** Connections and events on all of an account's sockets share one allowance. */
  async countEvent(accountId: string): Promise<void> {
    if (!this.config.rateLimits) return;
    const window = minutes(1);
    const { isBlocked, timeToBlockExpire: seconds } = await this.counts.increment(
      `socket ${accountId}`,
      window,
      EVENTS_PER_MINUTE,
      window,
      'socket',
    );
    if (!isBlocked) return;
    throw new Problem(429, 'too_fast', {
      es: `Has superado el límite de ${EVENTS_PER_MINUTE} eventos por minuto. Espera ${seconds} s.`,
      en: `You are over the limit of ${EVENTS_PER_MINUTE} events a minute. Wait ${seconds} s.`,
    });
  }
}
