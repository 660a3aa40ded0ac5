import type {Cue} from './cues';
import type {Subject} from './question';

/** Cues that steer a question without giving it a topic. */
const STEERING: ReadonlySet<Cue> = new Set<Cue>([
  'self',
  'us',
  'them',
  'radiant',
  'dire',
  'pronoun',
  'that',
  'about',
  'next',
  'hero',
  'when',
  'who',
  'count',
  'thanks',
  'greeting',
  'compare',
  'against',
  'best',
  'worst',
  'most',
  'least',
]);
const PERSONS: ReadonlySet<Cue> = new Set<Cue>([
  'self',
  'us',
  'them',
  'radiant',
  'dire',
  'pronoun',
  'who',
  'most',
  'least',
]);
const TEAMS: Cue[] = ['us', 'them', 'radiant', 'dire'];
const RANKING: Cue[] = ['who', 'most', 'least'];
const EXTREMES: Cue[] = ['best', 'worst', 'most', 'least'];
/** Asked of a moment just described. */
const OF_A_MOMENT: Cue[] = [
  'why',
  'instead',
  'happen',
  'fight',
  'teamfight',
  'die',
  'kill',
  'lead',
  'chance',
  'improve',
  'worst',
];

/** Fills what a question leaves unsaid from the last one that was answered. */
export function followedUp(asked: Subject, previous: Subject | null): Subject {
  if (!previous) {
    return asked;
  }
  const has = (...cues: Cue[]): boolean =>
    cues.some(cue => asked.cues.includes(cue));
  const namesSomeone = asked.players.length > 0 || has('self', 'us', 'them');
  const {timeSec, place, player} = previous.mentioned ?? {};
  const lastPlayers = player === undefined ? previous.players : [player];
  const lastSpan =
    timeSec === undefined ? previous.span : {fromSec: timeSec, toSec: timeSec};
  const players =
    has('pronoun') && asked.players.length === 0 ? lastPlayers : asked.players;
  const hasTopic = asked.cues.some(cue => !STEERING.has(cue));
  const isStep = asked.place !== null || has('next');
  const isFragment =
    /^(and |but |ok |so |now )*(what about|how about|same for|and|vs|against)\b(?! (how|who|what|did|was|when)\b)/.test(
      asked.wording,
    ) || /^(?!i )\S+( \S+)?$/.test(asked.wording);

  if (
    !hasTopic &&
    (isFragment || (isStep && !namesSomeone && asked.items.length === 0))
  ) {
    const isNew =
      isStep ||
      namesSomeone ||
      asked.span !== null ||
      asked.items.length > 0 ||
      has(...EXTREMES, 'when');
    if (!isNew) {
      return asked;
    }
    const isOfTeam = asked.players.length === 0 && has(...TEAMS);
    const dropped = (cue: Cue): boolean =>
      (namesSomeone &&
        PERSONS.has(cue) &&
        !(isOfTeam && RANKING.includes(cue)) &&
        !(
          cue === 'self' &&
          previous.players.length > 0 &&
          asked.players.length > 0
        )) ||
      (has(...EXTREMES) && EXTREMES.includes(cue));
    return {
      cues: [
        ...new Set([
          ...previous.cues.filter(cue => !dropped(cue)),
          ...asked.cues,
        ]),
      ].filter(cue => cue !== 'next'),
      players: namesSomeone || has('pronoun') ? players : previous.players,
      items: asked.items.length > 0 ? asked.items : previous.items,
      span: asked.span ?? (isStep ? null : previous.span),
      place: asked.place ?? (has('next') ? (place ?? 1) + 1 : null),
      wording: previous.wording,
    };
  }

  const isBare = asked.cues.every(
    cue => STEERING.has(cue) || ['why', 'instead', 'improve'].includes(cue),
  );
  const pointsBack = has('that') || (isBare && has('why', 'instead'));
  const isOpen =
    asked.span === null && asked.place === null && asked.items.length === 0;
  if (pointsBack && isOpen && !has('game')) {
    if (
      previous.items.length > 0 &&
      (!hasTopic || has('buy', 'use', 'build'))
    ) {
      return {
        ...asked,
        items: previous.items,
        players: namesSomeone ? players : previous.players,
      };
    }
    if (lastSpan && has(...OF_A_MOMENT) && !has('count', 'most', 'lose')) {
      return {...asked, players, span: lastSpan};
    }
    if (isBare && asked.players.length === 0) {
      return {...previous, cues: [...previous.cues, ...asked.cues]};
    }
  }
  // "And healing?" changes only what is counted.
  if (isFragment && has('about') && !namesSomeone && !has('who')) {
    const kept =
      previous.cues.includes('who') && !previous.cues.includes('self')
        ? [...RANKING, ...TEAMS]
        : [];
    return {
      ...asked,
      cues: [...asked.cues, ...previous.cues.filter(cue => kept.includes(cue))],
      players: previous.players,
    };
  }
  return {...asked, players};
}
