/** A small post in the shape of the game's feed. */
export function gamePost(state: string, more = {}, map = {}) {
  return {
    provider: {name: 'Dota 2'},
    map: {
      matchid: '7000000001',
      game_state: `DOTA_GAMERULES_STATE_${state}`,
      game_time: 700,
      clock_time: 600,
      paused: false,
      win_team: 'none',
      ...map,
    },
    player: {name: 'Secret Name', team_name: 'dire', deaths: 0, gold: 900},
    hero: {id: -1},
    draft: {},
    events: [],
    ...more,
  };
}
