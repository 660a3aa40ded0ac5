/** A habit's drills as a weekly focus. */
export interface Ladder {
  /** Which lines about the enemies behind it, and about the player's own hero, bear on it. */
  against?: 'lane' | 'safety' | 'fight';
  playing?: 'safety' | 'fight' | 'lead';
  /** The easiest first. A met week climbs one. */
  steps: [string, string, string];
  /** For the week after one that was not met. */
  otherWays: [string, string];
  /** Where a support must do something else than a core. */
  asSupport?: Pick<Ladder, 'steps' | 'otherWays'>;
}
