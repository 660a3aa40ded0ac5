import {
  at,
  maxBy,
  type Cause,
  type Chain,
  type DraftCause,
  type ReviewFacts,
  type Viewpoint,
} from '@gma/analysis';
import type {ReviewStory} from '@gma/contract';
import {capitalised, chance, clock, sentences} from '../../format';
import {sayLeavers} from '../caveats';
import {sayWards} from '../wards';
import {
  sayDraft,
  sayDraftEdge,
  sayLane,
  sayRichHero,
  sayUnusedLead,
} from './leads';
import {sayInOwnHands, sayOwnPart} from './ownPart';
import {isOwn} from './people';
import {sayBuildingDamage, sayCarry, sayOutfarmed} from './scoreboard';
import {
  sayBuybackDeath,
  sayFight,
  sayPickOff,
  sayPush,
  sayStolenAegis,
  sayTaken,
} from './setbacks';
import type {CauseWords} from './words';

type StoryWords = Omit<ReviewStory, 'score' | 'draftNote' | 'wardNotes'>;

export function sayStory(facts: ReviewFacts): ReviewStory {
  const {you} = facts;
  const {explanation, score, draft, wards} = facts.story;
  return {
    score,
    ...(explanation.kind === 'chain'
      ? sayChain(explanation, facts)
      : sayNoChain(facts)),
    draftNote: sayDraftNote(draft, facts),
    wardNotes:
      wards &&
      sayWards(
        // The habit has told it.
        facts.habits.chosen.kind === 'predictable_wards'
          ? {...wards, spot: null}
          : wards,
        you,
      ),
  };
}

function sayCause(cause: Cause, chain: Chain, you: Viewpoint): CauseWords {
  switch (cause.kind) {
    case 'draft':
      return sayDraft(cause, you);
    case 'lane':
      return sayLane(cause, you);
    case 'rich_hero':
      return sayRichHero(cause, chain.earlyItem, you);
    case 'unused_lead':
      return sayUnusedLead(cause, you);
    case 'fight':
      return sayFight(cause, you);
    case 'pick_off':
      return sayPickOff(cause, you);
    case 'push':
      return sayPush(cause, you);
    case 'stolen_aegis':
      return sayStolenAegis(cause, you);
    case 'buyback_death':
      return sayBuybackDeath(cause, you);
    case 'carry':
      return sayCarry(cause, you);
    case 'outfarmed':
      return sayOutfarmed(cause, you);
    case 'building_damage':
      return sayBuildingDamage(cause, you);
  }
}

function sayChain(chain: Chain, facts: ReviewFacts): StoryWords {
  const {result, leavers, depth, you} = facts;
  const won = result === 'win';
  const {peak, causes} = chain;
  const afterPeak =
    peak &&
    !causes.some(({kind}) => kind === 'unused_lead') &&
    causes.find(({timeSec}) => timeSec !== null && timeSec > peak.timeSec);
  const told = chain.causes.map(cause => {
    const words = sayCause(cause, chain, you);
    const isScare = won && !isOwn(you, cause.side);
    return {
      cause,
      ...words,
      isScare,
      text: sentences(
        isScare && 'The scare:',
        peak &&
          cause === afterPeak &&
          cause.timeSec !== peak.timeSec + 1 &&
          `Your team had been ${chance(peak.p)} to win at ${clock(peak.timeSec)}.`,
        words.text,
        ...causes.map(
          other =>
            closes(cause, other, causes) &&
            'taken' in other &&
            sayTaken(other.taken),
        ),
      ),
    };
  });
  const main = maxBy(told, ({cause, isScare}) => (isScare ? -1 : cause.weight));
  const ownPart =
    sentences(
      sayOwnPart(chain.ownPart, won, you),
      !won && chain.ownPart.kind === 'replay' && sayInOwnHands(facts),
    ) || null;
  const abandon = sayLeavers(leavers, you);
  return {
    causes: told.map(({cause, title, text}) => ({
      kind: cause.kind,
      timeSec: cause.timeSec,
      heroIds: cause.players.map(player => at(you.heroIds, player)),
      tone: isOwn(you, cause.side) ? 'good' : 'bad',
      title,
      text,
    })),
    // A scoreboard cannot show that the game was already lost when somebody left.
    mainCause: (depth === 'scoreboard' && abandon) || (main?.headline ?? null),
    ownPart,
    whatLostTheGame: sentences(
      depth === 'scoreboard' && abandon,
      ...told.map(({text}) => text),
      ownPart,
      chain.lowestChance !== null &&
        `After laning your chance never fell below ${chance(chain.lowestChance)}.`,
      depth !== 'scoreboard' && abandon,
    ),
    turningPoint: chain.turningPoint,
  };
}

/** What a fight or pick-off cost is told after the steal or buyback that was part of it. */
function closes(
  cause: Cause,
  setback: Cause,
  causes: readonly Cause[],
): boolean {
  return (
    (setback.kind === 'fight' || setback.kind === 'pick_off') &&
    cause ===
      causes.findLast(
        other =>
          other === setback ||
          ((other.kind === 'stolen_aegis' || other.kind === 'buyback_death') &&
            other.timeSec >= setback.timeSec &&
            other.timeSec <= setback.untilSec),
      )
  );
}

function sayNoChain({
  story: {explanation},
  leavers,
  you,
}: ReviewFacts): StoryWords {
  const abandon = sayLeavers(leavers, you);
  const words = (mainCause: string | null, rest: string): StoryWords => ({
    causes: [],
    mainCause,
    ownPart: null,
    whatLostTheGame: sentences(mainCause, rest),
    turningPoint: null,
  });
  switch (explanation.kind) {
    case 'walkover':
      return words(
        'One team never played.',
        'It gained no experience at all, so play did not decide this game.',
      );
    case 'abandon':
      return words(
        abandon,
        sentences(
          explanation.chance !== null &&
            `Your team's chance was ${chance(explanation.chance)} at that point.`,
          'What followed was not a fair game, so no other cause is named.',
        ),
      );
    case 'unscored':
      return words(abandon, 'This game has no result, so nothing lost it.');
    default:
      return words(null, 'Too little was played to say what decided it.');
  }
}

function sayDraftNote(
  edges: readonly DraftCause[],
  facts: ReviewFacts,
): string | null {
  const [first, second] = edges;
  if (!first) {
    return null;
  }
  // One line-up that was stronger throughout is named for its better stage.
  const told =
    first.side === second?.side
      ? [second.chance > first.chance ? second : first]
      : edges;
  return `${capitalised(told.map(edge => `${sayDraftEdge(edge, facts.you)}${sayEdgeUnused(edge, facts)}`).join('; '))}.`;
}

/** An edge on paper beside a game that went the other way needs the link said. */
function sayEdgeUnused(
  {side, stageSec}: DraftCause,
  {you, durationSec, winProbability}: ReviewFacts,
): string {
  if (durationSec < stageSec) {
    return `, but the game ended at ${clock(durationSec)}`;
  }
  const then = winProbability.findLast(({timeSec}) => timeSec <= stageSec);
  return then && then.p < 0.5 === isOwn(you, side)
    ? `, but at ${clock(stageSec)} your chance was ${chance(then.p)}`
    : '';
}
