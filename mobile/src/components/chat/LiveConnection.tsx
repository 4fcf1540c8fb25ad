import type { ReactElement } from 'react';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useLocalPush } from '../../hooks/useLocalPush';
import { useMe } from '../../hooks/useMe';
import { usePlanRenewal } from '../../hooks/usePlanRenewal';

function MemberConnection({ userId }: { userId: string }): null {
  useLiveUpdates(userId, useLocalPush(userId));
  usePlanRenewal();
  return null;
}

/** Runs the socket, the outbox, local notifications and plan renewals for as long as an account is active. Moderators have none. */
export default function LiveConnection(): ReactElement | null {
  const { id, accountType } = useMe();
  return accountType === 'moderator' ? null : <MemberConnection userId={id} />;
}
