import type { Identity, VerificationKind, VerificationRequest } from '@cantera/domain/verification/replies';
import { toInstant } from '../common/clock';
import { newId } from '../common/ids';
import type { Verification } from './entities/verification.entity';

export function pendingRow(
  userId: string,
  kind: VerificationKind,
  { displayName, birthDate }: Identity,
  now: number,
): Verification {
  return {
    id: newId(),
    userId,
    kind,
    status: 'pending',
    displayName,
    birthDate,
    docKey: null,
    licenceNumber: null,
    reason: null,
    createdAt: now,
    decidedAt: null,
    decidedBy: null,
  };
}

export const lacksDocument = ({ kind, status, docKey }: Verification): boolean =>
  kind === 'birth_date' && status === 'pending' && docKey === null;

export function toRequest(row: Verification): VerificationRequest {
  const { id, kind, status, displayName, birthDate, licenceNumber, reason } = row;
  return {
    id,
    kind,
    status,
    displayName,
    birthDate,
    needsDocument: lacksDocument(row),
    licenceNumber,
    reason,
    createdAt: toInstant(row.createdAt),
  };
}
