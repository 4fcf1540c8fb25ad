import { storedSpecialty } from '@cantera/domain/catalog/sports';
import { pointOf, roughPoint } from '@cantera/domain/geography/distance';
import type { NotificationType } from '@cantera/domain/notifications/types';
import { profileChangeFaults } from '@cantera/domain/profiles/change-rules';
import type { ProfileChanges } from '@cantera/domain/profiles/inputs';
import type { OwnProfile } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { toEntity, updateRow } from '../common/database/entity-rows';
import type { RawRow } from '../common/database/rows';
import { found, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Config } from '../config/config';
import { keyOfMediaUrl } from '../common/media-urls';
import { MediaClaims } from '../media/media-claims';
import { OpenQuota } from '../plans/open-quota';
import { currentPlanOf } from '../profiles/current-plan';
import { ProfileEvents } from '../profiles/profile-events';
import { IdentityChanges } from '../verification/identity-changes';
import { toDetails } from '../profiles/card-rows';
import { Profile } from '../profiles/entities/profile.entity';

type OwnRow = RawRow<Profile> & { email: string };

@Injectable()
export class OwnProfileService {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
    private readonly quota: OpenQuota,
    private readonly media: MediaClaims,
    private readonly profileEvents: ProfileEvents,
    private readonly identityChanges: IdentityChanges,
  ) {}

  async read(viewer: Viewer): Promise<OwnProfile> {
    const [row, usage] = await Promise.all([this.rowOf(viewer), this.quota.usageOf(viewer)]);
    return {
      ...toDetails(row, viewer.today),
      email: row.email,
      birthDate: row.birthDate,
      lat: row.lat,
      lng: row.lng,
      onboarded: row.region !== null || row.accountType === 'moderator',
      ...currentPlanOf(row, viewer.now),
      usage,
      mutedNotifications: JSON.parse(row.mutedNotifications) as NotificationType[],
      pendingIdentity: await this.identityChanges.pendingOf(row, viewer.today),
    };
  }

  async change(viewer: Viewer, changes: ProfileChanges): Promise<OwnProfile> {
    await this.db.transaction(async () => {
      await this.db.lockAccounts(viewer.id);
      const profile = toEntity(this.db, Profile, await this.rowOf(viewer));
      refuseFaults(profileChangeFaults(profile, changes, viewer.today, this.config.minPlayerAge));
      const { photoUrl, ...fields } = changes;
      const photoKey = photoUrl === undefined ? profile.photoKey : await this.swapPhoto(profile, photoUrl);
      const identity = await this.identityChanges.ask(profile, fields, viewer);
      await updateRow(this.db, Profile, profile, {
        ...storedFields(profile, fields),
        ...identity,
        ...(isNewlyListed(profile, fields) && { listedAt: viewer.now }),
        photoKey,
      });
      await this.profileEvents.announce(viewer.id);
    });
    return this.read(viewer);
  }

  private async rowOf({ id }: Viewer): Promise<OwnRow> {
    return found(
      await this.db.one<OwnRow>(
        sql`SELECT p.*, u.email FROM profiles p JOIN users u ON u.id = p."userId" WHERE p."userId" = ${id}`,
      ),
    );
  }

  private async swapPhoto({ userId, photoKey }: Profile, photoUrl: string | null): Promise<string | null> {
    const newKey = photoUrl && keyOfMediaUrl(photoUrl);
    if (newKey === photoKey) return photoKey;
    if (newKey !== null) await this.media.claim(userId, 'photo', newKey, 'photoUrl');
    if (photoKey) await this.media.discard(photoKey);
    return newKey;
  }
}

/** The account finishes onboarding, gives the birth date without which no search shows it, or becomes available. */
const isNewlyListed = (profile: Profile, changes: ProfileChanges): boolean =>
  Boolean(
    (changes.region && !profile.region) ||
    (changes.birthDate && !profile.birthDate && profile.accountType === 'player') ||
    (changes.available && !profile.available),
  );

function storedFields(profile: Profile, fields: Omit<ProfileChanges, 'photoUrl'>): Partial<Profile> {
  const { sport = profile.sport, country = profile.country, specialty, mutedNotifications } = fields;
  const point = pointOf(fields);
  return {
    ...(sport !== profile.sport && { positionCode: null, secondPositionCode: null, categoryCode: null }),
    ...(country !== profile.country && { categoryCode: null, lat: null, lng: null }),
    ...fields,
    ...(point && roughPoint(point)),
    ...(specialty && { specialty: storedSpecialty(specialty) }),
    ...(mutedNotifications && { mutedNotifications: [...new Set(mutedNotifications)] }),
  };
}
