import {createInterface} from 'node:readline';

/** The address that `gma serve` or `gma worker` prints once it is ready. Its other lines go to standard error. */
export function announcedUrl(output: NodeJS.ReadableStream): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(output)
      .on('line', line => {
        const [, url] = /ready at (\S+)/.exec(line) ?? [];
        return url ? resolve(url) : console.error(line);
      })
      .on('close', () => reject(new Error('gma ended without an address')));
  });
}
