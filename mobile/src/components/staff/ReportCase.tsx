import type { QueuedReport } from '@cantera/domain/moderation/replies';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useStaffTexts } from '../../i18n/staff';
import { dotted } from '../../utils/text';
import { Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { CaseSubject } from './CaseSubject';
import { Fact } from './Fact';
import { ReportActions } from './ReportActions';
import { ReportCopy } from './ReportCopy';

export function ReportCase({ report }: { report: QueuedReport }): ReactElement {
  const t = useStaffTexts();
  const { ago } = useDates();
  const { account, accountDeleted, accountSuspended, reporter, outcome, decidedBy, decidedAt } = report;
  return (
    <Panel>
      {account && <CaseSubject account={account} hidden={accountDeleted || accountSuspended} />}
      <Row wrap>
        <Tag tone="warning" label={dotted(t(report.targetType), ago(report.createdAt))} />
        {accountDeleted && <Tag tone="error" label={t('accountDeleted')} />}
        {accountSuspended && <Tag tone="error" label={t('accountSuspended')} />}
        {report.contentGone && !outcome && <Tag label={t('contentGone')} />}
        {report.contentEdited && <Tag label={t('contentEdited')} />}
      </Row>
      <ReportCopy report={report} />
      {reporter ? (
        <Fact label={t('reportedBy', { username: reporter.username })} value={report.reason} />
      ) : (
        <Text variant="small" ink="muted">
          {t('reporterErased')}
        </Text>
      )}
      <Fact label={t('decisionReason')} value={report.decisionReason} />
      {outcome ? (
        <Tag
          icon="checkmark"
          label={dotted(t(outcome), decidedBy && `@${decidedBy}`, decidedAt && ago(decidedAt))}
        />
      ) : (
        <ReportActions report={report} />
      )}
    </Panel>
  );
}
