import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {writeFileSync} from 'atomically';
import {stringify} from 'vdf-parser';

const BLOCKS =
  'provider map player hero abilities items events minimap draft'.split(' ');

/** Asks the game for its feed. The game reads this only as it starts, so a change needs a restart. */
export function writeFeedConfig(
  gameFolder: string,
  uri: string,
  token: string,
): {path: string; hasChanged: boolean} {
  const path = join(
    gameFolder,
    'cfg/gamestate_integration/gamestate_integration_gma.cfg',
  );
  const settings = {
    uri,
    timeout: '5.0',
    buffer: '0.1',
    throttle: '0.5',
    heartbeat: '5.0',
    auth: {token},
    data: Object.fromEntries(BLOCKS.map(name => [name, '1'])),
  };
  const text = stringify({gma: settings}, {pretty: true, indent: '\t'});
  const hasChanged = !existsSync(path) || readFileSync(path, 'utf8') !== text;
  if (hasChanged) {
    writeFileSync(path, text);
  }
  return {path, hasChanged};
}
