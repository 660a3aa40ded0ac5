import {listed} from '../../format';
import {heroAt, heroList} from '../../names';
import {sayObjectives} from '../../objectives';
import {advise, spell} from '../advice/advice';
import {avoidingCatch, survivingFight} from '../advice/survival';
import type {FindingWords} from '../findingWords';
import {killedYou} from './phrases';

export const deathBadTrade: FindingWords<'death_bad_trade'> = {
  title: 'A losing trade',
  happened(death, you) {
    const {enemiesLost, gained, alliesLost} = death;
    const returns = [
      enemiesLost.length > 0 && heroList(you, enemiesLost),
      gained.length > 0 && sayObjectives(gained),
    ].filter(prize => prize !== false);
    return `${killedYou(death, you)}${alliesLost.length > 0 ? `, and ${heroList(you, alliesLost)} died too` : ''}. Your team got ${listed(returns)} in return.`;
  },
  advice({wasTopEarner, gained, enemiesLost, timeSec}, you, matchup) {
    const threat = matchup?.threats.find(
      ({danger, isPassive}) => danger === 'hold' && !isPassive,
    );
    const stayedOn = gained.some(taken => taken.timeSec <= timeSec);
    return [
      stayedOn &&
        threat &&
        advise`An objective shows them where you are: leave as it falls, before ${heroAt(you, threat.player)} arrives with ${spell(threat.spell)}.`,
      ...survivingFight(matchup, you),
      ...avoidingCatch(matchup, you),
      stayedOn && 'An objective shows them where you are: leave as it falls.',
      wasTopEarner &&
        'As the richest hero on your team, commit only where you can walk away.',
      enemiesLost.length > 0 &&
        'Before you commit to a kill, count who can arrive in the next ten seconds.',
      'When a kill or a building takes longer than you planned, drop it: their help is on the way.',
    ];
  },
};
