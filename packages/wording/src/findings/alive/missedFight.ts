import {spelled} from '../../format';
import {advise, spell} from '../advice/advice';
import {goesFirst} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {inFight} from '../deaths/phrases';

export const missedFight: FindingWords<'missed_fight'> = {
  title: 'Missed a fight',
  happened: (fight, _, matchup) =>
    `You were alive, but dealt no real damage while ${spelled(fight.allies)} of your team were ${inFight(fight, matchup)}.`,
  advice(_, {position, support}, matchup) {
    const missed =
      matchup?.fightSpells.filter(({wasCast}) => wasCast === false) ?? [];
    const global = missed.find(({does}) => does === 'global');
    // A core's small spells and its own defences are not what its team missed.
    const best = missed.find(
      ({spell: key, does, isUltimate}) =>
        does !== 'damage' ||
        ((support || isUltimate) && !matchup?.defences.includes(key)),
    );
    const yours = best && spell(best.spell);
    return [
      global &&
        advise`${spell(global.spell)} reaches any fight: keep it ready, and watch your team while you are elsewhere.`,
      yours &&
        best.does === 'save' &&
        advise`Your team fought without ${yours}: stay within its range of the core whom the enemy wants.`,
      yours &&
        matchup &&
        goesFirst(matchup) &&
        advise`Your team's fights should start with ${yours}: lead it when it groups, or call it back.`,
      yours &&
        position === 1 &&
        advise`If you will not bring ${yours}, say so early, and take a tower while they are busy.`,
      yours &&
        support &&
        advise`${yours} counts however poor you are: stay a short walk from your strongest core.`,
      yours &&
        advise`Your team fought without ${yours}: when three teammates group, farm towards them.`,
      position === 1 &&
        'A carry may skip a fight, if the team knows: call it early, and take a tower meanwhile.',
      support
        ? 'Stay a short walk from your strongest core.'
        : 'When three teammates group, farm towards them.',
      'If you cannot get there in time, ping them back before it begins.',
    ];
  },
};
