import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module';
import { Clock } from '../common/clock';
import { Config } from '../config/config';

/** Runs an operator's command on the server's own services, without listening. */
export async function withServices(
  work: (services: INestApplicationContext) => Promise<void>,
): Promise<void> {
  const module = AppModule.with(new Config(process.env), new Clock());
  const services = await NestFactory.createApplicationContext(module, { logger: false, abortOnError: false });
  try {
    await work(services);
  } finally {
    await services.close();
  }
}
