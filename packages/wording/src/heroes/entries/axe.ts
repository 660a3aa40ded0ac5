import {aimed, fails, held, line, type HeroLines} from '../line';

export const axe = (): HeroLines => ({
  playing: {
    lane: line`Stand among their creeps so that ${'axe_counter_helix'} spins, and put ${'axe_battle_hunger'} on whoever cannot get a last hit.`,
    fight: [
      line`Go first: ${'axe_berserkers_call'} on their hardest hitter with ${held('blade_mail')} on makes him kill himself.`,
      line`Hold ${'axe_culling_blade'} until it kills: a kill resets it, and a miss ends your fight.`,
    ],
    safety: line`Wait out of sight: one hit from a hero disables your ${held('blink')}, and you will never walk into ${'axe_berserkers_call'} range.`,
    lead: line`Keep hunting with ${'axe_berserkers_call'} each time it is up; your lead fades once their carries outgrow your armor.`,
  },
  against: {
    lane: line`Do not fight him beside your own creeps, which trigger ${'axe_counter_helix'}, and get a last hit to end ${'axe_battle_hunger'}.`,
    safety: line`When he is missing, farm within reach of a teammate: ${'axe_berserkers_call'} holds you until his team arrives.`,
    fight: [
      line`${'axe_berserkers_call'} goes through ${fails('black_king_bar')}: stand apart, and go in after it has been used on someone else.`,
      aimed(
        'damage',
        line`Stop attacking while his ${held('blade_mail')} is on, and leave before you are low enough for ${'axe_culling_blade'}.`,
      ),
    ],
  },
});
