import {at, isUntraded, maxBy, teamOf, type DeathScene} from '@gma/analysis';
import {
  atTimes,
  capitalised,
  clock,
  counted,
  sentences,
  times,
} from '@gma/wording';
import {
  fromLogs,
  isMe,
  teamAsked,
  teamName,
  who,
  Who,
  type Topic,
} from '../topic';
import {adviceAt, costOf, fightOf} from './deaths';
import {isRanking, ranked} from './rankings';

/** "Did I gank", where "was I ganked" and "did I get caught" are the other side of it. */
const AS_HUNTER =
  /(?<!\b(?:was|were) )\b(i|hero) (gank|pick off)|solo kill(?! me)|\bmy gank|\bi (get|land|make) (any|enough) gank/;

export const ganks: Topic = {
  name: 'ganks',
  fits: ({has, wording}) =>
    has('pickOff') &&
    AS_HUNTER.test(wording) &&
    !/\b(me|i (get|got) solo)\b/.test(wording),
  answer: asking =>
    fromLogs(asking, 'when heroes died', view => {
      const moments = view.replay.deaths
        .filter(death => death.killer === view.player && !fightOf(view, death))
        .map(death => death.timeSec);
      return `${Who(asking, view.player)} took ${counted(moments.length, 'kill')} outside teamfights${moments.length > 0 ? `, ${atTimes(moments)}` : ''}. The replay does not say who helped with a kill.`;
    }),
};

export const pickOffs: Topic = {
  name: 'pickOffs',
  fits: ({has}) => has('pickOff', 'daring'),
  answer: asking =>
    fromLogs(asking, 'how heroes died', view => {
      const team = teamAsked(asking);
      const caught = (player: number): DeathScene[] => {
        const each = at(asking.study.views, player);
        return each.replay
          ? each.scenes.filter(scene => !scene.fight && isUntraded(scene))
          : [];
      };
      if (isRanking(asking) && !asking.has('self')) {
        return ranked(
          asking,
          player => caught(player).length,
          count => `got picked off ${times(count)}`,
        );
      }
      const alone = (team ? teamOf(team) : [view.player])
        .flatMap(caught)
        .sort((a, b) => a.timeSec - b.timeSec);
      const worst = maxBy(alone, scene => costOf(view, scene));
      const victim = team ? teamName(asking, team) : who(asking, view.player);
      const {judgedUntilSec} = view.replay;
      return {
        timeSec: worst?.timeSec,
        text: sentences(
          asking.has('daring') &&
            'I cannot see how far anyone went, only what it cost.',
          worst
            ? `${capitalised(victim)} ${team ? 'lost a hero' : 'died'} outside a teamfight with nothing taken in return ${times(alone.length)}, ${atTimes(alone.map(scene => scene.timeSec))}.`
            : `The replay shows no pick-off on ${victim}: no death came outside a fight with nothing in return.`,
          judgedUntilSec < view.match.durationSec &&
            `I judge nothing after ${clock(judgedUntilSec)}.`,
          worst !== undefined &&
            !team &&
            isMe(asking) &&
            adviceAt(asking, worst.timeSec),
        ),
      };
    }),
};
