import type { ReactElement } from 'react';
import { AlertCard } from '../../components/history/AlertCard';
import { Screen } from '../../components/layout/Screen';
import { SettingsButton } from '../../components/staff/SettingsButton';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { useAlerts } from '../../hooks/useHistoryReview';
import { useCommonTexts } from '../../i18n/common';
import { useReviewTexts } from '../../i18n/history-review';

export default function HistoryAlertsScreen(): ReactElement {
  const t = useReviewTexts();
  const common = useCommonTexts();
  const alerts = useAlerts();
  return (
    <Screen title={common('alertsTab')} actions={<SettingsButton />}>
      <PagedList
        spaced
        query={alerts}
        renderItem={(alert) => <AlertCard alert={alert} />}
        empty={<NothingHere icon="checkmark-done" title={t('noAlerts')} hint={t('noAlertsHint')} />}
      />
    </Screen>
  );
}
