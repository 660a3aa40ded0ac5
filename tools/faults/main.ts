import {chosenSteps} from '../steps';
import type {DatabaseKind} from './arena';
import {restartDatabaseUnderLoad} from './databaseRestart';
import {sendHugeReplies} from './hugeReplies';
import {fillDisk} from './fullDisk';
import {killDuringImports, killDuringMonday, killDuringReviews} from './kills';
import {failPushes} from './notifications';
import {traceFlushes} from './powerCut';
import {silenceDatabase} from './silentDatabase';
import {silenceSource} from './silentSource';
import {floodSockets} from './socketFlood';

const SHOWN_PROBLEMS = 20;

/** Returns what went wrong. */
type FaultRun = () => Promise<string[]>;

const onBoth = (
  name: string,
  run: (database: DatabaseKind) => Promise<string[]>,
): Record<string, FaultRun> => ({
  [`${name}-embedded`]: () => run('embedded'),
  [`${name}-postgres`]: () => run('postgres'),
});

const RUNS: Record<string, FaultRun> = {
  ...onBoth('import', killDuringImports),
  ...onBoth('review', killDuringReviews),
  ...onBoth('monday', killDuringMonday),
  'database-restart': restartDatabaseUnderLoad,
  'database-silent': silenceDatabase,
  ...onBoth('full-disk', fillDisk),
  'power-cut': traceFlushes,
  'huge-replies': sendHugeReplies,
  'silent-source': silenceSource,
  notifications: failPushes,
  'socket-flood': floodSockets,
};

for (const [name, run] of chosenSteps(RUNS)) {
  console.log(`\n${name}`);
  const problems = await run().catch((error: Error) => [error.stack]);
  problems.slice(0, SHOWN_PROBLEMS).forEach(problem => console.error(problem));
  console.log(problems.length === 0 ? 'Passed' : `${problems.length} problems`);
  if (problems.length > 0) {
    process.exitCode = 1;
  }
}
