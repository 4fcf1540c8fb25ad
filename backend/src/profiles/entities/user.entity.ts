import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** The private half of an account. Everything that others can see is in its profile. */
@Entity('users')
@Index('users_email', ['email'], { unique: true })
@Index('users_deleted', ['deletedAt'], { where: '"deletedAt" IS NOT NULL' })
export class User {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text') passwordHash!: string;
  @Column('bigint') createdAt!: number;
  @Column('bigint', { nullable: true }) suspendedAt!: number | null;
  /** Shown at sign-in. */
  @Column('text', { nullable: true }) suspensionReason?: string | null;
  @Column('bigint', { nullable: true }) deletedAt!: number | null;
}
