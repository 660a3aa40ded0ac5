import {sideOf, type Viewpoint, type WardFacts} from '@gma/analysis';
import {clock, counted, sentences} from '../format';
import {sayMapArea} from '../mapAreas';
import {heroAt} from '../names';

/** Null where nothing stood out. */
export function sayWards(
  {gap, spot, unseen}: WardFacts,
  you: Viewpoint,
): string | null {
  return (
    sentences(
      gap &&
        `Your team had no observer up from ${clock(gap.fromSec)} to ${clock(gap.toSec)}${gap.deaths > 0 ? `, and lost ${counted(gap.deaths, 'hero', 'heroes')} in that time` : ''}.`,
      spot &&
        `They dewarded one spot ${sayMapArea(spot.area, sideOf(you.player))} ${spot.destroyed === 2 ? 'twice' : `${spot.destroyed} times`}${spot.own < spot.destroyed ? ` (${spot.own} were your wards)` : ''}: once a spot is found, ward beside it, out of a sentry's reach.`,
      unseen &&
        `${heroAt(you, unseen.player)} took ${unseen.kills} kills, and you bought no Dust: ${unseen.sentries > 0 ? `your ${counted(unseen.sentries, 'sentry', 'sentries')} could not follow a chase` : 'you placed no sentry either'}.`,
    ) || null
  );
}
