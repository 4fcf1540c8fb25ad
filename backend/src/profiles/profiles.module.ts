import { Module } from '@nestjs/common';
import { Cards } from './cards';
import { ProfileEvents } from './profile-events';

const services = [Cards, ProfileEvents];

@Module({ providers: services, exports: services })
export class ProfilesModule {}
