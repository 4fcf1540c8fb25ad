import { branchOf } from '@cantera/domain/catalog/sports';
import type { HistoryEntry, StatLine } from '@cantera/domain/history/replies';
import { isQualification, timelineLines } from '@cantera/domain/history/timeline-lines';
import { CAREER_WORDS } from '@cantera/domain/wording/career-words';
import { entryWording, marksOf } from '@cantera/domain/wording/entry-wording';
import { dotted, textsIn, type Locale } from '@cantera/domain/wording/locale';
import { statWording } from '@cantera/domain/wording/stat-wording';
import type { SharedProfile } from '../shared-things';
import type { Mark, Row, Section } from './page';

export function legendOf(locale: Locale): Mark[] {
  const t = textsIn(CAREER_WORDS, locale);
  return (['declared', 'federated', 'confirmed'] as const).map((kind) => ({
    kind,
    label: t(kind),
    meaning: t(`${kind}Meaning`),
  }));
}

/** The timeline with its stats, and the qualifications, in the order of the app's profile. */
export function careerSections({ profile, today, history, stats }: SharedProfile, locale: Locale): Section[] {
  const t = textsIn(CAREER_WORDS, locale);
  const entries = entryWording(locale, today, branchOf(profile));
  const figures = statWording(locale);
  const figuresOf = (line: StatLine): string =>
    dotted(...figures.figures(line).map(({ label, inShort }) => `${label}\u00A0${inShort}`));

  const entryRow = (entry: HistoryEntry, depth: number): Row => ({
    name: entry.name,
    detail: dotted(entries.seasons(entry), entries.details(entry, profile.sport)),
    note: entry.note,
    marks: isQualification(entry) ? undefined : marksOf(entry, locale),
    depth,
  });
  const timeline = timelineLines(
    history.filter((entry) => !isQualification(entry)),
    stats,
  ).flatMap(({ entry, depth, stats: lines }) => [
    entry ? entryRow(entry, depth) : { name: t('stats'), detail: '', depth },
    ...lines.map((line) => ({
      detail: `${figures.title(line, profile.sport)}: ${figuresOf(line)}`,
      depth: depth + 1,
    })),
  ]);

  const career = { title: t(profile.accountType === 'club' ? 'cabinet' : 'career'), rows: timeline };
  const studies = {
    title: t('qualifications'),
    rows: history.filter(isQualification).map((entry) => entryRow(entry, 0)),
  };
  return profile.accountType === 'professional' ? [studies, career] : [career, studies];
}
