import {existsSync} from 'node:fs';
import {Backend, backendAddress} from './backend';
import {demoDigests} from './demo';
import {writeFeedConfig} from './feedConfig';
import {findGameFolder, gameFolderIn, usualSteamRoots} from './gameFolder';
import {listenToGame} from './listener';
import {askToPair, isStillPaired} from './pairing';
import {Relay} from './Relay';
import {SettingsFile} from './settings';

const LOCAL_BACKEND = 'http://127.0.0.1:3000';
const DEFAULT_PORT = 3570;
const DEMO_STEP_MS = 1000;

export interface CompanionOptions {
  server?: string;
  gameDir?: string;
  port?: number;
  configDir?: string;
  demo?: boolean;
}

type Say = (line: string) => void;

/** Relays the game's feed until the process is stopped, or the demo ends. */
export async function runCompanion(
  options: CompanionOptions,
  say: Say,
): Promise<void> {
  const settings = new SettingsFile(options.configDir);
  const backend = new Backend(
    backendAddress(
      options.server ?? settings.current.pairing?.server ?? LOCAL_BACKEND,
    ),
  );
  const relay = new Relay();
  let stop = options.demo
    ? undefined
    : await followRealGame(options, settings, relay, say);
  try {
    for (;;) {
      const token = await pairedToken(backend, settings, say);
      say(`Paired with ${backend.address}. Keep this window open.`);
      stop ??= playDemo(relay, say);
      const refusal = await relay.run(
        digest => backend.send(token, digest),
        say,
        ({game}) => game?.simulated === true && game.phase === 'ended',
      );
      if (refusal === null) {
        say('The demo is over.');
        return;
      }
      say(refusal);
      settings.change({pairing: {server: backend.address, token: null}});
    }
  } finally {
    await stop?.();
  }
}

async function pairedToken(
  backend: Backend,
  settings: SettingsFile,
  say: Say,
): Promise<string> {
  const {pairing} = settings.current;
  if (
    pairing?.token &&
    pairing.server === backend.address &&
    (await isStillPaired(backend, pairing.token))
  ) {
    return pairing.token;
  }
  const token = await askToPair(backend, say);
  settings.change({pairing: {server: backend.address, token}});
  return token;
}

/** Returns how to stop. */
async function followRealGame(
  options: CompanionOptions,
  settings: SettingsFile,
  relay: Relay,
  say: Say,
): Promise<() => unknown> {
  const {feedToken, ...remembered} = settings.current;
  const chosenFolder =
    options.gameDir === undefined
      ? remembered.gameFolder
      : gameFolderIn(options.gameDir);
  const gameFolder =
    chosenFolder && existsSync(chosenFolder)
      ? chosenFolder
      : findGameFolder(usualSteamRoots());
  const port = options.port ?? remembered.port ?? DEFAULT_PORT;

  let hasHeard = false;
  const listener = await listenToGame(port, feedToken, digest => {
    if (!hasHeard) {
      say('Dota 2 is sending its feed.');
    }
    hasHeard = true;
    relay.offer(digest);
  });
  try {
    settings.change({gameFolder: chosenFolder, port});
    const config = writeFeedConfig(gameFolder, listener.url, feedToken);
    if (config.hasChanged) {
      say(`Wrote ${config.path}. If Dota 2 is running, restart it.`);
    }
  } catch (error) {
    await listener.close();
    throw error;
  }
  say(
    'Dota 2 needs the launch option -gamestateintegration (in Steam: Dota 2, Properties, Launch Options).',
  );
  return listener.close;
}

/** Returns how to stop. */
function playDemo(relay: Relay, say: Say): () => unknown {
  say('Playing a simulated draft and game, in about two minutes.');
  const digests = demoDigests();
  const timer = setInterval(() => {
    const step = digests.next();
    if (!step.done) {
      relay.offer(step.value);
    }
  }, DEMO_STEP_MS);
  return () => clearInterval(timer);
}
