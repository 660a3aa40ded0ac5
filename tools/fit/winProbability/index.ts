import {writeFileSync} from 'node:fs';
import type {RealMatch} from '../../data/realMatches';
import {gamesOf} from './games';
import {train} from './train';

const OUTPUT = new URL(
  '../../../packages/analysis/src/fitted/winProbability.json',
  import.meta.url,
);

export function fitWinProbability(real: RealMatch[]): void {
  writeFileSync(OUTPUT, `${JSON.stringify(train(gamesOf(real)))}\n`);
}
