import {isSupport} from '@gma/analysis';
import {atTimes, counted, sentences, times} from '../format';
import type {EvidenceWords, HabitWords} from './habitWords';
import {sayCatcher, sayKillers, sayLaneOpponents, sayPeersDo} from './phrases';

function firstDeaths(facts: EvidenceWords): string {
  return `You died first in ${counted(facts.value, 'fight')} that went against you, ${atTimes(facts.moments)}. ${sayPeersDo(facts, 'dies that way')}`;
}

export const POSITIONING_HABITS = {
  caught_alone: {
    title: 'Count their heroes before you show',
    unit: 'pick-offs',
    evidence: facts =>
      `You were picked off ${times(facts.value)}, ${atTimes(facts.moments)}. ${sayPeersDo(facts, 'is picked off')}`,
    involved: sayKillers,
    drill: position =>
      `Find their catchers on the map before you ${isSupport(position) ? 'walk out to ward' : 'show on a wave'}.`,
    inThisGame: ({otherSpell, safetyLine, catchLine}) =>
      sentences(
        otherSpell && `Here, watch for ${otherSpell}.`,
        safetyLine ?? catchLine,
      ),
    steps: [
      'Before you show on a wave, count the enemies that you can see.',
      'With three or more missing, stay on your side of the river or beside a teammate.',
      'After each pick-off, name what you did not know: who was missing, and for how long.',
    ],
  },
  risky_laning: {
    title: 'Respect their kill threat in lane',
    unit: 'costly laning deaths',
    evidence: facts =>
      `You died ${times(facts.value)} before 10:00 without a fair trade, ${atTimes(facts.moments)}. ${sayPeersDo(facts, 'dies that way')}`,
    involved: (names, {value}) =>
      sentences(
        sayKillers(names) ?? sayLaneOpponents(names),
        names.laneDeaths > value &&
          `In all, you died ${times(names.laneDeaths)} by 10:00.`,
      ),
    drill: () =>
      'Know which spells kill you, and step up only when one is down or your health is high.',
    inThisGame: ({otherSpell, partnerSpell, laneLine}) =>
      sentences(
        otherSpell &&
          `Here, count ${otherSpell}${partnerSpell ? ` and ${partnerSpell}` : ''}.`,
        laneLine,
      ),
    steps: [
      'In the loading screen, decide which of their spells kills you, and at what level.',
      'Under half health, heal before you go near the wave again.',
      'When a hero is missing from another lane, play next to your tower.',
    ],
  },
  first_in: {
    title: 'Enter fights second',
    unit: 'fights opened by your death',
    evidence: firstDeaths,
    involved: sayKillers,
    drill: () =>
      'Stay out of sight until their opening spell has gone on somebody else.',
    inThisGame: ({otherSpell, ownSpell}) =>
      otherSpell
        ? `Here: wait out ${otherSpell}${ownSpell ? `, then come in with ${ownSpell}` : ''}.`
        : ownSpell && `Then come in with ${ownSpell}.`,
    steps: [
      'Name the enemy who starts their fights, and hold back until you see them.',
      'As the teams gather, wait where they cannot see you.',
      'Come in from the side once their first stun is spent.',
    ],
  },
  overstaying: {
    title: 'Leave a fight that is lost',
    unit: 'deaths in fights already lost',
    evidence: facts =>
      `You died ${times(facts.value)} with your team already two heroes down, ${atTimes(facts.moments)}. ${sayPeersDo(facts, 'dies that way')}`,
    involved: sayKillers,
    drill: () => 'When your team is two heroes down with no kill back, leave.',
    inThisGame({ownSpell, item, otherSpell}) {
      const escape = ownSpell ?? item;
      return escape
        ? `Keep ${escape} for the way out${otherSpell ? `, and use it before ${otherSpell} can reach you` : ''}.`
        : otherSpell &&
            `Here that meant turning before ${otherSpell} could reach you.`;
    },
    steps: [
      'Choose your way out before the fight starts.',
      'Two teammates down with no kill in return is the signal: leave.',
      'Do not go back for a teammate who is already caught.',
    ],
  },
  rushing_back: {
    title: 'Reset after each death',
    unit: 'deaths straight after a respawn',
    evidence: facts =>
      `You died within a minute of respawning ${times(facts.value)}, ${atTimes(facts.moments)}. ${sayPeersDo(facts, 'dies that way')}`,
    involved: sayKillers,
    drill: () =>
      'Spend the first minute after each respawn away from where you died.',
    inThisGame: sayCatcher,
    steps: [
      'While dead, find their heroes and choose the safest place to go next.',
      'Never teleport into a fight that has already started.',
      'Wait for teammates who respawn within 15 s of you.',
    ],
  },
  going_in_alone: {
    title: 'Go in with your team in range',
    unit: 'lost fights where you died first',
    evidence: firstDeaths,
    involved: sayKillers,
    drill: () => 'Commit only with three teammates close enough to follow.',
    inThisGame: ({ownSpell, otherSpell}) =>
      sentences(
        ownSpell && `Hold ${ownSpell} until then.`,
        otherSpell && `Here, expect ${otherSpell} in reply.`,
      ),
    steps: [
      'Before you jump, look at your teammates, not at the target.',
      'Ping the target, and go only once they have started walking.',
      'If your team is out of range, let the chance go: another will come.',
    ],
  },
} satisfies Record<string, HabitWords>;
