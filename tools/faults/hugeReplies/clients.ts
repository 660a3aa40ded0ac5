// Calls the stand-in at the first argument with each client in turn, and prints how each call ended.
import {Backend} from '@gma/companion';
import {outsideCalls} from '@gma/server/stand-ins';

const [url = '', folder = ''] = process.argv.slice(2);
const calls = {
  ...outsideCalls(url, folder),
  companion: () => new Backend(url).checkPairing('token'),
};
const peakMb = (): number => Math.round(process.resourceUsage().maxRSS / 1024);

const outcomes = [];
const startMb = peakMb();
for (const [name, call] of Object.entries(calls)) {
  const start = performance.now();
  const error = await call().then(() => null, String);
  const ms = Math.round(performance.now() - start);
  outcomes.push({name, error, ms, grownMb: peakMb() - startMb});
}
console.log(JSON.stringify(outcomes));
process.exit();
