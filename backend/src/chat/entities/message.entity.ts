import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';
import { Conversation } from './conversation.entity';

@Entity('messages')
@Index('messages_thread', ['conversationId', 'sequence'], { unique: true })
@Index('messages_sender', ['senderId', 'conversationId', 'clientId'], { unique: true })
@Index('messages_unread', ['conversationId', 'senderId', 'sequence'], { where: '"readAt" IS NULL' })
export class Message {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => Conversation, { onDelete: 'CASCADE' }) conversationId!: string;
  @Column('uuid') @OfAccount() senderId!: string;
  /** From 1 in each conversation. */
  @Column('integer') sequence!: number;
  /** The message's own id, if the sender gave none. */
  @Column('text') clientId!: string;
  @Column('bigint') createdAt!: number;
  @Column('bigint', { nullable: true }) editedAt!: number | null;
  @Column('bigint', { nullable: true }) readAt!: number | null;
  @Column('text') body!: string;
}
