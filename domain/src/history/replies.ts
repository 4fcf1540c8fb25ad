import type { Sport } from '../catalog/enums';

export interface HistoryEntry {
  id: string;
  kind: 'club' | 'trophy';
  name: string;
  season: string;
  endSeason: string | null;
  current: boolean;
  categoryCode: string | null;
  federated: boolean;
  sport: Sport;
  note: string | null;
  spellType: 'team' | 'loan' | 'selection' | null;
  role: string | null;
  clubId: string | null;
  result: 'champion' | 'runner_up' | 'third' | 'promotion' | 'individual' | null;
  spellId: string | null;
  confirmation: 'none' | 'pending' | 'confirmed' | 'declined';
  version: number;
}

export interface CareerSummary {
  currentClub: string | null;
  clubs: number;
  trophies: number;
  /** The year in which the career starts. */
  since: number | null;
  federated: boolean;
  confirmed: boolean;
}

export interface StatEntry {
  id: string;
  sport: Sport;
  season: string;
  metricCode: string;
  value: number;
}
