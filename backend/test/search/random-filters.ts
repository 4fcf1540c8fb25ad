import {
  SORTS,
  type CommonFilters,
  type OfferFilters,
  type SearchFilters,
} from '@cantera/domain/search/filters';
import type { Dice } from '../../src/seed/dice';
import { anyPoint, VALUES } from './crowd';

/** From none to a handful of the choices, in any sort that they allow. */
function mixOf<Filters extends CommonFilters>(dice: Dice, choices: Filters[]): Filters {
  const share = dice.pick([0.05, 0.1, 0.2]);
  const common: CommonFilters[] = [
    { sport: dice.pick(VALUES.sport) },
    { position: dice.pick(VALUES.position) },
    { category: dice.pick(VALUES.category) },
    { level: dice.pick(VALUES.level) },
    { branch: dice.pick(VALUES.branch) },
    { region: [dice.pick(VALUES.region), dice.pick(VALUES.region)].slice(dice.between(0, 1)).join() },
  ];
  const sort = dice.pick([undefined, ...SORTS]);
  const place = (sort === 'nearest' || dice.chance(0.3)) && {
    ...anyPoint(dice),
    radiusKm: dice.pick([undefined, 5, dice.between(5, 200)]),
  };
  return Object.assign({ sort }, place, ...[...common, ...choices].filter(() => dice.chance(share)));
}

export function anyPeopleFilters(dice: Dice): SearchFilters {
  const start = (word: string) => word.slice(0, dice.between(2, 9));
  const word = () => dice.pick(VALUES.word);
  const club = dice.pick(VALUES.club).split(' ');
  const ageMin = dice.between(14, 24);
  return mixOf<SearchFilters>(dice, [
    { q: start(word()) },
    { q: `${start(word())} ${start(word())}` },
    { q: `${word()} ${word()}` },
    { q: `u${dice.between(1, 60)}` },
    { role: dice.pick(['player', 'player', 'club', 'coach'] as const) },
    { ageMin },
    { ageMax: ageMin + dice.between(0, 5) },
    { country: dice.pick(['ES', 'MX'] as const) },
    { heightMin: dice.between(160, 190) },
    { dominantSide: dice.pick(VALUES.side) },
    { playedAt: start(club[0]) },
    { playedAt: `${club.at(-1)} ${start(dice.pick(VALUES.club).split(' ')[0])}` },
    ...['available', 'relocates', 'verified', 'federated', 'confirmed', 'hasTitle'].map((flag) => ({
      [flag]: true,
    })),
  ]);
}

export const anyOfferFilters = (dice: Dice, clubIds: string[]): OfferFilters =>
  Object.assign(
    mixOf<OfferFilters>(dice, [
      { role: dice.pick(['player', 'coach'] as const) },
      { clubId: dice.pick(clubIds) },
    ]),
    dice.pick([{}, { forMe: true }, { forMe: true }, { notForMe: true }]),
  );
