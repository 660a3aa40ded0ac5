import {clock, sentences} from '../../format';
import {aegisLifeSec} from '../../game/mechanics';
import {company, deathDetector, killedYou} from './deathDetector';

export const deathWithAegis = deathDetector({
  kind: 'death_with_aegis',
  title: 'Lost both lives',
  judge({timeSec, previous}, {replay, player, match}) {
    const heldSince = Math.max(
      timeSec - aegisLifeSec(match.queue),
      previous?.timeSec ?? -Infinity,
    );
    const aegis = replay.timeline.aegises.find(
      taken =>
        taken.player === player &&
        taken.timeSec > heldSince &&
        taken.timeSec < timeSec,
    );
    return aegis ? {aegisSec: aegis.timeSec} : null;
  },
  happened: (scene, {aegisSec}) =>
    sentences(
      `${killedYou(scene)} although you had taken the Aegis at ${clock(aegisSec)}, so both lives were gone.`,
      company(scene),
    ),
  advice: () => [
    'The Aegis revives you where you fell. Spend the first life only where your team can stand over you, and keep your escape for the second.',
    'Once the Aegis is spent the push is over: back off with whatever you took.',
  ],
});
