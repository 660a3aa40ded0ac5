import {at, heroName, type ReviewFacts} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {sayBuildChecks} from '../builds';
import {sayCaveat} from './caveats';
import {sayFights} from './fights';
import {sayHabitAndLeaks} from './habit';
import {sayHeroPlay} from './heroPlay';
import {sayLaning} from './laning';
import {sayMistakes} from './mistakes';
import {sayPictures} from './pictures';
import {sayRecaps} from './recaps';
import {sayStory} from './story';
import {sayStrengths} from './strengths';
import {sayVerdict} from './verdict';

export function sayReview(facts: ReviewFacts): ReviewContent {
  const {you} = facts;
  const heroId = at(you.heroIds, you.player);
  const {mistakes, topKiller, advisedSpells} = sayMistakes(facts);
  const isWalkover = facts.story.explanation.kind === 'walkover';
  const habit = sayHabitAndLeaks(facts, [
    ...mistakes.map(({advice}) => advice),
    topKiller?.text ?? '',
  ]);
  return {
    analysisVersion: facts.analysisVersion,
    matchId: facts.matchId,
    slot: facts.slot,
    heroId,
    heroName: heroName(heroId),
    position: isWalkover ? null : you.position,
    imp: facts.imp,
    result: facts.result,
    durationSec: facts.durationSec,
    depth: facts.depth,
    verdict: sayVerdict(facts.verdict),
    caveats: facts.caveats.map(caveat => sayCaveat(caveat, you)),
    winProbability: facts.winProbability,
    mistakes,
    topKiller,
    heroNotes: sayHeroPlay(facts.heroPlay, you, advisedSpells),
    ...sayStrengths(facts),
    ...sayStory(facts),
    ...habit,
    ...sayBuildChecks(facts.build, habit.habitKind === 'missing_answer'),
    ...(isWalkover && {
      buildChecks: [],
      buildNotes: 'No game was played, so there is no build to judge.',
    }),
    ...sayLaning(facts),
    ...sayFights(facts, habit.habitPlan.drill),
    ...sayRecaps(facts.recaps, you),
    map: facts.map,
    pictures: facts.pictures && sayPictures(facts.pictures),
  };
}
