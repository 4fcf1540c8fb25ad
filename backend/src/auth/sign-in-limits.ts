import { applyDecorators } from '@nestjs/common';
import { minutes, Throttle } from '@nestjs/throttler';
import type { Request } from 'express';
import { AlsoPerAddress } from '../common/http/rate-limit.guard';

const TRIES_PER_MINUTE = 10;

function emailOf(request: Request): string {
  const email = (request.body as { email?: unknown } | undefined)?.email;
  return typeof email === 'string' ? email.trim().toLowerCase().slice(0, 254) : '';
}

/** One allowance, by e-mail and address, for all the routes at which a visitor could guess a password. */
export const SignInLimits = (): MethodDecorator =>
  applyDecorators(
    Throttle({
      default: {
        limit: TRIES_PER_MINUTE,
        ttl: minutes(1),
        generateKey: (context, caller) => `sign-in ${caller} ${emailOf(context.switchToHttp().getRequest())}`,
      },
    }),
    AlsoPerAddress(),
  );
