import type { SentApplication } from '@cantera/domain/applications/replies';
import { canMove } from '@cantera/domain/applications/statuses';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnChange } from '../../hooks/useApplications';
import { useDates } from '../../hooks/useDates';
import { useApplicationTexts } from '../../i18n/applications';
import { withdrawApplication } from '../../services/applications';
import { askToConfirm } from '../../store/overlays';
import { OfferHeading } from '../offers/OfferHeading';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ApplicationNote } from './ApplicationNote';
import { ApplicationSteps } from './ApplicationSteps';
import { SigningNews } from './SigningNews';
import { TrialCall } from './TrialCall';

export function SentApplicationPanel({ application }: { application: SentApplication }): ReactElement {
  const t = useApplicationTexts();
  const dates = useDates();
  const navigation = useNavigation();
  const withdrawal = useOwnChange(withdrawApplication);
  const { id, offer, status, seenAt, trial, season, conversationId } = application;

  async function withdraw(): Promise<void> {
    const question = {
      title: t('withdrawTitle'),
      hint: t('withdrawHint'),
      confirmLabel: t('withdraw'),
      destructive: true,
    };
    if (await askToConfirm(question)) withdrawal.mutate(id);
  }
  const Heading = offer.deleted ? View : Touchable;
  const open = (): void => navigation.navigate('OfferDetail', { offerId: offer.id });
  return (
    <Panel style={styles.panel}>
      <Heading {...(!offer.deleted && { onPress: open })}>
        <OfferHeading offer={offer} />
      </Heading>
      <ApplicationSteps application={application} />
      {status === 'trial' && trial && <TrialCall applicationId={id} trial={trial} />}
      {season && <SigningNews application={application} season={season} />}
      <Row wrap gap="xs">
        {status === 'shortlisted' && <Tag tone="success" icon="star" label={t(status)} />}
        {status === 'submitted' &&
          (seenAt ? <Tag tone="info" icon="eye-outline" label={t('seen')} /> : <Tag label={t('notSeen')} />)}
        {offer.status === 'closed' && <Tag label={t(offer.deleted ? 'offerDeleted' : 'offerClosed')} />}
        <Text variant="caption" ink="muted" style={styles.time}>
          {dates.ago(application.createdAt)}
        </Text>
      </Row>
      <ApplicationNote note={application.note} />
      <Row>
        <Button
          grow
          compact
          variant="secondary"
          icon="chatbubble-outline"
          label={t('openChat')}
          onPress={() => navigation.navigate('Thread', { conversationId })}
        />
        {status !== 'withdrawn' && canMove('applicant', application, 'withdrawn') && (
          <Button
            grow
            compact
            variant="secondary"
            label={t('withdraw')}
            busy={withdrawal.isPending}
            onPress={withdraw}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 12 }, time: { marginLeft: 'auto' } });
