import type { Sport } from '@cantera/domain/catalog/enums';
import type { Confirmation, EntryKind, SpellType, TrophyResult } from '@cantera/domain/history/enums';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfAccount, Profile } from '../../profiles/entities/profile.entity';

@Entity('history_entries')
@Index('history_owner', ['userId', 'position'])
@Index('history_club', ['clubId', 'confirmation', 'askedAt', 'id'], { where: '"clubId" IS NOT NULL' })
@Index('history_members', ['clubId', 'current', 'userId'], {
  where: `confirmation = 'confirmed' AND kind = 'club' AND "deletedAt" IS NULL`,
})
export class StoredEntry {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() userId!: string;
  @Column('text') kind!: EntryKind;
  /** As typed, even while a confirmed spell shows under `confirmedBy`. */
  @Column('text') name!: string;
  @Column('text') season!: string;
  @Column('text', { nullable: true }) endSeason!: string | null;
  @Column('boolean') current!: boolean;
  @Column('text', { nullable: true }) categoryCode!: string | null;
  @Column('boolean') federated!: boolean;
  @Column('text') sport!: Sport;
  @Column('text', { nullable: true }) note!: string | null;
  @Column('text', { nullable: true }) spellType!: SpellType | null;
  @Column('text', { nullable: true }) role!: string | null;
  @Column('uuid', { nullable: true }) @ForeignKey(() => Profile, { onDelete: 'SET NULL' }) clubId!:
    string | null;
  @Column('text', { nullable: true }) result!: TrophyResult | null;
  /** Stays while the spell is deleted, so that undoing the delete ties the trophy again. */
  @Column('uuid', { nullable: true }) spellId!: string | null;
  @Column('text') confirmation!: Confirmation;
  /** The confirming club's name, copied so that it outlives that account. */
  @Column('text', { nullable: true }) confirmedBy!: string | null;
  @Column('bigint', { nullable: true }) askedAt!: number | null;
  /** Orders entries that tie in the timeline. */
  @Column('integer') position!: number;
  @Column('integer') version!: number;
  /** The version in which the facts last changed. Confirming and deleting raise only `version`. */
  @Column('integer') factsVersion!: number;
  @Column('bigint') savedAt!: number;
  @Column('bigint', { nullable: true }) deletedAt!: number | null;
}
