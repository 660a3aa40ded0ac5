import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import {parse} from 'vdf-parser';
import {z} from 'zod';

const GAME_IN_LIBRARY = 'steamapps/common/dota 2 beta';
const LINUX_ROOTS = [
  '.steam/steam',
  '.local/share/Steam',
  '.var/app/com.valvesoftware.Steam/.local/share/Steam',
  'snap/steam/common/.local/share/Steam',
];

const LibraryList = z.object({
  libraryfolders: z.record(
    z.string(),
    z.object({path: z.string()}).nullable().catch(null),
  ),
});

/** The game's `game/dota` folder, given it or any folder above it up to the Steam library. */
export function gameFolderIn(folder: string): string {
  const found = ['', 'dota', 'game/dota', `${GAME_IN_LIBRARY}/game/dota`]
    .map(below => resolve(folder, below))
    .find(path => /game[\\/]dota$/i.test(path) && existsSync(path));
  if (!found) {
    throw new Error(
      `--game-dir ${folder}: Dota 2 is not there. Give the folder "dota 2 beta", which holds game/dota.`,
    );
  }
  return found;
}

/** Searches every library of these Steam installations. */
export function findGameFolder(steamRoots: string[]): string {
  const found = steamRoots
    .flatMap(root => [...librariesOf(root), root])
    .map(library => join(library, GAME_IN_LIBRARY, 'game/dota'))
    .filter(folder => existsSync(folder));
  // Moving the game to another library leaves its config folders behind.
  const best =
    found.find(folder => existsSync(join(folder, 'gameinfo.gi'))) ?? found[0];
  if (!best) {
    throw new Error(
      'Dota 2 is in none of your Steam libraries. Give its folder with --game-dir, or try --demo.',
    );
  }
  return best;
}

export function usualSteamRoots(): string[] {
  switch (process.platform) {
    case 'win32':
      return [
        ...registeredSteamRoot(),
        join(
          process.env['ProgramFiles(x86)'] ?? 'C:\\Program Files (x86)',
          'Steam',
        ),
      ];
    case 'darwin':
      return [join(homedir(), 'Library/Application Support/Steam')];
    default:
      return LINUX_ROOTS.map(root => join(homedir(), root));
  }
}

function registeredSteamRoot(): string[] {
  try {
    const answer = execFileSync(
      'reg',
      ['query', 'HKCU\\Software\\Valve\\Steam', '/v', 'SteamPath'],
      {encoding: 'utf8', stdio: 'pipe'},
    );
    return /REG_SZ\s+(.+)/.exec(answer)?.slice(1) ?? [];
  } catch {
    return [];
  }
}

/** None where Steam is not installed, or its list cannot be read. */
function librariesOf(root: string): string[] {
  try {
    const list = readFileSync(join(root, 'steamapps/libraryfolders.vdf'));
    const {libraryfolders} = LibraryList.parse(
      parse(new TextDecoder().decode(list)),
    );
    return Object.values(libraryfolders).flatMap(
      library => library?.path.replaceAll('\\\\', '\\') ?? [],
    );
  } catch {
    return [];
  }
}
