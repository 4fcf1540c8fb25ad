import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import type { KeyObject } from 'node:crypto';
import { CommonModule } from '../common/common.module';
import { SIGNING_KEY } from '../config/signing-key';
import { ProfilesModule } from '../profiles/profiles.module';
import { AccessTokens } from './access-tokens';
import { AccountsService } from './accounts.service';
import { AuthController } from './auth.controller';
import { Passwords } from './passwords';
import { SessionsService } from './sessions.service';

const services = [AccessTokens, AccountsService, Passwords, SessionsService];

@Module({
  imports: [
    CommonModule,
    ProfilesModule,
    JwtModule.registerAsync({ inject: [SIGNING_KEY], useFactory: (secret: KeyObject) => ({ secret }) }),
  ],
  controllers: [AuthController],
  providers: services,
  exports: services,
})
export class AuthModule {}
