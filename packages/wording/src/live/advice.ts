import {
  heroName,
  itemByKey,
  itemName,
  type DraftAdvice,
  type EnemyThreat,
  type LineupThreat,
  type NextItemFacts,
  type PickReason,
} from '@gma/analysis';
import type {LiveDraft, NextItem} from '@gma/contract';
import {
  capitalised,
  counted,
  fixed,
  listed,
  percent,
  sentences,
} from '../format';
import {THREAT_WORDS} from '../builds';
import {roleName} from '../names';

export function sayDraft(draft: DraftAdvice): LiveDraft {
  return {
    ...draft,
    suggestions: draft.suggestions.map(({heroId, reasons}) => ({
      heroId,
      reason:
        sentences(...reasons.map(sayPickReason)) ||
        `A common ${roleName(draft.position)} in strong players' games.`,
    })),
    threats: draft.threats.map(threat => ({
      heroId: threat.heroId,
      reason: sayEnemyThreat(threat),
    })),
  };
}

function sayPickReason(reason: PickReason): string {
  switch (reason.kind) {
    case 'ownRecord':
      return `You won ${reason.wins} of ${counted(reason.games, 'game')} on it in this position.`;
    case 'bracketWinRate':
      return `Wins ${fixed(100 * reason.winRate, 1)}% in your bracket.`;
    case 'matchups':
      return sentences(
        reason.goodAgainst.length > 0 &&
          `Does well against ${heroNames(reason.goodAgainst)}.`,
        reason.badAgainst.length > 0 &&
          `Has a harder time against ${heroNames(reason.badAgainst)}.`,
      );
    case 'counters':
      return `Answers ${sayLineupThreat(reason)}.`;
  }
}

function sayEnemyThreat({
  againstHeroId,
  isPicked,
  brings,
  matchup,
  answers,
}: EnemyThreat): string {
  const hero = heroName(againstHeroId);
  return sentences(
    !isPicked && 'If they pick it:',
    brings.length > 0 &&
      `${capitalised(listed(brings.map(threat => THREAT_WORDS[threat])))}.`,
    matchup &&
      `${hero}'s win rate is ${fixed(-matchup.advantage, 1)} points lower against it (${matchup.games} games).`,
    answers.length > 0 &&
      `On ${hero}, answer with ${listed(answers.map(itemName))}.`,
  );
}

export function sayNextItem({
  key,
  goldLeft,
  share,
  heroId,
  position,
  answers,
}: NextItemFacts): NextItem {
  return {
    key,
    name: itemName(key),
    imageUrl: itemByKey(key)?.imageUrl ?? null,
    goldLeft,
    reason: sentences(
      answers && `For ${sayLineupThreat(answers)}.`,
      `Bought in ${percent(share)} of ${roleName(position)} ${heroName(heroId)} games.`,
    ),
  };
}

/** `the evasion of Phantom Assassin and Windranger`. */
function sayLineupThreat({threat, enemies}: LineupThreat): string {
  return `the ${THREAT_WORDS[threat]} of ${heroNames(enemies)}`;
}

function heroNames(heroIds: number[]): string {
  return listed(heroIds.map(heroName));
}
