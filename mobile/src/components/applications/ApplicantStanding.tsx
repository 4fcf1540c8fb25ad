import type { Application } from '@cantera/domain/applications/replies';
import type { ReactElement } from 'react';
import { useTrialTime } from '../../hooks/useTrialTime';
import { useDecisionTexts } from '../../i18n/decisions';
import { dotted } from '../../utils/text';
import { Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';

const ANSWERS = {
  accepted: { tone: 'success', icon: 'checkmark' },
  declined: { tone: 'error', icon: 'close' },
  unanswered: { tone: 'warning', icon: 'time-outline' },
} as const;

/** An applicant's trial and answer, or their signing, as the club sees it. */
export function ApplicantStanding({ application }: { application: Application }): ReactElement | null {
  const t = useDecisionTexts();
  const timeOf = useTrialTime();
  const { status, trial, season, spellId } = application;
  if (season) {
    return (
      <Row wrap gap="xs">
        <Tag tone="success" icon="ribbon-outline" label={season} />
        {spellId && <Tag tone="success" label={t('inCareer')} />}
      </Row>
    );
  }
  if (status !== 'trial' || !trial) return null;
  const answer = trial.answer ?? 'unanswered';
  return (
    <Row wrap gap="xs">
      <Tag {...ANSWERS[answer]} label={t(answer)} />
      <Tag icon="calendar-outline" label={dotted(timeOf(trial), trial.place)} />
      {trial.withGuardian && <Tag tone="info" label={t('guardian')} />}
    </Row>
  );
}

type Answer = keyof typeof ANSWERS;

/** Who is coming, out of all those called. */
export function Attendance({ counts }: { counts: Record<Answer, number> }): ReactElement {
  const t = useDecisionTexts();
  return (
    <Row wrap gap="xs">
      {(Object.keys(ANSWERS) as Answer[]).map((answer) => (
        <Tag key={answer} tone={ANSWERS[answer].tone} label={t(`all-${answer}`, { total: counts[answer] })} />
      ))}
    </Row>
  );
}
