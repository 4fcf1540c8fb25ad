import type { FieldFaults } from '../input/check';
import { OneOf, Optional, REQUIRED, Text } from '../input/fields';
import { PageQuery } from '../input/page-query';
import { VERIFICATION_STATUSES, type VerificationStatus } from './replies';

export class LicenceInput {
  /** Needed for the badge, and not for the document that a minor's new birth date waits for. */
  @Optional() @Text({ max: 60 }) licenceNumber?: string | null;
}

export const badgeFaults = ({ licenceNumber }: LicenceInput): FieldFaults =>
  licenceNumber ? {} : { licenceNumber: REQUIRED };

export class VerificationInput extends LicenceInput {
  /** The `key` of a completed `id_document` upload. */
  @Text({ max: 200 }) docKey!: string;
}

export class VerificationDecision {
  @OneOf(['approved', 'rejected']) status!: 'approved' | 'rejected';
  @Optional() @Text({ max: 1000 }) reason?: string | null;
}

export function decisionFaults({ status, reason }: VerificationDecision): FieldFaults {
  return status === 'rejected' && !reason
    ? { reason: { es: 'Explica el motivo del rechazo.', en: 'Give the reason for rejecting.' } }
    : {};
}

export class VerificationQuery extends PageQuery {
  /** Pending unless given. */
  @Optional() @OneOf(VERIFICATION_STATUSES) status?: VerificationStatus | null;
}
