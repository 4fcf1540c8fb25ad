import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfferRecord } from '../../offers/entities/offer.entity';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('invitations')
@Index('invitations_person', ['userId'])
export class Invitation {
  @PrimaryColumn('uuid') @ForeignKey(() => OfferRecord, { onDelete: 'CASCADE' }) offerId!: string;
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
}
