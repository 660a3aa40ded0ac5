import {randomBytes} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {writeFileSync} from 'atomically';
import envPaths from 'env-paths';
import {z} from 'zod';

const Settings = z.object({
  /** What the game signs its posts with. */
  feedToken: z.string().regex(/^\w+$/),
  gameFolder: z.string().optional(),
  port: z.int().optional(),
  /** The token is good for this backend, and is sent to no other. */
  pairing: z
    .object({server: z.string(), token: z.string().nullable()})
    .optional(),
});
type Settings = z.infer<typeof Settings>;

/** What the companion remembers, in a file that only its user can read. */
export class SettingsFile {
  private readonly path: string;
  /** Holds the games that have not been sent yet. */
  readonly recordingsPath: string;
  current: Settings;

  constructor(folder = envPaths('gma', {suffix: ''}).config) {
    this.path = join(folder, 'companion.json');
    this.recordingsPath = join(folder, 'recordings.json');
    this.current = existsSync(this.path)
      ? this.read()
      : {feedToken: randomBytes(24).toString('hex')};
  }

  change(changes: Partial<Settings>): void {
    this.current = {...this.current, ...changes};
    writeFileSync(this.path, JSON.stringify(this.current, null, 2), {
      mode: 0o600,
    });
  }

  private read(): Settings {
    const text = new TextDecoder().decode(readFileSync(this.path));
    try {
      return Settings.parse(JSON.parse(text));
    } catch {
      throw new Error(`${this.path} is damaged. Delete it, and pair again.`);
    }
  }
}
