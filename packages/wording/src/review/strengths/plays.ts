import type {GoodPlay, Objective, Viewpoint} from '@gma/analysis';
import {counted, listed, score, sentences, whole} from '../../format';
import {heroList} from '../../names';
import {sayObjectives} from '../../objectives';

export function sayGoodPlay(
  play: GoodPlay,
  you: Viewpoint,
): {title: string; text: string} {
  switch (play.kind) {
    case 'won_fight': {
      const {kills, damage, dealtMost, healing, died} = play;
      const deeds = [
        kills > 0 && `took ${counted(kills, 'kill')}`,
        damage > 0 &&
          `dealt ${whole(damage)} damage${dealtMost ? ' (the most on your team)' : ''}`,
        healing > 0 && `healed ${whole(healing)}`,
        !died && 'survived',
      ].filter(deed => deed !== false);
      return {
        title: dealtMost
          ? 'Led a won fight'
          : healing > 0
            ? 'Sustained a won fight'
            : 'A big part in a won fight',
        text: sentences(
          `In a fight that went ${score(play.score)}, you ${listed(deeds)}.`,
          sayFollowUp(play.taken),
        ),
      };
    }
    case 'clean_kill':
      return {
        title: 'A clean kill',
        text: sentences(
          `You killed ${heroList(you, play.victims)}, and your team lost nobody for it.`,
          play.otherVictims.length > 0 &&
            `${heroList(you, play.otherVictims)} fell too.`,
          sayFollowUp(play.taken),
        ),
      };
    case 'turning_buyback':
      return {
        title: 'A buyback that paid',
        text: `You bought back, stayed alive, and they lost ${play.kills} heroes in the next ${play.withinSec} s.`,
      };
    case 'aegis_steal':
      return {
        title: 'Stole the Aegis',
        text: 'They killed Roshan, and you took the Aegis from them.',
      };
  }
}

function sayFollowUp(taken: readonly Objective[]): string | false {
  return (
    taken.length > 0 && `Your team went on to take ${sayObjectives(taken)}.`
  );
}
