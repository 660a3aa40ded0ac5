/** What a question claims of its subject, or how it narrows it. */
export const QUALITIES = {
  good: 'do enough, did enough, doing enough, hold my own, held my own, do my part, did my part, valid, viable, solid pick, sensible, wise, worthwhile, sufficient, adequate, anything right, right place, right spot, good spot, good place, fair enough, good, fine, decent, enough, great, solid, acceptable, correct, right, worth, worth it, useful, on time, alright, reasonable, smart, proper, properly, correctly, effective, nice, optimal, on point, legit, on par, normal, justified, necessary, make sense, pay off, paid off, pull my weight, pulled my weight, my job, his job, their job, do anything, doing anything',
  bad: 'wrong call, bad call, bad decision, wrong decision, bad move, grief item, mistake buy, overkill, invisible this game, non factor, sus, cringe, abysmal, pathetic, subpar, zero space, no space, nothing right, weird, bad spot, wrong spot, wrong place, bad, badly, poorly, trash, garbage, terrible, awful, horrible, suck, sucked, useless, wrong, dogshit, shitty, weak, waste, wasted, noob, bait, troll, trolling, meme, pointless, mediocre, did nothing, grief, throw pick, unlucky, rough',
  high: 'steal, ks, ksing, hog, high, too much, too many, a lot, alot, so much, so many, too often, much, lots, above average, above',
  low: 'zero, low, too little, too few, few, little, lacking, lack, below average, below, underfarm, underlevel, under level, passive, poor, broke',
  late: 'late, slow, delayed, delay, too long, so long, slowly',
  early: 'early, fast, quick, too soon',
  sooner: 'rush, earlier, sooner, faster, quicker',
  more: 'more, higher, bigger, richer, outfarm, out farm, outdamage, out damage, outlevel, out level, gank more, ganked more',
  less: 'get outfarmed, got outfarmed, getting outfarmed, get out farmed, got out farmed, outfarmed by, less, fewer, lower, poorer',
  better: 'better, stronger, outplay, out play, outperform',
  worse: 'get outplayed, got outplayed, outplayed by, worse, weaker',
  most: 'most, highest, richest, hardest',
  least: 'least, lowest, fewest, poorest',
  best: 'best thing, best play, best moment, best, mvp, strongest',
  worst:
    'dumbest thing, stupidest thing, worst thing, worst play, worst moment, worst decision, worst, costliest, weakest, weak link, weakest link, most costly, most expensive, dumbest, stupidest, lvp',
  biggest:
    'big, biggest, main, key, major, decisive, deciding, important, crucial, largest',
  last: 'last, final, at the end, in the end, latest',
  next: 'next, another, else, other, anything else',
  usual:
    'average, avg, usual, typical, benchmark, my rank, my bracket, my mmr, peers, other players, pros, most people, normally, usually',
  advice:
    'get better, getting better, become better, in my place, in my shoes, in my position, what to do, play safer, stay safe, solution, trick, strategy, approach, plan, optimize, optimise, position better, avoidable, tip, advice, advise, improve, fix, avoid, prevent, differently, different, instead, how to, recommend, suggest, suggestion, next time, better play, best way, right play, the play, correct play, right move, better move, alternative, guide, change',
  help: 'help, helped, save me, saved me, work, worked, make a difference, made a difference, block, dispel, remove, protect, purge',
  pierce: 'through, thru, pierce, ignore',
  avoid:
    'running, running away, avoid, skip, back off, backed off, backed, retreat, run, ran, run away, leave, left, bail, disengage, walk away, stay out, stayed out, sell, hold, held, save buyback, save for buyback, wait, waited, give up, given up',
  use: 'use, used, usage, press, pop, cast, casted, activate, ulted, ulting, hit',
  happen: 'happen, going on, went on, went down',
  missed:
    'miss, absent, show up, showed up, join, attend, present, was i in, was i at, was i there, was i even',
  absent: 'miss, absent',
  one: 'the fight, that fight, this fight, the teamfight, that teamfight, the team fight, that team fight, that engage, that wipe',
  several:
    'things, fights, teamfights, team fights, the fights, the teamfights, the team fights',
  passive: 'farm too much, greedy, passive, afk farm, afk, afk jungle',
  megas: 'mega, mega creep',
  spots:
    'right place, right spot, good spot, good place, bad spot, wrong spot, wrong place, placement, ward spot, ward placement',
  nearly: 'nearly, almost',
  hopeless:
    'auto loss, auto lose, it over, already over, was over, game over, already lost, game already over, unwinnable, doomed, hopeless, lost cause',
  stomp: 'a stomp, one sided',
  gotCarried: 'get carried, got carried, was i carried',
  howLong:
    'how long, how much of the game, how much time, time dead, time spent dead',
  gave: 'concede',
  without: 'without, no',
  held: 'have buyback, had buyback, have bb, had bb, afford',
  defend: 'defend, defence, defense, hold high ground, hold hg, contest',
  ban: 'ban',
  wholeDraft:
    'draft, outdraft, out draft, outpick, lineup, line up, comp, composition, picks',
  outdrafted:
    'outdraft, out draft, outpick, countered, counterpick, counter pick',
  wardsLost:
    'get dewarded, got dewarded, getting dewarded, were dewarded, was dewarded, being dewarded, dewarded so',
  ownWards:
    'my ward, my obs, my observer, our ward, our obs, my sentries, my sentry',
  alone:
    'alone, solo, caught, get caught, got caught, getting caught, picked off, pick off, pickoff, get picked, got picked, getting picked, out of position, get ganked, got ganked, getting ganked, for nothing, for free',
  conduct:
    'my positioning, feeder, suicide, suicidal, face check, facecheck, position better, position myself, positioned, positioning, out of position, overextend, overstay, dive, dove, aggressive, reckless, too deep, too far up, feed, fed, feeding, int, inting',
  survive:
    'stay safe, play safe, play safer, survive, stay alive, stayed alive, staying alive, live, alive, safer',
  timing: 'timing, on time',
  mates:
    'was it my team, is it my team, which teammate, teammate, team mate, mate, ally, allies, my teammate, my team mate, my mate, my allies, my team, the rest',
  deward: 'deward, de ward, counterward',
  sentry: 'sentry, sentries, sents, my sentries, my sentry',
  talent: 'talent',
  aegis: 'aegis',
  firstBlood: 'first blood, fb',
  starting: 'starting item, start with, started with, starting',
  focus:
    'focus, target, go on first, prioritize, prioritise, priority, kill first, hit first, be hitting',
  top: 'top, top lane, toplane',
  middle: 'mid, middle, mid lane, midlane',
  bottom: 'bot, bottom, bot lane, botlane',
  safeLane: 'safelane, safe lane',
  offLane: 'offlane, off lane',
  allLanes:
    'lanes, other lanes, side lanes, which lane, every lane, each lane, all lanes',
  earlyGame:
    'early game, earlygame, early on, at the start, off the bat, at the beginning, in the beginning',
  midGame:
    'mid game, midgame, after lane, after laning, after the lane, after laning phase, after the laning phase, after laning stage, after the laning stage',
  lateGame: 'late game, lategame, later on, endgame, end game',
};

export const ORDINALS = [
  'first, 1 st, opening, earliest',
  'second, 2 nd',
  'third, 3 rd',
  'fourth, 4 th',
  'fifth, 5 th',
  'sixth, 6 th',
  'seventh, 7 th',
  'eighth, 8 th',
  'ninth, 9 th',
  'tenth, 10 th',
];
