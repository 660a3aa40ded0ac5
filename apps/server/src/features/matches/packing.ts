import {brotliCompressSync, brotliDecompressSync, constants} from 'node:zlib';
import type {Match} from '@gma/analysis';
import {decode, encode} from '@msgpack/msgpack';
import {fromColumn, toColumn, type Column} from './columns';

const QUICK_QUALITY = 5;
/** It saves a tenth and takes ten times as long, so it is kept for the few long games that need it. */
const THOROUGH_QUALITY = 10;
const MOST_QUICK_BYTES = 12 * 1024;

/** A match in a seventh of the size of its JSON: columns, as MessagePack, compressed with Brotli. */
export function packMatch(match: Match): Buffer {
  const names = new Map<string, number>();
  const column = toColumn([match], names);
  const bytes = encode([[...names.keys()], column]);
  const quick = compress(bytes, QUICK_QUALITY);
  return quick.length > MOST_QUICK_BYTES
    ? compress(bytes, THOROUGH_QUALITY)
    : quick;
}

function compress(bytes: Uint8Array, quality: number): Buffer {
  return brotliCompressSync(bytes, {
    params: {
      [constants.BROTLI_PARAM_QUALITY]: quality,
      [constants.BROTLI_PARAM_LGWIN]: 16,
    },
  });
}

export function unpackMatch(packed: Uint8Array): Match {
  const [names, column] = decode(brotliDecompressSync(packed)) as [
    string[],
    Column,
  ];
  return fromColumn(column, names)[0] as Match;
}
