import {Hook} from '../../core/hooks';
import type {UserRow} from '../auth/tables';

/** A weekly report was stored. The user is locked. */
export const reportBuilt = new Hook<{
  user: UserRow;
  reportId: string;
  /** The Monday that began the reported week: `2026-03-02`. */
  weekStart: string;
  games: number;
  wins: number;
  scoreChange: number | null;
  /** The title of the coming week's focus. */
  nextFocus: string | null;
  /** True for any but the latest of several weeks built at once. */
  isCatchUp: boolean;
}>();
