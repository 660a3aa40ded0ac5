import {abilityById} from '../game/abilities';
import {talentPairsOf} from '../game/kits';
import {at} from '../numbers';
import {countsFor, TALENTS} from './choiceTables';
import type {BuildFinding, BuildStudy} from './findings';

/** The first talent taken where nearly all of the patch's players take the other one. */
export function rareTalentOf(
  study: BuildStudy,
  player: number,
): BuildFinding | null {
  const counts = countsFor(TALENTS, study, player);
  if (Object.keys(counts).length === 0) {
    return null;
  }
  const {heroId, position} = at(study.contexts, player);
  const taken = at(study.match.players, player).skills.map(
    id => abilityById(id).key,
  );
  for (const pair of talentPairsOf(heroId)) {
    // The last levels bring the other talents too.
    const talent = taken.find(key => pair.includes(key));
    const key = pair.find(other => other !== talent);
    if (talent === undefined || key === undefined) {
      continue;
    }
    const ownGames = counts[talent] ?? 0;
    const usualGames = counts[key] ?? 0;
    if (usualGames > ownGames) {
      const usual = {key, games: ownGames + usualGames, usualGames, ownGames};
      return {
        kind: 'rareTalent',
        tone: 'neutral',
        heroId,
        position,
        talent,
        usual,
      };
    }
  }
  return null;
}
