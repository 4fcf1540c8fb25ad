import type { QueuedReport } from '@cantera/domain/moderation/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useStaffTexts } from '../../i18n/staff';
import { palette, radius } from '../../theme';
import { dotted } from '../../utils/text';
import { Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { CaseSubject } from './CaseSubject';
import { Fact } from './Fact';
import { ReportActions } from './ReportActions';
import { ReportedVideo } from './ReportedVideo';

export function ReportCase({ report }: { report: QueuedReport }): ReactElement {
  const t = useStaffTexts();
  const { ago } = useDates();
  const { reporter, outcome, decidedBy, decidedAt } = report;
  return (
    <Panel>
      <CaseSubject account={report.account} />
      <Row wrap>
        <Tag tone="warning" label={dotted(t(report.targetType), ago(report.createdAt))} />
        {report.contentGone && !outcome && <Tag label={t('contentGone')} />}
      </Row>
      {report.text ? (
        <Text selectable style={styles.quote}>
          {report.text}
        </Text>
      ) : null}
      {report.videoUrl && <ReportedVideo path={report.videoUrl} />}
      {reporter ? (
        <Fact label={t('reportedBy', { username: reporter.username })} value={report.reason} />
      ) : (
        <Text variant="small" ink="muted">
          {t('reporterErased')}
        </Text>
      )}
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

const styles = StyleSheet.create({
  quote: { padding: 12, borderRadius: radius.md, backgroundColor: palette.ground },
});
