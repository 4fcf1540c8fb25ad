import type { QueuedReport } from '@cantera/domain/moderation/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useStaffTexts } from '../../i18n/staff';
import { palette, radius } from '../../theme';
import { dotted } from '../../utils/text';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Fact } from './Fact';
import { PrivateImage } from './PrivateImage';
import { ReportedVideo } from './ReportedVideo';

/** What was reported, as it was then. */
export function ReportCopy({ report }: { report: QueuedReport }): ReactElement {
  const t = useStaffTexts();
  const { ago } = useDates();
  const { profile, account, text, videoUrl, photoUrl, messages } = report;
  const renamed = profile && profile.displayName !== account?.displayName;
  return (
    <>
      {renamed && <Fact label={t('nameThen')} value={dotted(profile.displayName, `@${profile.username}`)} />}
      {photoUrl && <PrivateImage path={photoUrl} label={t('photoThen')} />}
      {text ? (
        <Text selectable style={styles.quote}>
          {text}
        </Text>
      ) : null}
      {videoUrl && <ReportedVideo path={videoUrl} />}
      <Fact label={t('textNow')} value={report.textNow} />
      {messages?.length ? (
        <Column gap="sm" style={styles.quote}>
          <Text variant="label">{t('messages')}</Text>
          {messages.map(({ byReporter, body, createdAt }, index) => (
            <Fact
              key={index}
              label={dotted(byReporter ? t('reporter') : `@${profile?.username ?? ''}`, ago(createdAt))}
              value={body}
            />
          ))}
        </Column>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  quote: { padding: 12, borderRadius: radius.md, backgroundColor: palette.ground },
});
