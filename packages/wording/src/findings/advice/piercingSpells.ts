/**
 * How to live through a spell that no item stops, model-labelled. The hero's own line says that it goes through
 * Black King Bar, which tells a player without one nothing. Each follows "Axe's Berserker's Call".
 */
export const PIERCING_SPELLS: Record<string, string> = {
  axe_berserkers_call:
    'catches only those beside him: stand apart from your cores, and step up after it.',
  bane_fiends_grip:
    'holds one hero for the whole kill: stay where a teammate can break the channel.',
  batrider_flaming_lasso:
    'drags off whoever he can reach: stay behind your front line, away from cliffs and trees.',
  beastmaster_primal_roar:
    'stuns whoever his hawk finds first: stay out of sight until it is spent.',
  bloodseeker_rupture:
    'hurts only while you move: stand still, and fight or teleport.',
  doom_bringer_doom:
    'leaves you unable to cast: get your spells out first, or stay beyond his jump.',
  enigma_black_hole:
    'needs you bunched: stand well apart from your team, even when chasing.',
  faceless_void_chronosphere:
    'kills whoever is inside: stand a screen from your cores, and cast into it from outside.',
  legion_commander_duel:
    'picks the frailest hero she can see: stay hidden behind a teammate until it is spent.',
  magnataur_reverse_polarity:
    'is short in reach: never stand beside a teammate while he is unseen.',
  pudge_dismember:
    'needs him next to you: keep out of his reach, near a teammate who can interrupt it.',
  queenofpain_sonic_wave:
    'finishes everyone in a line: leave early when low, and not along the path of your team.',
  razor_static_link:
    'drains your damage while you stay close: walk away until it snaps.',
  slardar_bash:
    'comes every few hits: never stand and trade with him, or teleport in his reach.',
  spirit_breaker_nether_strike:
    'follows his charge: stay out of their vision at the back, beside a teammate with a stun.',
  tusk_walrus_punch:
    'kills a frail hero at once: keep a teammate between you and him.',
  viper_viper_strike:
    'cannot be walked off: stay beyond his range until it is on someone else.',
  warlock_rain_of_chaos:
    'punishes a crowd: go in apart, and walk away from the golem.',
  winter_wyvern_winters_curse:
    'makes your own team kill you: never stand beside your carry while she has it.',
  witch_doctor_death_ward:
    'cannot follow you: break its vision or leave its range at once.',
};
