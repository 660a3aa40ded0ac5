import type {DeathRecap} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {
  isWithin,
  momentOf,
  NEAR_SEC,
  nearest,
  nth,
  tally,
  type Answer,
  type Asking,
} from './answer';

/** What the asker's own recording adds to an answer, or puts in its place. */
export function withRecaps(
  asking: Asking,
  answer: Answer | null,
): Answer | null {
  const {me, isMine, topic, want, span, items, spells} = asking;
  const recaps = me.recorded?.recaps ?? [];
  if (recaps.length === 0 || !isMine || !answer) {
    return answer;
  }
  const meant = recapMeant(asking, recaps);
  const asked = meant
    ? [meant]
    : recaps.filter(({timeSec}) => isWithin(span, timeSec));
  const key = items[0] ?? spells[0];
  const isOneDeath = momentOf(asking) !== null || asking.place !== null;
  if (isOneDeath && !meant && answer.focus?.timeSec === undefined) {
    return answer;
  }
  if (topic === 'unrecorded') {
    return stateAnswer(asking, asked, meant) ?? answer;
  }
  if (key !== undefined && (topic === 'item' || topic === 'spell')) {
    const timesSec = timesOf(asked, ({saves}) =>
      saves.some(save => save.key === key && save.fate === 'unused'),
    );
    const isItem = items.length > 0;
    const added: ChatFact | false = meant
      ? {kind: 'recap', recap: meant}
      : timesSec.length > 0 && {kind: 'savesLeft', key, isItem, timesSec};
    return added ? joined(answer, added) : answer;
  }
  if (topic !== 'deaths' && topic !== 'moment') {
    return answer;
  }
  const told = recaps.find(({timeSec}) => timeSec === answer.focus?.timeSec);
  const recap = me.replay ? told : meant;
  if (recap) {
    const focus = {timeSec: recap.timeSec, place: recaps.indexOf(recap) + 1};
    return joined(me.replay ? answer : {facts: [], focus}, {
      kind: 'recap',
      recap,
    });
  }
  if (topic !== 'deaths' || isOneDeath || asked.length === 0) {
    return answer;
  }
  const total = me.line.deaths;
  const places: ChatFact = {
    kind: 'recordedPlaces',
    rows: tally(asked.map(({area}) => area)),
    missed: total - recaps.length,
  };
  if (want === 'where') {
    return {facts: [places]};
  }
  // Without a replay, only the recording knows when and how.
  return !me.replay && (want === 'when' || want === 'why')
    ? {facts: asked.slice(-3).map(each => ({kind: 'recap', recap: each}))}
    : answer;
}

function recapMeant(
  asking: Asking,
  recaps: DeathRecap[],
): DeathRecap | undefined {
  const timeSec = momentOf(asking);
  if (timeSec !== null) {
    const near = nearest(recaps, timeSec, each => [each.timeSec, each.timeSec]);
    return near && near.offSec <= NEAR_SEC ? near.entry : undefined;
  }
  // With a death missing, the third recap need not be the third death.
  return asking.place !== null && recaps.length === asking.me.line.deaths
    ? nth(recaps, asking.place)
    : undefined;
}

/** Questions about the scroll, mana, cooldowns and the minimap, which no replay answers. */
function stateAnswer(
  {has}: Asking,
  recaps: DeathRecap[],
  meant: DeathRecap | undefined,
): Answer | null {
  const about = (['teleport', 'mana', 'cooldown', 'awareness'] as const).find(
    term => has(term),
  );
  const seen = recaps.filter(({fall}) => fall);
  if (!about || seen.length === 0) {
    return null;
  }
  const hadFate = (fate: string) => (recap: DeathRecap) =>
    recap.saves.some(save => save.fate === fate);
  const timesSec = timesOf(
    seen,
    {
      teleport: (recap: DeathRecap) => !recap.hadScroll,
      mana: hadFate('no_mana'),
      cooldown: hadFate('cooldown'),
      awareness: (recap: DeathRecap) => recap.missing !== null,
    }[about],
  );
  // Without the minimap, nobody is ever found missing.
  return about === 'awareness' && timesSec.length === 0
    ? null
    : {
        facts: [
          {kind: 'atDeaths', about, timesSec, deaths: seen.length},
          meant && {kind: 'recap', recap: meant},
        ],
        focus: meant && {timeSec: meant.timeSec},
      };
}

function timesOf(
  recaps: DeathRecap[],
  test: (recap: DeathRecap) => boolean,
): number[] {
  return recaps.filter(test).map(({timeSec}) => timeSec);
}

/** The recording's fact follows the answer's first, and replaces its notes that something is unknown. */
function joined(answer: Answer, fact: ChatFact): Answer {
  const [first, ...rest] = answer.facts.filter(
    each =>
      each &&
      !(
        each.kind === 'note' &&
        (answer.isUnknown || each.note === 'placeUnknown')
      ),
  );
  return {...answer, facts: [first, fact, ...rest], isUnknown: false};
}
