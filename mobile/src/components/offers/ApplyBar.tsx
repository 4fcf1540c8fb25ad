import { ApplicationInput } from '@cantera/domain/applications/inputs';
import type { OfferPreview } from '@cantera/domain/matching/replies';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApply } from '../../hooks/useApplications';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOnline } from '../../hooks/useOnline';
import { useApplicationTexts } from '../../i18n/applications';
import { useOfferTexts } from '../../i18n/offers';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ApplyButton } from './ApplyButton';

/** The foot of an offer for a player or professional: Apply with its optional note, and afterwards the chat. */
export function ApplyBar({ offer }: { offer: OfferPreview }): ReactElement {
  const t = useApplicationTexts();
  const offerText = useOfferTexts();
  const navigation = useNavigation();
  const online = useOnline();
  const [withNote, setWithNote] = useState(false);
  const form = useForm({
    inputClass: ApplicationInput,
    initialValues: { note: '' },
    onSubmit: useApply(offer.id),
  });
  const { application, applied } = offer;
  const isClosed = offer.status !== 'open';
  useLeaveGuard(form.unsaved && !applied && !isClosed);
  const applyButton = <ApplyButton grow offer={offer} sending={form.submitting} onApply={form.submit} />;

  if (applied) {
    const answer = application?.status;
    return (
      <>
        {answer === 'shortlisted' && <Notice tone="success" icon="star" message={t('youAreShortlisted')} />}
        {(answer === 'trial' || answer === 'signed') && (
          <Notice
            tone="success"
            icon="star"
            message={t(answer === 'trial' ? 'youAreCalled' : 'youAreSigned')}
          >
            <Button
              compact
              variant="outline"
              label={t('seeMine')}
              onPress={() => navigation.navigate('MyApplications', { offerId: offer.id })}
            />
          </Notice>
        )}
        {answer === 'rejected' && <Notice tone="neutral" message={t('youAreRejected')} />}
        <Row>
          {applyButton}
          <Button
            grow
            variant="secondary"
            icon="chatbubble-outline"
            label={t('openChat')}
            disabled={!application}
            onPress={() =>
              application && navigation.navigate('Thread', { conversationId: application.conversationId })
            }
          />
        </Row>
      </>
    );
  }
  if (isClosed) return <Notice tone="warning" icon="lock-closed" message={offerText('closedHint')} />;
  return (
    <>
      {withNote && (
        <TextField
          optional
          multiline
          autoFocus
          label={t('note')}
          hint={t('noteHint')}
          style={styles.note}
          {...form.field('note')}
        />
      )}
      {online ? (
        <Notice tone="error" message={form.failure} />
      ) : (
        <Notice tone="warning" message={t('needsConnection')} />
      )}
      <Row>
        {applyButton}
        {!withNote && (
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('addNote')}
            onPress={() => setWithNote(true)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 88, maxHeight: 132 } });
