import { Module } from '@nestjs/common';
import { OpenQuota } from './open-quota';

@Module({ providers: [OpenQuota], exports: [OpenQuota] })
export class PlansModule {}
