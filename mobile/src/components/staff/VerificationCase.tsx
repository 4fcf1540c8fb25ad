import type { VerificationDecision } from '@cantera/domain/verification/inputs';
import type { QueuedVerification } from '@cantera/domain/verification/replies';
import { useState, type ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useDecision } from '../../hooks/useStaffQueues';
import { useStaffTexts } from '../../i18n/staff';
import { decideVerification } from '../../services/verification';
import { dotted } from '../../utils/text';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { CaseSubject } from './CaseSubject';
import { Fact } from './Fact';
import { IdDocument } from './IdDocument';
import { RejectionSheet } from './RejectionSheet';

export function VerificationCase({ request }: { request: QueuedVerification }): ReactElement {
  const t = useStaffTexts();
  const { day, ago } = useDates();
  const [rejecting, setRejecting] = useState(false);
  const decision = useDecision(async (choice: VerificationDecision) => {
    await decideVerification(request.id, choice);
    return t(choice.status);
  });
  const settled = decision.isPending || decision.isSuccess;
  const { kind, current } = request;
  const newName = request.displayName !== current.displayName;
  const newBirthDate = request.birthDate !== current.birthDate;
  const before = (changed: boolean, value: string | null): string | undefined =>
    kind === 'change' && changed && value ? t('before', { value }) : undefined;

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
      {request.docUrl && <IdDocument docUrl={request.docUrl} />}
      <Row>
        <Button
          grow
          compact
          variant="danger"
          icon="close"
          label={t('reject')}
          disabled={settled}
          onPress={() => setRejecting(true)}
        />
        <Button
          grow
          compact
          variant="success"
          icon="checkmark"
          label={t('approve')}
          disabled={settled}
          onPress={() => decision.mutate({ status: 'approved' })}
        />
      </Row>
      <RejectionSheet open={rejecting} onClose={() => setRejecting(false)} onReject={decision.mutateAsync} />
    </Panel>
  );
}
