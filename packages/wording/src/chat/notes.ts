/** What the coach says the same way in every game. */
export const NOTES = {
  noReplay:
    'This game has only its scoreboard, with no replay, so I cannot see that.',
  buildingsUnread:
    'I read towers and barracks only from a replay, and this game has none.',
  notLogged: 'This replay did not log that.',
  scoreboardOnly:
    'With no replay I cannot see single moments, only the scoreboard.',
  cannotReplay:
    'Nobody can replay the game with that changed, so here is what the match does show.',
  wholeGameDamage:
    'The replay has damage only for the whole game, not for one death.',
  noMistake:
    'No moment of yours cost your team 2 points of win chance or more.',
  noMoreMistakes:
    'There is no further moment of yours that cost 2 points of win chance or more.',
  noFight: 'The replay has no such teamfight.',
  noSuchDeath: 'The replay has no such death.',
  deathPaidOff: 'That death was no mistake: the trade went your way.',
  placeUnknown:
    'The replay has no place for it: it places only deaths in the teamfights that it logged.',
  castsUnknown:
    'The replay lists casts only for the teamfights that it logged, and that was not one of them.',
  hitsUnknown: 'The replay counts its casts, but not whom each one caught.',
  buybackUnknown: 'The replay does not show whether buyback was affordable.',
  cannotPrice: 'I cannot put a figure on a fight that went otherwise.',
  noOpening: 'I find no won fight or pick-off that your team left unused.',
  noDamage: 'The replay shows no such damage.',
  usualTalents: 'None of your talents stands out as a rare choice.',
  bladeMail: 'Stop attacking, or change target, while Blade Mail is on.',
  enemyBkb: 'Back off while it is on, and keep your disables for when it ends.',
  noInteraction: 'My tables do not say how those two interact.',
  castTimes:
    'The replay shows what was used in each fight, but not at which second.',
  noChance:
    'With no replay there is no win chance, so I cannot say how close it came.',
  costliestDeath: 'I can take back only one death, so take the costliest.',
  mostlyTeam: 'More of this loss lies with your teammates than with you.',
  notTeam: 'Your teammates were not the main reason.',
  offBuild: 'It is an odd buy: that hero seldom gets it on recent patches.',
  noLeaver: 'Nobody abandoned this game.',
  evenDraft:
    'By the line-ups alone, neither team had a clear edge, early or late.',
  noMissingItem:
    'I find no item that your build clearly lacked against this line-up.',
  noSkillOrder: 'The data shows no skill maxed first that I can judge.',
  noLane: 'There was no fixed lane opponent, so that lane has no result.',
  teleport:
    'A replay does not show whether you held a teleport, or where you could have gone with it.',
  mana: 'A replay does not show mana.',
  cooldown:
    'A replay does not show cooldowns, only what was cast in each fight.',
  awareness:
    'A replay does not show what you looked at, only where it got you killed.',
  waves:
    'A replay does not show pulls or where the wave stood, only how the lane came out.',
  talk: 'I see only what happened on the map: nothing of chat, mood, connection or who was at the keyboard.',
  outside:
    'I see only this one match: nothing of MMR, other games or the meta.',
  untracked: 'I do not keep track of that in a match.',
  castOutcomes: 'I count its casts, but not how each one turned out.',
  aim: 'A replay counts casts and damage, but not what missed.',
  avoidDeaths:
    'Before you show on a wave alone, count their heroes on the map, and leave when two are missing.',
  useBuyback:
    'Buy back to save barracks or to win a fight that is still going, and only if you can get there in time.',
  placeWards:
    'Ward where your team will play in the next two minutes, out of sight of their heroes, and never twice on a spot that they have found.',
  findWards:
    'Put a sentry where they reacted to something that they should not have seen, and before Roshan or a push.',
  takeObjectives:
    'When two of them are dead, go to the nearest tower or Roshan before any camp; go up high ground with an Aegis or a hero more.',
  defendBase:
    'Keep the side lanes pushed, hold buyback, and fight on your own high ground once they commit to a building.',
  playFromBehind:
    'From behind, skip even fights: push waves out, farm the side that they have left, and smoke for one core alone.',
  lastHits:
    'Ten minutes of last-hitting in demo mode, with no items, moves this fastest; after the lane, take a wave first and then the camps beside it.',
  denies:
    'Start hitting your own creeps once they are under half health, the ranged one above all.',
  gpm: 'To farm faster, clear a wave, take the camps beside it while the next one walks up, and cross the map only for a fight over an objective.',
  supportFarm:
    'As a support, take the waves and camps that no core can reach, and stack on the way.',
  xpm: 'Stay in range of dying creeps between moves, take the wisdom shrine, and take any lane that is empty.',
  killShare:
    'Keep a teleport, and push your wave out before your team moves, so that you can join.',
  heroDamage:
    'Damage comes from staying alive in range: enter after their first disables, and hit whoever you can reach safely.',
  towerDamage:
    'After each kill near a lane, hit the tower before going back to camps.',
  healing:
    'Stand behind the ally whom they want to kill, and heal early enough to cast it twice.',
  campsStacked:
    'Draw the camp at about :53 whenever you pass one that your core will farm.',
  runes: 'Push your wave out 20 seconds before each rune.',
  stunSec:
    'Hold your disable until the one before it is ending, so that they chain.',
  thanks: 'Any time. Good luck in the next one.',
  greeting:
    'I am your coach for this game. Ask me about a death, a fight, an item, a hero or a time.',
  offTopic:
    'I can only talk about this game, in English, and I did not find it in that question.',
  nothingMore: 'I have nothing to add on that.',
  tooMuch: 'That is too much for one answer. Ask me fewer things at a time.',
};

export type Note = keyof typeof NOTES;
