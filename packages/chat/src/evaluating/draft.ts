import {
  at,
  draftEdgesOf,
  heroKnowledgeOf,
  matchupsOf,
  usualPositionsOf,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {
  heroIdOf,
  heroLines,
  judged,
  note,
  playersOf,
  section,
  type Answer,
  type Asking,
  type Facts,
} from './answer';

/** Points of win rate. */
const NOTABLE_MATCHUP = 1;
export function lobby(asking: Asking): Answer {
  const {study, me, has, heroes, view} = asking;
  if (has('leaver')) {
    const players = study.match.players.flatMap((line, player) =>
      line.abandoned ? player : [],
    );
    return {
      truths: {
        happened:
          heroes.length > 0
            ? players.includes(view.player)
            : players.length > 0,
      },
      facts: [
        players.length > 0 ? {kind: 'leavers', players} : note('noLeaver'),
      ],
    };
  }
  if (has('duration')) {
    return {facts: [{kind: 'outcome'}]};
  }
  const players = heroes.length > 0 ? heroes : [me.player];
  return typeof asking.party === 'number'
    ? {
        focus: {player: view.player},
        facts: players.map(player => ({
          kind: 'role',
          player,
          position: at(study.positions, player),
        })),
      }
    : {facts: [lineUpOf(asking, asking.party)]};
}

function lineUpOf({study, me}: Asking, team: 'us' | 'them'): ChatFact {
  return {
    kind: 'lineUp',
    team,
    players: playersOf(team, me)
      .map(player => ({player, position: at(study.positions, player)}))
      .sort((a, b) => a.position - b.position),
  };
}

export function draft(asking: Asking): Answer {
  const {study, me, view, has, enemies, party, want, absentHero} = asking;
  if (has('ban') && (want === 'fact' || want === 'who')) {
    return {
      facts: [
        {
          kind: 'bans',
          heroIds: study.match.draft
            .filter(({isPick}) => !isPick)
            .map(({heroId}) => heroId),
        },
      ],
    };
  }
  const own = view.side === me.side ? view : me;
  const faced = enemies.length > 0 ? enemies : playersOf('them', me);
  const advantages = matchupsOf(own.line.heroId);
  const edgeOn = (enemy: number): number =>
    advantages.find(({heroId}) => heroId === heroIdOf(asking, enemy))
      ?.advantage ?? 0;
  const [hard, easy] = [
    faced.filter(enemy => edgeOn(enemy) <= -NOTABLE_MATCHUP),
    faced.filter(enemy => edgeOn(enemy) >= NOTABLE_MATCHUP),
  ];
  const edges = draftEdgesOf(study.match, study.positions);
  const isOfPick =
    typeof party === 'number' &&
    (has('me') || asking.heroes.length > 0 || !has('wholeDraft'));
  const isBad = isOfPick
    ? hard.length > easy.length
    : asking.review.causes.some(
        ({kind, tone}) => kind === 'draft' && tone === 'bad',
      ) ||
      (edges.length > 0 && edges.every(({side}) => side !== me.side));
  const rivalId =
    absentHero ??
    heroIdOf(
      asking,
      enemies[0] ?? faced.toSorted((a, b) => edgeOn(a) - edgeOn(b))[0] ?? 0,
    );
  const counters = matchupsOf(rivalId)
    .filter(({heroId}) => usualPositionsOf(heroId)[me.position] >= 0.3)
    .slice(-3)
    .reverse();
  const lineUps: Facts =
    edges.length > 0
      ? edges.map(({side, stage, chance, players}) => ({
          kind: 'draftEdge',
          isOurs: side === me.side,
          stage,
          estimate: chance,
          players,
        }))
      : [note('evenDraft')];
  const pick: ChatFact = {
    kind: 'matchups',
    heroId: own.line.heroId,
    hard,
    easy,
  };
  return {
    // One hard matchup in five is in most drafts.
    truths:
      isOfPick && enemies.length === 0 && hard.length === easy.length + 1
        ? {}
        : {
            ...judged(!isBad),
            lost: isBad,
            should: isBad,
            ...(has('outdrafted') && {
              happened:
                party === 'us' || party === me.player ? isBad : undefined,
            }),
            [party === 'them' ? 'better' : 'worse']: isBad,
          },
    facts: [
      ...(isOfPick
        ? [pick, ...(enemies.length > 0 ? [] : lineUps)]
        : [...lineUps, pick]),
      want === 'advice' &&
        counters.length > 1 && {
          kind: 'counterPicks',
          heroId: rivalId,
          heroIds: counters.map(({heroId}) => heroId),
        },
      has('fault', 'lost') && section('mainCause'),
    ],
  };
}

export function ownHero(asking: Asking): Answer {
  const {me, has} = asking;
  const {heroId} = me.line;
  const known = heroKnowledgeOf(heroId);
  const peak: Facts = [
    known && {kind: 'peak', heroId, peak: known.peak, items: known.keyItems},
  ];
  const lines = (['lane', 'fight', 'safety', 'lead'] as const).map(topic =>
    heroLines(asking, me.player, ['playing', topic]),
  );
  return {
    facts: has('strong')
      ? [...peak, lines[3]]
      : asking.span && asking.span.fromSec > 0
        ? [...lines.slice(1), ...peak]
        : known
          ? [...lines, ...peak]
          : [section('habit')],
  };
}
