import { Module, type DynamicModule } from '@nestjs/common';
import { Config } from '../config/config';
import { loadSigningKey, SIGNING_KEY } from '../config/signing-key';
import { Clock } from './clock';
import { Database } from './database/database';
import { openDatabase } from './database/open-database';

/** The only global module: settings, the clock and the database. */
@Module({})
export class PlatformModule {
  static with(config: Config, clock: Clock): DynamicModule {
    const providers = [
      { provide: Config, useValue: config },
      { provide: Clock, useValue: clock },
      { provide: Database, useFactory: () => openDatabase(config) },
      // Waits for the database, whose opening makes the data folder.
      { provide: SIGNING_KEY, useFactory: () => loadSigningKey(config), inject: [Database] },
    ];
    return { module: PlatformModule, global: true, providers, exports: providers };
  }
}
