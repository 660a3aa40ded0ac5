/**
 * Coaching lines for each hero. They are model-labelled, like the knowledge in the analysis. A line keeps the
 * keys of what it names, so a caller can tell whether it bears on a game without reading its words.
 */

export interface ItemMention {
  item: string;
  /**
   * `held`: the line is true only if the hero has it. `answers`: the reader's, which works against the line's
   * first spell. `fails`: that spell goes through it.
   */
  claim: 'held' | 'answers' | 'fails';
}

/**
 * What a line is for, so that advice can fit its moment. Against a hero: `disable` needs a stun or silence,
 * `jump` is for whoever can dive, `damage` for whoever hits, and `other` keeps nobody alive; with no aim, the
 * line keeps any hero alive. With a lead: the objective that the line takes straight after a fight.
 */
export type LineAim =
  | 'disable'
  | 'jump'
  | 'damage'
  | 'other'
  | 'roshan'
  | 'buildings'
  | 'high_ground'
  | 'any_objective';

export interface HeroLine {
  aim?: LineAim;
  /** The words around the mentions. */
  words: readonly string[];
  /** Ability keys and items, in the order named. */
  mentions: readonly (string | ItemMention)[];
}

export interface HeroLines {
  /** For whoever plays the hero. */
  playing: {
    lane: HeroLine;
    fight: readonly [HeroLine, HeroLine];
    /** How it avoids being caught. */
    safety: HeroLine;
    /** After a won fight, or with a lead. */
    lead: HeroLine;
  };
  /** For any hero on the other team. */
  against: {
    lane: HeroLine;
    /** How not to be picked off by it. */
    safety: HeroLine;
    fight: readonly [HeroLine, HeroLine];
  };
}

/** By Valve's hero name. Functions, so that starting up builds only the lines that are asked for. */
export type HeroLineEntries = Record<string, () => HeroLines>;

export function line(
  words: TemplateStringsArray,
  ...mentions: (string | ItemMention)[]
): HeroLine {
  return {words, mentions};
}

export function aimed(aim: LineAim, heroLine: HeroLine): HeroLine {
  return {...heroLine, aim};
}

export function held(item: string): ItemMention {
  return {item, claim: 'held'};
}

export function answers(item: string): ItemMention {
  return {item, claim: 'answers'};
}

export function fails(item: string): ItemMention {
  return {item, claim: 'fails'};
}
