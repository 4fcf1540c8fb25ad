import type { ErrorReply } from '@cantera/domain/common/replies';
import { isAxiosError, isCancel } from 'axios';

/** The server's own answer to a failed request, if that is what the error holds. */
export function replyOf(error: unknown): ErrorReply | undefined {
  const reply = isAxiosError<Partial<ErrorReply> | undefined>(error) ? error.response?.data : undefined;
  return reply?.code && reply.message ? (reply as ErrorReply) : undefined;
}

/** A 4xx: asking again would get the same answer. */
export const isRefusal = (error: unknown): boolean => (replyOf(error)?.statusCode ?? 500) < 500;

export const isNetworkFailure = (error: unknown): boolean =>
  isAxiosError(error) && !error.response && !isCancel(error);
