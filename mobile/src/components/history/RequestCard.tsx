import type { ConfirmationRequest } from '@cantera/domain/history/replies';
import type { ReactElement } from 'react';
import { useAnswer } from '../../hooks/useHistoryReview';
import { useMe } from '../../hooks/useMe';
import { useReviewTexts } from '../../i18n/history-review';
import { askToConfirm } from '../../store/overlays';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { RowActions, useRowAction } from '../ui/RowActions';
import { Text } from '../ui/Text';
import { AccountPanel } from './AccountPanel';
import { Emblem } from './Emblem';
import { EntrySummary } from './EntrySummary';
import { Marks } from './Marks';

export function RequestCard({ request }: { request: ConfirmationRequest }): ReactElement {
  const t = useReviewTexts();
  const me = useMe();
  const send = useAnswer();
  const { run, busy } = useRowAction();
  const answer = (given: 'confirmed' | 'declined' | 'none'): void =>
    run(async () => {
      const answered = await send(request, given);
      const message = t(`answered-${given}`);
      return given === 'none' ? { message } : { message, undo: () => send(answered, before) };
    });
  const { confirmation, owner } = request;
  const before = confirmation === 'declined' ? 'declined' : 'pending';
  const renames = confirmation !== 'confirmed' && request.kind === 'club' && request.name !== me.displayName;

  async function takeBack(): Promise<void> {
    const hint = t(request.blocked ? 'takeBackQuietly' : 'takeBackHint', { name: owner.displayName });
    if (
      await askToConfirm({ title: t('takeBackTitle'), hint, confirmLabel: t('takeBack'), destructive: true })
    )
      answer('none');
  }
  return (
    <AccountPanel card={request.blocked ? owner.displayName : request.owner}>
      <Row gap="md">
        <Emblem entry={request} />
        <EntrySummary entry={request} profileSport={me.sport}>
          <Marks entry={request} />
        </EntrySummary>
      </Row>
      {renames && (
        <Text variant="small" ink="muted">
          {t('shownAs', { club: me.displayName })}
        </Text>
      )}
      <RowActions>
        {confirmation !== 'confirmed' && (
          <Row>
            {confirmation === 'pending' && (
              <Button
                grow
                compact
                variant="secondary"
                label={t('decline')}
                disabled={busy}
                onPress={() => answer('declined')}
              />
            )}
            <Button
              grow
              compact
              variant="success"
              icon="shield-checkmark"
              label={t('confirm')}
              disabled={busy || !me.verified}
              onPress={() => answer('confirmed')}
            />
          </Row>
        )}
        {confirmation === 'confirmed' && (
          <Button
            compact
            variant="secondary"
            label={t('takeBack')}
            busy={busy}
            onPress={() => void takeBack()}
          />
        )}
      </RowActions>
    </AccountPanel>
  );
}
