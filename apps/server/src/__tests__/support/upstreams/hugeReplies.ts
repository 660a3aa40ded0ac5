import {Readable} from 'node:stream';
import {gzipSync} from 'node:zlib';
import type {Answer} from './loopback';

const MEGABYTE = Buffer.alloc(1024 * 1024, 'x');
const PACKED_MEGABYTE = gzipSync(MEGABYTE);

const repeated = (piece: Buffer): Readable =>
  Readable.from(Array(600).fill(piece), {objectMode: false});

/** Replies that would exhaust the memory of whoever read them whole. */
export const HUGE_REPLIES: Record<string, () => Answer> = {
  '600 MB': () => ({body: repeated(MEGABYTE)}),
  '600 MB in an error page': () => ({status: 500, body: repeated(MEGABYTE)}),
  '600 MB packed into 600 KB': () => ({
    headers: {'content-encoding': 'gzip'},
    body: repeated(PACKED_MEGABYTE),
  }),
  '3 MB of empty objects': () => ({body: `[${'{},'.repeat(1_000_000)}{}]`}),
};
