import type { Suspension } from '@cantera/domain/moderation/replies';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useSuspensions } from '../../hooks/useStaffQueues';
import { useStaffTexts } from '../../i18n/staff';
import { liftSuspension } from '../../services/moderation';
import { askToConfirm } from '../../store/overlays';
import { dotted } from '../../utils/text';
import { AccountRow } from '../profile/AccountRow';
import { Button } from '../ui/Button';
import { NothingHere } from '../ui/NothingHere';
import { PagedList } from '../ui/PagedList';
import { RowActions } from '../ui/RowActions';
import { Text } from '../ui/Text';
import { useDecision } from './useDecision';

function SuspensionRow({
  account,
  accountDeleted,
  reason,
  suspendedAt,
  suspendedBy,
}: Suspension): ReactElement {
  const t = useStaffTexts();
  const { day } = useDates();
  const { busy, decide } = useDecision();
  const confirm = async (): Promise<void> => {
    const question = {
      title: t('askLift', { username: account.username }),
      hint: t('warnLift'),
      confirmLabel: t('confirmLift'),
    };
    if (await askToConfirm(question)) decide(() => liftSuspension(account.id), t('lifted'));
  };
  return (
    <AccountRow
      card={account}
      subtitle={dotted(
        accountDeleted && t('accountDeleted'),
        day(suspendedAt),
        suspendedBy && t('by', { username: suspendedBy }),
      )}
      onPress={undefined}
      action={
        !accountDeleted && (
          <RowActions>
            <Button
              compact
              variant="secondary"
              label={t('lift')}
              busy={busy}
              onPress={() => void confirm()}
            />
          </RowActions>
        )
      }
    >
      {reason && <Text variant="small">{reason}</Text>}
    </AccountRow>
  );
}

export function SuspensionList(): ReactElement {
  const t = useStaffTexts();
  return (
    <PagedList
      query={useSuspensions()}
      renderItem={(suspension) => <SuspensionRow {...suspension} />}
      empty={<NothingHere icon="ban-outline" title={t('noSuspensions')} />}
    />
  );
}
