import type { QueuedReport, ReportOutcome } from '@cantera/domain/moderation/replies';
import type { ReactElement } from 'react';
import { useDecision } from '../../hooks/useStaffQueues';
import { useStaffTexts } from '../../i18n/staff';
import { decideReport } from '../../services/moderation';
import { askToConfirm } from '../../store/overlays';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

export function ReportActions({ report }: { report: QueuedReport }): ReactElement {
  const t = useStaffTexts();
  const decision = useDecision(async (outcome: ReportOutcome) => {
    await decideReport(report.id, outcome);
    return t(outcome);
  });
  const disabled = decision.isPending || decision.isSuccess;

  const confirm = async (outcome: 'removed' | 'suspended'): Promise<void> => {
    const question = {
      title: t(`ask_${outcome}`, { username: report.account.username }),
      hint: t(`warn_${outcome}`),
      confirmLabel: t(`do_${outcome}`),
      destructive: true,
    };
    if (await askToConfirm(question)) decision.mutate(outcome);
  };

  return (
    <Column gap="sm">
      <Row>
        <Button
          grow
          compact
          variant="secondary"
          label={t('do_dismissed')}
          disabled={disabled}
          onPress={() => decision.mutate('dismissed')}
        />
        {report.targetType !== 'user' && !report.contentGone && (
          <Button
            grow
            compact
            variant="secondary"
            icon="trash-outline"
            label={t('do_removed')}
            disabled={disabled}
            onPress={() => void confirm('removed')}
          />
        )}
      </Row>
      <Button
        compact
        variant="danger"
        icon="ban-outline"
        label={t('do_suspended')}
        disabled={disabled}
        onPress={() => void confirm('suspended')}
      />
    </Column>
  );
}
