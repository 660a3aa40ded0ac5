import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME =
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const NO_BROWSER =
  'The browser tests need Chromium, and none was found. Get it with "npx playwright install chromium" ' +
  'or your package manager ("apt install chromium"), or set CHROMIUM_PATH to a Chrome or Chromium program.';

/** The program that the browser tests drive: CHROMIUM_PATH, else Playwright's own, else the system's. */
export function findBrowser() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [
        chromium.executablePath(),
        ...NAMES.flatMap(name => folders.map(folder => join(folder, name))),
        MAC_CHROME,
      ];
  const found = candidates.find(path => existsSync(path));
  if (!found) {
    throw new Error(NO_BROWSER);
  }
  return found;
}
