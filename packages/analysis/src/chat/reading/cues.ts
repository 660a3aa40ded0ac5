/*
 * What a question can be about, and the phrases that say so. Words are in their base form,
 * and the longest phrase wins. A phrase may serve several cues.
 */

/** Only a Dota player says these, so one of them makes a question the coach's business. */
export const JARGON = {
  lastHits: 'cs, lh, last hit, lasthit, creep, creep score, creep kill',
  denies: 'deny, denies, denied, dn',
  farm: 'farm, gpm, gold per minute, gold per min, economy, jungle, efficiency, efficient',
  netWorth: 'net worth, networth, nw',
  xp: 'xp, xpm, exp, underleveled, underlevelled',
  kda: 'kda, kd, k d a, k d, scoreline, stat line, statline, get fed, got fed, my score',
  killShare:
    'participation, kill participation, kp, involvement, kill share, too passive, afk farm, too scared, active enough',
  towerDamage:
    'tower damage, building damage, tower dmg, building dmg, structure damage, damage to tower, damage to building, hit tower, hit building',
  wards: 'ward, obs, observer, vision, observer ward',
  sentries: 'sentry, sentries, sentry ward',
  dewards: 'deward, de ward, counterward',
  stacks: 'stack, camp',
  runes: 'rune, bounties, bounty rune, wisdom rune, power rune',
  stuns: 'stun, lockdown, disable, cc, crowd control',
  buyback: 'buyback, buy back, bought back, bb, dieback',
  roshan: 'rosh, roshan, aegis, rs',
  tormentor: 'tormentor, torm',
  barracks:
    'rax, barrack, mega, megas, mega creep, high ground, highground, hg',
  objectives: 'objective, convert',
  firstBlood: 'first blood, firstblood, fb',
  teamfight: 'teamfight, team fight, tf, skirmish, wipe, teamwipe',
  lane: 'lane, laning, laning phase, laning stage, early game, lane partner, lane opponent',
  allLanes: 'lanes',
  topLane:
    'top lane, toplane, won top, win top, lost top, lose top, about top, did top, was top',
  midLane: 'mid, middle lane, mid lane, midlane',
  bottomLane: 'bot, bottom, bot lane, bottom lane, botlane',
  safeLane: 'safe lane, safelane',
  offLane: 'off lane, offlane, hard lane',
  pickOff: 'gank, pick off, pickoff, caught, catch out, solo kill',
  daring:
    'overextend, overcommit, too aggressive, too aggro, too greedy, too deep, reckless, too risky, dive',
  detection: 'detection, invis, invisible, invisibility, true sight',
  skills:
    'talent, skill build, skill order, skill point, ability build, ability order, max, skill',
  mvp: 'mvp, carried, hard carry us, carry us, carry the game, carry the team, carry them, carry this',
  imp: 'imp',
  draft:
    'draft, outdraft, lineup, line up, comp, composition, matchup, match up, hero choice, hero pick, my pick, our pick, good pick, bad pick, right pick, counterpick',
  teleport: 'tp, teleport, town portal, tp scroll',
  mana: 'mana, hp, health, cooldown, cd',
  awareness:
    'awareness, map aware, minimap, mini map, the map, camera, apm, reaction, ping, fps, lag',
  movement:
    'positioning, out of position, my position, rotate, rotation, roam, pull, wave, equilibrium, ward spot, ward placement, ward location, location, spot, route, path, pattern, split push',
  casting:
    'ult, ulti, ultimate, spell, cast, combo, skillshot, hook, arrow, chrono, ravage, black hole, accuracy, micro, aim, glyph, scan, neutral item',
  spending:
    'unspent, unreliable gold, gold lost, lose gold, lost gold, gold did i lose, lose the most gold, float',
  conduct:
    'toxic, flame, tilt, smurf, cheat, script, report, all chat, voice, comms, communication, mmr, grief, on purpose',
  beyond:
    'meta, patch, tier list, next pick, should i pick, should i play next, should i spam, should i learn, last week, previous game, other game, recent game, overall win rate, my win rate, my winrate, league of legend, lol champion, valorant, csgo, cs2, fortnite, the international',
} as const;

/** Said of this game when the player, a hero or a team is in the question. */
export const PLAY = {
  die: 'die, died, dying, death, dead, feed, fed, feeder, int, survive, respawn, go down, went down, grey screen, gray screen',
  kill: 'kill, killer, frag, murder, slay, slain, nemesis, victim, finish me, got me, hunt',
  assists: 'assist',
  damage: 'damage, dmg, dps, hero damage',
  healing: 'heal',
  gold: 'gold, rich, richest, richer, poor, poorest',
  level: 'level, lvl',
  fight: 'fight, fought, battle, engagement, clash, brawl',
  tower: 'tower, building, t1, t2, t3, tier, push, siege, structure',
  build:
    'item, build, built, itemization, itemisation, itemize, inventory, gear, timing, slot',
  throwing:
    'throw, threw, thrown, turning point, turn, swing, slip, choke, collapse, fall apart, fell apart, downhill, go south, went south, decide, decisive, key moment, point of no return, lose control, lost control, blow, blew, momentum',
  chance:
    'chance, odds, probability, win rate, winrate, winnable, unwinnable, favour, favor, favourite, favorite, comeback, come back, ever win, have won, close, stomp, one side, hopeless, in control',
  lead: 'lead, ahead, behind, advantage, deficit, gold difference, gold diff, gold graph, gap',
  mistake:
    'mistake, error, blunder, misplay, mess up, screw up, fuck up, slip up, i do wrong, i did wrong, i go wrong, i went wrong, i do bad, i do badly, i do poorly, worst play, worst moment, worst decision, worst thing, bad play, bad decision, flaw, criticism, roast',
  blame:
    'fault, blame, responsible, because of me, on me, cost us, cost my team, i lose us, the problem, the reason we, let down, let my team down, let the team down, hold us back, held us back, hold my team back',
} as const;

/** Everyday words, which count only in a question that is plainly about this game. */
export const EVERYDAY = {
  self: 'i, me, my, mine, myself, im, ive, id',
  us: 'we, us, our, ours, team, teammate, ally, allies, mate, weve',
  them: 'they, them, their, theirs, enemy, enemies, opponent, opposition, opposing, other team, other side, enemy team, their team',
  radiant: 'radiant',
  dire: 'dire',
  game: 'game, match, dota, replay, lobby',
  hero: 'hero, heroes, player',
  pronoun: 'he, him, his, she, her, hes, that guy, that hero',
  that: 'that, there, then, it, those',
  who: 'who, whom, whose, which hero, which player, which enemy, what hero, anyone, anybody, someone, which of, which teammate, which one of',
  when: 'when, what time, what point, which minute, what minute, how early, how fast, how soon, how quick',
  where: 'where',
  why: 'why, how come, reason, cause, explain, elaborate, detail, tell me more, go on',
  count: 'how many, how often, how much, number of, count, total',
  duration: 'how long, duration, length, how much time, time spent',
  most: 'most, highest, top, biggest, largest, main, greatest, peak, richest, keep, kept',
  least: 'least, lowest, fewest, poorest',
  best: 'best, strongest, mvp, standout, stand out, stood out, star, threat, dangerous',
  worst:
    'worst, weakest, weak link, costliest, costly, expensive, useless, lvp, hurt, cost, dumbest, underperform',
  compare:
    'compare, comparison, than, versus, vs, outfarm, outplay, stack up, next to, relative',
  against:
    'against, vs, versus, counter, deal with, dealt with, handle, stop, beat, answer to, shut down, into',
  buy: 'buy, bought, purchase, rush, pick up, shop',
  use: 'use, press, pop, activate, click',
  lose: 'lose, lost, loss, defeat, went wrong, go wrong, beaten, beat us, cost us the game, not win, didnt win, didnt we win, couldnt we win, not close',
  win: 'win, won, victory, winner',
  result: 'result, outcome, final score, the score, kill score',
  miss: 'miss, absent, skip, show up, join, present, there for, part in, attend',
  strength:
    'do well, did well, done well, went well, go well, do right, did right, done right, went right, go right, do good, did good, strength, positive, highlight, proud, praise, compliment, good play, best play, best moment, best thing, good thing, anything good, something good, something nice, keep do, strong point, good part, bright side, silver lining, good at, good about, was good',
  improve:
    'improve, improvement, habit, work on, focus, practice, practise, drill, train, tip, advice, advise, suggestion, recommend, better, next game, next time, next match, fix, lesson, learn, takeaway, take away, weakness, climb, rank up, change, homework, priority, stop do, most important thing, one thing',
  instead:
    'instead, differently, avoid, prevent, have done, should i do, could i do, supposed to do',
  performance:
    'perform, performance, play, impact, rate, rating, grade, stat, number, contribute, contribution, useful, how did i do, how was i, how i did, did i do ok, did i do okay, pull my weight, any good, suck, was i bad, was i good, trash, do my job',
  summary:
    'summary, summarise, summarize, sum up, recap, overview, rundown, tldr, tl dr, story, verdict, review, analyse, analyze, analysis, breakdown, break down, walk me through, game go, match go',
  happen: 'happen, go on at, going on, occur',
  role: 'what role, which role, my role, what position, which position, what pos, what hero did i, what hero was i, who did i play, what did i play, who was i playing',
  rank: 'rank, bracket, medal, peer',
  leaver:
    'abandon, leaver, disconnect, dc, quit, leave the game, left the game, anyone leave',
  next: 'next, another, else, after that, other one',
  end: 'end, ending, finish',
  about: 'and, what about, how about, same for, also',
  greeting:
    'hi, hello, hey, yo, help, what can you, who are you, what can i ask',
  thanks: 'thank, thx, ty, cheers, gg',
} as const;

export type Cue = keyof (typeof JARGON & typeof PLAY & typeof EVERYDAY);

/** Words that carry no topic. Knowing them keeps them from being read as typos, or as signs of another subject. */
export const FILLER = `a able above absolutely across actual actually after afterwards again all almost alone along
already alright always am amount an any anything anyway are around as ask at average awful away back bad badly
basically be became because become been before being below between big bit both bro bruh but by came can cant
care case certain check choice choose clear coach come complete completely could couldnt couple crap curious
damn day deal dealt decent decision definitely did didnt different do does doesnt done dont down drop dude during each
earlier early earn easy either enough entire especially even ever every everyone everything exactly expect far fast
faster feel fell felt few final find fine first for forward from full future gave general get give given go gone
good got gotten great guy had half hard has have havent having hell here high higher hit honest honestly horrible how huge
idea if important in is isnt its just kind kinda know last late later left less let like line list little lmao lol long look
lot low lower made major make man manage many matter maybe mean might min minute moment more much must name near
nearly need never nice no normal normally not nothing now of off often oh ok okay omg on once one only open opinion or order
other out over overall own part past people per phase pick place please pls plz point poorly possible pretty probably problem
properly put question quick quickly quite rather real really right run said same saw say second see seem seen short should
shouldnt shouldve show side simple simply since single slow slowly so solid some something soon sooner sort spend spent stage
start stay still straight stuff such sure take taken talk tbh tell terrible the these thing think this though thought through
time to today together told too took totally try two three four five typical u under understand until up upon ur usual usually very
want was wasnt way well went were werent what whats whether which while whole will with within without wonder word work worse worth
would wouldnt wrong wtf yeah yes yet you your`;
