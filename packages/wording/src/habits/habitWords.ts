import type {HabitEvidence} from '@gma/analysis';
import type {Position} from '@gma/contract';

/** A habit's figure, with its peers' in words. */
export interface EvidenceWords extends HabitEvidence {
  /** `49 is usual for an Archon Lion`. */
  usual: string;
  /** `an Archon Lion`. */
  peers: string;
  /** How often the peers have one: `about one game in ten`. */
  often: string;
}

/** The heroes, spells and items of one game, by name. Null where the game has none to name. */
export interface GameNames {
  /** `Axe (twice) and Lion`. */
  culprits: string | null;
  laneOpponents: string | null;
  laneDeaths: number;
  /** The enemy in the player's position, and their total. */
  counterpart: {name: string; value: number} | null;
  ownSpell: string | null;
  other: string | null;
  otherKills: number;
  /** `Lion's Hex`. */
  otherSpell: string | null;
  /** `Rubick's Telekinesis`, of the other laner. */
  partnerSpell: string | null;
  item: string | null;
  /** `Rage or Infest`. */
  uncast: string | null;
  /** `Black King Bar or Blade Fury`. */
  saves: string | null;
  /** How the player's hero stays safe. */
  safetyLine: string | null;
  /** How the player's hero fights. */
  fightLine: string | null;
  /** How to fight `other`. */
  stopLine: string | null;
  /** How the player's hero takes buildings. */
  pushLine: string | null;
  /** What the player's hero does with a lead. */
  leadLine: string | null;
  /** How not to be caught by `other`, naming that hero. */
  catchLine: string | null;
  /** How to lane against `other`, with that hero's name first. */
  laneLine: string | null;
}

type Sentence = string | null;

export interface HabitWords {
  /** The thing to do, not the fault. */
  title: string;
  /** What the habit's figure counts, in the plural. */
  unit: string;
  evidence(facts: EvidenceWords): string;
  /** Follows the evidence in a review: the heroes involved. */
  involved?(names: GameNames, facts: HabitEvidence): Sentence;
  /** One thing to do, in any game. It holds no target. */
  drill(position: Position): string;
  /** Follows the drill in a review: what it meant for this hero against those heroes. */
  inThisGame(names: GameNames): Sentence;
  steps: readonly string[];
}
