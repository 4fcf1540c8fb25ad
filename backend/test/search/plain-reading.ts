import { kmBetween, type Point } from '@cantera/domain/geography/distance';
import type { OfferFilters, SearchFilters } from '@cantera/domain/search/filters';
import type { OfferRecord } from '../../src/offers/entities/offer.entity';
import type { Profile } from '../../src/profiles/entities/profile.entity';
import { LEAGUES, type Member } from './crowd';

// The rules of docs/using.md, written out with no index and none of the server's definitions.

const unset = (value: unknown) => value === undefined || value === null || value === false;
const allows = (wanted: unknown, ...values: unknown[]) => unset(wanted) || values.includes(wanted);
const leagueOf = (code: string | null) => LEAGUES.find((league) => league.code === code);
const branchOf = (person: Profile) => person.branch ?? leagueOf(person.categoryCode)?.branch ?? null;
const roleOf = (person: Profile) =>
  person.accountType === 'professional' ? person.proRole : person.accountType;
const inRegions = (wanted: string | undefined, region: string | null) =>
  !wanted || wanted.split(',').includes(region!);
const words = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().split(' ');
const hasStarts = (name: string, search: string) =>
  words(search).every((start) => words(name).some((word) => word.startsWith(start)));

function ageOf({ birthDate }: Profile, today: string): number | null {
  if (!birthDate) return null;
  return (
    Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (today.slice(5) < birthDate.slice(5) ? 1 : 0)
  );
}

export const isMinor = (person: Profile, today: string) =>
  person.accountType === 'player' && ageOf(person, today)! < 18;

export const isListed = (person: Profile) =>
  !person.hidden && person.region !== null && (person.accountType !== 'player' || person.birthDate !== null);

export function kmTo(centre: Point, person: Profile, today: string): number {
  if (person.lat === null || person.lng === null) return Infinity;
  const round = (degrees: number) => (isMinor(person, today) ? Math.round(degrees * 10) / 10 : degrees);
  return kmBetween(centre, { lat: round(person.lat), lng: round(person.lng) });
}

const liveEntries = (person: Member) => person.entries.filter(({ deletedAt }) => deletedAt === null);

function hasHistory(person: Member, { federated, confirmed, playedAt, hasTitle }: SearchFilters): boolean {
  const entries = liveEntries(person);
  const isTheOne = (entry: Member['entries'][number]) =>
    (!federated || entry.federated) &&
    (!confirmed || entry.confirmation === 'confirmed') &&
    (entry.kind === 'club' || !(playedAt || (federated && confirmed))) &&
    (!playedAt || hasStarts(entry.confirmedBy ?? entry.name, playedAt));
  return (
    (!(federated || confirmed || playedAt) || entries.some(isTheOne)) &&
    (!hasTitle || entries.some(({ result }) => result === 'champion'))
  );
}

export function personMatches(person: Member, filters: SearchFilters, today: string): boolean {
  const { q, ageMin, ageMax, heightMin, lat, lng, radiusKm = 200 } = filters;
  const age = ageOf(person, today);
  return (
    (!q || hasStarts(`${person.displayName} ${person.username}`, q)) &&
    allows(filters.sport, person.sport) &&
    allows(filters.role, roleOf(person)) &&
    allows(filters.position, person.positionCode, person.secondPositionCode) &&
    allows(filters.category, person.categoryCode, leagueOf(person.categoryCode)?.band) &&
    allows(filters.level, person.level) &&
    allows(filters.branch, branchOf(person)) &&
    allows(filters.country, person.country) &&
    inRegions(filters.region, person.region) &&
    allows(filters.dominantSide, person.dominantSide) &&
    allows(filters.available, person.available) &&
    allows(filters.relocates, person.relocates) &&
    allows(filters.verified, person.verified) &&
    (unset(heightMin) || (person.heightCm ?? 0) >= heightMin!) &&
    (unset(ageMin) || (age !== null && age >= ageMin!)) &&
    (unset(ageMax) || (age !== null && age <= ageMax!)) &&
    (unset(lat) || kmTo({ lat: lat!, lng: lng! }, person, today) <= radiusKm) &&
    hasHistory(person, filters)
  );
}

type Key = (number | string)[];

function sortedBy<Item>(items: Item[], keyOf: (item: Item) => Key): Item[] {
  const compare = (a: Key, b: Key) =>
    a.map((part, at) => (part < b[at] ? -1 : part > b[at] ? 1 : 0)).find(Boolean) ?? 0;
  const keyed = items.map((item) => ({ item, key: keyOf(item) }));
  return keyed.sort((a, b) => compare(a.key, b.key)).map(({ item }) => item);
}

const sortOf = ({ sort, lat }: SearchFilters | OfferFilters) =>
  sort ?? (lat === undefined ? 'best' : 'nearest');

export function peopleInOrder(people: Member[], filters: SearchFilters, today: string): Member[] {
  const { q = '', lat = 0, lng = 0 } = filters;
  if (sortOf(filters) === 'newest') return sortedBy(people, ({ userId }) => [userId]).reverse();
  if (sortOf(filters) === 'nearest')
    return sortedBy(people, (person) => [kmTo({ lat, lng }, person, today), person.userId]);
  return sortedBy(people, (person) => {
    const entries = liveEntries(person);
    const isExact = [person.displayName, person.username].some(
      (name) => words(name).join() === words(q).join(),
    );
    const isConfirmed = entries.some(({ confirmation }) => confirmation === 'confirmed');
    const trust = isConfirmed ? 0 : person.verified ? 1 : entries.some(({ federated }) => federated) ? 2 : 3;
    return [isExact ? 0 : 1, person.available ? 0 : 1, trust, -person.activeWeek, person.userId];
  });
}

export function isFor(person: Profile, offer: OfferRecord, today: string): boolean {
  const [age, branch, role] = [ageOf(person, today), branchOf(person), roleOf(person)];
  const positions = [person.positionCode, person.secondPositionCode].filter(Boolean);
  return (
    offer.sport === person.sport &&
    (role ? offer.targetRole === role : offer.targetRole !== 'player') &&
    (positions.length === 0 || allows(offer.positionCode, ...positions)) &&
    (!branch || allows(offer.branch, branch, 'mixed')) &&
    (age === null || (age >= (offer.ageMin ?? 0) && age <= (offer.ageMax ?? 200)))
  );
}

export function offerMatches(
  offer: OfferRecord,
  filters: OfferFilters,
  reader: Profile,
  today: string,
): boolean {
  const { lat, lng, radiusKm = 200 } = filters;
  return (
    allows(filters.sport, offer.sport) &&
    allows(filters.role, offer.targetRole) &&
    allows(filters.position, offer.positionCode) &&
    allows(filters.category, offer.categoryCode, leagueOf(offer.categoryCode)?.band) &&
    allows(filters.level, offer.level) &&
    allows(filters.branch, offer.branch) &&
    allows(filters.clubId, offer.clubId) &&
    inRegions(filters.region, offer.region) &&
    (!filters.forMe || isFor(reader, offer, today)) &&
    (!filters.notForMe || !isFor(reader, offer, today)) &&
    (unset(lat) || kmBetween({ lat: lat!, lng: lng! }, offer) <= radiusKm)
  );
}

export function offersInOrder(offers: OfferRecord[], filters: OfferFilters): OfferRecord[] {
  const { lat = 0, lng = 0 } = filters;
  return sortOf(filters) === 'nearest'
    ? sortedBy(offers, (offer) => [kmBetween({ lat, lng }, offer), offer.id])
    : sortedBy(offers, (offer) => [offer.publishedAt!, offer.id]).reverse();
}
