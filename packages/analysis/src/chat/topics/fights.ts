import {
  atTimes,
  clock,
  counted,
  listed,
  score,
  sentences,
  whole,
} from '../../format';
import {sideOf} from '../../match/sides';
import {at} from '../../numbers';
import {fightNotesOf} from '../../review/fightNotes';
import {shareIn} from '../../study/fightShare';
import {swingFor, type StudiedFight} from '../../study/fights';
import {heroOf, type ReplayView} from '../../study/playerView';
import {
  entryAt,
  fromReplay,
  isMe,
  who,
  Who,
  type Asking,
  type Topic,
} from '../topic';
import {adviceAt} from './deaths';

const VERBS = {won: 'won', even: 'drew', lost: 'lost'} as const;

/** The review's words about a player, turned to the third person for anyone but the asker. */
function retold(asking: Asking, view: ReplayView, text: string): string {
  const hero = heroOf(view, view.player);
  return isMe(asking)
    ? text
    : text
        .replaceAll('You were', `${hero} was`)
        .replaceAll('You ', `${hero} `)
        .replace('of yours', `of ${hero}'s`)
        .replace(
          'your team',
          view.side === asking.me.side ? 'your team' : 'the enemy',
        );
}

export function fightInWords(
  asking: Asking,
  view: ReplayView,
  fight: StudiedFight,
): string {
  const {me} = asking;
  const index = view.replay.fights.indexOf(fight);
  const report = at(fightNotesOf(me).fights, index);
  const fallen = (isOurs: boolean): string =>
    listed([
      ...new Set(
        fight.deaths
          .filter(death => (sideOf(death.player) === me.side) === isOurs)
          .map(death => heroOf(me, death.player)),
      ),
    ]) || 'nobody';
  const ownDeath = fight.deaths.find(death => death.player === me.player);
  const points = Math.round(report.wpSwing);
  return sentences(
    `Your team ${VERBS[report.outcome]} the fight at ${clock(report.startSec)}, ${score(report)} on kills, and its chance ${points === 0 ? 'hardly moved' : `${points > 0 ? 'rose' : 'fell'} ${counted(Math.abs(report.wpSwing), 'point')}`}.`,
    fight.deaths.length > 0 &&
      `It lost ${fallen(true)}; they lost ${fallen(false)}.`,
    retold(asking, view, at(fightNotesOf(view).fights, index).part),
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

export const fights: Topic = {
  name: 'fights',
  fits: ({has}) => has('fight', 'teamfight'),
  answer: asking =>
    fromReplay(asking, 'single fights', view => {
      const {has, place, review, me} = asking;
      const all = view.replay.fights;
      if (has('miss') && place === null) {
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
      if (all.length === 0 || (place === null && !weight)) {
        return isMe(asking)
          ? review.fightNotes
          : retold(asking, view, fightNotesOf(view).fightNotes);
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
