import {readFileSync, statSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {UnusableMatchError, type Match} from '@gma/analysis';
import {parseJson} from './parseJson';
import {readPayload} from './readPayload';

const MAX_BYTES = 20 * 1024 * 1024;
const TOO_LARGE = 'it is larger than the limit of 20 MB (unpacked)';
/** One chunk holds a usual match, which saves joining a dozen. */
const UNPACK_CHUNK_BYTES = 512 * 1024;
/** The name cannot be trusted: a browser unpacks a `.gz` as it saves it, and curl leaves a `.json` packed. */
const GZIP_MARK = Buffer.from([0x1f, 0x8b]);

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  ENOTDIR: 'there is no such file',
  EACCES: 'there is no permission to read it',
  ERR_BUFFER_TOO_LARGE: TOO_LARGE,
  Z_BUF_ERROR: 'the gzip data is cut short',
  Z_DATA_ERROR: 'the gzip data is damaged',
};

/** Its message names the file and the cause. */
export class MatchFileError extends Error {
  override name = 'MatchFileError';

  constructor(path: string, cause: unknown) {
    super(`${path}: ${describe(cause)}`, {cause});
  }
}

/** Reads a `.json` or `.json.gz` file that holds one match. */
export function readMatchFile(path: string): Match {
  try {
    return readPayload(parseJson(readText(path)));
  } catch (cause) {
    throw new MatchFileError(path, cause);
  }
}

function readText(path: string): string {
  const stats = statSync(path);
  if (!stats.isFile() || stats.size === 0) {
    throw new UnusableMatchError(
      stats.isFile() ? 'the file is empty' : 'it is not a file',
    );
  }
  if (stats.size > MAX_BYTES) {
    throw new UnusableMatchError(TOO_LARGE);
  }
  const stored = readFileSync(path);
  const bytes = GZIP_MARK.equals(stored.subarray(0, 2))
    ? gunzipSync(stored, {
        maxOutputLength: MAX_BYTES,
        chunkSize: UNPACK_CHUNK_BYTES,
      })
    : stored;
  return legacyHookDecode(bytes, 'utf-8');
}

function describe(cause: unknown): string {
  if (cause instanceof SyntaxError) {
    return `it is not valid JSON, or is cut short (${cause.message.replace(/\s+/g, ' ')})`;
  }
  if (cause instanceof Error) {
    return (
      ('code' in cause ? CAUSES[String(cause.code)] : undefined) ??
      cause.message
    );
  }
  return String(cause);
}
