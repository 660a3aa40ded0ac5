import {
  BKB,
  answersFor,
  at,
  caseFor,
  HARD_DISABLES,
  harmOf,
  heroInGameOf,
  heroKnowledgeOf,
  inventoryOf,
  itemAnswersTo,
  maxBy,
  spellDoesAny,
  spellOwnerOf,
  type AnswerReason,
} from '@gma/analysis';
import {termsOf, THREATS} from '../vocabulary';
import {
  deathList,
  heroIdOf,
  note,
  playersOf,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {againstSpell, answersTo, kitOf, MOST_ITEMS} from './counters';
import {purchasesOf} from './purchases';

const REASONS: Record<keyof typeof THREATS, AnswerReason[]> = {
  disables: [
    'debuff_immunity',
    'spell_block',
    'dispel',
    'status_resistance',
    'reposition',
  ],
  magic: ['debuff_immunity', 'magic_barrier', 'hide'],
  physical: ['physical_immunity', 'armor', 'disarm', 'evasion', 'damage_block'],
  invisibility: ['detection'],
  illusions: ['area_damage'],
  evasion: ['true_strike'],
};

/** Without a replay, the enemy with the most hero damage. */
export function worstEnemyOf({study, me}: Asking): number {
  return (
    (me.replay
      ? harmOf(study, me.player).enemies[0]?.enemy
      : maxBy(
          playersOf('them', me),
          player => at(study.match.players, player).heroDamage ?? 0,
        )) ?? 0
  );
}

function againstThreat(asking: Asking, threat: keyof typeof THREATS): Answer {
  const {study, me} = asking;
  const sources = playersOf('them', me).flatMap(
    (player): {player: number; spell: string | null}[] => {
      const known = heroKnowledgeOf(heroIdOf(asking, player));
      const spell = Object.keys(known?.spells ?? {}).find(
        key =>
          spellDoesAny(key, [...HARD_DISABLES, 'silence', 'root']) &&
          heroInGameOf(me.match, player).spells.includes(key),
      );
      return threat === 'disables'
        ? spell
          ? [{player, spell}]
          : []
        : known?.traits[threat]
          ? [{player, spell: null}]
          : [];
    },
  );
  const cases = [...answersFor(study, me.player).keys()]
    .flatMap(key => caseFor(study, me.player, key, null) ?? [])
    .filter(
      ({reason, item}) =>
        REASONS[threat].includes(reason) &&
        (item === BKB
          ? !me.support
          : playersOf('them', me).some(player =>
              itemAnswersTo(
                heroIdOf(asking, player),
                me.line.heroId,
                me.position,
              )?.some(answer => answer.item === item),
            )),
    )
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_ITEMS);
  const [first] = sources;
  return {
    truths: {
      happened: sources.length > 0,
      high: sources.length >= 3,
      should: cases.length > 0,
    },
    focus: {item: cases[0]?.item, player: first?.player},
    facts: [
      {kind: 'threat', threat, sources},
      ...cases.flatMap((itemCase): Facts => [
        {kind: 'itemCase', itemCase},
        {
          kind: 'had',
          item: itemCase.item,
          owned: inventoryOf(study, me.player).has(itemCase.item),
        },
      ]),
      first && {
        kind: 'heroLines',
        hero: heroInGameOf(me.match, first.player),
        topic: ['against', 'fight'],
        about: first.spell,
      },
    ],
  };
}

export function enemy(asking: Asking): Answer {
  const {study, me, has, enemies, absentHero, spells, span, want} = asking;
  const threat = termsOf(THREATS).find(term => has(term));
  const [spell] = spells;
  if (spell !== undefined) {
    const owner =
      study.views.find(({line}) => line.heroId === spellOwnerOf(spell))
        ?.player ?? null;
    return {
      focus: {player: owner ?? undefined},
      facts: againstSpell(asking, spell, owner),
    };
  }
  if (threat && enemies.length === 0 && absentHero === null) {
    return againstThreat(asking, threat);
  }
  const them = playersOf('them', me);
  const lineOf = (player: number): (typeof study.match.players)[number] =>
    at(study.match.players, player);
  const isChoice = has('focus') && enemies.length !== 1;
  const first = isChoice
    ? (maxBy(
        enemies.length > 0 ? enemies : them,
        player => lineOf(player).heroDamage ?? 0,
      ) ?? 0)
    : worstEnemyOf(asking);
  const easiest = maxBy(them, player => lineOf(player).deaths) ?? first;
  const players =
    absentHero !== null && enemies.length === 0
      ? [null]
      : enemies.length > 0 && !isChoice
        ? enemies.slice(0, 2)
        : [first];
  const topics = has('lane', 'earlyGame')
    ? (['lane'] as const)
    : has('fight', 'focus', 'buy') || players.length > 1 || span
      ? (['fight'] as const)
      : (['fight', 'safety'] as const);
  return {
    focus: {
      player: players[0] ?? undefined,
      item: itemAnswersTo(
        heroIdOf(asking, players[0] ?? first),
        me.line.heroId,
        me.position,
      )?.[0]?.item,
    },
    truths:
      enemies.length === 1
        ? {
            happened: has('hurt', 'threat') ? enemies[0] === first : undefined,
            fault: enemies[0] === first,
          }
        : {},
    facts: [
      ...(isChoice || (enemies.length === 0 && absentHero === null)
        ? [
            {
              kind: 'worstEnemy',
              player: first,
              by: isChoice || !me.replay ? 'damage' : 'harm',
            } as const,
          ]
        : []),
      isChoice &&
        enemies.length === 0 &&
        easiest !== first && {
          kind: 'easiestKill',
          player: easiest,
          deaths: lineOf(easiest).deaths,
        },
      ...players.flatMap((player): Facts => {
        const hero = kitOf(
          asking,
          player === null ? (absentHero ?? 0) : heroIdOf(asking, player),
          player,
        );
        const items = isChoice ? [] : answersTo(asking, hero);
        const lines: Facts = topics.map(topic => ({
          kind: 'heroLines',
          hero,
          topic: ['against', topic],
          about: null,
        }));
        const kills =
          me.replay?.deathsOf[me.player]?.filter(
            ({killer}) => killer === player && player !== null,
          ) ?? [];
        const record: Facts = [
          player === null && {kind: 'absent', heroId: hero.heroId},
          kills.length > 0 &&
            !isChoice &&
            !has('buy') &&
            deathList(me.player, kills, null, player),
          want === 'why' &&
            player !== null &&
            purchasesOf(at(study.views, player), null, 4),
        ];
        return has('buy')
          ? [
              ...record,
              ...(items.length > 0
                ? items
                : [{kind: 'noItemAnswer', heroId: hero.heroId} as const]),
              ...lines,
            ]
          : [...record, ...lines, ...items.slice(0, 1)];
      }),
      !heroKnowledgeOf(me.line.heroId) && note('avoidDeaths'),
    ],
  };
}
