import {
  maxBy,
  sumBy,
  sideOf,
  type FightFacts,
  type Opponent,
  type ReviewFacts,
  type Viewpoint,
} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {
  capitalised,
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  score,
  sentences,
  whole,
} from '../format';
import {sayHeroLinesInGame} from '../heroes';
import {sayMapArea} from '../mapAreas';
import {heroAt} from '../names';
import {sayObjectives} from '../objectives';
import {isSaid, sayScoreboardFights} from './scoreboardPlay';
import {sayDeciders} from './story/people';

const NOTABLE_HEALING = 400;
const NOTABLE_SWING = 5;

/** How a sentence refers to the player whom it is about. */
export interface Person {
  name: string;
  was: string;
  /** As in "no part of yours". */
  theirs: string;
  team: string;
}

const YOU: Person = {
  name: 'You',
  was: 'were',
  theirs: 'yours',
  team: 'your team',
};

export function thirdPerson(hero: string, isAlly: boolean): Person {
  return {
    name: hero,
    was: 'was',
    theirs: `${hero}'s`,
    team: isAlly ? 'your team' : 'the enemy',
  };
}

/** `drill` is the habit's, whose lines are not repeated. */
export function sayFights(
  facts: ReviewFacts,
  drill = '',
): Pick<ReviewContent, 'fights' | 'fightNotes'> {
  const {story, caveats, you} = facts;
  const cutOff = caveats.find(caveat => caveat.kind === 'replay_stops_early');
  const fights = story.explanation.kind === 'walkover' ? null : facts.fights;
  return {
    fights: (fights ?? []).map(fight => {
      const {startSec, endSec, outcome, kills, losses, wpSwing} = fight;
      return {
        startSec,
        endSec,
        outcome,
        kills,
        losses,
        wpSwing,
        part: sayPartBriefly(fight),
      };
    }),
    fightNotes: fights
      ? sentences(
          cutOff !== undefined && `Up to ${clock(cutOff.timeSec)} only.`,
          sayFightRecord(fights, YOU),
          ...sayKeyFights(facts),
          isThreatUntold(facts) && sayMainThreat(story.mainThreat, drill, you),
        )
      : sayScoreboardFights(story.scoreboardPlay, drill, you),
  };
}

/** For a row of the list of fights. */
function sayPartBriefly({
  share,
  diedFirst,
  survived,
  decidedBy,
}: FightFacts): string {
  const {presence, kills, died, damage, healing, dealtMost} = share;
  const deeds = [
    presence === 'absent' && 'not there',
    presence === 'dead' && 'already dead',
    damage > 0 &&
      presence === 'present' &&
      `${whole(damage)} damage${dealtMost ? ' (most)' : ''}`,
    healing >= NOTABLE_HEALING && `${whole(healing)} healing`,
    kills > 0 && counted(kills, 'kill'),
    died && (diedFirst ? 'died first' : 'died'),
  ].filter(deed => deed !== false);
  return sentences(
    `${capitalised(deeds.join(', ') || (survived ? 'no death' : 'no figures'))}.`,
    decidedBy &&
      `Decided by ${decidedBy.objectives.length > 0 ? sayObjectives(decidedBy.objectives) : 'gold'}.`,
  );
}

/** Leaves out a fight that the story has told. */
function sayKeyFights({
  story: {keyFights, explanation},
  you,
}: ReviewFacts): string[] {
  const causes = explanation.kind === 'chain' ? explanation.causes : [];
  return keyFights
    .filter(
      ({timeSec}) =>
        !causes.some(
          cause => cause.kind === 'fight' && cause.timeSec === timeSec,
        ),
    )
    .map(fight => {
      const place = fight.area && sayMapArea(fight.area, sideOf(you.player));
      const deciders = sayDeciders(fight, you);
      return `${capitalised(fight.kind)}: ${score(fight)} at ${clock(fight.timeSec)}${place ? ` ${place}` : ''}${deciders && `, where ${deciders}`}.`;
    });
}

/** No mistake, and not the top killer, can have given advice against this hero. */
function isThreatUntold({story, mistakes, topKiller}: ReviewFacts): boolean {
  return [
    topKiller?.killer,
    ...mistakes.flatMap(({matchup}) => [
      matchup?.killer,
      ...(matchup?.threats ?? []).filter(({wasCast}) => wasCast),
    ]),
  ].every(enemy => enemy?.player !== story.mainThreat?.player);
}

function sayMainThreat(
  threat: Opponent | null,
  drill: string,
  you: Viewpoint,
): string | null {
  const [line] = threat
    ? sayHeroLinesInGame(threat.hero, ['against', 'fight']).filter(
        ({text}) => !isSaid(text, drill),
      )
    : [];
  return threat && line
    ? `Their main threat was ${heroAt(you, threat.player)}. ${line.text}`
    : null;
}

export function sayPartInFight(fight: FightFacts, person = YOU): string {
  const {decidedBy} = fight;
  return sentences(
    sayShare(fight, person),
    decidedBy &&
      (decidedBy.objectives.length > 0
        ? `Taking ${sayObjectives(decidedBy.objectives)} decided it.`
        : `A gap of ${whole(decidedBy.gold)} gold decided it.`),
  );
}

function sayShare(
  {share, diedFirst, survived}: FightFacts,
  {name, was}: Person,
): string {
  const {presence, kills, died, damage, healing, dealtMost} = share;
  switch (presence) {
    case 'absent':
      return `${name} took no part in it.`;
    case 'dead':
      return `${name} ${was} dead as it began.`;
    case 'unknown':
      return `${survived ? `${name} did not die; the` : 'The'} replay has no damage figures for it.`;
    case 'present': {
      const deeds = [
        damage > 0 &&
          `dealt ${whole(damage)} damage${dealtMost ? ' (team best)' : ''}`,
        healing >= NOTABLE_HEALING && `healed ${whole(healing)}`,
        kills > 0 && `took ${counted(kills, 'kill')}`,
        died ? (diedFirst ? 'died first' : 'died') : survived && 'survived',
      ];
      return `${name} ${listed(deeds.filter(deed => deed !== false)) || 'took part'}.`;
    }
  }
}

export function sayFightOverview(
  fights: readonly FightFacts[],
  person = YOU,
): string {
  const biggest = (sign: number, name: string): string | false => {
    const fight = maxBy(fights, ({wpSwing}) => sign * wpSwing);
    return (
      fight !== undefined &&
      sign * fight.wpSwing >= NOTABLE_SWING &&
      `${name} was at ${clock(fight.startSec)}: ${score(fight)}, ${sign > 0 ? '+' : '-'}${whole(sign * fight.wpSwing)} points.`
    );
  };
  return sentences(
    sayFightRecord(fights, person),
    biggest(1, 'The best'),
    biggest(-1, 'The costliest'),
  );
}

function sayFightRecord(fights: readonly FightFacts[], person: Person): string {
  if (fights.length === 0) {
    return 'There was no teamfight: three heroes never died close together.';
  }
  const record = Object.entries(OUTCOME_VERBS)
    .map(([outcome, verb]) => {
      const count = sumBy(fights, fight => Number(fight.outcome === outcome));
      return count > 0 && `${verb} ${count}`;
    })
    .filter(part => part !== false);
  return sentences(
    `Of ${counted(fights.length, 'teamfight')}, ${person.team} ${listed(record)}.`,
    sayAttendance(fights, person),
  );
}

function sayAttendance(
  fights: readonly FightFacts[],
  {name, was, theirs}: Person,
): string {
  const shares = fights.map(fight => fight.share);
  const present = shares.filter(share => share.presence === 'present');
  if (present.length === 0) {
    return `The replay shows no part of ${theirs} in them.`;
  }
  const atLeast = shares.some(share => share.presence === 'unknown')
    ? 'at least '
    : '';
  const teamDamage = sumBy(present, share => share.teamDamage);
  const dealing =
    teamDamage > 0
      ? `, with ${whole((100 * sumBy(present, share => share.damage)) / teamDamage)}% of the team's damage`
      : '';
  return `${name} ${was} in ${atLeast}${present.length} and died in ${present.filter(share => share.died).length || 'none'}${dealing}.`;
}
