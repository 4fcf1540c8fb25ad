import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { useProfileTexts } from '../../i18n/profile';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

export function PhotoField({ form }: { form: ProfileForm }): ReactElement {
  const t = useProfileTexts();
  const { accountType, username } = useMe();
  const { value: photoUrl, onChange, error } = form.field('photoUrl');
  const { pick, progress, failure } = form.photo;
  const uploading = progress !== undefined;
  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar
          size={96}
          account={{ accountType, photoUrl, displayName: form.values.displayName || username }}
        />
        <Column grow gap="xs">
          <Button
            compact
            variant="secondary"
            icon="camera-outline"
            label={t(photoUrl ? 'changePhoto' : 'addPhoto')}
            busy={uploading}
            onPress={() => void pick()}
          />
          {uploading && <ProgressBar fraction={progress} label={t('uploadingPhoto')} />}
          {photoUrl && !uploading && (
            <Button compact variant="ghost" label={t('removePhoto')} onPress={() => onChange(null)} />
          )}
        </Column>
      </Row>
      <Notice tone="error" message={failure ?? error} />
    </Column>
  );
}
