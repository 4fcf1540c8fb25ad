import { uniqueToken } from '../utils/unique-token';
import type { AccountClient } from './account-client';
import { replyOf } from './refusal';

/** A form whose text may be changed between a lost reply and the retry. */
export interface Draft<Made> {
  /** The form's `useId()`. */
  id: string;
  /** Brings what an earlier try turns out to have made into line with the form. */
  amend: (made: Made) => Promise<Made>;
}

/** Tries at making one thing, none of which has been answered. */
interface Attempt {
  key: string;
  url: string;
  draftId: string | undefined;
  bodies: Set<string>;
}

const unanswered = new WeakMap<AccountClient, Set<Attempt>>();

const isKeyReused = (error: unknown): boolean => replyOf(error)?.code === 'idempotency_key_reused';

/** Posts under an `Idempotency-Key`, which a retry keeps until the server has answered. */
export async function createOnce<Made>(
  client: AccountClient,
  url: string,
  data: object = {},
  draft?: Draft<Made>,
): Promise<Made> {
  const body = JSON.stringify(data);
  const attempts = unanswered.get(client) ?? new Set();
  const attempt = [...attempts].find(
    (tried) => tried.url === url && (tried.bodies.has(body) || (draft && tried.draftId === draft.id)),
  ) ?? { key: uniqueToken(), url, draftId: draft?.id, bodies: new Set() };
  const earlier = [...attempt.bodies].filter((tried) => tried !== body);
  attempt.bodies.add(body);
  unanswered.set(client, attempts.add(attempt));

  const headers = { 'Idempotency-Key': attempt.key, 'Content-Type': 'application/json' };
  const send = async (text: string): Promise<Made> =>
    (await client.http.post<Made>(url, text, { headers })).data;

  /** The server takes a used key only with the body that it first came with. */
  async function findMade([tried, ...others]: string[], refusal: unknown): Promise<Made> {
    if (!isKeyReused(refusal) || tried === undefined) throw refusal;
    return send(tried).catch((error: unknown) => findMade(others, error));
  }

  try {
    const made = await send(body).catch(async (error: unknown) => {
      const first = await findMade(earlier, error);
      return draft ? draft.amend(first) : first;
    });
    attempts.delete(attempt);
    return made;
  } catch (error) {
    // A refusal says nothing of an earlier try, unless it is that the thing made is gone.
    if (replyOf(error)?.statusCode === 404) attempts.delete(attempt);
    throw error;
  }
}
