import type { ReactElement } from 'react';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useLocalPush } from '../../hooks/useLocalPush';
import { useMe } from '../../hooks/useMe';

function MemberConnection({ userId }: { userId: string }): null {
  useLiveUpdates(userId, useLocalPush(userId));
  return null;
}

/** Runs the socket, the outbox and local notifications for as long as an account is active. Moderators have none. */
export default function LiveConnection(): ReactElement | null {
  const { id, accountType } = useMe();
  return accountType === 'moderator' ? null : <MemberConnection userId={id} />;
}
