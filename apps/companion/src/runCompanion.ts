import {existsSync} from 'node:fs';
import {Backend, backendAddress} from './backend';
import {demoOf, type Demo} from './demo';
import {writeFeedConfig} from './feedConfig';
import {findGameFolder, gameFolderIn, usualSteamRoots} from './gameFolder';
import {listenToGame} from './listener';
import {askToPair, isStillPaired} from './pairing';
import {RecordingStore} from './RecordingStore';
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

/** Relays and records the game's feed until the process is stopped. Only the demo ends, and returns its game. */
export async function runCompanion(
  options: CompanionOptions,
  say: Say,
): Promise<Demo> {
  const settings = new SettingsFile(options.configDir);
  const backend = new Backend(
    backendAddress(
      options.server ?? settings.current.pairing?.server ?? LOCAL_BACKEND,
    ),
  );
  const recordings = new RecordingStore(settings.recordingsPath, say);
  const relay = new Relay();
  const stopListening = options.demo
    ? undefined
    : await followRealGame(options, settings, relay, recordings, say);
  try {
    for (;;) {
      const token = await pairedToken(backend, settings, recordings, say);
      say(`Paired with ${backend.address}. Keep this window open.`);
      const outcome = options.demo
        ? await playDemo(backend, token, say)
        : await relayGames(backend, token, relay, recordings, say);
      if (typeof outcome !== 'string') {
        return outcome;
      }
      say(outcome);
      settings.change({pairing: {server: backend.address, token: null}});
      await recordings.discard();
    }
  } finally {
    await stopListening?.();
  }
}

async function pairedToken(
  backend: Backend,
  settings: SettingsFile,
  recordings: RecordingStore,
  say: Say,
): Promise<string> {
  const {pairing} = settings.current;
  if (pairing?.token) {
    const isSameBackend = pairing.server === backend.address;
    if (isSameBackend && (await isStillPaired(backend, pairing.token))) {
      return pairing.token;
    }
    if (isSameBackend) {
      await recordings.discard();
    }
  }
  const token = await askToPair(backend, say);
  if (pairing && pairing.server !== backend.address) {
    await recordings.discard();
  }
  settings.change({pairing: {server: backend.address, token}});
  return token;
}

/** Returns why the pairing ended. */
async function relayGames(
  backend: Backend,
  token: string,
  relay: Relay,
  recordings: RecordingStore,
  say: Say,
): Promise<string> {
  const pairing = new AbortController();
  const [refusal] = await Promise.all([
    relay
      .run(
        digest => backend.send(token, digest),
        say,
        () => false,
      )
      .finally(() => pairing.abort()),
    recordings.sendUntil(pairing.signal, recording =>
      backend.sendRecording(token, recording),
    ),
  ]);
  return refusal ?? '';
}

/** Returns how to stop. */
async function followRealGame(
  options: CompanionOptions,
  settings: SettingsFile,
  relay: Relay,
  recordings: RecordingStore,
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
  const listener = await listenToGame(port, feedToken, (digest, post) => {
    if (!hasHeard) {
      say('Dota 2 is sending its feed.');
    }
    hasHeard = true;
    relay.offer(digest);
    // After the digest has left, so that Live is no later for it.
    setImmediate(() => recordings.add(post));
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

/** Returns the game once it has been played, or why the pairing ended. */
async function playDemo(
  backend: Backend,
  token: string,
  say: Say,
): Promise<Demo | string> {
  say('Playing a simulated draft and game, in about two minutes.');
  const own = await backend.demoGame(token);
  const demo = demoOf(own);
  const relay = new Relay();
  const digests = demo.digests.values();
  const timer = setInterval(() => {
    const step = digests.next();
    if (!step.done) {
      relay.offer(step.value);
    }
  }, DEMO_STEP_MS);
  const refusal = await relay
    .run(
      async digest => {
        // First, so that the review has its recaps when the phone offers it.
        if (own && digest.game?.phase === 'ended') {
          await backend.sendRecording(token, demo.recording);
        }
        await backend.send(token, digest);
      },
      say,
      ({game}) => game?.phase === 'ended',
    )
    .finally(() => clearInterval(timer));
  if (refusal === null) {
    say(
      `The demo is over. Its review follows${own ? ', and is on your phone too' : ''}.`,
    );
  }
  return refusal ?? demo;
}
