import {
  sumBy,
  type AnswerReason,
  type Kit,
  type TopKiller,
  type Viewpoint,
  type Wound,
} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {
  advise,
  firstNew,
  item,
  nameOf,
  type Advice,
  type Choices,
} from '../findings/advice/advice';
import {
  sayAnswer,
  sayCounter,
  sayHeldAnswer,
} from '../findings/advice/counters';
import {against} from '../findings/advice/heroLines';
import {listed, percent, sentences, whole} from '../format';
import {heroAt} from '../names';

/** Answers that help to kill a hero, not to survive one. */
const OFFENSIVE: readonly AnswerReason[] = [
  'detection',
  'anti_heal',
  'true_strike',
  'close_gap',
  'mana_burn',
  'area_damage',
  'purge',
  'lockdown',
];
const AGAINST_MAGIC = ['black_king_bar', 'pipe', 'glimmer_cape'];
const AGAINST_ATTACKS: readonly AnswerReason[] = [
  'physical_immunity',
  'armor',
  'damage_block',
  'disarm',
  'evasion',
];

export function sayTopKiller(
  facts: TopKiller,
  you: Viewpoint,
  advice: string | null,
): NonNullable<ReviewContent['topKiller']> {
  return {
    heroId: facts.killer.heroId,
    deaths: facts.kills,
    text: sentences(
      facts.standsOut ? sayKills(facts, you) : saySpells(facts, you),
      advice,
    ),
  };
}

/** `given` is the advice that the mistakes already carry. */
export function adviseAgainstKiller(
  {standsOut, mostlyInLane, killer, own, wounds, threats, unbought}: TopKiller,
  you: Viewpoint,
  given: readonly Advice[],
): Advice | undefined {
  const hero = heroAt(you, killer.player);
  const hurt = wounds
    .filter(({dealer}) => dealer === killer.player)
    .map(({source}) => source);
  const lines = (): Advice[] =>
    (['fight', 'safety'] as const).flatMap(topic =>
      against(killer, own, topic),
    );
  const missing = unbought.map(answer => {
    const advice = sayAnswer(answer, killer.player, you);
    return {
      ...advice,
      text: `${advice.text} You never bought it.`,
      keepsAlive: !OFFENSIVE.includes(answer.reason),
      answersWound:
        hurt.includes(answer.spell) ||
        (wounds[0]?.kind === 'attack' &&
          AGAINST_ATTACKS.includes(answer.reason)),
    };
  });
  const isAboutWound = ({spells}: Advice): boolean =>
    spells.some(key => hurt.includes(key));
  const choices: Choices = [
    () =>
      mostlyInLane ? against(killer, own, 'lane', [undefined, 'other']) : [],
    hurt.includes('blade_mail') &&
      advise`Stop hitting ${hero} while ${item('blade_mail')} is on.`,
    ...threats.map(threat => sayCounter(threat, hero, 'fight', false)),
    ...threats.map(threat => sayHeldAnswer(threat, hero)),
    ...missing.filter(
      ({answersWound, keepsAlive}) => answersWound && keepsAlive,
    ),
    () => lines().filter(isAboutWound),
    () =>
      standsOut
        ? [
            ...against(killer, own, 'fight'),
            ...missing.filter(({keepsAlive}) => keepsAlive),
            ...against(killer, own, 'safety'),
          ]
        : [],
    () => against(killer, own, 'lane').filter(isAboutWound),
    ...wounds.map(wound => sayResistance(wound, own)),
    wounds[0]?.kind === 'attack' &&
      advise`Against those attacks, buy armor and keep a teammate between you and ${hero}.`,
  ];
  return firstNew(choices, given);
}

function sayResistance(wound: Wound, {items}: Kit): Advice | false {
  if (wound.kind === 'attack') {
    return false;
  }
  const source = {key: wound.source, isItem: wound.kind === 'item'};
  const held = AGAINST_MAGIC.find(key => items.includes(key));
  switch (wound.damageType) {
    case 'magical':
      return held
        ? advise`${source} is magic damage: have your ${item(held)} on before it starts.`
        : advise`${source} is magic damage, so magic resistance helps and armor does not.`;
    case 'physical':
      return advise`${source} is physical damage, so armor helps and magic resistance does not.`;
    case 'pure':
      return advise`${source} is pure damage, which ignores armor and magic resistance: keep out of its reach.`;
    default:
      return false;
  }
}

function sayKills(
  {killer, kills, mayBeMore, deaths, wounds}: TopKiller,
  you: Viewpoint,
): string {
  const share =
    kills === deaths
      ? `all ${kills}`
      : `${mayBeMore ? 'at least ' : ''}${kills}`;
  const damage = wounds.map(
    wound =>
      `${whole(wound.amount)} ${wounds[0] === wound ? 'to you ' : ''}with ${sourceName(wound)}`,
  );
  return `${heroAt(you, killer.player)} killed you in ${share} of your ${kills === deaths ? '' : `${deaths} `}deaths${
    damage.length > 0 ? `, and over the whole game dealt ${listed(damage)}` : ''
  }.`;
}

function saySpells({wounds, damageTaken}: TopKiller, you: Viewpoint): string {
  const names = wounds.map((wound, index) =>
    wound.dealer === wounds[index - 1]?.dealer
      ? sourceName(wound)
      : `${heroAt(you, wound.dealer)}'s ${sourceName(wound)}`,
  );
  const share = percent(sumBy(wounds, ({amount}) => amount) / damageTaken);
  return `Over the whole game, ${listed(names)} dealt ${share} of the damage that you took from heroes.`;
}

function sourceName({kind, source}: Wound): string {
  return kind === 'attack'
    ? 'attacks'
    : nameOf({key: source, isItem: kind === 'item'});
}
