/** "One" is left out, as it is mostly a pronoun. */
const SPELLED = new Map([
  ...'two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'
    .split(' ')
    .map((word, index) => [word, String(index + 2)] as const),
  ['once', '1'],
  ['twice', '2'],
]);
const LARGE =
  'thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand|million|dozen';
const NUMBER = new RegExp(
  String.raw`\p{N}+(?:[:.,]\p{N}+)*k?|\b(?:${[...SPELLED.keys()].join('|')}|${LARGE})\b`,
  'giu',
);

function numbersIn(text: string): string[] {
  return (text.toLowerCase().match(NUMBER) ?? []).map(
    number => SPELLED.get(number) ?? number.replaceAll(',', ''),
  );
}

/**
 * Passes on a model's reply in whole words, so that a number is checked before any of it is shown.
 * Throws at the first number that the facts do not hold, and on an empty or endless reply.
 */
export async function* checkedWords(
  pieces: AsyncIterable<string>,
  facts: string,
  maxLength: number,
): AsyncGenerator<string> {
  const supported = new Set(numbersIn(facts));
  const checked = (words: string): string => {
    if (!numbersIn(words).every(number => supported.has(number))) {
      throw new Error(
        'The model gave a number that the match does not support',
      );
    }
    return words;
  };
  let text = '';
  let shown = 0;
  for await (const piece of pieces) {
    text = (text + piece.replace(/(?!\n)\p{Cc}/gu, ' ')).trimStart();
    if (text.length > maxLength) {
      throw new Error("The model's reply is too long");
    }
    const end = Math.max(text.lastIndexOf(' '), text.lastIndexOf('\n')) + 1;
    if (end > shown) {
      yield checked(text.slice(shown, end));
      shown = end;
    }
  }
  if (text === '') {
    throw new Error("The model's reply is empty");
  }
  if (text.length > shown) {
    yield checked(text.slice(shown));
  }
}
