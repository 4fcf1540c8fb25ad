import { USERNAME_PATTERN } from '@cantera/domain/accounts/username';
import { Param } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { notFound } from '../problem';

/** A malformed value names nothing, and PostgreSQL would throw on it. */
function checkedParam(name: string, isWellFormed: (value: string) => boolean): ParameterDecorator {
  return Param(name, {
    transform: (raw: string) => {
      const value = raw.toLowerCase();
      if (!isWellFormed(value)) throw notFound();
      return value;
    },
  });
}

export const IdParam = (name = 'id'): ParameterDecorator =>
  checkedParam(name, (value) => isUUID(value, 'loose'));

export const UsernameParam = (): ParameterDecorator =>
  checkedParam('username', (value) => USERNAME_PATTERN.test(value));
