import {HEROES, heroName, reviewOf, studyMatch} from '@gma/analysis';
import {sampleHistory, sampleMatch} from '@gma/sample-matches';
import {sayReview} from '@gma/wording';
import {clock, whole} from '@gma/wording';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {answerQuestion, startersOf} from '..';
import {EVERYDAY, JARGON, PLAY} from '../reading/cues';

const matches = sampleHistory(1001, Date.UTC(2026, 2, 11) / 1000)
  .slice(0, 12)
  .map(({matchId}) => sampleMatch(matchId));
const gameOf = (match, player) => {
  const study = studyMatch(match);
  return {study, player, review: sayReview(reviewOf(study, player, []))};
};
const games = matches.flatMap(match =>
  [0, 4, 7].map(player => gameOf(match, player)),
);
const game = games.find(
  ({review}) => review.result === 'loss' && review.mistakes.length > 1,
);
const {match} = game.study;
const scoreboard = gameOf({...match, timeline: null}, game.player);

function talk(about, ...questions) {
  let reply = {subject: null};
  for (const question of questions) {
    reply = answerQuestion(
      about,
      question,
      JSON.parse(JSON.stringify(reply.subject)),
    );
  }
  return reply;
}

test.each([
  ['why did we lose', 'outcome'],
  ['WHY DID WE LOOSE???', 'outcome'],
  ['what happend at 13:40?', 'moment'],
  ['gold at 20 min', 'moment'],
  ['who killed me most', 'killers'],
  ['was my bkb late', 'item'],
  ['hwo was my cs', 'figure'],
  ['how did their carry do', 'player'],
  ['how did the enemy pos 5 do', 'player'],
  ['did I ward enough', 'figure'],
  ['when did we throw', 'turningPoint'],
  ['who got rosh', 'roshan'],
  ['biggets mistkae', 'mistakes'],
  ['was I outlaned', 'lane'],
  ['top fragger?', 'leader'],
  ['cs per min', 'figure'],
  ['when did I get bots', 'item'],
  ['how was my mid game', 'moment'],
  ['did mid feed', 'deaths'],
  ['did I gank enough', 'ganks'],
  ['was I ganked', 'pickOffs'],
  ['did I carry', 'standout'],
  ['did we outdamage them', 'figure'],
  ['which of my plays hurt us most', 'mistakes'],
  ['I never hit their carry. What do I buy against him?', 'counter'],
  ['could we have ended sooner', 'closing'],
  ['what did my team do wrong', 'outcome'],
  ['I felt we were ahead. Why did we lose?', 'outcome'],
])('"%s" is answered as %s', (question, topic) => {
  expect(talk(game, question)).toMatchObject({answered: true, topic});
});

test('answers hold the facts of the review and the scoreboard', () => {
  const {review, player} = game;
  expect(talk(game, 'why did we lose').text).toContain(review.whatLostTheGame);
  expect(talk(game, 'what should I practise').text).toBe(review.habit);
  expect(talk(game, 'how was my lane').text).toContain(review.laneNotes);
  for (const [
    other,
    {heroId, kills, deaths, assists},
  ] of match.players.entries()) {
    expect(
      talk(game, `how did ${heroName(heroId)} do`).text,
      `player ${other}`,
    ).toContain(`${kills}/${deaths}/${assists}`);
  }
  expect(talk(game, 'my cs').text).toContain(
    `${whole(match.players[player].lastHits)} last hits`,
  );
});

test('a time, a team or a rate in the question narrows the figure', () => {
  const {player} = game;
  const support = game.study.positions.indexOf(5);
  const {observerTimes} = match.timeline.players[support];
  const late = observerTimes.filter(timeSec => timeSec >= 600).length;
  expect(late).toBeLessThan(observerTimes.length);
  expect(talk(gameOf(match, support), 'my wards after 10 min').text).toContain(
    `placed ${late} observer`,
  );
  const early = game.study.replay.deathsOf[player].filter(
    death => death.timeSec <= 600,
  );
  for (const question of ['my deaths in lane', 'deaths at 10 min']) {
    expect(talk(game, question).text).toContain(`and ${early.length} death`);
  }
  const allies = match.players.filter(
    line => line.side === match.players[player].side,
  );
  expect(talk(game, 'our net worth').text).toContain(
    whole(allies.reduce((sum, line) => sum + line.netWorth, 0)),
  );
  expect(talk(game, 'damage per minute').text).toContain(
    `${whole((60 * match.players[player].heroDamage) / match.durationSec)} a minute`,
  );
  expect(talk(game, 'who did most damage', 'and on my team?').text).toContain(
    'the most on your team',
  );
});

test('deaths in fights are counted to the end of the game', () => {
  for (const each of games) {
    const {fights, deathsOf} = each.study.replay;
    const inFights = fights
      .flatMap(fight => fight.deaths)
      .filter(death => death.player === each.player);
    if (deathsOf[each.player].length > 1) {
      expect(talk(each, 'list my deaths').text).toContain(
        `${inFights.length || 'none'} of them in teamfights`,
      );
    }
  }
});

test('each question of a message is answered, within one stored message', () => {
  const {text} = talk(game, 'why did we lose and what should I work on?');
  expect(text).toContain(game.review.whatLostTheGame);
  expect(text).toContain(game.review.habit);
  const everyone = match.players.map(line => heroName(line.heroId)).join(' ');
  expect(talk(game, `gpm xpm damage of ${everyone}`)).toMatchObject({
    answered: false,
    text: expect.stringContaining('fewer things'),
  });
});

test('a follow-up keeps the topic, the list or the hero, also across a declined question', () => {
  const second = game.review.mistakes[1];
  expect(
    talk(game, 'worst mistake', 'weather?', 'and the second one?').text,
  ).toContain(second.text);
  expect(talk(game, 'when did we throw', 'and the second one?').text).toContain(
    clock(second.timeSec),
  );
  expect(
    talk(game, 'worst mistake', 'next', 'what should I have done instead?')
      .text,
  ).toContain(second.advice);
  const enemy = match.players[(game.player + 5) % 10];
  const name = heroName(enemy.heroId);
  expect(talk(game, 'my gpm', `and ${name}?`).text).toContain(
    `${name} earned ${whole(enemy.gpm)} GPM`,
  );
  expect(talk(game, `how did ${name} do`, 'what did he build').text).toMatch(
    new RegExp(`^${name} (built|finished)`),
  );
  expect(talk(game, 'my gpm', 'and the second one?').answered).toBe(false);
});

test('the coach declines what the match cannot show, and what is not about it', () => {
  const absent = HEROES.find(({id}) =>
    match.players.every(line => line.heroId !== id),
  );
  for (const question of [
    'did I have a tp',
    'was I out of mana',
    'how was my map awareness',
    'where did I die',
    `how did ${absent.name} do`,
    'what happened at 200:00',
    'who killed JFK',
    'should I buy tesla stock',
    'which laptop should we buy',
    'my dog died',
    'what does bkb do',
    'did I protect my carry',
    'how much damage did their mid do to me',
    'my damage in lane',
    'is this better than my usual',
    'and the second one?',
    'how did he do',
    'constructor',
    '???',
  ]) {
    expect(talk(game, question).answered, question).toBe(false);
  }
  for (const question of [
    'what happened at 10:00',
    'who killed me most',
    'when did we throw',
    'did I ward enough',
    'who won my lane',
  ]) {
    expect(talk(scoreboard, question).answered, question).toBe(false);
  }
});

test('every starter is answered', () => {
  for (const each of [...games, scoreboard]) {
    for (const starter of startersOf(each.review)) {
      expect(talk(each, starter).answered, starter).toBe(true);
    }
  }
});

test('any conversation gets short, whole answers', () => {
  const phrases = Object.values({...JARGON, ...PLAY, ...EVERYDAY}).map(
    list => list.split(',')[0],
  );
  const word = fc.oneof(
    {weight: 6, arbitrary: fc.constantFrom(...phrases)},
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        'their carry',
        'our mid',
        'bkb',
        'dust',
        'second',
        'last',
        'at 0:10',
        '20 min',
        'after 25',
        'level 6',
        'by 10',
        '?',
      ),
    },
    fc.string({unit: 'binary', maxLength: 6}),
  );
  const question = fc
    .array(word, {minLength: 1, maxLength: 4})
    .map(words => words.join(' '));
  fc.assert(
    fc.property(
      fc.constantFrom(...games.keys(), -1),
      fc.array(question, {minLength: 1, maxLength: 3}),
      (index, questions) => {
        const {text} = talk(games[index] ?? scoreboard, ...questions);
        expect(text).toMatch(/^[A-Z].{8,2000}[.?"]$/);
        expect(text).not.toMatch(/undefined|NaN|null|false|\[object| {2}| \./);
      },
    ),
    {seed: 7, numRuns: 1500},
  );
});
