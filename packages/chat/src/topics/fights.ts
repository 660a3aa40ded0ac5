import {
  at,
  fightFactsOf,
  fightsOf,
  holds,
  maxBy,
  otherSide,
  outcomeFor,
  scoreFor,
  shareIn,
  sideOf,
  swingFor,
  teamOf,
  type ReplayView,
  type StudiedFight,
} from '@gma/analysis';
import {
  atTimes,
  capitalised,
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  sayFightOverview,
  sayPartInFight,
  score,
  sentences,
  thirdPerson,
  whole,
  type Person,
} from '@gma/wording';
import {isWithin} from '../reading/times';
import {
  entryAt,
  fromReplay,
  isMe,
  teamAsked,
  teamName,
  who,
  Who,
  withTeam,
  type Asking,
  type Topic,
} from '../topic';
import {adviceAt} from './deaths';
import {heroOf} from '../heroOf';

/** Undefined for the asker, who is "you". */
function personOf({me}: Asking, view: ReplayView): Person | undefined {
  return view.player === me.player
    ? undefined
    : thirdPerson(heroOf(view, view.player), view.side === me.side);
}

/** What was asked of one fight, beyond its story. */
function detail(
  asking: Asking,
  {deaths: [first], parts}: StudiedFight,
): string | false {
  const {has, team} = asking;
  if (has('damage') && !parts) {
    return 'The replay has no damage figures for this fight.';
  }
  if (has('damage') && has('who') && parts) {
    const top =
      maxBy(
        [...parts.keys()].filter(
          player => (team ?? sideOf(player)) === sideOf(player),
        ),
        player => at(parts, player).damage,
      ) ?? 0;
    return `${capitalised(withTeam(asking, top))} dealt the most damage in it: ${whole(at(parts, top).damage)}.`;
  }
  return (
    has('who') &&
    has('die') &&
    first !== undefined &&
    `${capitalised(withTeam(asking, first.player))} died first.`
  );
}

export function fightInWords(
  asking: Asking,
  view: ReplayView,
  fight: StudiedFight,
): string {
  const {me} = asking;
  const report = fightFactsOf(fight, me.replay ? me : view);
  const fallen = (isOurs: boolean): string =>
    listed([
      ...new Set(
        fight.deaths
          .filter(death => (sideOf(death.player) === me.side) === isOurs)
          .map(death => who(asking, death.player)),
      ),
    ]) || 'nobody';
  const ownDeath = fight.deaths.find(death => death.player === me.player);
  const points = Math.round(report.wpSwing);
  return sentences(
    `Your team ${OUTCOME_VERBS[report.outcome]} the fight at ${clock(report.startSec)}, ${score(report)} on kills, and its chance ${points === 0 ? 'hardly moved' : `${points > 0 ? 'rose' : 'fell'} ${counted(Math.abs(report.wpSwing), 'point')}`}.`,
    fight.deaths.length > 0 &&
      `It lost ${fallen(true)}; they lost ${fallen(false)}.`,
    detail(asking, fight),
    sayPartInFight(fightFactsOf(fight, view), personOf(asking, view)),
    isMe(asking) &&
      ownDeath !== undefined &&
      adviceAt(asking, ownDeath.timeSec),
  );
}

function attendance(asking: Asking, view: ReplayView): string {
  const {fights} = view.replay;
  const missed = fights
    .filter(fight => shareIn(fight, view).presence === 'absent')
    .map(fight => fight.firstDeathSec);
  const present = fights.filter(
    fight => shareIn(fight, view).presence === 'present',
  ).length;
  return sentences(
    `${Who(asking, view.player)} took part in ${whole(present)} of ${counted(fights.length, 'teamfight')}.`,
    missed.length === 0
      ? `The replay shows none that ${who(asking, view.player)} sat out alive.`
      : `${Who(asking, view.player)} sat out ${missed.length} while alive, ${atTimes(missed)}.`,
  );
}

function deathsIn(
  asking: Asking,
  view: ReplayView,
  all: StudiedFight[],
): string {
  const fatal = all.filter(fight => shareIn(fight, view).died);
  const first = fatal.filter(fight => fight.deaths[0]?.player === view.player);
  return sentences(
    `${Who(asking, view.player)} died in ${fatal.length} of ${counted(all.length, 'teamfight')}${asking.span ? ' in that stretch' : ''}.`,
    fatal.length > 0 &&
      holds(view.replay.timeline, 'kills') &&
      (first.length > 0
        ? `That was the fight's first death ${atTimes(first.map(fight => fight.firstDeathSec))}.`
        : "It was never the fight's first death."),
  );
}

export const fights: Topic = {
  name: 'fights',
  // Of the asker's part in them, a scoreboard still has the kill share.
  fits: ({has, me, place, wording}) =>
    has('fight', 'teamfight') &&
    (me.replay !== null ||
      place !== null ||
      has('best', 'worst', 'most', 'count') ||
      !/\bi\b/.test(wording)),
  answer: asking =>
    fromReplay(asking, 'single fights', view => {
      const {has, place, review, me, span} = asking;
      const all = view.replay.fights.filter(
        fight => span === null || isWithin(span, fight.firstDeathSec),
      );
      if (
        has('die') &&
        !has('who', 'worst', 'most') &&
        !teamAsked(asking) &&
        place === null
      ) {
        return deathsIn(asking, view, all);
      }
      if (asking.wording.includes('wipe') && place === null) {
        return sentences(
          ...[me.side, otherSide(me.side)].map(side => {
            const wipes = all.filter(({deaths}) =>
              teamOf(side).every(player =>
                deaths.some(death => death.player === player),
              ),
            );
            return `${capitalised(teamName(asking, side))} ${wipes.length > 0 ? `lost all five in the fighting ${atTimes(wipes.map(fight => fight.firstDeathSec))}` : 'never lost all five in one logged fight'}.`;
          }),
        );
      }
      if (has('miss') && place === null && span === null) {
        return attendance(asking, view);
      }
      const swing = (fight: StudiedFight): number => swingFor(fight, me.side);
      const isWhich = /\b(which|what) (team ?)?fight\b/.test(asking.wording);
      const weight =
        has('best') || (isWhich && has('win'))
          ? swing
          : has('worst') || (isWhich && has('lose', 'blame'))
            ? (fight: StudiedFight) => -swing(fight)
            : has('most', 'throwing') ||
                (place === null &&
                  /\b(important|big|key)\b/.test(asking.wording))
              ? (fight: StudiedFight) => Math.abs(swing(fight))
              : null;
      if (span && place === null && !weight) {
        const said = all.map(
          fight =>
            `${OUTCOME_VERBS[outcomeFor(fight, me.side)]} at ${clock(fight.firstDeathSec)} (${score(scoreFor(fight, me.side))})`,
        );
        return all.length === 0
          ? 'There was no teamfight in that stretch.'
          : `Of the teamfights in that stretch, your team ${listed(said)}.`;
      }
      if (view.replay.fights.length === 0 || (place === null && !weight)) {
        return isMe(asking)
          ? review.fightNotes
          : sayFightOverview(fightsOf(view), personOf(asking, view));
      }
      return entryAt(
        weight ? all.toSorted((a, b) => weight(b) - weight(a)) : all,
        place ?? 1,
        'teamfight',
        fight => ({
          timeSec: fight.firstDeathSec,
          text: fightInWords(asking, view, fight),
        }),
      );
    }),
};
