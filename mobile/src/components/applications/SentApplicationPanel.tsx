import type { SentApplication } from '@cantera/domain/applications/replies';
import { canMove, type ApplicationStatus } from '@cantera/domain/applications/statuses';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChangeStatus } from '../../hooks/useApplications';
import { useDates } from '../../hooks/useDates';
import { useApplicationTexts } from '../../i18n/applications';
import { askToConfirm } from '../../store/overlays';
import { OfferHeading } from '../offers/OfferHeading';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { Touchable } from '../ui/Touchable';
import { ApplicationNote } from './ApplicationNote';

const TONE_OF: Record<ApplicationStatus, Tone> = {
  submitted: 'warning',
  shortlisted: 'success',
  trial: 'info',
  signed: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
};

export function SentApplicationPanel({ application }: { application: SentApplication }): ReactElement {
  const t = useApplicationTexts();
  const dates = useDates();
  const navigation = useNavigation();
  const changeStatus = useChangeStatus();
  const { offer, status, seenAt, conversationId } = application;

  async function withdraw(): Promise<void> {
    const question = {
      title: t('withdrawTitle'),
      hint: t('withdrawHint'),
      confirmLabel: t('withdraw'),
      destructive: true,
    };
    if (await askToConfirm(question)) await changeStatus(application, 'withdrawn');
  }
  const Heading = offer.deleted ? View : Touchable;
  const open = (): void => navigation.navigate('OfferDetail', { offerId: offer.id });
  return (
    <Panel style={styles.panel}>
      <Heading {...(!offer.deleted && { onPress: open })}>
        <OfferHeading offer={offer} />
      </Heading>
      <Row wrap gap="xs">
        <Tag tone={TONE_OF[status]} label={t(status)} />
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
          <Button grow compact variant="secondary" label={t('withdraw')} onPress={withdraw} />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 12 }, time: { marginLeft: 'auto' } });
