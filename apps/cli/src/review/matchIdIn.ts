const BARE_ID = /^(?:match\s*(?:id)?\s*:?\s*)?#?(\d+)$/i;
const STATS_SITE =
  /^(?:https?:\/\/)?(?:[\w-]+\.)*(?:dotabuff|opendota|stratz)\.com(\/.*)?$/i;
/** After a language or `/api`, and before a tab such as `/builds`. */
const MATCH_PATH = /^(?:\/[a-z-]+)?\/match(?:es)?\/(\d+)(?:[/?#]|$)/i;
/** What chat programs and sentences put around a link. */
const WRAPPING = /^[\s<("'\uFEFF]+|[\s>)"'.,]+$/g;

/**
 * The match that an ID or a Dotabuff, OpenDota or STRATZ link names. The link itself is never opened.
 * Null for other text, which can be a path; throws for any other link.
 */
export function matchIdIn(typed: string): number | null {
  const text = typed.replace(WRAPPING, '');
  const path = STATS_SITE.exec(text)?.[1] ?? '';
  const digits = (BARE_ID.exec(text) ?? MATCH_PATH.exec(path))?.[1];
  if (digits === undefined) {
    if (path || /^https?:\/\//i.test(text)) {
      throw new Error(
        'it is not the link of a match on Dotabuff, OpenDota or STRATZ',
      );
    }
    return null;
  }
  const id = Number(digits);
  if (id === 0 || !Number.isSafeInteger(id)) {
    throw new Error('it is not a match ID, which has about ten digits');
  }
  return id;
}
