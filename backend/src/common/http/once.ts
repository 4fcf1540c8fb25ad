import { createParamDecorator, Injectable, type PipeTransform } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { millisecondsInDay } from 'date-fns/constants';
import { createHash } from 'node:crypto';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import type { IdempotencyKey } from '../entities/idempotency-key.entity';
import { found, invalid, Problem } from '../problem';
import type { ViewerRequest } from './access';

const HEADER = 'Idempotency-Key';
const WELL_FORMED = /^[ -~]{1,255}$/;
const MALFORMED = {
  es: 'Debe tener entre 1 y 255 caracteres ASCII.',
  en: 'Must have 1 to 255 ASCII characters.',
};

/**
 * Runs `create`, unless the request's key has been used: then `reread` gives the thing made that first time.
 * With a key, `create` runs in the transaction that stores it, so it must do no file or network I/O.
 */
export type Once = <Reply>(
  create: () => Promise<Reply>,
  reread: (id: string) => Promise<Reply>,
  /** For a reply that has no `id`. */
  idOf?: (reply: Reply) => string,
) => Promise<Reply>;

export const withoutKey: Once = (create) => create();

const keyReused = (): Problem =>
  new Problem(409, 'idempotency_key_reused', {
    es: `Esta ${HEADER} ya se usó con otra petición.`,
    en: `This ${HEADER} was already used with another request.`,
  });

@Injectable()
class OncePipe implements PipeTransform<ViewerRequest, Once> {
  constructor(private readonly db: Database) {}

  transform(request: ViewerRequest): Once {
    const key = request.get(HEADER);
    if (key === undefined) return withoutKey;
    if (!WELL_FORMED.test(key)) throw invalid({ [HEADER]: MALFORMED });
    const { id: userId, now } = found(request.viewer);
    const isThisKey = sql`"userId" = ${userId} AND key = ${key}`;

    return (create, reread, idOf = (reply) => (reply as { id: string }).id) => {
      const digest = createHash('sha256')
        .update(JSON.stringify([request.path, request.body ?? {}]))
        .digest('base64url');
      return this.db.transaction(async () => {
        // A parallel repeat waits here until the first has committed or failed.
        const isFirst = await this.db.run(sql`
          INSERT INTO idempotency_keys ("userId", key, request, "endsAt")
          VALUES (${userId}, ${key}, ${digest}, ${now + millisecondsInDay})
          ON CONFLICT ("userId", key) DO UPDATE SET request = excluded.request, "endsAt" = excluded."endsAt"
          WHERE idempotency_keys."endsAt" <= ${now}`);
        if (isFirst) {
          const reply = await create();
          await this.db.send(
            sql`UPDATE idempotency_keys SET "createdId" = ${idOf(reply)} WHERE ${isThisKey}`,
          );
          return reply;
        }
        const first = found(
          await this.db.one<IdempotencyKey>(sql`SELECT * FROM idempotency_keys WHERE ${isThisKey}`),
        );
        if (first.request !== digest) throw keyReused();
        return reread(found(first.createdId));
      });
    };
  }
}

const describeHeader: ParameterDecorator = (target, method = '') =>
  void ApiHeader({ name: HEADER, required: false, description: 'A repeat within a day creates nothing.' })(
    target,
    method,
    found(Object.getOwnPropertyDescriptor(target, method)),
  );

const Request = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest(),
  [describeHeader],
);

/** For each POST that creates something: gives its handler a `Once`. */
export const Keyed = (): ParameterDecorator => Request(OncePipe);
