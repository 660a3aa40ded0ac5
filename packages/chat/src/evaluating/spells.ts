import {
  abilityById,
  decidingSpellsOf,
  ownDefencesAgainst,
  rareTalentOf,
  skillCheck,
  spellMechanicsOf,
  spellOwnerOf,
  sumBy,
} from '@gma/analysis';
import type {ChatFact, Source} from '@gma/wording';
import {
  judged,
  momentOf,
  note,
  unseen,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {againstSpell} from './counters';
import {damageTakenBy, woundFrom} from './damage';
import {enemy} from './enemies';
import {fightMeant, pressedIn} from './fightMeant';
import {dealtWith, usesOf} from './uses';

const FIRST_POINTS = 7;
export function spell(asking: Asking): Answer {
  const {study, me, view, has, want, party} = asking;
  const isTheirs = (key: string): boolean =>
    study.views.some(
      ({line, side}) => line.heroId === spellOwnerOf(key) && side !== me.side,
    );
  const named = asking.spells.find(isTheirs) ?? asking.spells[0];
  const defence = asking.spells.find(key => key !== named && !isTheirs(key));
  const result =
    named &&
    ownDefencesAgainst(spellOwnerOf(defence ?? '') ?? 0, named)?.find(
      each => each.defence === defence,
    )?.result;
  if (named && defence) {
    const works = (result !== 'fails') !== has('pierce');
    return {
      truths: result ? {happened: works, possible: works} : {},
      facts: [
        result
          ? {
              kind: 'defences',
              spell: named,
              results: [{key: defence, kind: 'spell', result}],
            }
          : note('noInteraction'),
        ...againstSpell(asking, named, null).slice(0, 3),
      ],
    };
  }
  if (named === undefined) {
    if (party === 'them' || view.side !== me.side) {
      return has('me', 'hurt', 'kill') && want !== 'advice'
        ? damageTakenBy(asking)
        : enemy(asking);
    }
    if (has('hurt', 'kill', 'heroDamage') && !has('use')) {
      return damageTakenBy(asking);
    }
    const fight =
      view.replay &&
      (has('fight') || momentOf(asking) !== null) &&
      fightMeant(asking, view);
    if (fight && fight.parts) {
      return {
        focus: {timeSec: fight.firstDeathSec},
        facts: [
          {kind: 'atFight', timeSec: fight.firstDeathSec},
          ...pressedIn(fight, view),
        ],
      };
    }
  }
  const key =
    named ??
    decidingSpellsOf(view.line.heroId, 'fight')?.find(
      each => !spellMechanicsOf(each)?.isPassive,
    );
  if (key === undefined) {
    return unseen(asking);
  }
  const ownerId = spellOwnerOf(key) ?? 0;
  const owner = study.views.find(({line}) => line.heroId === ownerId);
  const source: Source = {key, kind: 'spell'};
  if (!owner) {
    return {
      facts: [
        {kind: 'absent', heroId: ownerId},
        ...againstSpell(asking, key, null),
      ],
      isUnknown: want !== 'advice',
    };
  }
  const isPassive = spellMechanicsOf(key)?.isPassive;
  if (
    owner.side === me.side ||
    (!isPassive &&
      !has('me', 'counter', 'heroDamage', 'hurt', 'pierce') &&
      want !== 'advice' &&
      want !== 'why')
  ) {
    const dealt = owner.replay
      ? sumBy(owner.own.damageDealt[key] ?? [], amount => amount)
      : 0;
    return isPassive
      ? {
          facts: [
            {kind: 'passive', spell: key},
            dealt > 0 && dealtWith(owner.player, source, dealt),
          ],
        }
      : usesOf(asking, owner, source);
  }
  const wound = woundFrom(asking, [owner.player], source);
  const aimed = owner.replay
    ? (owner.own.spellTargets[key]?.[me.player] ?? 0)
    : 0;
  const hasDamage = wound.facts.some(
    fact => fact && fact.kind === 'wound' && fact.amount > 0,
  );
  const done: Facts = [
    aimed > 0 && {
      kind: 'targets',
      spell: key,
      rows: [{key: me.player, count: aimed}],
    },
    ...(hasDamage || has('heroDamage') ? wound.facts : []),
    hasDamage &&
      (has('die') || asking.span !== null) &&
      note('wholeGameDamage'),
  ];
  const isCounted = want === 'count' && !has('heroDamage') && aimed === 0;
  return {
    truths:
      hasDamage && !has('pierce', 'counter', 'help', 'die') ? wound.truths : {},
    focus: {player: owner.player},
    facts:
      want === 'count'
        ? [
            ...(isCounted
              ? [
                  note('hitsUnknown'),
                  ...usesOf(asking, owner, source).facts.slice(0, 1),
                ]
              : []),
            ...done,
          ]
        : want === 'advice'
          ? [...againstSpell(asking, key, owner.player), ...done]
          : [...done, ...againstSpell(asking, key, owner.player)],
  };
}

export function skills(asking: Asking): Answer {
  const {study, view, isMine, has} = asking;
  const {player, line} = view;
  const learnt = line.skills.map(abilityById);
  const finding = isMine
    ? (has('talent') ? rareTalentOf : skillCheck)(study, player)
    : null;
  const order: ChatFact = has('talent')
    ? {
        kind: 'talents',
        player,
        talents: learnt
          .filter(
            ({isTalent, key}) => isTalent && key !== 'special_bonus_attributes',
          )
          .map(({key}) => key),
      }
    : {
        kind: 'skillOrder',
        player,
        spells: learnt.slice(0, FIRST_POINTS).map(({key}) => key),
      };
  return learnt.length === 0
    ? {facts: [note('noSkillOrder')], isUnknown: true}
    : {
        truths:
          isMine && (finding || has('talent'))
            ? judged(finding?.tone !== 'bad')
            : {},
        facts: [
          finding
            ? {kind: 'buildFinding', finding}
            : isMine && has('talent') && note('usualTalents'),
          order,
        ],
      };
}
