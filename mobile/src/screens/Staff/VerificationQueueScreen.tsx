import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { SettingsButton } from '../../components/staff/SettingsButton';
import { VerificationCase } from '../../components/staff/VerificationCase';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { useVerificationQueue } from '../../hooks/useStaffQueues';
import { useCommonTexts } from '../../i18n/common';
import { useStaffTexts } from '../../i18n/staff';

export default function VerificationQueueScreen(): ReactElement {
  const t = useStaffTexts();
  const common = useCommonTexts();
  return (
    <Screen title={common('verificationsTab')} actions={<SettingsButton />}>
      <PagedList
        spaced
        costly
        query={useVerificationQueue()}
        renderItem={(request) => <VerificationCase request={request} />}
        empty={
          <NothingHere
            icon="shield-checkmark-outline"
            title={t('noVerifications')}
            hint={t('noVerificationsHint')}
          />
        }
      />
    </Screen>
  );
}
