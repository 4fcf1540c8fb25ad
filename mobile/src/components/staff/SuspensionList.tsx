import type { Suspension } from '@cantera/domain/moderation/replies';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useDecision, useSuspensions } from '../../hooks/useStaffQueues';
import { useStaffTexts } from '../../i18n/staff';
import { liftSuspension } from '../../services/moderation';
import { askToConfirm } from '../../store/overlays';
import { dotted } from '../../utils/text';
import { AccountRow } from '../profile/AccountRow';
import { Button } from '../ui/Button';
import { NothingHere } from '../ui/NothingHere';
import { PagedList } from '../ui/PagedList';

function SuspensionRow({ account, suspendedAt, suspendedBy }: Suspension): ReactElement {
  const t = useStaffTexts();
  const { day } = useDates();
  const lifting = useDecision(() => liftSuspension(account.id).then(() => t('lifted')));
  const confirm = async (): Promise<void> => {
    const question = {
      title: t('askLift', { username: account.username }),
      hint: t('warnLift'),
      confirmLabel: t('confirmLift'),
    };
    if (await askToConfirm(question)) lifting.mutate();
  };
  return (
    <AccountRow
      card={account}
      subtitle={dotted(day(suspendedAt), suspendedBy && t('by', { username: suspendedBy }))}
      onPress={undefined}
      action={
        <Button
          compact
          variant="secondary"
          label={t('lift')}
          busy={lifting.isPending}
          onPress={() => void confirm()}
        />
      }
    />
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
