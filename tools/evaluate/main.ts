import {loadRealSample, type RealMatch} from '../data/realMatches';
import {chosenSteps} from '../steps';
import {evaluateBuilds} from './builds';
import {evaluateChat} from './chat';
import {evaluateFocus} from './focus';
import {evaluatePeers} from './peers';
import {evaluatePosition} from './position';
import {evaluateReview} from './review';
import {evaluateStory} from './review/story';
import {evaluateWinProbability} from './winProbability';

/** Each prints its figures, and says whether its targets are met. */
const STEPS: Record<string, (real: RealMatch[]) => boolean> = {
  winProbability: evaluateWinProbability,
  position: evaluatePosition,
  peers: evaluatePeers,
  builds: evaluateBuilds,
  review: evaluateReview,
  story: evaluateStory,
  focus: evaluateFocus,
  chat: evaluateChat,
};

const steps = chosenSteps(STEPS);
const sampleSize = Number(process.env.GMA_SAMPLE ?? Infinity);
if (!(sampleSize >= 1)) {
  console.error(
    'GMA_SAMPLE is the number of matches to read from each folder, such as 100.',
  );
  process.exit(2);
}
const real = loadRealSample(sampleSize, 'matches', 'training', 'unparsed');
for (const [name, evaluate] of steps) {
  console.log(`\n== ${name}`);
  const met = evaluate(real);
  console.log(met ? 'Targets met.' : 'A target was MISSED.');
  process.exitCode ||= met ? 0 : 1;
}
