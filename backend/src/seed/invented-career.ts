import { catalogOf } from '@cantera/domain/catalog/sports';
import { TROPHY_RESULTS } from '@cantera/domain/history/enums';
import type { EntryFacts } from '@cantera/domain/history/replies';
import { seasonFormsOf, seasonOn } from '@cantera/domain/history/seasons';
import type { StoredEntry } from '../history/entities/stored-entry.entity';
import { newEntryRow } from '../history/stored-rows';
import type { Profile } from '../profiles/entities/profile.entity';
import type { Stat } from '../stats/entities/stat.entity';
import type { Dice } from './dice';
import { CLUB_PLACES, CLUB_PREFIXES, TROPHIES } from './vocabulary';

const seasonOf = ({ sport, country }: Profile, year: number): string =>
  seasonOn(`${year}-09-01`, seasonFormsOf(sport, country)[0]);

/** Spells back from last year, with now and then a trophy. `club` may hold the latest one and confirm it. */
export function inventCareer(
  dice: Dice,
  profile: Profile,
  spells: number,
  club: Profile | undefined,
  now: number,
): StoredEntry[] {
  const { userId, sport } = profile;
  const rows: StoredEntry[] = [];
  const add = (facts: Pick<EntryFacts, 'kind' | 'name' | 'season'> & Partial<EntryFacts>): StoredEntry => {
    const blank = {
      endSeason: null,
      current: false,
      categoryCode: null,
      federated: false,
      note: null,
      spellType: null,
      role: null,
      clubId: null,
      result: null,
      spellId: null,
    };
    const row = newEntryRow(
      { ...blank, sport, ...facts },
      { id: dice.idAt(now), userId, position: rows.length, savedAt: now },
    );
    rows.push(row);
    return row;
  };

  let lastYear = new Date(now).getUTCFullYear() - 1;
  for (let index = 0; index < spells && lastYear > Number(profile.birthDate?.slice(0, 4)) + 8; index++) {
    const firstYear = lastYear - dice.between(0, 2);
    const current = index === 0 && !profile.available;
    const linked = index === 0 ? club : undefined;
    const spell = add({
      kind: 'club',
      name: linked?.displayName ?? `${dice.pick(CLUB_PREFIXES)} ${dice.pick(CLUB_PLACES)}`,
      season: seasonOf(profile, firstYear),
      endSeason: current || firstYear === lastYear ? null : seasonOf(profile, lastYear),
      current,
      categoryCode: index === 0 ? profile.categoryCode : null,
      federated: dice.chance(0.45),
      spellType: 'team',
      role: profile.positionCode ?? profile.proRole,
      clubId: linked?.userId ?? null,
    });
    if (linked?.verified)
      Object.assign(spell, { confirmation: 'confirmed', confirmedBy: linked.displayName, askedAt: now });
    if (dice.chance(0.15)) {
      const result = dice.pickSkewed(TROPHY_RESULTS.slice(0, 3));
      add({ kind: 'trophy', name: dice.pick(TROPHIES), season: spell.season, result, spellId: spell.id });
    }
    lastYear = firstYear - 1;
  }
  return rows;
}

export function inventStats(dice: Dice, { userId, sport }: Profile, season: string, now: number): Stat[] {
  const share = 0.1 + dice.next() * 0.2;
  return catalogOf(sport)
    .metrics.slice(0, 3)
    .map(({ code, min, max, decimals }, index) => {
      const value = Number((min + (max - min) * share * (1 - index / 8)).toFixed(decimals));
      return { id: dice.idAt(now), userId, sport, season, spellId: null, metricCode: code, value };
    });
}
