import { PRO_ROLES, type Branch, type Sport } from '../catalog/enums';
import type { PlainDate } from '../common/replies';
import type { EntryFacts, HistoryEntry, SeasonRange } from '../history/replies';
import { hasBegun, rangeLabel } from '../history/seasons';
import { CAREER_WORDS } from './career-words';
import { catalogLabels } from './catalog-labels';
import { dotted, textsIn, type Locale } from './locale';
import { SPORT_TEXTS } from './sport-texts';

export interface EntryWording {
  seasons: (range: SeasonRange) => string;
  role: (sport: Sport, code: string | null) => string | undefined;
  /** Type or result, category and role; the sport too if it is not the profile's. */
  details: (entry: EntryFacts, profileSport?: Sport) => string;
}

/** `branch` is that of the career's owner, whose positions it can put in the feminine. */
export function entryWording(locale: Locale, today: PlainDate, branch?: Branch | null): EntryWording {
  const t = textsIn(CAREER_WORDS, locale);
  const sportTexts = textsIn(SPORT_TEXTS, locale);
  const labels = catalogLabels(locale);
  const role: EntryWording['role'] = (sport, code) => {
    const proRole = PRO_ROLES.find((candidate) => candidate === code);
    return proRole ? sportTexts(proRole) : labels.position(sport, code, branch);
  };
  return {
    role,
    seasons: (range) =>
      range.current && !hasBegun(range, today)
        ? t('startsIn', { season: range.season })
        : rangeLabel(range, t('present')),
    details: (entry, profileSport = entry.sport) =>
      dotted(
        entry.result && t(entry.result),
        entry.spellType && entry.spellType !== 'team' && t(entry.spellType),
        entry.sport !== profileSport && labels.sport(entry.sport),
        labels.category(entry.sport, entry.categoryCode),
        role(entry.sport, entry.role),
      ),
  };
}

export interface TrustMark {
  kind: 'declared' | 'federated' | 'confirmed';
  label: string;
}

/** How far an entry can be trusted, as anyone sees it. */
export function marksOf(entry: EntryFacts & Partial<HistoryEntry>, locale: Locale): TrustMark[] {
  const t = textsIn(CAREER_WORDS, locale);
  const { confirmation, confirmedBy, federated } = entry;
  const marks: TrustMark[] = [];
  if (confirmation === 'confirmed') {
    const namesClub = entry.kind === 'trophy' && confirmedBy;
    marks.push({
      kind: 'confirmed',
      label: namesClub ? t('confirmedBy', { club: confirmedBy }) : t('confirmed'),
    });
  }
  if (federated) marks.push({ kind: 'federated', label: t('federated') });
  return marks.length > 0 ? marks : [{ kind: 'declared', label: t('declared') }];
}
