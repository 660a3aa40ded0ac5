import {clamp} from '@gma/analysis';
import picocolors from 'picocolors';
import wrap from 'word-wrap';
import {printable} from '../terminal';

/** The library's own guess would colour a pipe wherever `CI` is set. */
export const colours = picocolors.createColors(
  Boolean(process.stdout.isTTY) && process.stdout.hasColors(),
);

export const WIDTH = clamp(process.stdout.columns || 80, 30, 96);

/** Wraps text under a hanging marker, such as a bullet. */
export function paragraph(
  text: string,
  marker = '  ',
  paint: (line: string) => string = String,
): string {
  return wrap(printable(text), {
    width: WIDTH - marker.length,
    indent: '',
    trim: true,
  })
    .split('\n')
    .map(
      (line, index) =>
        (index === 0 ? marker : ' '.repeat(marker.length)) + paint(line),
    )
    .join('\n');
}
