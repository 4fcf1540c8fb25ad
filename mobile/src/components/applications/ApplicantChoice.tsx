import { DECISIONS_MAX } from '@cantera/domain/applications/limits';
import type { ReceivedApplication } from '@cantera/domain/applications/replies';
import type { ReactElement } from 'react';
import type { Selection } from '../../hooks/useSelection';
import { useDecisionTexts } from '../../i18n/decisions';
import { flashMessage } from '../../store/overlays';
import { Checkbox } from '../ui/Checkbox';

export type Applicants = Selection<ReceivedApplication>;

export function ApplicantChoice({
  application,
  selection,
}: {
  application: ReceivedApplication;
  selection: Applicants;
}): ReactElement | null {
  const t = useDecisionTexts();
  if (application.status === 'withdrawn' || !selection.isListed(application)) return null;
  const toggle = (): void => {
    if (!selection.toggle(application))
      flashMessage({ tone: 'error', message: t('tooMany', { count: DECISIONS_MAX }) });
  };
  return (
    <Checkbox
      label={t('select', { name: application.applicant.displayName })}
      checked={selection.has(application)}
      onToggle={toggle}
    />
  );
}

interface AllProps {
  selection: Applicants;
  /** In this status, loaded or not. */
  total: number;
  showLabel?: boolean;
}

/** Takes those that have been loaded, so that nobody is decided without having been listed. */
export function AllApplicantsChoice({
  selection: { all, chosen, choose },
  total,
  showLabel,
}: AllProps): ReactElement | null {
  const t = useDecisionTexts();
  if (all.length === 0 || all[0]?.status === 'withdrawn') return null;
  const checked = chosen.length === all.length;
  return (
    <Checkbox
      showLabel={showLabel}
      label={t(all.length < total ? 'selectSome' : 'selectAll', { count: all.length, total })}
      checked={checked}
      onToggle={() => choose(checked ? [] : all)}
    />
  );
}
