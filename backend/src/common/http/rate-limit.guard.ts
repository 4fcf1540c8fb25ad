import { Injectable, SetMetadata, type ExecutionContext } from '@nestjs/common';
import {
  minutes,
  Throttle,
  ThrottlerGuard,
  ThrottlerStorageService,
  type ThrottlerLimitDetail,
  type ThrottlerModuleOptions,
  type ThrottlerStorage,
} from '@nestjs/throttler';
import type { Config } from '../../config/config';
import { Problem } from '../problem';
import type { Tallies } from '../tallies';
import type { ViewerRequest } from './access';

const REQUESTS_PER_MINUTE = 1200;
const SIGN_INS_PER_ADDRESS = 120;
const PER_ADDRESS = 'address';

/** Tight limits guard passwords and storage, so all servers share them. Loose ones guard a server's own load. */
function countingStorage(
  tallies: Tallies,
): ThrottlerStorage & Pick<ThrottlerStorageService, 'onApplicationShutdown'> {
  const memory = new ThrottlerStorageService();
  return {
    async increment(key, ttl, limit, blockDuration, throttler) {
      if (limit > SIGN_INS_PER_ADDRESS) return memory.increment(key, ttl, limit, blockDuration, throttler);
      const { hits, msLeft } = await tallies.hit(`${throttler} ${key}`, ttl);
      const seconds = Math.ceil(msLeft / 1000);
      return { totalHits: hits, isBlocked: hits > limit, timeToExpire: seconds, timeToBlockExpire: seconds };
    },
    onApplicationShutdown: () => memory.onApplicationShutdown(),
  };
}

/** By default all of an account's requests share one allowance, and a visitor's are counted by address. */
export function rateLimitOptions(config: Config, tallies: Tallies): ThrottlerModuleOptions {
  const skipIf = (): boolean => !config.rateLimits;
  return {
    storage: countingStorage(tallies),
    generateKey: (_context, caller) => caller,
    throttlers: [
      { limit: REQUESTS_PER_MINUTE, ttl: minutes(1), skipIf },
      {
        name: PER_ADDRESS,
        limit: SIGN_INS_PER_ADDRESS,
        ttl: minutes(1),
        skipIf: (context) => skipIf() || !Reflect.hasMetadata(PER_ADDRESS, context.getHandler()),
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

/** Stops one address from trying a password on many e-mails. */
export const AlsoPerAddress = (): MethodDecorator => SetMetadata(PER_ADDRESS, true);

@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(request: ViewerRequest): Promise<string> {
    return request.viewer?.id ?? super.getTracker(request);
  }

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
