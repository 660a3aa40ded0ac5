/*
 * What a question can be about, and the phrases that say so. Words are in their base form,
 * and the longest phrase wins. A phrase may serve several cues.
 */

/** Only a Dota player says these, so one of them makes a question the coach's business. */
export const JARGON = {
  lastHits:
    'cs, lh, last hit, lasthit, creep, creep score, creep kill, csing, creep wave cleared, last hitter',
  denies: 'deny, denies, denied, dn',
  farm: 'farm, fat, gpm, gold per minute, gold per min, economy, jungle, efficiency, efficient, outfarm, income, flash farm, underfarm, make enough money, earn enough',
  netWorth: 'net worth, i worth, he worth, networth, nw',
  xp: 'xp, xpm, exp, underleveled, underlevelled, experience, outlevel, level fast enough',
  kda: 'kda, what did i go, kd, k d a, k d, scoreline, stat line, statline, get fed, got fed, my score',
  killShare:
    'participation, kill participation, kp, involvement, kill share, too passive, afk farm, join my team, play with my team, group up, too scared, active enough',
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
  teamfight: 'teamfight, 5v5, team fight, tf, skirmish, wipe, teamwipe',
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
    'overextend, too far forward, too far up, overcommit, too aggressive, too aggro, too greedy, too deep, reckless, too risky, dive',
  startingItems:
    'starting item, starting build, starting buy, start with, starting gold, opening item',
  detection: 'detection, invis, invisible, invisibility, true sight',
  skills:
    'talent, skill build, skill order, skill point, ability build, ability order, max, skill, leveling order, level order',
  mvp: 'mvp, commend, deserve the credit, deserve the most credit, carried, hard carry us, carry us, carry the game, carry the team, carry them, carry this',
  imp: 'imp',
  draft:
    'draft, outdraft, was i counter, get counter, got counter, outpick, lineup, line up, comp, composition, matchup, match up, hero choice, hero pick, my pick, our pick, good pick, bad pick, right pick, counterpick',
  teleport: 'tp, teleport, town portal, tp scroll',
  mana: 'mana, hp, health, cooldown, cd',
  awareness:
    'awareness, map aware, minimap, mini map, the map, camera, apm, reaction, react, ping, fps, lag',
  movement:
    'positioning, out of position, wrong place, right place, was i stand, did i stand, my position, rotate, rotation, roam, pull, wave, equilibrium, block, ward spot, ward placement, ward location, location, spot, route, path, pattern, split push',
  casting:
    'ult, ulti, ultimate, spell, cast, combo, skillshot, hook, arrow, chrono, ravage, black hole, accuracy, micro, aim, glyph, scan, magical, physical, pure damage, neutral item, facet, innate, initiate, initiation, power spike, focus fire, target priority, right target, wrong target, on the right hero, on the wrong hero',
  caring:
    'protect, babysit, peel, save anyone, save my, save hero, make space, made space, create space, zone, harass, kill steal, steal kill, stole kill, ks, steal my, stole my, steal hero, steal farm, take hero farm, take my farm, took my farm',
  feats:
    'rampage, ultra kill, triple kill, double kill, streak, spree, godlike, courier, outpost, lotus pool, watcher, twin gate',
  spending:
    'unspent, unreliable gold, gold lost, lose gold, lost gold, gold did i lose, lose the most gold, float, gold did i feed, gold did i give, gold did i spend, gold i spent, gold spent',
  conduct:
    'toxic, i report, flame, tilt, smurf, cheat, all chat, voice, comms, communication, grief, on purpose',
  beyond:
    'meta, patch, season, to spam, hero to pick, hero to learn, ban, this week, this month, lately, tier list, next pick, should i pick, should i play next, should i spam, should i learn, last week, last game, last match, my usual, i usually, than usual for me, over time, previous game, other game, recent game, overall win rate, my win rate, my winrate, league of legend, lol champion, valorant, csgo, cs2, fortnite, the international, mmr, right now, currently, these day, nowadays, strong hero, op hero, broken hero, buff, nerf, pro player, pro scene, tournament, cosmetic, skin, arcana, hotkey, keybind, setting',
} as const;

/** Said of this game when the player, a hero or a team is in the question. */
export const PLAY = {
  die: 'die, died, dying, death, dead, feed, fed, feeder, int, survive, respawn, go down, went down, grey screen, gray screen, get kill, got kill, be kill, perish, fountain trip, stay alive, blown up, burst, bursted, casualty',
  kill: 'kill, killer, frag, murder, slay, slain, nemesis, victim, finish me, got me, get me, hunt, take me out, took me out, take me down, took me down, take down, took down, finish off, eliminate, bully, farm me, takedown',
  assists: 'assist',
  damage:
    'damage, dmg, dps, dpm, hero damage, hit hardest, hit the hardest, damage dealer',
  healing: 'heal, healer, sustain',
  gold: 'gold, rich, richest, richer, poor, poorest, money, cash, wealth, wealthiest',
  level: 'level, lvl',
  fight: 'fight, fought, battle, engagement, clash, brawl, war, showdown, duel',
  tower: 'tower, building, t1, t2, t3, tier, push, siege, structure, throne',
  build:
    'item, build, built, itemization, itemisation, itemize, inventory, gear, equip, timing, slot, loadout, kit, shopping, itemise',
  throwing:
    'throw, threw, thrown, turning point, table turn, made the difference, make the difference, turn, swing, slip, choke, collapse, fall apart, fell apart, downhill, go south, take over, took over, take control, took control, pull ahead, pull away, snowball, upper hand, go badly, going badly, go bad, going bad, going wrong, go to shit, went to shit, went south, decide, decisive, key moment, point of no return, lose control, lost control, blow, blew, momentum, get away from, got away from, slip away, go sideways, went sideways, start lose, start to lose, tipping point, game changer, game change, lose the lead, lost the lead, lose our lead, lost our lead, lose grip, unravel, crumble, game over, game lost, point did it go wrong, give it away, gave it away, pivotal, critical moment, crucial moment, flip, bottle it, fumble',
  chance:
    'chance, odds, probability, win rate, winrate, winnable, unwinnable, favour, favor, favourite, favorite, comeback, come back, ever win, have won, close, stomp, one side, back and forth, hopeless, in control, shot at, a shot, likely to win, likelihood, doomed, lost cause, salvage, recover, still win, win percentage, win percent, even game, competitive, in it, on track to win, possible to win, in doubt, impossible, win possible, win ever possible',
  closing: 'close out, stall, drag it out',
  lead: 'lead, ahead, behind, advantage, deficit, gold difference, gold diff, net worth difference, net worth diff, gold graph, gap',
  mistake:
    'mistake, error, blunder, misplay, mess up, screw up, fuck up, slip up, i do wrong, i did wrong, i go wrong, i went wrong, i do bad, i do badly, i do poorly, worst play, worst moment, worst decision, worst thing, bad play, bad decision, flaw, criticism, roast, dumb, stupid, stupidest, silly, goof, botch, mess it up, screw it up, wrong move, bad move, worst move, worst call, bad call, misstep, regret, sin, failure, fail, do poorly, did poorly, do badly, did badly, misjudge, embarrass, ashamed, cringe, sloppy, careless, punish',
  blame:
    'fault, blame, responsible, because of me, on me, cost us, cost my team, i lose us, the problem, the reason we, let down, let my team down, let the team down, hold us back, held us back, hold my team back, culprit, guilty, scapegoat, my doing, down to me, lose it for us, lost it for us, lose us the game, lost us the game, drag us down, drag the team down',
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
  who: 'who, whom, whose, which hero, which player, which enemy, what hero, anyone, anybody, someone, which of, which teammate, which one of, which guy, which opponent, which ally, what enemy, which of them, which core',
  when: 'when, timestamp, what time, what point, which minute, what minute, how early, how fast, how soon, how quick',
  where: 'where',
  why: 'why, because, how come, reason, cause, explain, elaborate, detail, tell me more, go on',
  count: 'how many, how often, how much, number of, count, total',
  duration:
    'how long, duration, length, how much time, time spent, how many minute, game time, match time',
  most: 'most, highest, top, biggest, largest, main, greatest, peak, richest, keep, kept',
  least: 'least, lowest, fewest, poorest',
  best: 'best, strongest, standout, stand out, stood out, star, threat, dangerous, mvp, dominate, shone, outstanding, finest, scariest, top performer, top player, most impact, most valuable, most impactful',
  worst:
    'worst, weakest, weak link, costliest, costly, expensive, useless, lvp, hurt, cost, dumbest, underperform, damaging, painful, harmful, disastrous, bottom frag, least impact',
  compare:
    'compare, comparison, than, versus, vs, outfarm, outplay, stack up, next to, relative, outlevel, outperform, outscore, measure up, keep up with, side by side, or me, me or',
  against:
    'against, vs, versus, counter, deal with, dealt with, handle, stop, beat, answer to, shut down, into',
  buy: 'buy, bought, purchase, rush, pick up, shop, acquire, grab, opt for, go for, went for, sell',
  use: 'use, press, pop, activate, click',
  lose: 'lose, lost, loss, defeat, went wrong, go wrong, beaten, beat us, cost us the game, not win, didnt win, didnt we win, couldnt we win, not close, downfall, undoing, get destroyed, got destroyed, get rekt, got rekt, get stomped, got stomped, get smashed, got smashed, get wrecked, got wrecked, take the l, kill our game, sank, sink, fall short, fell short',
  win: 'win, the w, won, victory, winner',
  result: 'result, outcome, final score, the score, kill score',
  miss: 'miss, absent, skip, show up, join, present, there for, part in, attend, absence, turn up, late to, late for, sit out, sat out, participate, involve, in every, in all',
  strength:
    'do well, did well, done well, went well, go well, do right, did right, done right, went right, go right, do good, did good, strength, positive, highlight, proud, praise, compliment, good play, good moment, bright spot, best play, best moment, best thing, good thing, anything good, something good, something nice, keep doing, strong point, good part, bright side, silver lining, good at, good about, was good, anything right, something right, anything well, something well, nail, excel, shine, impress, upside, plus side, redeem, best part, best decision, best move, good decision, happy with, pleased, deserve credit, work well, what work, work for me, keep up the, encourage, feel better, get right, got right',
  improve:
    'improve, improvement, habit, work on, focus, practice, practise, hardstuck, hold me back, leak, homework, drill, train, tip, advice, advise, suggestion, recommend, better, next game, next time, next match, fix, lesson, learn, takeaway, take away, weakness, climb, rank up, change, priority, stop doing, most important thing, one thing, pointer, hint, guidance, exercise, goal, concentrate, level up my, step up, get good, git gud, win more, do next, brush up, polish, sharpen, tighten, weak spot, weak point, weakest area, area, remember, pay attention, keep in mind, going forward, from now on, coach me, teach',
  instead:
    'instead, differently, avoid, prevent, have done, should i do, could i do, supposed to do',
  performance:
    'perform, performance, play, impact, rate, rating, grade, stat, number, contribute, contribution, useful, how did i do, how was i, how i did, did i do ok, i do enough, did i do okay, pull my weight, any good, suck, was i bad, was i good, trash, do my job, dead weight, pull weight, carry my weight, hold my own, hold up, effective, effort, assess, assessment, evaluate, evaluation, judge, garbage, noob, showing, fare, mark out of, out of 10, do alright, do overall, liability, how good, how bad, how well, gameplay, score me, score my',
  summary:
    'summary, summarise, summarize, sum up, recap, overview, rundown, tldr, tl dr, story, verdict, review, analyse, analyze, analysis, breakdown, break down, walk me through, game go, match go, gist, nutshell, big picture, in short, brief, briefly, lowdown, run through, run me through, overall thought',
  happen: 'happen, go on at, going on, occur',
  role: 'what role, which role, my role, what position, which position, what pos, what hero did i, what hero was i, who did i play, what did i play, what was i on, which side was i, what side was i',
  perMinute: 'per min, per minute, a minute, dpm',
  share: 'percent, percentage, share, portion',
  rank: 'rank, bracket, medal, peer',
  leaver:
    'abandon, leaver, disconnect, dc, quit, leave the game, left the game, anyone leave, afk, rage quit, ragequit, someone leave, anybody leave',
  next: 'next, another, else, after that, other one, one after',
  end: 'end, ending, finish',
  about: 'and, what about, how about, same for, also',
  greeting:
    'hi, hello, hey, yo, help, what can you, who are you, what can i ask',
  thanks: 'thank, thx, ty, cheers, gg, ez, wp',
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
would wouldnt wrong wtf yeah yes yet you your
acceptable accurate add admit agree allow amazing apart apparently appear area arrive aside assume attempt awesome
begin beginning believe benchmark beyond blunt bother bring brought brutal bunch call catch cheer chart clean collect common
confused consider constant continue correct cover crazy crush current deep depend describe deserve destroy difficult direct disappoint
doubt draw drew dumb easier either else embarrass emotion entire equal exact example except extra fact fair fall favourite figure
follow forget form fun further guess hand happy hate head hear held hold hope however imagine impossible improve include indeed
inside instance interest involve issue job keep knew lack land large lazy leave level lie life likely listen live love luck lucky mad
mention mere mess middle mind mostly move myself nobody none nope note notice obvious odd offer ones online option outside output
pace par particular pathetic percent percentage perfect perhaps plan plenty poor prefer pressure proper prove pub queue quiet rank ranked
reach read ready reasonable receive record remain remind rest ridiculous rough round sad scratch sense serious session set several
shape share shit shitty similar situation size small smart sorry sound speak specific speed standard state step strong struggle
stuck style suppose surprise tank target term terms thanks tho till top tough toward towards track trouble true truth try type
ugh unless unlike upset value versus view wait walk waste watch weak weird whatever whenever wise wish worry wow write yesterday tomorrow tonight
carry core midlaner offlaner support herald crusader archon legend immortal trench`;
