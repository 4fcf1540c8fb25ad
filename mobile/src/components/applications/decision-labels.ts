import type { Application } from '@cantera/domain/applications/replies';
import {
  canMove,
  DECISIONS,
  type ApplicationStatus,
  type Decision,
} from '@cantera/domain/applications/statuses';
import { useDecisionTexts } from '../../i18n/decisions';

/** What the table of transitions lets a club do next. A trial can be changed, and so can a season until its spell is added. */
export function decisionsFor(application: Application): Decision[] {
  const { status, spellId } = application;
  const hasTerms = status === 'trial' || (status === 'signed' && !spellId);
  return DECISIONS.filter((to) => canMove('club', application, to) && (to !== status || hasTerms));
}

export function useDecisionLabel(): (from: ApplicationStatus | undefined, to: Decision) => string {
  const t = useDecisionTexts();
  return (from, to) => {
    if (from !== to) return t(`to-${to}`);
    return t(to === 'trial' ? 'changeTrial' : 'changeSeason');
  };
}
