import type { Country } from '@cantera/domain/catalog/enums';
import { checkInput } from '@cantera/domain/input/check';
import { Email, OneOf, Optional, saying, Text, Whole } from '@cantera/domain/input/fields';
import { Matches } from 'class-validator';
import { resolve } from 'node:path';

class Environment {
  @Optional() @Whole({ min: 0, max: 65535 }) PORT?: number | null;
  @Optional() @Text({ max: 255 }) HOST?: string | null;
  @Optional() @Text({ max: 4096 }) DATA_DIR?: string | null;
  @Optional()
  @Matches(
    /^postgres(ql)?:\/\//,
    saying({ es: 'Debe empezar por postgres://.', en: 'Must start with postgres://.' }),
  )
  @Text({ max: 4096 })
  DATABASE_URL?: string | null;
  @Optional() @Text({ min: 16, max: 4096 }) JWT_SECRET?: string | null;
  @Optional() @OneOf(['local']) BILLING?: string | null;
  @Optional() @OneOf(['on', 'off']) RATE_LIMITS?: string | null;
  @Optional() @Whole({ min: 0, max: 10 }) TRUSTED_PROXIES?: number | null;
  @Optional() @Whole({ min: 13, max: 18 }) MIN_AGE_ES?: number | null;
  @Optional() @Whole({ min: 13, max: 18 }) MIN_AGE_MX?: number | null;
  @Optional() @Email() CONTACT_EMAIL?: string | null;
  @Optional()
  @Matches(
    /^https?:\/\/[^\s/?#@]+\/?$/,
    saying({
      es: 'Debe ser como https://example.com, sin ruta.',
      en: 'Must be like https://example.com, with no path.',
    }),
  )
  @Text({ max: 255 })
  PUBLIC_URL?: string | null;
}

/** A fault that the operator can mend, shown without a stack trace. */
export class OperatorError extends Error {}

const DEFAULT_MIN_AGE = 14;

export class Config {
  readonly port: number;
  /** Every interface when unset, so that a phone on the same network reaches the server. */
  readonly host: string | undefined;
  readonly dataDir: string;
  readonly databaseUrl: string | undefined;
  readonly jwtSecret: string | undefined;
  readonly localBilling: boolean;
  readonly rateLimits: boolean;
  readonly trustedProxies: number;
  readonly minPlayerAge: Record<Country, number>;
  readonly contactEmail: string | null;
  readonly publicOrigin: string | undefined;
  /** The demo and the tests keep SQLite in memory. */
  readonly inMemory: boolean = false;
  readonly bcryptRounds: number = 12;

  constructor(variables: NodeJS.ProcessEnv, overrides: Partial<Config> = {}) {
    const { input: env, faults } = checkInput(Environment, variables);
    const messages = Object.entries(faults).map(([name, fault]) => `Bad setting ${name}: ${fault.en}`);
    if (env.DATABASE_URL && !env.JWT_SECRET) messages.push('JWT_SECRET must be set when DATABASE_URL is.');
    if (messages.length > 0) throw new OperatorError(messages.join('\n'));

    this.port = env.PORT ?? 3000;
    this.host = env.HOST ?? undefined;
    this.dataDir = resolve(env.DATA_DIR ?? 'data');
    this.databaseUrl = env.DATABASE_URL ?? undefined;
    this.jwtSecret = env.JWT_SECRET ?? undefined;
    this.localBilling = env.BILLING === 'local';
    this.rateLimits = env.RATE_LIMITS !== 'off';
    this.trustedProxies = env.TRUSTED_PROXIES ?? 0;
    this.minPlayerAge = { ES: env.MIN_AGE_ES ?? DEFAULT_MIN_AGE, MX: env.MIN_AGE_MX ?? DEFAULT_MIN_AGE };
    this.contactEmail = env.CONTACT_EMAIL ?? null;
    this.publicOrigin = env.PUBLIC_URL?.replace(/\/$/, '');
    Object.assign(this, overrides);
  }
}
