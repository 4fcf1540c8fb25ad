import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** One per pair of accounts, the lower id first. It has no foreign keys, because it outlives either member. */
@Entity('conversations')
@Index('conversations_pair', ['firstId', 'secondId'], { unique: true })
@Index('conversations_first', ['firstId', 'lastMessageAt', 'id'])
@Index('conversations_second', ['secondId', 'lastMessageAt', 'id'])
@Index('conversations_first_unread', ['firstId'], { where: '"firstUnread" > 0' })
@Index('conversations_second_unread', ['secondId'], { where: '"secondUnread" > 0' })
export class Conversation {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') firstId!: string;
  @Column('uuid') secondId!: string;
  /** The offer of the latest application between the two. */
  @Column('uuid', { nullable: true }) offerId!: string | null;
  @Column('bigint') lastMessageAt!: number;
  /** The sequence of the latest message, or 0. */
  @Column('integer') lastSequence!: number;
  /** The messages that each member has yet to read. */
  @Column('integer') firstUnread!: number;
  @Column('integer') secondUnread!: number;
}
