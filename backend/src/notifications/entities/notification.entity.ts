import type { NotificationSubject, NotificationType } from '@cantera/domain/notifications/types';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('notifications')
@Index('notifications_user', ['userId', 'id'])
@Index('notifications_actor', ['actorId', 'userId', 'createdAt'])
@Index('notifications_unread', ['userId', 'id'], { where: 'read = FALSE' })
@Index('notifications_conversation', ['userId', 'targetId'], { unique: true, where: "type = 'message'" })
export class Notification {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() userId!: string;
  @Column('uuid') @OfAccount() actorId!: string;
  @Column('text') type!: NotificationType;
  @Column('uuid') targetId!: string;
  @Column('simple-json', { nullable: true }) detail!: NonNullable<NotificationSubject['detail']> | null;
  @Column('boolean') read!: boolean;
  @Column('bigint') createdAt!: number;
}
