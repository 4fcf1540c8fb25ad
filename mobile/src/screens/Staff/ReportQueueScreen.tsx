import type { ReportStatus } from '@cantera/domain/moderation/replies';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ReportCase } from '../../components/staff/ReportCase';
import { SettingsButton } from '../../components/staff/SettingsButton';
import { SuspensionList } from '../../components/staff/SuspensionList';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { useReportQueue } from '../../hooks/useStaffQueues';
import { useCommonTexts } from '../../i18n/common';
import { useStaffTexts } from '../../i18n/staff';

const VIEWS = ['open', 'closed', 'suspensions'] as const;

function ReportList({ status }: { status: ReportStatus }): ReactElement {
  const t = useStaffTexts();
  return (
    <PagedList
      spaced
      query={useReportQueue(status)}
      renderItem={(report) => <ReportCase report={report} />}
      empty={<NothingHere icon="flag-outline" title={t(`no_${status}`)} hint={t('noReportsHint')} />}
    />
  );
}

export default function ReportQueueScreen(): ReactElement {
  const t = useStaffTexts();
  const common = useCommonTexts();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  return (
    <Screen title={common('reportsTab')} actions={<SettingsButton />}>
      <ChipTabs
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={setView}
      />
      {view === 'suspensions' ? <SuspensionList /> : <ReportList status={view} />}
    </Screen>
  );
}
