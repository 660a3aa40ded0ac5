import {
  heroName,
  spellNameOf,
  type EnemySpell,
  type FightJob,
  type JobDone,
  type ScoreboardPlay,
  type Viewpoint,
} from '@gma/analysis';
import {counted, listed, percent, sentences} from '../format';
import {sayHeroLinesInGame, sayKitMatchup} from '../heroes';
import {heroAt} from '../names';

const TOO_LITTLE_PLAY = 'Too little was played to judge';

/** For the jobs that a part in the kills can show. */
const JOBS: Partial<Record<FightJob, string>> = {
  initiator: 'to start the fights',
  frontliner: 'to stand at the front',
  controller: 'to hold enemies for your team',
  save: 'to be beside whoever is caught',
  healer: 'to be beside your cores',
  global: 'to reach every fight',
};
const PLACES = [
  'no teammate had more',
  'only one teammate had more',
  'two teammates had more',
  'three teammates had more',
  'all four teammates had more',
];

/** The player's job against the team, then how to fight this line-up. `drill` is not repeated. */
export function sayScoreboardFights(
  play: ScoreboardPlay | null,
  drill: string,
  you: Viewpoint,
): string {
  if (!play) {
    return `${TOO_LITTLE_PLAY} the fights.`;
  }
  const {job, mainThreat, openers, edges} = play;
  const line =
    mainThreat &&
    sayHeroLinesInGame(mainThreat.hero, ['against', 'fight']).find(
      ({text}) => !isSaid(text, drill),
    );
  const opened = openers
    .filter(({spell}) => !line?.spells.includes(spell))
    .map(spell => saySpell(spell, you))
    .filter(spell => !drill.includes(spell));
  return sentences(
    job ? sayJob(job, you) : 'Your team took no kills.',
    line
      ? mainThreat.didWell
        ? `Their main threat was ${heroAt(you, mainThreat.player)}. ${line.text}`
        : `Against ${heroAt(you, mainThreat.player)}: ${line.text}`
      : null,
    ...edges.map(matchup => {
      const {reason} = sayKitMatchup(matchup);
      return matchup.favouredId === matchup.heroId
        ? `${heroName(matchup.heroId)}'s ${reason}`
        : `Your ${reason}`;
    }),
    edges.length === 0 &&
      opened.length > 0 &&
      `Against this line-up, keep track of ${listed(opened)}: the time to fight is just after ${opened.length > 1 ? 'they are' : 'it is'} spent.`,
  );
}

/** The first word of a hero's line may have given way to the hero's name. */
export function isSaid(line: string, said: string): boolean {
  return said.includes(line.slice(line.indexOf(' ')));
}

function saySpell({player, spell}: EnemySpell, you: Viewpoint): string {
  return `${heroAt(you, player)}'s ${spellNameOf(spell)}`;
}

function sayJob(
  {job, measure, value, teamTotal, place}: JobDone,
  you: Viewpoint,
): string {
  const hero = heroAt(you, you.player);
  const standing = PLACES[place - 1];
  if (measure === 'damage') {
    return `${hero}'s job is damage. You dealt ${percent(value / teamTotal)} of your team's, and ${standing}.`;
  }
  const aim = job && JOBS[job];
  return sentences(
    aim ? `${hero}'s job is ${aim}.` : null,
    `You were in on ${value || 'none'} of your team's ${counted(teamTotal, 'kill')}, and ${standing}.`,
  );
}

/** `inDrill` is the opponent whose lane line the habit has given. */
export function sayLikelyLane(
  play: ScoreboardPlay | null,
  inDrill: number | null,
  you: Viewpoint,
): string {
  if (!play) {
    return `${TOO_LITTLE_PLAY} the lane.`;
  }
  const {likelyLaners, own, laneSpells} = play;
  const [advice] = likelyLaners.flatMap(({player, hero}) =>
    player === inDrill
      ? []
      : sayHeroLinesInGame(hero, ['against', 'lane']).map(({text}) =>
          likelyLaners.length > 1
            ? `Against ${heroAt(you, player)}: ${text}`
            : text,
        ),
  );
  if (likelyLaners.length === 0) {
    return laneSpells.length > 0
      ? `The scoreboard does not say whom you laned against. The early spells to stay out of were ${listed(laneSpells.map(spell => saySpell(spell, you)))}.`
      : 'The scoreboard does not say whom you laned against.';
  }
  const ownLine = own && sayHeroLinesInGame(own, ['playing', 'lane'])[0];
  return sentences(
    `By position, you probably laned against ${listed(likelyLaners.map(({player}) => heroAt(you, player)))}.`,
    advice ??
      (you.position === 2 && ownLine
        ? `As ${heroAt(you, you.player)}: ${ownLine.text}`
        : null),
  );
}
