import type { Profile } from './entities/profile.entity';

export type ProfileBasics = Pick<Profile, 'userId' | 'username' | 'accountType' | 'country' | 'sport'>;

export function blankProfile({ userId, username, accountType, country, sport }: ProfileBasics): Profile {
  return {
    userId,
    username,
    accountType,
    country,
    sport,
    displayName: username,
    hidden: accountType === 'moderator',
    verified: false,
    available: false,
    plan: 'free',
    planRenewsAt: null,
    planRenews: null,
    mutedNotifications: [],
    region: null,
    lat: null,
    lng: null,
    birthDate: null,
    positionCode: null,
    secondPositionCode: null,
    relocates: false,
    activeWeek: 0,
    listedAt: null,
    proRole: null,
    specialty: null,
    categoryCode: null,
    level: null,
    branch: null,
    photoKey: null,
    heightCm: null,
    dominantSide: null,
    career: null,
    bio: null,
  };
}
