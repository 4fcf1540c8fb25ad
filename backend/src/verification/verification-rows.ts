import type { Identity, VerificationRequest } from '@cantera/domain/verification/replies';
import { toInstant } from '../common/clock';
import { newId } from '../common/ids';
import type { Verification } from './entities/verification.entity';

export function pendingRow(
  userId: string,
  { displayName, birthDate }: Identity,
  now: number,
  evidence?: { docKey: string; licenceNumber: string },
): Verification {
  return {
    id: newId(),
    userId,
    kind: evidence ? 'badge' : 'change',
    status: 'pending',
    displayName,
    birthDate,
    docKey: evidence?.docKey ?? null,
    licenceNumber: evidence?.licenceNumber ?? null,
    reason: null,
    createdAt: now,
    decidedAt: null,
    decidedBy: null,
  };
}

export function toRequest(row: Verification): VerificationRequest {
  const { id, kind, status, displayName, birthDate, licenceNumber, reason } = row;
  return {
    id,
    kind,
    status,
    displayName,
    birthDate,
    licenceNumber,
    reason,
    createdAt: toInstant(row.createdAt),
  };
}
