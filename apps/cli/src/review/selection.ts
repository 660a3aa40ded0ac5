import {parsePlayerId} from '@gma/contract';
import {heroName, SLOTS, type Match, type MatchPlayer} from '@gma/analysis';
import {listed} from '@gma/wording';
import {heroNamed} from './heroNamed';

export interface PlayerOptions {
  slot?: string;
  player?: string;
  hero?: string;
}

export interface SelectionOptions extends PlayerOptions {
  all?: boolean;
}

/** Whose games to review. */
export interface Selection {
  /** Completes "the match has no ...". */
  sought: string;
  /** A player or a hero is in some matches only, so a folder's other matches are no error. */
  searchesFolders: boolean;
  fits: (player: MatchPlayer) => boolean;
}

/** `flags` names those that the command has. */
export function selectionOf(
  options: SelectionOptions,
  flags: string,
): Selection {
  const {slot, player, hero, all} = options;
  if ([slot, player, hero, all].filter(v => v !== undefined).length !== 1) {
    throw new Error(`say whose game you mean, with one of ${flags}`);
  }
  if (slot !== undefined) {
    const wanted = slotNumbered(slot);
    return {
      sought: `hero in slot ${wanted}`,
      searchesFolders: false,
      fits: line => line.slot === wanted,
    };
  }
  if (player !== undefined) {
    const accountId = parsePlayerId(player);
    return {
      sought: `player ${accountId}`,
      searchesFolders: true,
      fits: line => line.accountId === accountId,
    };
  }
  if (hero !== undefined) {
    const {id, name} = heroNamed(hero);
    return {
      sought: name,
      searchesFolders: true,
      fits: line => line.heroId === id,
    };
  }
  return {sought: 'heroes', searchesFolders: false, fits: () => true};
}

/** Indexes of the selected players. One who left before picking has no game to review. */
export function selectedIn(match: Match, selection: Selection): number[] {
  return match.players.flatMap((line, player) =>
    line.heroId !== 0 && selection.fits(line) ? [player] : [],
  );
}

/** Says that nobody fits, and who could be asked for instead. */
export function absenceFrom(match: Match, {sought}: Selection): string {
  const heroes = match.players
    .filter(line => line.heroId !== 0)
    .map(line => heroName(line.heroId));
  return `the match has no ${sought}; its heroes are ${listed(heroes)}`;
}

function slotNumbered(typed: string): number {
  const slot = SLOTS.find(entry => String(entry) === typed.trim());
  if (slot === undefined) {
    throw new Error(
      `there is no slot "${typed}": Radiant are 0 to 4, and Dire 128 to 132`,
    );
  }
  return slot;
}
