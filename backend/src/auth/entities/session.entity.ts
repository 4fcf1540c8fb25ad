import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../../profiles/entities/user.entity';

@Entity('sessions')
@Index('sessions_user', ['userId'])
export class Session {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => User, { onDelete: 'CASCADE' }) userId!: string;
  @Column('text') tokenHash!: string;
  @Column('text', { nullable: true }) previousTokenHash!: string | null;
  @Column('bigint') expiresAt!: number;
}
