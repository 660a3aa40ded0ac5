import {spellNameOf} from '@gma/analysis';
import {heroAt} from '../../names';
import {advise, spell} from '../advice/advice';
import {goesFirst, survivingFight} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou, inFight} from './phrases';

export const deathFirstInFight: FindingWords<'death_first_in_fight'> = {
  title: ({initiation}) =>
    initiation ? 'Went in, and the fight was lost' : 'First to die in a fight',
  happened: (death, you, matchup) =>
    death.initiation
      ? `You cast ${spellNameOf(death.initiation)}, but ${death.killer === null ? 'you died' : killedYou(death, you)} ${inFight(death.fight, matchup)}.`
      : `${killedYou(death, you)} first, ${inFight(death.fight, matchup)}.${matchup?.castNothing ? ' You cast nothing.' : ''}`,
  advice({wasTopEarner, initiation}, you, matchup) {
    const opens =
      initiation !== null ||
      (matchup ? goesFirst(matchup) : you.position === 3);
    const answer = matchup?.threats.find(
      ({danger, isPassive}) => danger === 'hold' && !isPassive,
    );
    return [
      ...(initiation
        ? [
            answer &&
              advise`Going first is your job, but ${heroAt(you, answer.player)} can answer with ${spell(answer.spell)}: open with ${spell(initiation)} on ${heroAt(you, answer.player)}, or once that is spent.`,
            advise`Going first is your job: before ${spell(initiation)}, check that your damage is in range to follow.`,
          ]
        : []),
      ...survivingFight(matchup, you),
      opens &&
        'Going first is your job, but only with your team in range to follow: count them before you jump.',
      !opens &&
        you.support &&
        'Stay out of sight until the fight has started: your spells help only while you are alive.',
      !opens &&
        wasTopEarner &&
        'As the richest hero on your team you are their target: enter after their first stuns.',
      !opens &&
        'Let a teammate show first, and join once you have seen whom they commit on.',
      'Do not show before your team is ready to fight.',
    ];
  },
};
