import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import type { OfferEditor } from '../../hooks/useOfferEditor';
import { useCommonTexts } from '../../i18n/common';
import { useOfferEditorTexts } from '../../i18n/offer-editor';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

/** The editor's buttons. The cap's upgrade prompt sits above them, so that the form stays in view. */
export function OfferEditorBar({ editor }: { editor: OfferEditor }): ReactElement {
  const t = useOfferEditorTexts();
  const common = useCommonTexts();
  const navigation = useNavigation();
  const { plan } = useMe();
  const { form, cap } = editor;
  const status = editor.offer?.status ?? 'draft';
  const seePlans = (): void => navigation.navigate('Subscription', { returnAfterPurchase: true });
  return (
    <>
      {cap?.plan === plan && (
        <Notice tone="warning" icon="lock-closed" message={`${cap.message} ${t('savedUnpublished')}`}>
          <Button compact variant="outline" label={common('seePlans')} onPress={seePlans} />
        </Notice>
      )}
      <Notice announced tone="warning" message={form.notice} />
      <Notice tone="error" message={form.failure} />
      {status === 'open' ? (
        <Button label={common('save')} busy={form.submitting} onPress={editor.save} />
      ) : (
        <Row>
          <Button
            variant="secondary"
            label={status === 'draft' ? t('saveDraft') : common('save')}
            disabled={form.submitting}
            onPress={editor.save}
          />
          <Button
            grow
            label={t(status === 'draft' ? 'publish' : 'reopen')}
            busy={form.submitting}
            onPress={editor.publish}
          />
        </Row>
      )}
    </>
  );
}
