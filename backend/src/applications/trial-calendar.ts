import type { Trial } from '@cantera/domain/applications/replies';
import type { Language } from '@cantera/domain/common/wording';
import { addHours } from 'date-fns/addHours';
import { ICalCalendar } from 'ical-generator';

/** A trial has no stated end, and a calendar needs one. */
const HOURS = 2;

const WORDS = {
  es: { trial: 'Prueba', guardian: 'Hay que acudir con madre, padre o tutor legal.' },
  en: { trial: 'Trial', guardian: 'Come with a parent or guardian.' },
};

interface Appointment {
  applicationId: string;
  trial: Trial;
  /** The other party's name. */
  withWhom: string;
  offerTitle: string | null;
  now: number;
}

/** iCalendar has no escape for control characters other than the line feed. */
const printable = (text: string): string =>
  text.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');

/** The instant is in UTC. A changed trial keeps its id and raises its sequence, so it replaces the old event. */
export function calendarOf(
  { applicationId, trial, withWhom, offerTitle, now }: Appointment,
  language: Language,
): string {
  const words = WORDS[language];
  const start = new Date(trial.startsAt);
  const lines = [offerTitle, trial.note, trial.withGuardian && words.guardian].filter(Boolean);
  const calendar = new ICalCalendar({ prodId: { company: 'Cantera', product: 'Cantera', language } });
  calendar.createEvent({
    id: applicationId,
    sequence: trial.revision,
    stamp: new Date(now),
    start,
    end: addHours(start, HOURS),
    summary: printable(`${words.trial}: ${withWhom}`),
    location: printable(trial.place),
    description: printable(lines.join('\n')) || null,
  });
  return `${calendar.toString()}\r\n`;
}
