import type { FitCriterion } from '@cantera/domain/offers/replies';
import type { ReactElement } from 'react';
import { useComparisonTexts } from '../../i18n/comparison';
import { useSportTexts } from '../../i18n/sport';
import { ComparisonRow } from '../comparison/ComparisonRow';
import { RowActions } from '../ui/RowActions';
import { PrivateNote } from '../watchlist/PrivateNote';
import { ApplicantChoice } from './ApplicantChoice';
import type { ApplicantProps } from './ApplicantPanel';
import { ApplicantStanding } from './ApplicantStanding';
import { ApplicationNote } from './ApplicationNote';
import { useApplicantActions } from './useApplicantActions';

/** An applicant in the table of a wide window. */
export function ApplicantRow({ application, offer, selection }: ApplicantProps): ReactElement {
  const t = useComparisonTexts();
  const sportText = useSportTexts();
  const { menu, isDecided } = useApplicantActions(application, offer);
  const { applicant, fit, note, trial, season } = application;
  const unmet = (Object.keys(fit) as FitCriterion[]).filter((criterion) => !fit[criterion]);
  const choice = !isDecided && <ApplicantChoice application={application} selection={selection} />;
  return (
    <ComparisonRow
      card={applicant}
      applicant={{ fit, choice, isChosen: selection.has(application) }}
      remark={
        unmet.length > 0
          ? t('unmet', { criteria: unmet.map((name) => sportText(name).toLowerCase()).join(', ') })
          : undefined
      }
      actionCount={1}
      actions={menu}
    >
      {Boolean(isDecided || note || applicant.note || trial || season) && (
        <>
          <ApplicationNote note={note} />
          <PrivateNote card={applicant} />
          <RowActions>
            <ApplicantStanding application={application} />
          </RowActions>
        </>
      )}
    </ComparisonRow>
  );
}
