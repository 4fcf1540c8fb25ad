import type { DecisionTerms } from '@cantera/domain/applications/inputs';
import { usualSigningSeason } from '@cantera/domain/applications/signing-season';
import type { ApplicationStatus } from '@cantera/domain/applications/statuses';
import { regionOf } from '@cantera/domain/catalog/regions';
import { SEASON_FAULTS } from '@cantera/domain/history/season-faults';
import { readOneSeason } from '@cantera/domain/history/season-reader';
import { REQUIRED } from '@cantera/domain/input/fields';
import sql, { empty, type Sql } from 'sql-template-tag';
import { invalid, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import type { Signing } from '../history/signed-spells';
import type { SummaryRow } from '../offers/offer-rows';
import { signingOf, type ApplicationRow } from './application-rows';
import { minorsNeedVerifiedClub, spellAdded } from './refusals';
import { planTrial } from './trial-plan';

export interface Move {
  /** The applications that are not already as asked. */
  changed: ApplicationRow[];
  /** Follows `status = …` in a SET list. */
  alsoSet: Sql;
}

interface Request extends DecisionTerms {
  actor: Viewer;
  offer: SummaryRow;
  rows: ApplicationRow[];
  status: ApplicationStatus;
}

const onlyWith = (status: ApplicationStatus): { es: string; en: string } => ({
  es: `Solo se admite con el estado ${status}.`,
  en: `Only accepted with the status ${status}.`,
});

/** Works out what a request would change, and refuses terms that are wrong for any of its applications. */
export function planMove(request: Request): Move {
  const { rows, status, trial, season } = request;
  refuseFaults({
    ...(trial && status !== 'trial' && { trial: onlyWith('trial') }),
    ...(season && status !== 'signed' && { season: onlyWith('signed') }),
  });
  if (status === 'trial') return callToTrial(request);
  if (status === 'signed') return sign(request);
  return { changed: rows.filter((row) => row.applicationStatus !== status), alsoSet: empty };
}

/** Without a new trial, each goes back to the one that it had, with its answer: that is how a decision is undone. */
function callToTrial({ actor, offer, rows, trial }: Request): Move {
  const plan = trial && JSON.stringify(planTrial(trial, offer.region, actor.now));
  if (!plan && rows.some((row) => !row.trial)) throw invalid({ trial: REQUIRED });
  const changed = rows.filter((row) => row.applicationStatus !== 'trial' || (plan && row.trial !== plan));
  const minors = changed.filter((row) => row.isMinor);
  if (minors.length > 0 && !actor.verified) throw minorsNeedVerifiedClub(minors);
  return {
    changed,
    alsoSet: plan
      ? sql`, trial = ${plan}, "trialAnswer" = NULL, "trialRevision" = "trialRevision" + 1`
      : empty,
  };
}

function sign({ actor, offer, rows, season: typed }: Request): Move {
  const reading = typed ? readOneSeason(typed, actor.today) : undefined;
  if (reading?.fault) throw invalid({ season: SEASON_FAULTS[reading.fault] });
  const { sport, categoryCode, targetRole, positionCode, region } = offer;
  const signing: Signing = {
    season: reading?.season ?? usualSigningSeason(actor.today, sport, regionOf(region).country),
    sport,
    categoryCode,
    role: targetRole === 'player' ? positionCode : targetRole,
  };
  const changed = rows.filter(
    (row) => row.applicationStatus !== 'signed' || (reading && signingOf(row)?.season !== signing.season),
  );
  const recorded = changed.filter((row) => row.applicationStatus === 'signed' && row.spellId);
  if (recorded.length > 0) throw spellAdded(recorded);
  // A trial that was called off before the signing was no step towards it.
  return {
    changed,
    alsoSet: sql`, signing = ${JSON.stringify(signing)}, trial = CASE WHEN status IN ('trial', 'signed') THEN trial END`,
  };
}
