/** From this win chance a team is called ahead, and its enemy behind. */
const AHEAD = 0.7;

export type Outlook = 'ahead' | 'even' | 'behind';

export function outlookAt(chance: number): Outlook {
  if (chance >= AHEAD) {
    return 'ahead';
  }
  return chance <= 1 - AHEAD ? 'behind' : 'even';
}
