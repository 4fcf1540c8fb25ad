import { branchOf } from '@cantera/domain/catalog/sports';
import { isQualification } from '@cantera/domain/history/timeline-lines';
import type { OfferSummary } from '@cantera/domain/offers/replies';
import type { ProfileDetails } from '@cantera/domain/profiles/replies';
import { offerPagePath } from '@cantera/domain/sharing/paths';
import { CAREER_WORDS } from '@cantera/domain/wording/career-words';
import { catalogLabels } from '@cantera/domain/wording/catalog-labels';
import { dotted, textsIn, type Locale } from '@cantera/domain/wording/locale';
import { offerWording } from '@cantera/domain/wording/offer-wording';
import { SPORT_TEXTS } from '@cantera/domain/wording/sport-texts';
import type { SharedProfile } from '../shared-things';
import { careerSections, legendOf } from './career-sections';
import type { Page, Row } from './page';
import { PAGE_TEXTS } from './texts';

function factsOf(profile: ProfileDetails, locale: Locale): Page['facts'] {
  const t = textsIn(PAGE_TEXTS, locale);
  const terms = textsIn(SPORT_TEXTS, locale);
  const career = textsIn(CAREER_WORDS, locale);
  const labels = catalogLabels(locale);
  const { sport, level, branch, heightCm, dominantSide } = profile;
  const facts: [string, string | null | undefined][] = [
    [career('currentClub'), profile.career?.currentClub],
    [career('lastClub'), profile.career?.lastClub],
    [terms('sport'), labels.sport(sport)],
    [terms('specialty'), labels.specialty(profile.specialty)],
    [terms('category'), labels.category(sport, profile.categoryCode)],
    [terms('level'), level && terms(level)],
    [terms('branch'), branch && terms(branch)],
    [t('height'), heightCm ? `${heightCm} cm` : null],
    [t('dominantSide'), dominantSide && terms(dominantSide)],
  ];
  return facts.flatMap(([label, value]) => (value ? { label, value } : []));
}

function offerRows(offers: OfferSummary[], locale: Locale): Row[] {
  const wording = offerWording(locale);
  const labels = catalogLabels(locale);
  return offers.map((offer) => ({
    name: wording.title(offer),
    href: offerPagePath(offer.id),
    detail: dotted(
      labels.category(offer.sport, offer.categoryCode),
      labels.region(offer.region),
      wording.closing(offer),
    ),
    depth: 0,
  }));
}

/** A person's sports CV, or a club's card with its open offers and trophies. */
export function profilePage(shared: SharedProfile, locale: Locale): Page {
  const { profile, history, openOffers } = shared;
  const t = textsIn(PAGE_TEXTS, locale);
  const terms = textsIn(SPORT_TEXTS, locale);
  const labels = catalogLabels(locale);
  const { age, available, accountType, displayName } = profile;
  const subheading = dotted(
    labels.occupation(profile),
    labels.position(profile.sport, profile.secondPositionCode, branchOf(profile)),
    age !== undefined && terms('years', { count: age }),
  );
  const region = labels.region(profile.region);
  return {
    locale,
    owner: profile,
    heading: displayName,
    subheading,
    place: dotted(`@${profile.username}`, region, available && accountType !== 'club' && terms('available')),
    title: displayName,
    summary: dotted(subheading, labels.sport(profile.sport), profile.career?.currentClub, region),
    text: profile.bio,
    facts: factsOf(profile, locale),
    sections: [
      { title: t('openOffers'), rows: offerRows(openOffers, locale) },
      ...careerSections(shared, locale),
    ],
    legend: history.every(isQualification) ? undefined : legendOf(locale),
    button: { href: `/u/${profile.username}`, label: t('seeProfile') },
  };
}
