import {
  sumBy,
  type Decline,
  type DeclineEvents,
  type Defeat,
  type LeadUp,
  type NoDecline,
  type Scare,
  type TeamStory,
} from '@gma/analysis';
import type {Result} from '@gma/contract';
import {
  chance,
  clock,
  counted,
  lead,
  listed,
  score,
  sentences,
} from '../../format';
import {sayObjectives} from '../../objectives';

/** `ownPart` follows the decline that it belongs to. */
export function sayTeamStory(
  story: TeamStory,
  result: Result | null,
  ownPart: string | null,
): string {
  switch (story.kind) {
    case 'no_decline':
      return sayNoDecline(story, result);
    case 'defeat':
      return sentences(
        story.leadUp && sayLeadUp(story.leadUp),
        sayDefeat(story),
        sayEvents(story.events),
        ownPart,
      );
    case 'scare':
      return sentences(
        sayScare(story, result),
        sayEvents(story.events),
        ownPart,
        sayRecovery(story),
      );
  }
}

function swing({from, to}: Decline): string {
  return `from ${chance(from.p)} at ${clock(from.timeSec)} to ${chance(to.p)} at ${clock(to.timeSec)}`;
}

function sayLeadUp(leadUp: LeadUp): string {
  switch (leadUp.kind) {
    case 'was_ahead':
      return `Your team had been ${chance(leadUp.peak.p)} to win at ${clock(leadUp.peak.timeSec)}.`;
    case 'outdrafted':
      return 'The line-ups put your team behind from the horn.';
    case 'lost_lanes':
      return `Your team came out of the lanes ${lead(leadUp.goldLead)} in gold earned, and never got level.`;
    case 'long_behind':
      return `Your team had been behind since ${clock(leadUp.sinceSec)}.`;
  }
}

function sayDefeat({decline, wasUnderdog}: Defeat): string {
  switch (decline.pace) {
    case 'finish':
      return `The game was still open when it ended: in the last minutes your chance went ${swing(decline)}.`;
    case 'slide':
      return `No single moment lost it: your chance slid ${swing(decline)}.`;
    case 'turn':
      return `${wasUnderdog ? 'The way back closed' : 'The game turned'} when your chance fell ${swing(decline)}.`;
  }
}

function sayScare({decline, danger}: Scare, result: Result | null): string {
  const fall = `your chance ${decline.pace === 'turn' ? 'fell' : 'slid'} ${swing(decline)}`;
  if (result === null) {
    return `This game has no result. In its worst stretch, ${fall}.`;
  }
  switch (danger) {
    case 'nearly_lost':
      return `It was nearly lost when ${fall}.`;
    case 'real':
      return `The biggest scare came when ${fall}.`;
    case 'slight':
      return `It was never in real danger. In its worst stretch, ${fall}.`;
    case 'none':
      return `Nothing came close to losing it. In its worst stretch, ${fall}.`;
  }
}

function sayEvents({
  kills,
  losses,
  fights,
  conceded,
  goldLead,
  knowsDeaths,
}: DeclineEvents): string {
  const noun = fights.length > 1 ? 'fights' : 'a fight';
  const scores = listed(
    fights.map(fight => `${score(fight)} at ${clock(fight.timeSec)}`),
  );
  return (
    sentences(
      losses > sumBy(fights, fight => fight.losses)
        ? `Your team lost ${counted(losses, 'hero', 'heroes')} for ${kills === 0 ? 'no kills' : counted(kills, 'kill')}${scores && `, with ${noun} that went ${scores}`}.`
        : scores && `Your team lost ${noun} ${scores}.`,
      conceded.length > 0 && `They took ${sayObjectives(conceded)}.`,
      goldLead &&
        `Gold earned went from ${lead(goldLead.from)} to ${lead(goldLead.to)}.`,
    ) ||
    `Your team lost no ${knowsDeaths ? 'hero or ' : ''}building in that time.`
  );
}

function sayRecovery({low, comebackFight: fight}: Scare): string {
  return sentences(
    low && `The low point was ${chance(low.p)} at ${clock(low.timeSec)}.`,
    fight &&
      `A fight won ${score(fight)} at ${clock(fight.timeSec)} did the most to turn it round.`,
  );
}

function sayNoDecline({end, low}: NoDecline, result: Result | null): string {
  if (result === 'win') {
    return `Nothing came close to losing it: ${low ? `after laning your chance never fell below ${chance(low.p)}, and had no real dip` : 'it was over within laning'}.`;
  }
  return sentences(
    result === null && 'This game has no result.',
    end &&
      `It ended at ${clock(end.timeSec)} with your chance at ${chance(end.p)}, and the timeline shows no fall that explains it.`,
  );
}
