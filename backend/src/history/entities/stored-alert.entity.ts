import type { AlertChange } from '@cantera/domain/history/replies';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfAccount, Profile } from '../../profiles/entities/profile.entity';

@Entity('history_alerts')
@Index('history_alerts_user', ['userId'])
@Index('history_alerts_one_open', ['userId'], { unique: true, where: '"closedAt" IS NULL' })
@Index('history_alerts_queue', ['id', 'userId'], { where: '"closedAt" IS NULL' })
@Index('history_alerts_closer', ['closedBy'])
export class StoredAlert {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() userId!: string;
  @Column('integer') version!: number;
  @Column('bigint') openedAt!: number;
  @Column('bigint', { nullable: true }) closedAt!: number | null;
  @Column('uuid', { nullable: true }) @ForeignKey(() => Profile, { onDelete: 'SET NULL' }) closedBy!:
    string | null;
  @Column('simple-json') changes!: AlertChange[];
}
