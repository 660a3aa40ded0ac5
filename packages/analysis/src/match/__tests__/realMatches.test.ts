import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {listMatchFiles, readMatchFile} from '@gma/match-files';
import {describe, expect, it} from 'vitest';
import {
  ATTACKS,
  confirmedDeaths,
  damageTaken,
  sumBy,
  UnusableMatchError,
} from '../..';
import {
  HAS_REAL_DATA,
  REAL_DATA_DIR,
  realMatchPath,
} from '../../../../../tools/data/realMatches';

const real = id =>
  readMatchFile(
    [realMatchPath('matches', id), realMatchPath('unparsed', id)].find(
      existsSync,
    ),
  );
const some = (match, test) => match.players.some(test);

describe.skipIf(!HAS_REAL_DATA)(
  'real matches (skipped without the real data)',
  () => {
    it.each([
      ['players-mixed-up', {timeline: null, replayFault: 'playersMixedUp'}],
      ['replay-stops-early', {timeline: {cutOffAtSec: 900}}],
      ['against-bots', {hasBots: true, replayFault: null}],
      ['ability-draft', {gameMode: 18, replayFault: null}],
    ])('the fault %s is noticed', (name, expected) => {
      expect(
        readMatchFile(join(REAL_DATA_DIR, 'faults', `${name}.json.gz`)),
      ).toMatchObject(expected);
    });

    it('8765793065 has its stolen Aegis, and the damage that its file sums up', () => {
      const {timeline} = real(8765793065);
      expect(timeline.aegises.at(-1)).toEqual({
        timeSec: 2803,
        player: 1,
        stolen: true,
      });
      const attacks = damageTaken(timeline, 0).filter(
        ({source}) => source === ATTACKS,
      );
      expect(sumBy(attacks, ({amount}) => amount)).toBe(13_290);
    });

    it.each([
      [6964225042, 'has no winner', match => match.winner === null],
      [
        8928953683,
        'has disconnects but no abandon',
        match => !some(match, p => p.abandoned),
      ],
      [
        8654087914,
        'is a Turbo game with an abandon',
        match =>
          match.queue === 'turbo' &&
          match.timeline &&
          some(match, p => p.abandoned),
      ],
      [
        8649463480,
        'is parsed, though under 10 minutes',
        match => match.durationSec < 600 && match.timeline,
      ],
      [
        8636577130,
        'is sampled past 90 minutes',
        match => match.timeline.sampleTimes.length > 90,
      ],
      [
        8178498792,
        'is sampled from after the horn',
        match => match.timeline.sampleTimes[0] > 0,
      ],
      [
        7741499600,
        'has totals that cannot be trusted',
        match => match.timeline === null,
      ],
      [
        8773063531,
        'has totals but no logs',
        match => !match.timeline.dataKinds.includes('kills'),
      ],
      [
        8791401108,
        'has first blood before the horn',
        match => match.timeline.deaths[0].timeSec < 0,
      ],
      [8786195434, 'has no fights', match => !match.timeline?.fights.length],
      [
        2472899185,
        'has barracks from chat messages',
        match => match.timeline.buildings.some(b => b.kind === 'meleeBarracks'),
      ],
      [
        7260881306,
        'has a hidden player',
        match => some(match, p => p.accountId === null),
      ],
      [
        5132732049,
        'has no net worth',
        match => some(match, p => p.netWorth === null),
      ],
      [
        3969775882,
        'has no hero damage',
        match => some(match, p => p.heroDamage === null),
      ],
      [8786197316, 'is not parsed', match => match.timeline === null],
      [
        8591933650,
        "has skills in Steam's shape",
        match => match.players[0].skills.length > 5,
      ],
      [
        6677226516,
        'is put in slot order',
        match => match.players[0].slot === 0,
      ],
    ])('%i %s', (id, _, holds) => {
      expect(holds(real(id))).toBeTruthy();
    });

    it.each([
      ['matches', 1],
      ['unparsed', 0.9],
    ])(
      'each file in %s is read soundly, or refused with a reason',
      (folder, shareRead) => {
        const paths = listMatchFiles(join(REAL_DATA_DIR, folder));
        const matches = paths.flatMap(path => {
          try {
            return [readMatchFile(path)];
          } catch (error) {
            expect(error.cause).toBeInstanceOf(UnusableMatchError);
            return [];
          }
        });
        expect(matches.length / paths.length).toBeGreaterThanOrEqual(shareRead);
        expect(
          matches
            .filter(match => match.timeline && !isSound(match))
            .map(match => match.id),
        ).toEqual([]);
      },
    );
  },
);

function isSound(match) {
  const {timeline, durationSec} = match;
  const deaths = confirmedDeaths(match, timeline);
  return (
    timeline.sampleTimes.at(-1) <= durationSec &&
    timeline.fights.every(fight => fight.endSec <= durationSec) &&
    deaths.every(death => death.backAtSec >= death.timeSec) &&
    timeline.players.every(
      (player, index) =>
        player.gold.length === timeline.sampleTimes.length &&
        player.purchases.every(({timeSec}) => timeSec <= durationSec) &&
        player.stunSec >= 0 &&
        deaths.filter(death => death.player === index).length <=
          match.players[index].deaths,
    )
  );
}
