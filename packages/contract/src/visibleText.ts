const MAX_NAME_LENGTH = 64;

/** Control characters and the blank Braille cell part words, as a space does. */
const SPACING = /(?:[^\S\uFEFF]|[\p{Cc}\u2800])+/gu;
/**
 * A flag such as Scotland's, which is spelt in invisible letters; or a visible character with the variation
 * selector and joiner that shape it, as in emoji and in Persian, Indic and Mongolian writing; or a space.
 */
const CHARACTER =
  /\u{1F3F4}[\u{E0020}-\u{E007E}]{2,7}\u{E007F}|[^ \p{Default_Ignorable_Code_Point}\p{Cs}\uFFF9-\uFFFB][\uFE00-\uFE0F\u180B-\u180F\u{E0100}-\u{E01EF}]?[\u200C\u200D]?| /gu;

function visibleCharacters(text: string): string[] {
  return text.replace(SPACING, ' ').match(CHARACTER) ?? [];
}

function tidied(characters: string[]): string {
  return characters.join('').replace(/ +/g, ' ').trim();
}

/** One line, without direction overrides or anything else that cannot be seen. Empty if nothing can. */
export function visibleText(text: string): string {
  return tidied(visibleCharacters(text));
}

/** A player's, team's or league's name from an outside service, as it is safe to store and show. */
export function cleanName(name: string): string {
  // Far past the limit, so that padding cannot hide a name, nor a huge one cost time.
  const start = name.slice(0, 16 * MAX_NAME_LENGTH);
  return tidied(
    visibleCharacters(visibleText(start)).slice(0, MAX_NAME_LENGTH),
  );
}
