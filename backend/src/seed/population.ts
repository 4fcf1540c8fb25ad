import { OPEN_OFFER_CAPS } from '@cantera/domain/plans/limits';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { ApplicationRecord, UNTOUCHED } from '../applications/entities/application.entity';
import { User } from '../profiles/entities/user.entity';
import { Conversation } from '../chat/entities/conversation.entity';
import { Message } from '../chat/entities/message.entity';
import { Follow } from '../follows/entities/follow.entity';
import { StoredEntry } from '../history/entities/stored-entry.entity';
import { careerOf } from '../history/stored-rows';
import { Notification } from '../notifications/entities/notification.entity';
import { OfferRecord } from '../offers/entities/offer.entity';
import { Comment } from '../posts/entities/comment.entity';
import { Like } from '../posts/entities/like.entity';
import { Post } from '../posts/entities/post.entity';
import { weekOf } from '../profiles/activity';
import { Profile } from '../profiles/entities/profile.entity';
import { Stat } from '../stats/entities/stat.entity';
import { Batch } from './batch';
import { Dice } from './dice';
import { inventCareer, inventStats } from './invented-career';
import { inventOffer } from './invented-offer';
import { inventProfile, type Casting } from './invented-profile';
import { CHAT_LINES, COMMENTS, POSTS } from './vocabulary';

const YEAR_MS = 365 * millisecondsInDay;
const OFFERS_PER_ACCOUNT = 1 / 5;
const POSTS_PER_ACCOUNT = 2;
const MOST_OFFERS_A_CLUB = 8;

const neighbourhoodOf = ({ region, sport, branch }: Profile): string => `${region} ${sport} ${branch}`;

/** Invented accounts and what they do, made one at a time so that a million need little memory. */
export class Population {
  readonly batch = new Batch();
  private readonly dice = new Dice(1);
  private readonly accountIds: string[] = [];
  private readonly latestClubs = new Map<string, { club: Profile; offer?: OfferRecord }>();
  private offerCount = 0;

  constructor(
    private readonly passwordHash: string,
    private readonly now: number,
  ) {}

  /** An account with its usual share of offers, posts, follows and chats. */
  addResident(casting: Casting = {}): Profile {
    const { dice } = this;
    const profile = this.addAccount(casting);
    const others = (count: number): string[] =>
      [...new Set(Array.from({ length: count }, () => dice.pickSkewed(this.accountIds)))].filter(
        (id) => id !== profile.userId,
      );

    for (const followeeId of others(dice.between(0, 4))) this.addFollow(profile.userId, followeeId);
    for (let post = 0; post < POSTS_PER_ACCOUNT; post++)
      this.addPost(profile.userId, dice.chance(0.15) ? others(3) : []);
    if (profile.accountType === 'club') {
      const owed = Math.round(this.accountIds.length * OFFERS_PER_ACCOUNT) - this.offerCount;
      const offers = Math.min(owed, MOST_OFFERS_A_CLUB);
      if (offers > (OPEN_OFFER_CAPS.free ?? 0))
        Object.assign(profile, { plan: 'gold', planRenewsAt: this.now + YEAR_MS });
      for (let offer = 0; offer < offers; offer++) this.addOffer(profile);
    } else {
      const offer = this.latestClubs.get(neighbourhoodOf(profile))?.offer;
      if (offer && dice.chance(0.15))
        this.addApplication(profile.userId, offer, dice.between(0, CHAT_LINES.length));
    }
    return profile;
  }

  addAccount(casting: Casting, fixed: Partial<Profile> = {}, spells = this.dice.between(0, 3)): Profile {
    const { dice, batch, now } = this;
    const createdAt = now - YEAR_MS + this.accountIds.length * 20_000;
    const id = dice.idAt(createdAt);
    const activity = {
      listedAt: Math.min(createdAt, now),
      activeWeek: weekOf(now - dice.next() ** 3 * (now - createdAt)),
    };
    const profile = Object.assign(
      inventProfile(dice, id, this.accountIds.length, now, casting),
      activity,
      fixed,
    );
    if (profile.available) profile.listedAt = Math.max(activity.listedAt, this.daysAgo(365));
    this.accountIds.push(id);

    const club = dice.chance(0.3) ? this.latestClubs.get(neighbourhoodOf(profile))?.club : undefined;
    const entries = profile.accountType === 'club' ? [] : inventCareer(dice, profile, spells, club, now);
    profile.career = careerOf(entries);

    batch.add(User, {
      id,
      email: `${profile.username}@example.com`,
      passwordHash: this.passwordHash,
      createdAt,
      suspendedAt: null,
      deletedAt: null,
    });
    batch.add(Profile, profile);
    batch.add(StoredEntry, ...entries);
    if (entries[0] && profile.accountType === 'player' && spells > 2)
      batch.add(Stat, ...inventStats(dice, profile, entries[0].season, now));
    if (profile.accountType === 'club') this.latestClubs.set(neighbourhoodOf(profile), { club: profile });
    return profile;
  }

  addOffer(club: Profile, wanted?: Partial<OfferRecord>): OfferRecord {
    const offer = inventOffer(this.dice, club, this.now, wanted);
    this.batch.add(OfferRecord, offer);
    this.latestClubs.set(neighbourhoodOf(club), { club, offer });
    this.offerCount++;
    return offer;
  }

  addFollow(followerId: string, followeeId: string): void {
    this.batch.add(Follow, { followerId, followeeId, createdAt: this.daysAgo(90) });
  }

  /** With its chat, of `lines` messages, and the club's notification. */
  addApplication(
    applicantId: string,
    { id: offerId, clubId, createdAt: offeredAt }: OfferRecord,
    lines: number,
  ): void {
    const { dice, batch } = this;
    const createdAt = Math.floor(offeredAt + (this.now - offeredAt) * dice.next() * 0.9);
    const [id, conversationId, noticeId] = [dice.idAt(createdAt), dice.idAt(createdAt), dice.idAt(createdAt)];
    const [firstId, secondId] = applicantId < clubId ? [applicantId, clubId] : [clubId, applicantId];
    const lastMessageAt = createdAt + lines * millisecondsInMinute;
    const answered = lines > 0;

    batch.add(Conversation, {
      id: conversationId,
      firstId,
      secondId,
      offerId,
      lastMessageAt,
      lastSequence: lines,
      firstUnread: 0,
      secondUnread: 0,
    });
    batch.add(ApplicationRecord, {
      ...UNTOUCHED,
      id,
      offerId,
      applicantId,
      conversationId,
      status: answered ? 'shortlisted' : 'submitted',
      createdAt,
      seenAt: answered ? createdAt : null,
      note: null,
    });
    batch.add(Notification, {
      id: noticeId,
      userId: clubId,
      actorId: applicantId,
      type: 'application',
      targetId: id,
      detail: { offerId },
      read: answered,
      createdAt,
    });
    CHAT_LINES.slice(0, lines).forEach((body, index) => {
      const sentAt = createdAt + (index + 1) * millisecondsInMinute;
      const messageId = dice.idAt(sentAt);
      const senderId = index % 2 ? applicantId : clubId;
      batch.add(Message, {
        id: messageId,
        conversationId,
        senderId,
        sequence: index + 1,
        clientId: messageId,
        createdAt: sentAt,
        editedAt: null,
        readAt: sentAt,
        body,
      });
    });
  }

  private addPost(authorId: string, fans: string[]): void {
    const { dice, batch } = this;
    const createdAt = this.daysAgo(60);
    const postId = dice.idAt(createdAt);
    batch.add(Post, {
      id: postId,
      authorId,
      text: dice.pick(POSTS),
      mentions: [],
      videoKey: null,
      createdAt,
      editedAt: null,
    });
    batch.add(Like, ...fans.map((userId) => ({ postId, userId })));
    if (fans[0])
      batch.add(Comment, {
        id: dice.idAt(createdAt),
        postId,
        authorId: fans[0],
        text: dice.pick(COMMENTS),
        mentions: [],
        shelved: 0,
        createdAt,
      });
  }

  private daysAgo(atMost: number): number {
    return Math.floor(this.now - this.dice.next() * atMost * millisecondsInDay);
  }
}
