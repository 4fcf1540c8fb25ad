import type { ConfirmationRequest } from '@cantera/domain/history/replies';
import type { ReactElement } from 'react';
import { useAnswer } from '../../hooks/useHistoryReview';
import { useMe } from '../../hooks/useMe';
import { useReviewTexts } from '../../i18n/history-review';
import { askToConfirm } from '../../store/overlays';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { AccountPanel } from './AccountPanel';
import { Emblem } from './Emblem';
import { EntrySummary } from './EntrySummary';
import { Marks } from './Marks';

export function RequestCard({ request }: { request: ConfirmationRequest }): ReactElement {
  const t = useReviewTexts();
  const me = useMe();
  const answer = useAnswer(request);
  const { confirmation, owner } = request;
  const renames = confirmation === 'pending' && request.kind === 'club' && request.name !== me.displayName;

  async function takeBack(): Promise<void> {
    const hint = t('takeBackHint', { name: owner.displayName });
    if (
      await askToConfirm({ title: t('takeBackTitle'), hint, confirmLabel: t('takeBack'), destructive: true })
    )
      answer.mutate('none');
  }
  return (
    <AccountPanel card={owner}>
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
      {confirmation === 'pending' && (
        <Row>
          <Button
            grow
            compact
            variant="secondary"
            label={t('decline')}
            disabled={answer.isPending}
            onPress={() => answer.mutate('declined')}
          />
          <Button
            grow
            compact
            variant="success"
            icon="shield-checkmark"
            label={t('confirm')}
            disabled={answer.isPending || !me.verified}
            onPress={() => answer.mutate('confirmed')}
          />
        </Row>
      )}
      {confirmation === 'confirmed' && (
        <Button
          compact
          variant="secondary"
          label={t('takeBack')}
          busy={answer.isPending}
          onPress={() => void takeBack()}
        />
      )}
    </AccountPanel>
  );
}
