import type { ReceivedApplication } from '@cantera/domain/applications/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useChangeStatus } from '../../hooks/useApplications';
import { useApplicationTexts } from '../../i18n/applications';
import { flashMessage } from '../../store/overlays';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';

export function DecisionButtons({ application }: { application: ReceivedApplication }): ReactElement {
  const t = useApplicationTexts();
  const navigation = useNavigation();
  const changeStatus = useChangeStatus();
  const { status, conversationId } = application;
  const name = application.applicant.displayName;

  const moveTo = (next: 'submitted' | 'shortlisted' | 'rejected') => async (): Promise<void> => {
    if (!(await changeStatus(application, next))) return;
    const undo = (): void => void changeStatus({ ...application, status: next }, status);
    flashMessage({ message: t(`moved-${next}`, { name }), action: { label: t('undo'), onPress: undo } });
  };
  return (
    <Row style={styles.buttons}>
      {status === 'submitted' && (
        <Button grow compact variant="outline" label={t('shortlist')} onPress={moveTo('shortlisted')} />
      )}
      {(status === 'shortlisted' || status === 'rejected') && (
        <Button
          grow
          compact
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('backToPending')}
          onPress={moveTo('submitted')}
        />
      )}
      {(status === 'submitted' || status === 'shortlisted') && (
        <Button compact variant="secondary" label={t('reject')} onPress={moveTo('rejected')} />
      )}
      <IconButton
        icon="chatbubble-outline"
        label={t('message', { name })}
        onPress={() => navigation.navigate('Thread', { conversationId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } });
