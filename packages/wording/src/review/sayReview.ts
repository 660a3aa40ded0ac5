import {at, heroName, type ReviewFacts} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {sayBuildChecks} from '../builds';
import {sayCaveat} from './caveats';
import {sayFights} from './fights';
import {sayHabitAndLeaks} from './habit';
import {sayLaning} from './laning';
import {sayMistakes} from './mistakes';
import {sayStory} from './story';
import {sayStrengths} from './strengths';
import {sayVerdict} from './verdict';

export function sayReview(facts: ReviewFacts): ReviewContent {
  const {you} = facts;
  const heroId = at(you.heroIds, you.player);
  const mistakes = sayMistakes(facts.mistakes, you);
  return {
    analysisVersion: facts.analysisVersion,
    matchId: facts.matchId,
    slot: facts.slot,
    heroId,
    heroName: heroName(heroId),
    position: you.position,
    imp: facts.imp,
    result: facts.result,
    durationSec: facts.durationSec,
    depth: facts.depth,
    verdict: sayVerdict(facts.verdict),
    caveats: facts.caveats.map(sayCaveat),
    winProbability: facts.winProbability,
    mistakes,
    topKiller: null,
    ...sayStrengths(facts),
    ...sayStory(facts),
    ...sayHabitAndLeaks(
      facts,
      mistakes.map(({advice}) => advice),
    ),
    ...sayBuildChecks(facts.build),
    ...sayLaning(facts.laning, you),
    ...sayFights(facts.fights),
  };
}
