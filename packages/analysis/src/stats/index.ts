export {
  lobbyFiguresOf,
  mediansOf,
  type LobbyFigures,
  type Medians,
  type PlayedGame,
} from './medians';
