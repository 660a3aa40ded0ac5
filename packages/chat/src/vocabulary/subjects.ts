/** What can be counted, by the analysis's name for it. */
export const MEASURES = {
  lastHits: 'cs, lh, last hit, lasthit, creep score, creep, csing, creep kill',
  denies: 'deny, denies, denied, dn',
  gpm: 'farm pattern, farming pattern, farm speed, farm route, underfarmed, starved, zero space, no space, space, get outfarmed, got outfarmed, getting outfarmed, get out farmed, got out farmed, outfarmed by, enough space, farm, gpm, gold per minute, gold per min, gold, money, economy, eco, income, outfarm, out farm, underfarm, jungle, jungling, rice, efficiency, efficient, poor, broke, fat',
  netWorth: 'net worth, networth, nw, rich, richest, richer, poorest, poorer',
  xpm: 'xp, xpm, exp, experience, underlevel, under level, outlevel, out level',
  level: 'level, lvl, lv',
  kda: 'kda, kd, k d a, k d, scoreline, statline, stat line, my score',
  assists: 'assist',
  killShare:
    'farm too much, greedy, afk farm, afk, afk jungle, play with my team, help my team, with the team, participation, kill participation, kp, involvement, involved, participate, passive, active, rotate, rotation, roam, gank more, ganked more, gank enough, ganked enough',
  heroDamage: 'damage, dmg, dps, hero damage, hero dmg, outdamage, out damage',
  towerDamage:
    'tower damage, tower dmg, building damage, building dmg, structure damage, damage to tower, dmg to tower, damage to building, hit tower, hit building, objective damage',
  healing: 'heal, healer',
  campsStacked: 'stack, camp',
  runes: 'rune, bounties, bounty rune, wisdom rune',
  stunSec:
    'stun time, stun duration, seconds of stun, stun seconds, disable time',
};

/** What an enemy line-up can be dangerous for. */
export const THREATS = {
  disables:
    'kite, stun, chain stun, chainstun, stunlock, stun lock, perma stun, permastun, disable, cc, ccd, lockdown, lock down, locked down, crowd control, silence, root',
  magic:
    'magic, magical, magic damage, magic dmg, magical damage, nuke, spell damage',
  physical:
    'physical, phys, physical damage, physical dmg, right click, rightclick, auto attack, autos',
  invisibility: 'invis, invisible, invisibility, invi, stealth, detection',
  illusions: 'illusion, illu, illus, clone',
  evasion: 'evasion, miss chance',
};

/** What no replay records. */
export const UNRECORDED = {
  teleport: 'tp, tps, tped, tpd, tping, teleport, tp scroll, town portal',
  mana: 'mana, oom',
  cooldown: 'cooldown, cd, off cooldown, on cooldown',
  awareness:
    'map awareness, awareness, minimap, mini map, look at the map, watch the map, check the map, camera',
  waves:
    'pull, equilibrium, wave control, creep aggro, aggro, creep block, wave management',
  talk: 'flame, toxic, tilt, mute, voice, comms, communicate, communication, ping, report, smurf, cheat, hack, script, lag, apm',
  outside:
    'how much mmr, how many mmr, mmr did, mmr do i, mmr will, mmr gain, what is my mmr, whats my mmr, patch, meta, tier list, my winrate, my win rate, last game, previous game, other games, last match, behavior score, behaviour score, skin, arcana, cosmetic, dota plus',
  untracked:
    'ks, ksing, kill steal, steal my kill, stole my kill, longest, solo kill, courier, neutral item, glyph, scan, outpost, watcher, lotus pool, twin gate, facet, pause, rampage, ultra kill, triple kill, kill streak, killstreak',
  aim: 'hit my, hit any, hit enough of my, land, whiff, connect, accuracy, skillshot, skill shot',
};

export const SUBJECTS = {
  won: 'the w, the dub, pull it off, pulled it off, ez, win, won, winning, victory, winner, beat, stomp, winnable',
  lost: 'take the l, the l, go so bad, went so bad, go so wrong, went so wrong, it over, already over, was over, game over, already lost, game already over, lose, lost, loss, losing, loose, loosing, defeat, got stomped, get stomped, got rolled, get rolled, unwinnable, doomed, hopeless, lost cause',
  throw:
    'lose the lead, lost the lead, lose our lead, lost our lead, lose control, lost control, fall off, fell off, go downhill, flip, throw, threw, thrown, choke, blew, blow it, turning point, turn, turnaround, fall apart, fell apart, downhill, go south, went south, slip, swing, momentum, collapse, decided',
  comeback: 'comeback, come back, came back, comebacks',
  chance:
    'so close, this close, that close, chance, odds, probability, win chance, win prob, win probability, win rate, win percent, graph, close game, game close, it close, how close, one sided, a stomp',
  ahead:
    'were we up, we were up, gold up, up in gold, ahead, lead, advantage, gold lead, net worth lead, networth lead, gold advantage, gold diff, gold difference, were we winning, we were winning, who was winning',
  behind:
    'recover, catch up, were we down, we were down, down in gold, behind, deficit, were we losing, we were losing',
  fault:
    'burden, guilty, culprit, scapegoat, at fault, drag us down, dragged us down, dragging us down, sabotage, screwed us, fault, blame, on me, on us, responsible, to blame, the problem, a problem, the issue, an issue, the reason, because of, cuz of, bc of, cause of, cost us, cost me, cost the game, cost the, lose us, lost us, ruin, grief, griefer, diff, gap, let us down, hold us back, held us back, holding me back, dead weight, weak link, weakest link, liability, matter, was it me, is it me, was it my team, is it my team, sold',
  carried:
    'deserve, get carried, got carried, was i carried, carry, carried, carrying, mvp, hard carry the, pull my weight, pulled my weight',
  perform:
    'effective, do enough, did enough, doing enough, hold my own, held my own, do my part, did my part, do his part, invisible this game, non factor, a factor, presence, what rank, play like, nothing right, anything right, anything done, outplay, out play, player stats, perform, performance, impact, imp, rate, rating, grade, stats, contribute, contribution, my job, his job, their job, useless, useful, do anything, did nothing, doing anything',
  summary:
    'summary, summarize, summarise, recap, tldr, overview, rundown, sum up, review, analyze, analyse, breakdown, break down',
  mistake:
    'misposition, did i botch, botch, bungle, fumble, goof, regret, bad decision, wrong decision, bad call, wrong call, bad move, dumbest thing, stupidest thing, worst thing, biggest l, mistake, error, blunder, misplay, mess up, screw up, fuck up, fucked up, fuckup, f up, did wrong, do wrong, doing wrong, done wrong, i go wrong, i went wrong, worst play, worst moment, worst decision, bad play',
  wentWrong: 'go wrong, went wrong, going wrong',
  strength:
    'good moment, best thing, good at, good thing, the good, well played, nail, clutch, bright side, silver lining, do well, did well, done well, doing well, do right, did right, done right, doing right, do good, did good, went well, go well, went right, strength, positive, best play, best moment, good play, highlight, proud, anything good, something good, something nice, keep doing, praise',
  habit:
    'get better, getting better, become better, biggest problem, main problem, my problem, biggest issue, my issue, flaw, to fix first, priority for next, what now, now what, what next, pro, an immortal, high mmr player, immortal player, better player, higher rank, habit, work on, practice, practise, drill, train, next game, next match, takeaway, take away, lesson, learn, weakness, climb, mmr, rank up, one thing, get good, git gud, focus on next, homework, weak spot',
  die: 'my positioning, getting dove, get dove, get run down, getting run down, get deleted, getting deleted, get melted, getting melted, get blown up, getting blown up, respawn, grey screen, gray screen, suicide, suicidal, face check, facecheck, stay safe, play safe, play safer, position better, position myself, positioned, time dead, time spent dead, die, died, dying, dieing, death, dead, feed, fed, feeder, feeding, int, inting, get killed, got killed, getting killed, get caught, got caught, getting caught, caught, picked off, pick off, pickoff, get picked, got picked, getting picked, get ganked, got ganked, getting ganked, get jumped, got jumped, getting jumped, survive, survival, stay alive, stayed alive, staying alive, live, alive, positioning, out of position, overextend, overstay, dive, dove, aggressive, reckless, safer, too deep, too far up, blown up, blow up, get bursted, getting bursted, got bursted',
  kill: 'kill, killer, frag, gank, catch, first blood, fb, murder, hunt, jump',
  hurt: 'focus me, focused me, focusing me, target me, targeted me, targeting me, go on me, goes on me, went on me, jump me, jumps me, jumping me, jump on me, jumping on me, jumps on me, run at me, runs at me, ran at me, running at me, run me down, ran me down, beat me, beat me up, beat up, farmed me, ran me over, run me over, ran over me, hurt, melt, shred, wreck, rekt, destroy, delete, burst, one shot, oneshot, destroyed, owned, owning, bully, bullied, harass, dumpster, crush, smash, demolish, obliterate, annihilate, clap, chunk, dominate, rape, shit on, zone',
  taken:
    'hit me for, tanky enough, damage taken, dmg taken, take damage, took damage, damage i took, dmg i took, damage did i take, dmg did i take, damage was i taking, take so much damage, took so much damage, taking so much damage, take so much dmg, take the most damage, took the most damage, damage received, squishy, tanked, soak, absorb',
  fight:
    'skirmishes, teamfighting, team fighting, frontline, front line, backline, back line, 5 v 5, the fight, that fight, this fight, the teamfight, that teamfight, the team fight, that team fight, that engage, that wipe, fights, teamfights, team fights, the fights, the teamfights, the team fights, fight, fought, teamfight, team fight, brawl, skirmish, engage, engagement, clash, wipe, teamwipe, initiate, initiation, go in, went in, going in, jump in, group, group up',
  lane: 'trade hits, trading, lane, laning, laning phase, laning stage, lane phase, early lane, laner',
  buy: 'gear, itemisations, core item, luxury, six slot, 6 slot, shopping, spend my gold, spent my gold, spend gold, buy, bought, item, itemize, itemise, itemization, itemisation, build, built, purchase, rush, inventory, slot, item build, item choice, starting item',
  skills:
    'skill build, skill order, skill point, skilled, skilling, max, maxed, ability build, ability order, level first, leveled first, level up first, talent, skill first',
  spell:
    'save my team, save my teammate, save my allies, save people, saves, spell, ability, abilities, skill, combo, buttons, cast',
  ultimate: 'ult, ulti, ultimate, ulted, ulting, ultis, ulty',
  ward: 'warding, map vision, dark map, no vision, ward spot, ward placement, map control, get dewarded, got dewarded, getting dewarded, were dewarded, was dewarded, being dewarded, dewarded so, my ward, my obs, my observer, our ward, our obs, my sentries, my sentry, ward, obs, observer, vision, sentry, sentries, sents, deward, de ward, counterward, blind',
  buyback:
    'save buyback, save for buyback, have buyback, had buyback, have bb, had bb, buyback, buy back, bought back, buying back, bb, dieback, die back, bbed',
  roshan: 'rosh, roshan, rs, aegis, roshed, rosh pit, the pit',
  tormentor: 'tormentor, torm',
  tower:
    'buildings, tower, t 1, t 2, t 3, t 4, tier 1, tier 2, tier 3, building',
  barracks:
    'hold high ground, hold hg, rax, racks, raxed, barracks, mega, mega creep, high ground, highground, hg, base, throne, siege',
  objective:
    'close games, waste time, wasted time, waste any time, stall, passive with our lead, press our lead, use our lead, take the base, go high ground, take objective, tempo, take so long, took so long, drag, last so long, go so late, take the game, objective, convert, push, split push, splitpush, rat, close out, close the game, close it, end, finish, capitalize, capitalise',
  draft:
    'picked, picks, draft, outdraft, out draft, pick, outpick, counterpick, counter pick, lineup, line up, comp, composition, ban, matchup, match up, hero choice, scale, outscale, countered',
  counter:
    'survive against, live through, punish, deal, counter, deal with, dealt with, handle, play around, played around, shut down, answer, dodge, stop, escape, get away',
  threat:
    'trouble, hardest to play against, toughest, most annoying, biggest problem on their, biggest danger, afraid, scared, worry, watch out, careful, fear, threat, dangerous, scariest, focus, target, go on first, prioritize, prioritise, priority, kill first, hit first, be hitting',
  strong:
    'hard to kill, hardest to kill, so farmed, strong, op, broken, unkillable, tanky, huge, so big, snowball, out of control, so fed, get fed, got fed, pop off, popped off, power spike, powerspike, spike, peak, come online',
  myHero:
    'power curve, win condition, play this hero, playing this hero, my hero, this hero, my role, my position, game plan, gameplan, playstyle, my job be, my job in',
  duration:
    'duration, game length, how long was, how long did the game, how long did it, game last, final score, kill score, the score',
  role: 'what role, what position, what pos, which role, which position, what lane, what heroes, which heroes',
  leaver:
    'abandon, leaver, disconnect, dc, dced, dcd, rage quit, ragequit, quit, left the game, leave the game, go afk, went afk',
};

/** Who played what: a position, or several. */
export const ROLES = {
  position1:
    'carry, pos 1, position 1, pos one, hard carry, safelaner, safe laner, hc, p 1',
  position2:
    'mid, midlaner, mid laner, pos 2, position 2, pos two, mid player, mider, p 2',
  position3: 'offlaner, off laner, offlane, pos 3, position 3, pos three, p 3',
  position4:
    'pos 4, position 4, pos four, soft support, soft supp, roamer, p 4',
  position5: 'pos 5, position 5, pos five, hard support, hard supp, p 5',
  supports: 'support, supp, sup, supports, supps, sups',
  cores: 'core, cores',
  partner: 'lane partner, lane mate, lanemate, laning partner, lane support',
  laneOpponent: 'lane opponent, lane enemy, lane matchup',
  counterpart: 'counterpart, opposite number',
};
