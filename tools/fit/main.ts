import {execFileSync} from 'node:child_process';
import {loadRealMatches, type RealMatch} from '../data/realMatches';
import {chosenSteps} from '../steps';
import {fitBuilds} from './builds';
import {fitHabits} from './habits';
import {fitHeroes} from './heroes';
import {fitPeers} from './peers';
import {fitPosition} from './position';
import {fitWinProbability} from './winProbability';

/** In the order in which they depend on each other. */
const STEPS: Record<string, (real: RealMatch[]) => void> = {
  winProbability: fitWinProbability,
  position: fitPosition,
  peers: fitPeers,
  builds: fitBuilds,
  heroes: fitHeroes,
  habits: fitHabits,
};

const steps = chosenSteps(STEPS);
for (const [name, fit] of steps) {
  if (steps.length > 1) {
    // A new process reads the tables that the step before has just written.
    execFileSync(
      process.execPath,
      [...process.execArgv, import.meta.filename, name],
      {stdio: 'inherit'},
    );
  } else {
    console.log(`Fitting ${name}`);
    fit(loadRealMatches('matches', 'training', 'unparsed'));
  }
}
