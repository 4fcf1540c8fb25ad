import type { Actor } from '../../test-server';
import type { Scene } from '../scene';

export const OUTSIDERS = ['visitor', 'stranger', 'otherClub', 'moderator'] as const;
type Outsider = (typeof OUTSIDERS)[number];

export const ANYONE: Outsider[] = [...OUTSIDERS];
export const ACCOUNTS: Outsider[] = ['stranger', 'otherClub', 'moderator'];
export const MEMBERS: Outsider[] = ['stranger', 'otherClub'];
export const STAFF: Outsider[] = ['moderator'];
export const NO_ONE: Outsider[] = [];

/**
 * What a block between the scene's player and club does to the route:
 * `hides` answers 404, `omits` leaves the other out of the reply, and `unrelated` never shows the other.
 * `refuses` answers 400, as for a field that names no account. `keeps` is for old chats, staff, and the means of blocking and reporting.
 */
type BlockEffect = 'hides' | 'refuses' | 'omits' | 'unrelated' | 'keeps';

export interface Call {
  /** The value of the route's one path parameter. */
  id?: string;
  input?: object;
}

export type Entry = [
  by: 'player' | 'club' | 'stranger' | 'moderator',
  outsidersLetIn: Outsider[],
  block: BlockEffect,
  call?: (scene: Scene, caller: Actor) => Call | Promise<Call>,
];

type Thing = { [Name in keyof Scene]: Scene[Name] extends { id: string } ? Name : never }[keyof Scene];

export const given = (input: object) => () => ({ input });
export const on = (thing: Thing, input?: object) => (scene: Scene) => ({ id: scene[thing].id, input });
