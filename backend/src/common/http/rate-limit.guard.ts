import { Injectable, type ExecutionContext } from '@nestjs/common';
import {
  minutes,
  Throttle,
  ThrottlerGuard,
  type ThrottlerLimitDetail,
  type ThrottlerModuleOptions,
} from '@nestjs/throttler';
import type { Config } from '../../config/config';
import { Problem } from '../problem';
import type { ViewerRequest } from './access';

const REQUESTS_PER_MINUTE = 1200;

const callerOf = (request: Partial<ViewerRequest>): string => request.viewer?.id ?? String(request.ip);

/** By default all of an account's requests share one allowance, and a visitor's are counted by address. */
export function rateLimitOptions(config: Config): ThrottlerModuleOptions {
  return {
    skipIf: () => !config.rateLimits,
    throttlers: [
      {
        limit: REQUESTS_PER_MINUTE,
        ttl: minutes(1),
        getTracker: callerOf,
        generateKey: (_context, caller) => caller,
      },
    ],
  };
}

/** Gives a route an allowance of its own. `by` splits it further, as sign-in does by e-mail. */
export function PerMinute(limit: number, by: (request: ViewerRequest) => string = () => ''): MethodDecorator {
  return Throttle({
    default: {
      limit,
      ttl: minutes(1),
      generateKey: (context, caller) =>
        [
          context.getClass().name,
          context.getHandler().name,
          caller,
          by(context.switchToHttp().getRequest()),
        ].join(' '),
    },
  });
}

@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override throwThrottlingException(
    _context: ExecutionContext,
    detail: ThrottlerLimitDetail,
  ): Promise<void> {
    const { limit, timeToBlockExpire: seconds } = detail;
    throw new Problem(429, 'too_fast', {
      es: `Has superado el límite de ${limit} intentos por minuto. Espera ${seconds} s.`,
      en: `You are over the limit of ${limit} tries a minute. Wait ${seconds} s.`,
    });
  }
}
