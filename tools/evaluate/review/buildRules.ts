import {
  abilityById,
  at,
  damageSourceOf,
  itemById,
  ownsOrUpgraded,
  sideOf,
  spellMechanicsOf,
  spellOwnerOf,
  sumBy,
  type BuildFinding,
  type EnemyDanger,
  type HarmDone,
  type Match,
  type ReviewFacts,
} from '@gma/analysis';

type Rule = (facts: ReviewFacts, match: Match) => boolean[];

const SHARE_TOLERANCE = 0.005;

/** Checks each finding, giving one result for each claim that it makes. */
function ofFindings(
  check: (finding: BuildFinding, match: Match, player: number) => boolean[],
): Rule {
  return ({build, you}, match) =>
    (build.findings ?? []).flatMap(finding =>
      check(finding, match, you.player),
    );
}

export const BUILD_RULES: Record<string, Rule> = {
  'a judged item was bought then, or held at the end': ({build, you}, match) =>
    build.items.map(({item, timeSec}) =>
      timeSec === null
        ? ownsOrUpgraded(ownedBy(match, you.player), item)
        : logOf(match, you.player).some(
            entry => entry.item === item && entry.timeSec === timeSec,
          ),
    ),
  'an advised item was never owned': ofFindings((finding, match, player) =>
    (finding.kind === 'missingAnswer' || finding.kind === 'nextAnswer'
      ? [finding.item]
      : finding.kind === 'finalItems'
        ? finding.staplesLacking
        : []
    ).map(item => !ownsOrUpgraded(ownedBy(match, player), item)),
  ),
  'an answered spell or item was an enemy’s': ofFindings(
    (finding, match, player) =>
      dangersOf(finding).map(
        ({enemy, heroId, key, isItem}) =>
          sideOf(enemy) !== sideOf(player) &&
          at(match.players, enemy).heroId === heroId &&
          (isItem
            ? ownsOrUpgraded(ownedBy(match, enemy), key)
            : spellOwnerOf(key) === heroId),
      ),
  ),
  'no Black King Bar against a spell that pierces it': ofFindings(finding =>
    'reason' in finding && finding.reason === 'debuff_immunity'
      ? finding.dangers.map(
          ({key}) => spellMechanicsOf(key)?.piercesImmunity === false,
        )
      : [],
  ),
  'the harm behind a verdict is the match’s': ofFindings(
    (finding, match, player) =>
      'harm' in finding && finding.harm
        ? [isTrueHarm(finding.harm, match, player)]
        : [],
  ),
  'the deaths behind a verdict happened then': ofFindings(
    (finding, match, player) => {
      const {deaths} = at(match.players, player);
      // The log also holds revivals, so it can only set an upper limit.
      const fits = (count: number, fromSec: number, toSec: number): boolean =>
        count <= deaths &&
        count <=
          (match.timeline?.deaths ?? []).filter(
            death =>
              death.player === player &&
              death.timeSec > fromSec &&
              death.timeSec <= toSec,
          ).length;
      if (finding.kind === 'lateAnswer') {
        return [fits(finding.deaths, finding.usualSec, finding.boughtSec)];
      }
      if (finding.kind !== 'missingAnswer' || finding.deaths === null) {
        return [];
      }
      const {timeSec, deathsAfter} = finding.inPlaceOf ?? {};
      return [
        finding.deaths === deaths &&
          fits(deathsAfter ?? 0, timeSec ?? 0, Infinity),
      ];
    },
  ),
  'a questioned talent was taken': ofFindings((finding, match, player) =>
    finding.kind === 'rareTalent'
      ? [
          at(match.players, player).skills.some(
            id => abilityById(id).key === finding.talent,
          ),
        ]
      : [],
  ),
};

function dangersOf(finding: BuildFinding): EnemyDanger[] {
  return finding.kind === 'itemCountered'
    ? [finding.counter]
    : 'dangers' in finding
      ? finding.dangers
      : [];
}

function logOf(
  match: Match,
  player: number,
): {item: string; timeSec: number}[] {
  return match.timeline?.players[player]?.purchases ?? [];
}

function ownedBy(match: Match, player: number): string[] {
  return [
    ...at(match.players, player).items.flatMap(id => itemById(id)?.key ?? []),
    ...logOf(match, player).map(({item}) => item),
  ];
}

function isTrueHarm(harm: HarmDone, match: Match, player: number): boolean {
  const isBy = (enemy: number | null): boolean =>
    'heroId' in harm && match.players[enemy ?? -1]?.heroId === harm.heroId;
  if (harm.kind === 'score') {
    return match.players.some(
      ({kills, deaths}, enemy) =>
        isBy(enemy) && kills === harm.kills && deaths === harm.deaths,
    );
  }
  if (harm.kind === 'kills') {
    const logged = (match.timeline?.deaths ?? []).filter(
      death => death.player === player && isBy(death.killer),
    );
    return (
      harm.kills <= Math.min(logged.length, at(match.players, player).deaths)
    );
  }
  const hits = (match.timeline?.players ?? []).flatMap(
    ({damageDealt}, enemy) =>
      sideOf(enemy) === sideOf(player)
        ? []
        : Object.entries(damageDealt).map(([source, amounts]) => ({
            amount: amounts[player] ?? 0,
            counts:
              harm.kind === 'damage'
                ? isBy(enemy)
                : harm.kind === damageSourceOf(source)?.damageType,
          })),
  );
  const share =
    sumBy(hits, ({amount, counts}) => (counts ? amount : 0)) /
    sumBy(hits, ({amount}) => amount);
  return Math.abs(share - harm.share) <= SHARE_TOLERANCE;
}
