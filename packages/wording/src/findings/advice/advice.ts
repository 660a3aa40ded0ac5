import {itemName, spellNameOf} from '@gma/analysis';

/** A piece of advice, with the keys of what it names, so that no code has to read its words. */
export interface Advice {
  text: string;
  spells: string[];
  items: string[];
  /** The same for two pieces that differ only in their names. */
  pattern: unknown;
}

export type Choice = Advice | string | false | null | undefined;

/** Best first. A plain string names no spell or item, and false does not apply. A function is called only if nothing before it will do. */
export type Choices = (Choice | (() => Choice[]))[];

export interface Named {
  key: string;
  isItem: boolean;
}

export function spell(key: string): Named {
  return {key, isItem: false};
}

export function item(key: string): Named {
  return {key, isItem: true};
}

export function nameOf({key, isItem}: Named): string {
  return isItem ? itemName(key) : (spellNameOf(key) ?? key);
}

/** A template tag: advise`Hold ${spell(key)} for ${hero}.` */
export function advise(
  words: TemplateStringsArray,
  ...parts: (Named | string)[]
): Advice {
  const advice: Advice = {
    text: words[0] ?? '',
    spells: [],
    items: [],
    pattern: words,
  };
  parts.forEach((part, index) => {
    if (typeof part !== 'string') {
      (part.isItem ? advice.items : advice.spells).push(part.key);
    }
    const name = typeof part === 'string' ? part : nameOf(part);
    const owner = parts[index - 1];
    // "Doom's Doom" and "Viper's Viper Strike" need no owner.
    if (
      typeof owner === 'string' &&
      words[index] === "'s " &&
      name.startsWith(owner)
    ) {
      advice.text = advice.text.slice(0, -`${owner}'s `.length);
    }
    advice.text += name + words[index + 1];
  });
  return advice;
}

export function* applicable(choices: Choices): Generator<Advice> {
  for (const choice of choices) {
    if (typeof choice === 'function') {
      yield* applicable(choice());
    } else if (choice) {
      yield typeof choice === 'string'
        ? {text: choice, spells: [], items: [], pattern: choice}
        : choice;
    }
  }
}

/** The best that has not been given: neither the same sentence with other names, nor another about the same spells and items. */
export function firstNew(
  choices: Choices,
  given: readonly Advice[],
): Advice | undefined {
  for (const advice of applicable(choices)) {
    const {pattern, spells, items} = advice;
    if (
      given.every(
        old =>
          old.pattern !== pattern &&
          (spells.length === 0 ||
            old.spells.join() !== spells.join() ||
            old.items.join() !== items.join()),
      )
    ) {
      return advice;
    }
  }
  return undefined;
}
