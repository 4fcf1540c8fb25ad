import type { OwnVerification, VerificationRequest } from '@cantera/domain/verification/replies';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { NothingHere } from '../../components/ui/NothingHere';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { RequestForm } from '../../components/verification/RequestForm';
import { useDates } from '../../hooks/useDates';
import { useFreshMe } from '../../hooks/useFreshMe';
import { useOwnVerification } from '../../hooks/useVerification';
import { useMe } from '../../hooks/useMe';
import { useVerificationTexts } from '../../i18n/verification';
import { dotted } from '../../utils/text';

function ChangeNotice({ status, displayName, birthDate, reason }: VerificationRequest): ReactElement | null {
  const t = useVerificationTexts();
  const { day } = useDates();
  if (status === 'approved') return null;
  const values = { identity: dotted(displayName, birthDate && day(birthDate)), reason: reason ?? '' };
  return status === 'pending' ? (
    <Notice tone="warning" icon="time" message={t('changePending', values)} />
  ) : (
    <Notice tone="error" message={t('changeRejected', values)} />
  );
}

function Status({ verified, latest }: OwnVerification): ReactElement {
  const t = useVerificationTexts();
  const { day } = useDates();
  const isClub = useMe().accountType === 'club';
  if (latest?.needsDocument) return <RequestForm latest={latest} />;
  if (verified) {
    return (
      <>
        <NothingHere
          icon="shield-checkmark"
          title={t('verified')}
          hint={t(isClub ? 'clubVerifiedHint' : 'verifiedHint')}
        />
        {latest && <ChangeNotice {...latest} />}
      </>
    );
  }
  if (latest?.status === 'pending') {
    return (
      <NothingHere
        icon="time-outline"
        title={t('pending')}
        hint={t('pendingHint', { date: day(latest.createdAt) })}
      />
    );
  }
  return (
    <>
      {latest?.reason && latest.status !== 'approved' && (
        <Notice tone="error" message={t(latest.status, { reason: latest.reason })} />
      )}
      <RequestForm latest={latest} />
    </>
  );
}

export default function VerificationScreen(): ReactElement {
  const t = useVerificationTexts();
  const query = useOwnVerification();
  useFreshMe();
  return (
    <Screen scroll title={t('title')}>
      <Loaded query={query}>{(verification) => <Status {...verification} />}</Loaded>
    </Screen>
  );
}
