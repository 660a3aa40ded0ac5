import type {FightJob, HeroPlay, Viewpoint} from '@gma/analysis';
import {playing} from '../../findings/advice/heroLines';
import {sentences} from '../../format';
import {sayPoint} from './points';
import {sayTactic} from './tactics';

const MAX_WORDS = 65;
const JOBS: Record<FightJob, string> = {
  initiator: 'an initiator',
  frontliner: 'a frontliner',
  carry: 'a damage dealer',
  assassin: 'an assassin',
  nuker: 'a nuker',
  save: 'a defensive support',
  healer: 'a healer',
  controller: 'a disabler',
  pusher: 'a pusher',
  split_pusher: 'a split pusher',
  global: 'a ganker',
};

/** `advised` are the spells that the review's other advice names. */
export function sayHeroPlay(
  play: HeroPlay | null,
  you: Viewpoint,
  advised: readonly string[],
): string | null {
  if (!play) {
    return null;
  }
  const said = play.points.map(point => ({...point, ...sayPoint(point, you)}));
  const advice = sayAdjustment(play, you, advised);
  if (said.length === 0) {
    return advice;
  }
  const textOf = (shown: typeof said): string =>
    sentences(
      `As ${JOBS[play.job]}, you ${sayJudgement(shown)}.`,
      ...shown
        .toSorted((a, b) => Number(b.weight > 0) - Number(a.weight > 0))
        .map(({proof}) => proof),
      advice,
    );
  const text = textOf(said);
  return text.split(' ').length > MAX_WORDS ? textOf(said.slice(0, 2)) : text;
}

function sayJudgement(points: {weight: number; judgement: string}[]): string {
  const [good = [], poor = []] = [1, -1].map(sign =>
    points
      .filter(({weight}) => Math.sign(weight) === sign)
      .map(({judgement}) => judgement),
  );
  if (good.length > 0 && poor.length > 0) {
    return `${good[0]}, but ${poor[0]}`;
  }
  if (good.length > 0) {
    return `${good.slice(0, 2).join(' and ')}; keep that up`;
  }
  return poor.slice(0, 2).join(' and ') || 'did about what the job asks';
}

function sayAdjustment(
  {tactics, hero, points}: HeroPlay,
  you: Viewpoint,
  advised: readonly string[],
): string | null {
  const wentWell =
    points.some(({weight}) => weight > 0) &&
    points.every(({weight}) => weight >= 0);
  const tactic = tactics.find(({theirs}) => !advised.includes(theirs ?? ''));
  if (tactic) {
    return `Against this line-up, ${sayTactic(tactic, you)}`;
  }
  // The habit's drill may give the hero's first line, so the last is taken here.
  const lines = (['fight', wentWell ? 'lead' : 'safety'] as const).flatMap(
    topic =>
      playing(
        {...hero, player: you.player},
        topic,
        ({spells: [subject = '']}) => !advised.includes(subject),
      ).reverse(),
  );
  return lines[0]?.text ?? null;
}
