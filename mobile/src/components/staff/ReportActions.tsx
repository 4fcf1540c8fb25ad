import type { ReportDecision } from '@cantera/domain/moderation/inputs';
import type { QueuedReport, ReportOutcome } from '@cantera/domain/moderation/replies';
import { useState, type ReactElement } from 'react';
import { useStaffTexts } from '../../i18n/staff';
import { decideReport } from '../../services/moderation';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { RowActions } from '../ui/RowActions';
import { ReasonSheet } from './ReasonSheet';
import { RevokeBadgeButton } from './RevokeBadgeButton';
import { useDecision } from './useDecision';

type Sanction = Exclude<ReportOutcome, 'dismissed'>;

function sanctionsFor({ targetType, contentGone, account, accountSuspended }: QueuedReport): Sanction[] {
  const removable = targetType !== 'user' && !contentGone;
  const suspendable = account !== null && !accountSuspended;
  return [
    ...(removable ? (['removed'] as const) : []),
    ...(suspendable ? (['suspended'] as const) : []),
    ...(removable && suspendable ? (['removed_and_suspended'] as const) : []),
  ];
}

export function ReportActions({ report }: { report: QueuedReport }): ReactElement {
  const t = useStaffTexts();
  const [asked, setAsked] = useState<Sanction>();
  const { busy, decide } = useDecision();
  const choose = (choice: ReportDecision): void =>
    decide(() => decideReport(report.id, choice), t(choice.outcome));
  const question = asked && {
    title: t(`ask_${asked}`, { username: report.account?.username ?? '' }),
    warning: [asked !== 'suspended' && t('warn_removed'), asked !== 'removed' && t('warn_suspended')]
      .filter(Boolean)
      .join(' '),
    confirmLabel: t(`do_${asked}`),
    onConfirm: (reason: string) => choose({ outcome: asked, reason }),
  };

  return (
    <RowActions>
      <Column gap="sm">
        <Button
          compact
          variant="secondary"
          label={t('do_dismissed')}
          disabled={busy}
          onPress={() => choose({ outcome: 'dismissed' })}
        />
        {report.account && !report.accountDeleted && <RevokeBadgeButton account={report.account} />}
        {sanctionsFor(report).map((sanction) => (
          <Button
            key={sanction}
            compact
            variant="danger"
            icon={sanction === 'removed' ? 'trash-outline' : 'ban-outline'}
            label={t(`do_${sanction}`)}
            disabled={busy}
            onPress={() => setAsked(sanction)}
          />
        ))}
        <ReasonSheet question={question} onClose={() => setAsked(undefined)} />
      </Column>
    </RowActions>
  );
}
