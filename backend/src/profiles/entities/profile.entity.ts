import type {
  AccountType,
  Branch,
  Country,
  DominantSide,
  Level,
  ProRole,
  Sport,
} from '@cantera/domain/catalog/enums';
import type { StoredCareer } from '@cantera/domain/history/career';
import type { NotificationType } from '@cantera/domain/notifications/types';
import type { Plan } from '@cantera/domain/plans/limits';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from './user.entity';

@Entity('profiles')
@Index('profiles_username', ['username'], { unique: true })
@Index('profiles_hidden', ['userId'], { where: 'hidden = TRUE' })
@Index('profiles_players', ['userId', 'birthDate', 'accountType'], { where: `"accountType" = 'player'` })
@Index('profiles_verified_clubs', ['sport', 'displayName', 'userId'], {
  where: `"accountType" = 'club' AND verified = TRUE`,
})
export class Profile {
  @PrimaryColumn('uuid') @ForeignKey(() => User, { onDelete: 'CASCADE' }) userId!: string;
  @Column('text') username!: string;
  @Column('text') accountType!: AccountType;
  /** Shown to no one: a deleted or suspended account, or a moderator's. */
  @Column('boolean') hidden!: boolean;
  @Column('boolean') verified!: boolean;
  @Column('text') country!: Country;
  @Column('text', { nullable: true }) region!: string | null;
  /** Rounded to the privacy grid. */
  @Column('double precision', { nullable: true }) lat!: number | null;
  @Column('double precision', { nullable: true }) lng!: number | null;
  @Column('text') sport!: Sport;
  @Column('text', { nullable: true }) birthDate!: string | null;
  @Column('text', { nullable: true }) positionCode!: string | null;
  @Column('text', { nullable: true }) secondPositionCode!: string | null;
  @Column('text', { nullable: true }) proRole!: ProRole | null;
  @Column('text', { nullable: true }) specialty!: string | null;
  @Column('text', { nullable: true }) categoryCode!: string | null;
  @Column('text', { nullable: true }) level!: Level | null;
  @Column('text', { nullable: true }) branch!: Branch | null;
  @Column('boolean') available!: boolean;
  @Column('boolean', { default: false }) relocates!: boolean;
  /** See `weekOf`. */
  @Column('integer', { default: 0 }) activeWeek!: number;
  /** When the account first appeared in search, or last became available. */
  @Column('bigint', { nullable: true }) listedAt!: number | null;
  @Column('text') plan!: Plan;
  @Column('bigint', { nullable: true }) planRenewsAt!: number | null;
  @Column('boolean', { nullable: true }) planRenews!: boolean | null;
  @Column('text') displayName!: string;
  @Column('uuid', { nullable: true }) photoKey!: string | null;
  @Column('integer', { nullable: true }) heightCm!: number | null;
  @Column('text', { nullable: true }) dominantSide!: DominantSide | null;
  @Column('simple-json') mutedNotifications!: NotificationType[];
  /** Kept in step with the history, so that a card needs no other table. */
  @Column('simple-json', { nullable: true }) career!: StoredCareer | null;
  @Column('text', { nullable: true }) bio!: string | null;
}

/** A column that names an account. The row is erased with that account. */
export const OfAccount = (): PropertyDecorator => ForeignKey(() => Profile, { onDelete: 'CASCADE' });
