import type { Instant, PlainDate } from '@cantera/domain/common/replies';
import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';

/** The one source of time in the server. Instants are milliseconds since the epoch. */
export class Clock {
  now(): number {
    return Date.now();
  }
}

export const toInstant = (milliseconds: number): Instant => new Date(milliseconds).toISOString();

export const toInstantOrNull = (milliseconds: number | null): Instant | null =>
  milliseconds === null ? null : toInstant(milliseconds);

export function dateIn(timeZone: string, milliseconds: number): PlainDate {
  return toInstant(milliseconds + tzOffset(timeZone, new Date(milliseconds)) * millisecondsInMinute).slice(
    0,
    10,
  );
}
