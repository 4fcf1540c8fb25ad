import type { VerificationDecision } from '@cantera/domain/verification/inputs';
import type { QueuedVerification } from '@cantera/domain/verification/replies';
import { useState, type ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useStaffTexts } from '../../i18n/staff';
import { decideVerification } from '../../services/verification';
import { dotted } from '../../utils/text';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { RowActions } from '../ui/RowActions';
import { Tag } from '../ui/Tag';
import { CaseSubject } from './CaseSubject';
import { Fact } from './Fact';
import { PrivateImage } from './PrivateImage';
import { ReasonSheet } from './ReasonSheet';
import { useDecision } from './useDecision';

export function VerificationCase({ request }: { request: QueuedVerification }): ReactElement {
  const t = useStaffTexts();
  const { day, ago } = useDates();
  const [rejecting, setRejecting] = useState(false);
  const { busy, decide } = useDecision();
  const choose = (choice: VerificationDecision): void =>
    decide(() => decideVerification(request.id, choice), t(choice.status));
  const rejection = {
    title: t('rejectTitle'),
    confirmLabel: t('sendRejection'),
    onConfirm: (reason: string) => choose({ status: 'rejected', reason }),
  };
  const { kind, current } = request;
  const newName = request.displayName !== current.displayName;
  const newBirthDate = request.birthDate !== current.birthDate;
  const before = (changed: boolean, value: string | null): string | undefined =>
    kind !== 'badge' && changed && value ? t('before', { value }) : undefined;

  return (
    <Panel>
      <CaseSubject account={request.account} />
      <Tag tone={kind === 'badge' ? 'info' : 'warning'} label={dotted(t(kind), ago(request.createdAt))} />
      <Fact label={t('name')} value={request.displayName} note={before(newName, current.displayName)} />
      <Row wrap gap="lg">
        <Fact
          label={t('birthDate')}
          value={request.birthDate && day(request.birthDate)}
          note={before(newBirthDate, current.birthDate && day(current.birthDate))}
        />
        <Fact label={t('licence')} value={request.licenceNumber} />
      </Row>
      {kind === 'badge' && (newName || newBirthDate) && <Notice tone="warning" message={t('changedSince')} />}
      {kind === 'birth_date' && (
        <Notice message={t(request.needsDocument ? 'documentAwaited' : 'olderHint')} />
      )}
      {request.docUrl && <PrivateImage path={request.docUrl} label={t('document')} />}
      <RowActions>
        <Row>
          <Button
            grow
            compact
            variant="danger"
            icon="close"
            label={t('reject')}
            disabled={busy}
            onPress={() => setRejecting(true)}
          />
          <Button
            grow
            compact
            variant="success"
            icon="checkmark"
            label={t('approve')}
            disabled={busy || request.needsDocument}
            onPress={() => choose({ status: 'approved' })}
          />
        </Row>
      </RowActions>
      <ReasonSheet question={rejecting && rejection} onClose={() => setRejecting(false)} />
    </Panel>
  );
}
