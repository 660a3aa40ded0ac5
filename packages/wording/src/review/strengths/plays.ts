import {
  spellNameOf,
  type GoodPlay,
  type Objective,
  type Viewpoint,
} from '@gma/analysis';
import {listed, score, sentences, whole} from '../../format';
import {heroList} from '../../names';
import {sayObjectives} from '../../objectives';

export function sayGoodPlay(
  play: GoodPlay,
  you: Viewpoint,
): {title: string; text: string} {
  switch (play.kind) {
    case 'won_fight': {
      const {spell, victims, damage, dealtMost, healing} = play;
      const deeds = [
        spell !== null && `cast ${spellNameOf(spell)}`,
        damage > 0 &&
          (dealtMost || victims.length === 0) &&
          `dealt ${whole(damage)} damage`,
        healing > 0 && `healed ${whole(healing)}`,
        victims.length > 0 && `killed ${heroList(you, victims)}`,
      ].filter(deed => deed !== false);
      return {
        title: dealtMost
          ? 'Top damage in a won fight'
          : healing > 0
            ? 'Sustained a won fight'
            : 'Helped win a fight',
        text: sentences(
          `It went ${score(play.score)}: you ${listed(deeds)}.`,
          sayFollowUp(play.taken),
        ),
      };
    }
    case 'clean_kill':
      return {
        title: 'A clean kill',
        text: sentences(
          `You killed ${heroList(you, play.victims)} and lost nobody.`,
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
  return taken.length > 0 && `Your team then took ${sayObjectives(taken)}.`;
}
