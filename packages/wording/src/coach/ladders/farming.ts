import type {Ladder} from './ladder';

export const FARMING_LADDERS = {
  lane_last_hits: {
    against: 'lane',
    steps: [
      'Before your first game of the day, last-hit for five minutes in demo mode with no items. In lane, hit a hero only when no creep is low.',
      'Secure every ranged creep, with a spell if you must.',
      'Pull creep aggro on each wave, so that their creeps die beside your ranged creep and out of their reach.',
    ],
    otherWays: [
      'Count at 5:00. With under 40% of your target, stop trading hits and play only for creeps.',
      'When the lane is too hard, take the wave under your tower, and the nearest camp between waves.',
    ],
  },
  farm_gaps: {
    steps: [
      'From 10:00, choose your next wave or camp before you finish this one.',
      'Farm in a loop: push the wave, clear the two camps behind it, and be back for the next wave.',
      "Farm towards your team's next fight, so that joining it costs you no walk.",
    ],
    otherWays: [
      'After every fight or smoke, be back on creeps within 15 s unless a tower or Roshan is on.',
      'Check your last hits at 15:00, 20:00 and 25:00. After a slow five minutes, skip the next fight that has no objective.',
    ],
  },
  slow_farm: {
    steps: [
      'Take the lane wave first, then the camps behind it. Never walk past creeps that are safe to kill.',
      'Clear a camp just before each full minute, so that it respawns, or stack it at :54 as you pass.',
      'Join a fight only for a tower, Roshan or a new item. Otherwise take the waves that the other nine have left.',
    ],
    otherWays: [
      'Bring mana regen, and use a spell on every wave and camp, not only on heroes.',
      'Note your last hits at 10:00, 20:00 and 30:00, and aim to take more in each ten minutes than in the one before.',
    ],
  },
  few_denies: {
    against: 'lane',
    steps: [
      'When no last hit is due, attack your own creeps under half health.',
      'Deny every ranged creep that you can: it carries the most experience.',
      "Use your denies to hold the wave just outside your tower's range, where they must risk health for each creep.",
    ],
    otherWays: [
      'Watch their hero, not the creep: start your attack as they step up for the last hit.',
      'Start with more attack damage, and pull creep aggro so that your low creeps stay close to you.',
    ],
  },
  lane_experience: {
    against: 'lane',
    steps: [
      'Leave experience range only for a rune, a pull or a kill.',
      "Be at the wisdom shrine at 7:00, and take a lane's experience whenever its core leaves.",
      'Rotate only when your wave is under their tower, and come back by teleport or the twin gate.',
    ],
    otherWays: [
      'Check your level at 5:00. If it is under 3, stay in lane until 7:00.',
      'Kill the camp that you pull, so that the time away pays you experience.',
    ],
  },
  low_levels: {
    steps: [
      'Be at the wisdom shrine every seven minutes.',
      'Stand in a safe empty lane instead of following a teammate who is farming.',
      'Stay alive and in range to the end of each fight: the experience goes to those who do.',
    ],
    otherWays: [
      'Between moves, clear one wave or camp alone. Shared creeps give half as much.',
      'Cut the walking: when nothing is planned for the next minute, go to the nearest wave, not to your team.',
    ],
  },
} satisfies Record<string, Ladder>;
