import {
  sideOf,
  spellNameOf,
  type DeathRecap,
  type Fall,
  type RecapFacts,
  type RecapSave,
  type Viewpoint,
} from '@gma/analysis';
import type {Recap, ReviewRecaps} from '@gma/contract';
import {nameOf} from '../findings/advice/advice';
import {
  atTimes,
  capitalised,
  counted,
  listed,
  sentences,
  spelled,
  times,
  whole,
} from '../format';
import {sayMapArea} from '../mapAreas';
import {heroList} from '../names';

const MOST_SAVES = 3;
const LOW_HEALTH = 40;
const MOST_NAMED_ENEMIES = 2;
/** Longer absences are no more of a warning. */
const LONG_ABSENCE_SEC = 60;

export function sayRecaps(
  facts: RecapFacts | null,
  you: Viewpoint,
): ReviewRecaps {
  if (!facts) {
    return {recaps: [], recapNote: null};
  }
  const {recaps, repeated, missed} = facts;
  const note = sentences(
    repeated &&
      `You died ${times(repeated.timesSec.length)} ${sayMapArea(repeated.area, sideOf(you.player))}, ${atTimes(repeated.timesSec)}.`,
    missed > 0 &&
      `The recording missed ${missed} of your ${counted(missed + recaps.length, 'death')}.`,
  );
  return {
    recaps: recaps.map(recap => sayRecap(recap, you)),
    recapNote: note || null,
  };
}

export function sayRecap(recap: DeathRecap, you: Viewpoint): Recap {
  const {timeSec, place, area, seconds, fall} = recap;
  const saves = tellingSaves(recap);
  return {
    timeSec,
    text: sentences(
      fall
        ? sayFall(fall, saves, recap)
        : 'The recording has a gap just before this death.',
      sayWarning(recap, you),
      sayPockets(recap),
    ),
    unused: recap.saves.filter(({fate}) => fate === 'unused').map(nameOf),
    place,
    where: sayMapArea(area, sideOf(you.player)),
    seconds,
    saves: saves.map(save => ({name: nameOf(save), ready: save.ready})),
  };
}

/** All of one fate: what went unused, or else why nothing did. */
function tellingSaves({saves}: DeathRecap): RecapSave[] {
  const fate = (['unused', 'used', 'no_mana', 'cooldown'] as const).find(each =>
    saves.some(save => save.fate === each),
  );
  return saves.filter(save => save.fate === fate).slice(0, MOST_SAVES);
}

function sayFall(
  {
    isFromFull,
    fromHealth,
    durationSec,
    freeSec,
    silencedSec,
    pace,
    hiddenDisable,
  }: Fall,
  saves: RecapSave[],
  {paidOff}: DeathRecap,
): string {
  const from = `${isFromFull ? 'full' : `${fromHealth}%`} health`;
  const verdict = isFromFull
    ? 'the mistake was being there'
    : 'the mistake was staying so low';
  const blame = !paidOff && (isFromFull || fromHealth <= LOW_HEALTH);
  const kit = saySaves(saves);
  if (pace !== 'free') {
    const how =
      pace === 'held'
        ? `Held from ${from} and dead in ${durationSec} s`
        : `From ${from} in ${durationSec} s`;
    const time =
      saves[0]?.fate === 'used' ? kit : 'with no time to press anything';
    return `${how}, ${time}${blame ? `: ${verdict}` : ''}.`;
  }
  const freedom = hiddenDisable
    ? `free to act for up to ${freeSec}${kit ? '' : ` (the feed does not show ${spellNameOf(hiddenDisable)})`}`
    : silencedSec === freeSec
      ? `silenced but free to use items for ${freeSec}`
      : `free to act for ${freeSec}`;
  return `From ${from} in ${durationSec} s, ${freedom}${kit && `, ${kit}`}.`;
}

function saySaves(saves: RecapSave[]): string {
  const names = listed(saves.map(nameOf));
  switch (saves[0]?.fate) {
    case 'unused':
      return `with ${names} ready`;
    case 'used':
      return `after using ${names}`;
    case 'no_mana':
      return `without the mana for ${names}`;
    case 'cooldown':
      return `with ${names} on cooldown`;
    case undefined:
      return '';
  }
}

function sayWarning(
  {missing, allyDistance}: DeathRecap,
  you: Viewpoint,
): string | null {
  const alone =
    allyDistance !== null &&
    `your nearest ally was ${whole(allyDistance)} units away`;
  if (!missing) {
    return alone ? `${capitalised(alone)}.` : null;
  }
  const {enemies, forSec} = missing;
  const who =
    enemies.length > MOST_NAMED_ENEMIES
      ? `${capitalised(spelled(enemies.length))} enemies`
      : heroList(you, enemies);
  const span = forSec > LONG_ABSENCE_SEC ? 'over a minute' : `${forSec} s`;
  return `${who} had been out of sight for ${span}${alone ? `, and ${alone}` : ''}.`;
}

function sayPockets({lackedScroll, buybackShortBy}: DeathRecap): string | null {
  const lacks = [
    lackedScroll && 'had no teleport scroll',
    buybackShortBy !== null &&
      `were ${whole(buybackShortBy)} gold short of buyback`,
  ].filter(lack => lack !== false);
  return lacks.length > 0 ? `You ${listed(lacks)}.` : null;
}
