import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('share_links')
@Index('share_links_token', ['token'], { unique: true })
export class ShareLinkRecord {
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  @Column('text') token!: string;
}
