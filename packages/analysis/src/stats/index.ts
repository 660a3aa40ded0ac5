export {highlightOf, type Highlight, type ScoreboardFigure} from './highlight';
export {
  lobbyFiguresOf,
  mediansOf,
  type LobbyFigures,
  type Medians,
  type PlayedGame,
} from './medians';
export {statsOf, type ScoredGame} from './statsOf';
