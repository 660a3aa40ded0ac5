import {
  abilityById,
  at,
  levelAtXp,
  sideOf,
  spellMechanicsOf,
  spellNameOf,
  spellOwnerOf,
  itemName,
  type FightPart,
  type Match,
  type ReviewFacts,
} from '@gma/analysis';
import {adviseAgainstKiller, adviseOn, type Advice} from '@gma/wording';

// These rules recompute each claim from the match's own logs, apart from the code that made it.

type Rule = (facts: ReviewFacts, match: Match) => boolean[];

const CONVERSION_SEC = 90;
/** No one move is worth more than this. */
const MAX_MOVE_POINTS = 50;

export const MISTAKE_RULES: Record<string, Rule> = {
  'advises only on spells and items that were there by then': (
    {mistakes, you},
    match,
  ) =>
    adviseOn(mistakes, you).flatMap(({advice, facts}) =>
      namesBearOn(advice, match, facts.finding.timeSec),
    ),
  'charges the player no more than the drop, and never next to nothing': ({
    mistakes,
  }) =>
    mistakes.map(
      ({ownDelta, wpDelta}) => ownDelta <= wpDelta && ownDelta >= 0.1 * wpDelta,
    ),
  'prices a better move within what was left to win': ({mistakes}) =>
    mistakes.flatMap(({betterMove, wpBefore, wpAfter}) =>
      betterMove
        ? betterMove.points > 0 &&
          betterMove.points <=
            Math.min(MAX_MOVE_POINTS, 100.1 - 100 * Math.min(wpBefore, wpAfter))
        : [],
    ),
  'names only enemy spells that the fight shows cast': (
    {mistakes, you},
    match,
  ) =>
    mistakes.flatMap(({finding: {timeSec, evidence}, matchup}) => {
      const fightSec =
        'dead' in evidence && 'fightSec' in evidence
          ? evidence.fightSec
          : timeSec;
      const cast = (matchup?.threats ?? [])
        .filter(({wasCast}) => wasCast)
        .map(({spell}) => spell);
      return [...cast, ...(matchup?.ultimates ?? [])].map(spell =>
        partsAt(match, fightSec).some(parts =>
          parts.some(
            (part, player) =>
              sideOf(player) !== sideOf(you.player) && spell in part.spellsCast,
          ),
        ),
      );
    }),
  'calls a spell or item unused only where the fight shows none': (
    {mistakes, you},
    match,
  ) =>
    mistakes.flatMap(({finding: {kind, timeSec, evidence}, matchup}) =>
      [
        ...('usualRate' in evidence ? [evidence.spell] : []),
        ...('item' in evidence ? [evidence.item] : []),
        ...(kind === 'death_without_bkb' ? ['black_king_bar'] : []),
        ...(matchup?.threats ?? []).flatMap(({counter}) =>
          counter?.wasUsed === false ? counter.defence : [],
        ),
      ].map(key =>
        partsAt(match, timeSec).some(parts => {
          const {spellsCast, itemsUsed} = at(parts, you.player);
          return !(key in spellsCast) && !itemsUsed.includes(key);
        }),
      ),
    ),
  'says nothing was taken only where nothing fell within 90 s of the time shown':
    ({mistakes, you}, {timeline}) =>
      mistakes.flatMap(({finding: {timeSec, evidence}}) => {
        const side = sideOf(you.player);
        return 'dead' in evidence && timeline
          ? [
              ...timeline.buildings.filter(({owner}) => owner !== side),
              ...timeline.roshanKills.filter(kill => kill.side === side),
            ].every(
              taken =>
                taken.timeSec < timeSec ||
                taken.timeSec > timeSec + CONVERSION_SEC,
            )
          : [];
      }),
  "counts the top killer's kills as the log does": (
    {topKiller, you},
    {timeline, players},
  ) => {
    if (!topKiller) {
      return [];
    }
    const logged = (timeline?.deaths ?? []).filter(
      ({player, killer}) =>
        player === you.player && killer === topKiller.killer.player,
    ).length;
    return [
      (topKiller.mayBeMore
        ? topKiller.kills < logged
        : topKiller.kills === logged) &&
        topKiller.kills <= at(players, you.player).deaths,
    ];
  },
  "states the top killer's damage as the replay does": (
    {topKiller, you},
    {timeline},
  ) =>
    (topKiller?.wounds ?? []).map(
      ({dealer, source, amount}) =>
        timeline?.players[dealer]?.damageDealt[source]?.[you.player] === amount,
    ),
  "answers only the top killer's own spells": ({topKiller, you}, match) =>
    (topKiller
      ? (adviseAgainstKiller(topKiller, you, [])?.spells ?? [])
      : []
    ).map(spell => wasLearnt(spell, match, match.durationSec)),
};

/** One result for each spell and item that the advice names. */
export function namesBearOn(
  {text, spells, items}: Advice,
  match: Match,
  timeSec: number,
): boolean[] {
  return [
    ...spells.map(
      spell =>
        text.includes(spellNameOf(spell) ?? spell) &&
        wasLearnt(spell, match, timeSec),
    ),
    ...items.map(
      item =>
        text.includes(itemName(item)) &&
        (match.timeline?.players ?? []).some(({purchases}) =>
          purchases.some(
            bought => bought.item === item && bought.timeSec <= timeSec,
          ),
        ),
    ),
  ];
}

function wasLearnt(
  spell: string,
  {players, timeline}: Match,
  timeSec: number,
): boolean {
  return players.some(({heroId, skills}, player) => {
    if (heroId !== spellOwnerOf(spell) || !timeline) {
      return false;
    }
    const sample = timeline.sampleTimes.findLastIndex(
      sampleSec => sampleSec <= timeSec,
    );
    const level = levelAtXp(at(timeline.players, player).xp[sample] ?? 0);
    return (
      spellMechanicsOf(spell)?.isInnate ||
      skills
        .slice(0, level)
        .some(id => spellNameOf(abilityById(id).key) === spellNameOf(spell)) ||
      timeline.fights.some(
        fight =>
          fight.startSec <= timeSec &&
          spell in at(fight.players, player).spellsCast,
      )
    );
  });
}

function partsAt({timeline}: Match, timeSec: number): FightPart[][] {
  return (timeline?.fights ?? [])
    .filter(({startSec, endSec}) => startSec <= timeSec && timeSec <= endSec)
    .map(fight => fight.players);
}
