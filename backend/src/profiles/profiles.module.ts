import { Module } from '@nestjs/common';
import { Activity } from './activity';
import { Cards } from './cards';
import { ProfileEvents } from './profile-events';

const services = [Activity, Cards, ProfileEvents];

@Module({ providers: services, exports: services })
export class ProfilesModule {}
