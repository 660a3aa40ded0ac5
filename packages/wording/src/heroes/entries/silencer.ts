import {aimed, line, type HeroLines} from '../line';

export const silencer = (): HeroLines => ({
  playing: {
    lane: line`Put ${'silencer_curse_of_the_silent'} on laners who need to cast, and harass with ${'silencer_glaives_of_wisdom'} while it runs.`,
    fight: [
      line`Cast ${'silencer_global_silence'} as your team jumps, or just as theirs does, so that the follow-up never comes.`,
      line`Use ${'silencer_global_silence'} after their dispels are spent; before that, their cores just remove it.`,
    ],
    safety: line`Stay far from the first jump: ${'silencer_global_silence'} works from anywhere, but not once you are dead.`,
    lead: line`Group for a tower while ${'silencer_global_silence'} is ready, and watch distant ganks that it could win.`,
  },
  against: {
    lane: line`Do not cast while ${'silencer_curse_of_the_silent'} is on you: every spell makes it last longer.`,
    safety: line`With ${'silencer_last_word'} on you, cast something cheap at once, so that the silence ends sooner.`,
    fight: [
      line`Keep your dispel for after ${'silencer_global_silence'} lands; immunity turned on earlier does not stop it.`,
      aimed(
        'jump',
        line`Start the fight on him, or bait ${'silencer_global_silence'} and come back while it is down.`,
      ),
    ],
  },
});
