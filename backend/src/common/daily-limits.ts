import type { Wording } from '@cantera/domain/common/wording';
import { Injectable } from '@nestjs/common';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { Config } from '../config/config';
import { Problem } from './problem';
import { Tallies } from './tallies';

export const DAILY_LIMITS = {
  posts: { most: 50, es: 'publicaciones', en: 'posts' },
  comments: { most: 300, es: 'comentarios', en: 'comments' },
  follows: { most: 500, es: 'cuentas seguidas', en: 'follows' },
  chats: { most: 100, es: 'chats nuevos', en: 'new chats' },
  invitations: { most: 100, es: 'invitaciones', en: 'invitations' },
  confirmations: { most: 100, es: 'peticiones de confirmación', en: 'confirmation requests' },
  offers: { most: 50, es: 'ofertas publicadas', en: 'published offers' },
} satisfies Record<string, Wording & { most: number }>;

/** Bounds what one account can send to others in a day, across servers. The day starts at the first action. */
@Injectable()
export class DailyLimits {
  constructor(
    private readonly config: Config,
    private readonly tallies: Tallies,
  ) {}

  /** Call it in the action's transaction, so that one that fails costs nothing. */
  async spend(accountId: string, action: keyof typeof DAILY_LIMITS): Promise<void> {
    if (!this.config.rateLimits) return;
    const { most, es, en } = DAILY_LIMITS[action];
    const { hits, msLeft } = await this.tallies.hit(`daily ${action} ${accountId}`, millisecondsInDay);
    if (hits <= most) return;
    const hours = Math.ceil(msLeft / millisecondsInHour);
    throw new Problem(429, 'daily_limit', {
      es: `Has llegado al límite de ${most} ${es} al día. Podrás seguir dentro de ${hours} h.`,
      en: `You have reached the limit of ${most} ${en} a day. You can go on in ${hours} h.`,
    });
  }
}
