import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { useCommonTexts } from '../../i18n/common';
import { useProfileTexts } from '../../i18n/profile';
import { useFieldFault } from '../form/useFieldFault';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

export function PhotoField({ form }: { form: ProfileForm }): ReactElement {
  const t = useProfileTexts();
  const common = useCommonTexts();
  const { accountType, username } = useMe();
  const { value: photoUrl, onChange, error } = form.field('photoUrl');
  const { pick, skip, retry, progress, failure } = form.photo;
  const ref = useFieldFault(t('addPhoto'), error);
  const uploading = progress !== undefined;
  return (
    <Column ref={ref} collapsable={false} gap="sm">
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
          {uploading && <Button compact variant="ghost" label={t('skipPhoto')} onPress={skip} />}
          {photoUrl && !uploading && (
            <Button compact variant="ghost" label={t('removePhoto')} onPress={() => onChange(null)} />
          )}
        </Column>
      </Row>
      <Notice tone="error" message={failure ?? error}>
        {retry && <Button compact variant="secondary" label={common('retry')} onPress={retry} />}
      </Notice>
    </Column>
  );
}
