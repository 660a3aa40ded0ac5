import {at, sumBy, teamOf, type MetricName} from '@gma/analysis';
import {capitalised, counted, percent, sentences, whole} from '@gma/wording';
import type {Cue} from '../reading/cues';
import {
  decline,
  everyoneNamed,
  isMe,
  teamAsked,
  Who,
  type Asking,
  type Topic,
} from '../topic';
import {
  amountOf,
  deed,
  FIGURES,
  missing,
  standingInWords,
  verdictOn,
  type Figure,
} from './figureWords';
import {isRanking, ranked, teamTotals} from './rankings';

const ASIDES: Partial<Record<MetricName, string>> = {
  sentries: 'sentries placed',
  observersKilled: 'wards destroyed',
  deniesAt10: 'denies at 10:00',
  lastHitsAt10: 'last hits at 10:00',
  lastHits: 'last hits',
};
/** Subjects that a figure answers where their own topic cannot. */
const STAND_INS: Partial<Record<Cue, Cue[]>> = {
  towerDamage: ['tower'],
  killShare: ['fight', 'teamfight'],
};
const MOST_FIGURES = 3;
const RATIOS: MetricName[] = ['kda', 'killShare'];

/** Kills and deaths go last, and only alone: "wards killed" asks about wards. */
function figuresAsked({has, wording}: Asking): Figure[] {
  const isDewarding =
    has('wards') && /\b(kill|destroy|clear|remove|find)\b/.test(wording);
  const asked = FIGURES.filter(({cue}) =>
    isDewarding ? cue === 'dewards' : has(cue, ...(STAND_INS[cue] ?? [])),
  );
  const plain = asked.filter(({cue}) => !['die', 'kill', 'gold'].includes(cue));
  return (plain.length > 0 ? plain : asked).slice(0, MOST_FIGURES);
}

export const leader: Topic = {
  name: 'leader',
  fits: asking => isRanking(asking) && figuresAsked(asking).length > 0,
  answer(asking) {
    const figure = at(figuresAsked(asking), 0);
    return ranked(
      asking,
      player => at(asking.study.standings, player)[figure.metric]?.value,
      value => deed(figure, value),
    );
  },
};

export const wealth: Topic = {
  name: 'netWorth',
  fits: ({has, others}) =>
    has('netWorth', 'level') ||
    (has('lead') && others.length > 0 && !has('lastHits', 'xp')) ||
    (has('gold') && !has('farm', 'perMinute')),
  answer(asking) {
    const {players} = asking.study.match;
    const isLevel = asking.has('level');
    const valueOf = (player: number): number | null =>
      at(players, player)[isLevel ? 'level' : 'netWorth'];
    const said = (value: number): string =>
      isLevel
        ? `finished at level ${value}`
        : `finished with a net worth of ${whole(value)}`;
    if (isRanking(asking)) {
      return ranked(asking, valueOf, said);
    }
    const team = teamAsked(asking);
    if (team && !isLevel) {
      return teamTotals(asking, team, valueOf, said);
    }
    return (team ? teamOf(team) : everyoneNamed(asking))
      .map(player => {
        const value = valueOf(player);
        return sentences(
          value === null
            ? 'This match does not record net worth.'
            : `${Who(asking, player)} ${said(value)}.`,
          !team && standingInWords(asking, isLevel ? 'xp' : 'gold', player),
        );
      })
      .join(' ');
  },
};

/** "CS per minute", "my share of the damage". */
function reckoned(asking: Asking, {metric}: Figure): string | false {
  const {has, view, study} = asking;
  const valueOf = (player: number): number =>
    at(study.standings, player)[metric]?.value ?? 0;
  if ([...RATIOS, 'gpm', 'xpm'].includes(metric)) {
    return false;
  }
  const total = sumBy(teamOf(view.side), valueOf);
  return has('perMinute')
    ? `That is ${amountOf(metric, (60 * valueOf(view.player)) / Math.max(1, view.match.durationSec))} a minute.`
    : has('share') &&
        total > 0 &&
        `That is ${percent(valueOf(view.player) / total)} of the team's.`;
}

export const figures: Topic = {
  name: 'figure',
  fits: asking => figuresAsked(asking).length > 0,
  answer(asking) {
    const {view, has, review} = asking;
    const asked = figuresAsked(asking);
    const figure = at(asked, 0);
    const standing = view.standings[figure.metric];
    if (!standing) {
      return missing(asking);
    }
    if (
      /\b(take|took|taken|receive|tank)\b/.test(asking.wording) &&
      has('damage')
    ) {
      return decline(
        'I have the damage that each hero dealt, but not the damage taken.',
      );
    }
    if (
      has('damage', 'healing', 'stuns') &&
      !has('compare') &&
      /\b(to|on|from) (me|hero)\b|\b(heal|stun) (me|hero)\b/.test(
        asking.wording.replace(/\bfrom me\b/, ''),
      )
    ) {
      return decline('I have the total of each hero, but not whom it was on.');
    }
    const team = teamAsked(asking);
    if (team && !RATIOS.includes(figure.metric) && !has('share')) {
      return teamTotals(
        asking,
        team,
        player => at(asking.study.standings, player)[figure.metric]?.value,
        total => deed(figure, total),
      );
    }
    const players = everyoneNamed(asking);
    const asides = (figure.beside ?? []).flatMap(metric => {
      const aside = view.standings[metric];
      return aside
        ? `${ASIDES[metric]} came to ${whole(aside.value)} (usual ${amountOf(metric, aside.expected)})`
        : [];
    });
    const isOwnJob = view.support
      ? !['lastHits', 'gpm', 'towerDamage'].includes(figure.metric)
      : !['observers', 'sentries', 'observersKilled', 'campsStacked'].includes(
          figure.metric,
        );
    const wantsTip =
      verdictOn(figure.metric, standing) < 0 ||
      has('improve', 'instead') ||
      /^how (do|can|to|should)\b/.test(asking.wording);
    const teamKills = sumBy(
      teamOf(view.side),
      ally => at(view.match.players, ally).kills,
    );
    return sentences(
      ...asked.flatMap(({cue}) =>
        players.map(player => standingInWords(asking, cue, player)),
      ),
      players.length === 1 && asked.length === 1 && reckoned(asking, figure),
      players.length === 1 &&
        asked.length === 1 &&
        asides.length > 0 &&
        `${capitalised(asides.join('; '))}.`,
      /bount|wisdom|power rune/.test(asking.wording) &&
        'That counts runes of every kind.',
      figure.metric === 'kills' &&
        players.length === 1 &&
        `The team had ${counted(teamKills, 'kill')}.`,
      isMe(asking) &&
        !isOwnJob &&
        `As position ${review.position}, this is not your main job.`,
      isMe(asking) && isOwnJob && wantsTip && (figure.tip ?? false),
    );
  },
};
