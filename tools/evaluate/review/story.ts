import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {reviewOf, sideOf, studyMatch, type ReviewFacts} from '@gma/analysis';
import type {RealMatch} from '../../data/realMatches';
import {STORY_RULES, type RawMatch} from './storyRules';

const MIN_NAMED_SHARE = 0.85;

/** Checks every story against its raw file, and shows how many losses name the heroes that decided them. */
export function evaluateStory(real: RealMatch[]): boolean {
  const rules = Object.entries(STORY_RULES).map(([rule, check]) => ({
    rule,
    check,
    claims: 0,
    brokenIn: new Set<string>(),
  }));
  const groups = new Map<string, {losses: number; named: number}>();
  for (const {match, path, kind} of real) {
    const raw = readRaw(path);
    const study = studyMatch(match);
    match.players.forEach(({heroId, slot}, player) => {
      if (heroId === 0) {
        return;
      }
      const facts = reviewOf(study, player, []);
      for (const tally of rules) {
        const results = tally.check(facts, raw);
        tally.claims += results.length;
        if (results.includes(false)) {
          tally.brokenIn.add(`${match.id}/${slot}`);
        }
      }
      if (facts.result === 'loss') {
        const name = `${facts.depth}, ${kind === 'pub' ? 'public' : kind}`;
        const group = groups.get(name) ?? {losses: 0, named: 0};
        groups.set(name, group);
        group.losses++;
        group.named += Number(namesDeciders(facts));
      }
    });
  }
  console.table(
    rules.map(({rule, claims, brokenIn}) => ({
      rule,
      claims,
      broken: brokenIn.size,
      examples: [...brokenIn].slice(0, 3).join(', '),
    })),
  );
  console.log('Losses that name the heroes that decided them');
  console.table(
    [...groups].sort().map(([group, {losses, named}]) => ({
      group,
      losses,
      percent: Math.round((1000 * named) / losses) / 10,
    })),
  );
  return (
    rules.every(({claims, brokenIn}) => claims > 0 && brokenIn.size === 0) &&
    [...groups.values()].every(
      ({losses, named}) => named >= MIN_NAMED_SHARE * losses,
    )
  );
}

/** A cause other than the draft's estimate names an enemy. */
function namesDeciders({story, you}: ReviewFacts): boolean {
  return (
    story.explanation.kind === 'chain' &&
    story.explanation.causes.some(
      ({kind, players}) =>
        kind !== 'draft' &&
        players.some(player => sideOf(player) !== sideOf(you.player)),
    )
  );
}

function readRaw(path: string): RawMatch {
  const bytes = readFileSync(path);
  const text = (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  const parsed = JSON.parse(text) as RawMatch & {result?: RawMatch};
  const raw = parsed.result ?? parsed;
  raw.players.sort((a, b) => a.player_slot - b.player_slot);
  return raw;
}
