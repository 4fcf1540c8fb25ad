import type { Sport } from '@cantera/domain/catalog/enums';
import { readEntry } from '@cantera/domain/history/entry-rules';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import { newId } from '../common/ids';
import { refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';
import { HistoryStore } from './history-store';
import { OwnHistoryService } from './own-history.service';
import { refuseIfFull } from './refusals';
import { newEntryRow, nextPosition } from './stored-rows';

/** What a club vouches for by signing someone. */
export interface Signing {
  season: string;
  sport: Sport;
  categoryCode: string | null;
  role: string | null;
}

/** The spells that come from signings. */
@Injectable()
export class SignedSpells {
  constructor(
    private readonly store: HistoryStore,
    private readonly ownHistory: OwnHistoryService,
    private readonly notifier: Notifier,
  ) {}

  /** A current spell, confirmed if the club is verified, and otherwise waiting in its queue. */
  add(
    owner: Viewer,
    club: Pick<Card, 'id' | 'displayName' | 'verified'>,
    signing: Signing,
  ): Promise<HistoryEntry> {
    const { facts, faults } = readEntry(
      { ...signing, kind: 'club', name: club.displayName, clubId: club.id, current: true },
      owner,
    );
    refuseFaults(faults);
    return this.store.write(owner.id, async (rows) => {
      refuseIfFull(rows, 1);
      const id = newId();
      await this.store.insert(
        [
          {
            ...newEntryRow(facts, { id, userId: owner.id, position: nextPosition(rows), savedAt: owner.now }),
            askedAt: owner.now,
            ...(club.verified
              ? { confirmation: 'confirmed', confirmedBy: club.displayName }
              : { confirmation: 'pending' }),
          },
        ],
        rows,
      );
      if (!club.verified) {
        const detail = { confirmation: 'pending' } as const;
        await this.notifier.send(owner, club.id, { type: 'confirmation', targetId: id, detail });
      }
      return this.store.entry(owner.id, id);
    });
  }

  /** The spell that was added before, brought back if it is deleted, with the confirmation that it has now. */
  again(owner: Viewer, id: string): Promise<HistoryEntry> {
    return this.ownHistory.restore(owner, id, {});
  }

  /** Also from a deleted spell, which could be restored. */
  takeConfirmationBack(clubId: string, ownerId: string, id: string): Promise<void> {
    return this.store.write(ownerId, async (rows) => {
      const row = rows.find((each) => each.id === id && each.clubId === clubId);
      if (row?.confirmation === 'confirmed' || row?.confirmation === 'pending')
        await this.store.update(row, { confirmation: 'none', confirmedBy: null, askedAt: null });
    });
  }
}
