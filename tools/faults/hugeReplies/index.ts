import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {at} from '@gma/analysis';
import {SECOND_MS} from '@gma/server/clock';
import {HUGE_REPLIES, loopback, PATTERNS} from '@gma/server/stand-ins';
import {z} from 'zod';

const HEAP_MB = 256;
const MOST_GROWTH_MB = 150;
const LONGEST_REFUSAL_MS = 4 * SECOND_MS;
/** Each client's words for it. The chat model's error page is never read, and the companion does not say why. */
const REFUSAL =
  /too large|maxBuffer|buffer size|limit of|model answered HTTP 500|coach at .* cannot be reached/i;
const Outcomes = z.array(
  z.object({
    name: z.string(),
    error: z.string().nullable(),
    ms: z.number(),
    grownMb: z.number(),
  }),
);

/** Every client of an outside service meets replies that would exhaust its memory, in a process with a small heap. */
export async function sendHugeReplies(): Promise<string[]> {
  const folder = mkdtempSync(join(tmpdir(), 'gma-huge-'));
  writeFileSync(join(folder, 'a.json'), `[${'{},'.repeat(6_500_000)}{}]`);
  writeFileSync(join(folder, 'b.json'), JSON.stringify(at(PATTERNS, 0)));
  const problems = [];
  try {
    for (const [kind, reply] of Object.entries(HUGE_REPLIES)) {
      const standIn = await loopback(reply);
      const {stdout} = await promisify(execFile)(
        process.execPath,
        [
          `--max-old-space-size=${HEAP_MB}`,
          '--import',
          'tsx',
          join(import.meta.dirname, 'clients.ts'),
          standIn.url,
          folder,
        ],
        {timeout: 90 * SECOND_MS},
      ).finally(standIn.close);
      const outcomes = Outcomes.parse(JSON.parse(stdout));
      const worst = (key: 'ms' | 'grownMb'): number =>
        Math.round(Math.max(...outcomes.map(each => each[key])));
      console.log(
        `${kind}: ${outcomes.length} clients, at most ${worst('ms')} ms and ${worst('grownMb')} MB more memory`,
      );
      for (const {name, error, ms, grownMb} of outcomes) {
        if (
          !REFUSAL.test(error ?? '') ||
          ms > LONGEST_REFUSAL_MS ||
          grownMb > MOST_GROWTH_MB
        ) {
          problems.push(
            `${name}, given ${kind}: ${error ?? 'no refusal'}, after ${ms} ms and ${grownMb} MB`,
          );
        }
      }
    }
  } finally {
    rmSync(folder, {recursive: true});
  }
  return problems;
}
