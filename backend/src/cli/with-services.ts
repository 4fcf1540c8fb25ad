import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module';
import { Clock } from '../common/clock';
import { Config } from '../config/config';

/** Runs an operator's command on the server's own services, without listening. */
export async function withServices<Result>(
  work: (services: INestApplicationContext) => Promise<Result>,
  config = new Config(process.env),
): Promise<Result> {
  const module = AppModule.with(config, new Clock());
  const services = await NestFactory.createApplicationContext(module, { logger: false, abortOnError: false });
  try {
    return await work(services);
  } finally {
    await services.close();
  }
}
