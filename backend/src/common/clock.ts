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

const lastOffsets = new Map<string, { minute: number; offset: number }>();

/** Every request asks, and looking a zone up is slow. Clocks change only on the minute. */
function offsetIn(timeZone: string, milliseconds: number): number {
  const minute = Math.floor(milliseconds / millisecondsInMinute);
  const last = lastOffsets.get(timeZone);
  if (last?.minute === minute) return last.offset;
  const offset = tzOffset(timeZone, new Date(milliseconds)) * millisecondsInMinute;
  lastOffsets.set(timeZone, { minute, offset });
  return offset;
}

export const dateIn = (timeZone: string, milliseconds: number): PlainDate =>
  toInstant(milliseconds + offsetIn(timeZone, milliseconds)).slice(0, 10);
