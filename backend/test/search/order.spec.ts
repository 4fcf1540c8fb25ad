import { roughPoint } from '@cantera/domain/geography/distance';
import { offerMeets } from '@cantera/domain/offers/filters';
import { isForMe } from '@cantera/domain/offers/fit';
import type { OfferFilters, SearchFilters } from '@cantera/domain/search/filters';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import { Block } from '../../src/blocks/entities/block.entity';
import { TermCensus } from '../../src/common/database/term-index/term-census';
import { Follow } from '../../src/follows/entities/follow.entity';
import type { OfferRecord } from '../../src/offers/entities/offer.entity';
import { OfferSearch } from '../../src/offers/offer-search';
import { Profile } from '../../src/profiles/entities/profile.entity';
import { Audiences } from '../../src/search/audiences';
import { IndexBuilder } from '../../src/search/index-builder';
import { PeopleSearch } from '../../src/search/people-search';
import { SearchIndex } from '../../src/search/search-index';
import { Dice } from '../../src/seed/dice';
import { AccessTokens } from '../../src/testing';
import { everyPage, useServer, type Actor } from '../harness';
import { anyTraits, storeCrowd, storeOffers, type Member } from './crowd';
import * as plain from './plain-reading';
import { anyOfferFilters, anyPeopleFilters } from './random-filters';

const server = useServer();
const dice = new Dice(Number(process.env.SEARCH_SEED ?? 20_270_110));
const [NOW, TODAY] = ['2031-03-01T19:00:00Z', '2031-03-01'];

interface Searcher extends Actor {
  seesMinors: boolean;
  followers: Set<string>;
  blocked: Set<string>;
}

let crowd: Member[];
let offers: OfferRecord[];
const searchers: Searcher[] = [];

const stored = async ({ id }: Actor): Promise<Member> => ({
  ...(await server.db.orm.findOneByOrFail(Profile, { userId: id })),
  entries: [],
});
const viewerOf = (actor: Actor) => server.app.get(AccessTokens).viewerOf(actor.token());

async function tieToCrowd(actor: Actor, seesMinors: boolean): Promise<Searcher> {
  const some = (share: number) => new Set(crowd.filter(() => dice.chance(share)).map(({ userId }) => userId));
  const [followers, blocked] = [some(0.1), some(0.05)];
  for (const followerId of followers) {
    await server.db.orm.insert(Follow, { followerId, followeeId: actor.id, createdAt: 0 });
    await server.setProfile(followerId, {});
  }
  for (const id of blocked) {
    const [blockerId, blockedId] = dice.chance(0.5) ? [id, actor.id] : [actor.id, id];
    await server.db.orm.insert(Block, { blockerId, blockedId, createdAt: 0 });
  }
  return { ...actor, seesMinors, followers, blocked };
}

beforeEach(() => server.clock.set(NOW));

beforeAll(async () => {
  // Indexed two days early, so that some come of age before they are searched for.
  server.clock.set(NOW);
  server.clock.advance(-2 * DAY);
  crowd = await storeCrowd(server, dice, 1200);
  await server.app.get(IndexBuilder).rebuild(() => undefined);
  server.clock.set(NOW);
  const clubs = crowd.filter(({ accountType, hidden }) => accountType === 'club' && !hidden);
  offers = await storeOffers(server, dice, clubs.slice(0, 30), 500);

  const actors = [
    await server.club({ verified: true }),
    await server.club(),
    await server.player(),
    await server.professional(),
  ];
  for (const [at, actor] of actors.entries()) searchers.push(await tieToCrowd(actor, at === 0));
  for (const person of crowd.filter(({ accountType }) => accountType !== 'club' && dice.chance(0.05))) {
    const traits = anyTraits(dice, person, server.clock.now());
    await server.setProfile(person.userId, traits);
    Object.assign(person, traits);
  }
  for (const actor of actors) crowd.push(await stored(actor));
});

const peopleFound = (searcher: Searcher, filters: SearchFilters): Member[] =>
  crowd.filter(
    (person) =>
      person.userId !== searcher.id &&
      plain.isListed(person) &&
      !searcher.blocked.has(person.userId) &&
      (searcher.seesMinors || !plain.isMinor(person, TODAY) || searcher.followers.has(person.userId)) &&
      plain.personMatches(person, filters, TODAY),
  );

const isOpen = ({ status, endsAt }: OfferRecord) => status === 'open' && endsAt > server.clock.now();

const offersFound = (searcher: Searcher, reader: Profile, filters: OfferFilters): OfferRecord[] =>
  offers.filter(
    (offer) =>
      isOpen(offer) &&
      !searcher.blocked.has(offer.clubId) &&
      plain.offerMatches(offer, filters, reader, TODAY),
  );

/** True, or as wrong as a stale one could be, so that every plan is tried on this small crowd. */
function anyCensus({ samples }: TermCensus): TermCensus {
  const growth = dice.pick([1, 1, 0, 1000]);
  const guesses = dice.chance(0.25) && { shares: new Map(), rareShare: dice.pick([0, 0.9]) };
  return new TermCensus(samples.map((sample) => ({ ...sample, rows: sample.rows * growth, ...guesses })));
}

test('people come in the stated order through every page, for any mix of filters', async () => {
  const sizes: number[] = [];
  const { terms } = server.app.get(SearchIndex);
  const { census } = terms;
  expect(census.rows).toBeGreaterThanOrEqual(1200);
  for (let run = 0; run < 70; run++) {
    terms.census = anyCensus(census);
    const [searcher, filters] = [dice.pick(searchers), anyPeopleFilters(dice)];
    const centre = filters.lat === undefined ? undefined : { lat: filters.lat, lng: filters.lng! };
    const expected = plain
      .peopleInOrder(peopleFound(searcher, filters), filters, TODAY)
      .map((person) => [person.username, centre && Math.round(plain.kmTo(centre, person, TODAY))].join());
    const found = (await everyPage(searcher, '/search', filters)).map((card) =>
      [card.username, card.distanceKm].join(),
    );
    expect({ filters, found }).toEqual({ filters, found: expected });
    sizes.push(found.length);
  }
  terms.census = census;
  expect(sizes.filter((size) => size > 40).length).toBeGreaterThan(10);
  expect(sizes.filter((size) => size > 0 && size <= 20).length).toBeGreaterThan(5);
});

test('new people are counted as the same search would find them', async () => {
  for (let run = 0; run < 150; run++) {
    const [searcher, filters] = [dice.pick(searchers), anyPeopleFilters(dice)];
    const since = dice.pick(crowd).listedAt!;
    const expected = peopleFound(searcher, filters).filter(({ listedAt }) => listedAt! > since).length;
    const count = await server.app.get(PeopleSearch).countNew(await viewerOf(searcher), filters, since);
    expect({ filters, count }).toEqual({ filters, count: Math.min(99, expected) });
  }
});

test("an offer's audience is those it is for, nearby or in its region", async () => {
  let reached = 0;
  for (const offer of offers.slice(0, 60)) {
    const club = dice.pick(searchers.slice(0, 2));
    const expected = peopleFound(club, {}).filter(
      (person) =>
        plain.isFor(person, offer, TODAY) &&
        (club.seesMinors || !plain.isMinor(person, TODAY)) &&
        (person.lat === null ? person.region === offer.region : plain.kmTo(offer, person, TODAY) <= 50),
    );
    const audience = await server.app.get(Audiences).of(await viewerOf(club), offer);
    expect(audience.sort()).toEqual(expected.map(({ userId }) => userId).sort());
    reached += audience.length;
  }
  expect(reached).toBeGreaterThan(500);
});

test('offers come in the stated order through every page, and are counted and met alike', async () => {
  let listed = 0;
  for (let run = 0; run < 80; run++) {
    const searcher = dice.pick(searchers);
    const { sport, birthDate, positionCode, secondPositionCode, proRole, categoryCode, branch } = anyTraits(
      dice,
      await stored(searcher),
      server.clock.now(),
    );
    await server.setProfile(searcher.id, {
      sport,
      birthDate,
      positionCode,
      secondPositionCode,
      proRole,
      categoryCode,
      branch,
    });
    const [reader, filters] = [
      await stored(searcher),
      anyOfferFilters(
        dice,
        offers.map(({ clubId }) => clubId),
      ),
    ];
    const expected = plain.offersInOrder(offersFound(searcher, reader, filters), filters);
    const found = (await everyPage(searcher, '/offers', filters)).map(({ id }) => id);
    expect({ filters, found }).toEqual({ filters, found: expected.map(({ id }) => id) });
    listed += found.length;

    const since = dice.pick(offers).publishedAt!;
    expect(await server.app.get(OfferSearch).countNew(await viewerOf(searcher), filters, since)).toBe(
      Math.min(99, expected.filter(({ publishedAt }) => publishedAt! > since).length),
    );
    expect(
      offers.map((offer) => [offerMeets(offer, filters, reader, TODAY), isForMe(reader, offer, TODAY)]),
    ).toEqual(
      offers.map((offer) => [
        plain.offerMatches(offer, filters, reader, TODAY),
        plain.isFor(reader, offer, TODAY),
      ]),
    );
  }
  expect(listed).toBeGreaterThan(1000);
});

test('a city far from the centre is read in thin rings, and still in order', async () => {
  const inTheCity = (serial: number) => ({
    username: `far${serial}`,
    ...roughPoint({ lat: 20 + dice.next() / 4, lng: -100 + dice.next() / 4 }),
  });
  crowd.push(...(await storeCrowd(server, dice, 800, inTheCity)));
  await server.app.get(IndexBuilder).rebuild(() => undefined);
  const filters = { lat: 20.713, lng: -100.404, radiusKm: 150 };
  const expected = plain.peopleInOrder(peopleFound(searchers[0], filters), filters, TODAY);
  expect(expected.length).toBeGreaterThan(600);
  expect((await everyPage(searchers[0], '/search', filters)).map(({ id }) => id)).toEqual(
    expected.map(({ userId }) => userId),
  );
});
