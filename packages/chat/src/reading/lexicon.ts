import {
  heroById,
  HEROES,
  heroKnowledgeOf,
  ITEMS,
  kitKeysOf,
  spellMechanicsOf,
  spellNameOf,
  type Hero,
} from '@gma/analysis';
import {
  FILLER,
  GRAMMAR,
  HERO_NICKNAMES,
  ITEM_NICKNAMES,
  ORDINALS,
  SPELL_NICKNAMES,
  TERMS,
  termsOf,
  type Term,
} from '../vocabulary';
import {isEnglish, isEveryday, stemOf, wordsIn} from './spelling';

/** All that one phrase can mean. */
export interface Meaning {
  terms: Term[];
  heroIds: number[];
  item?: string;
  spell?: string;
  place?: number;
}

class Phrases {
  private readonly exact = new Map<string, Meaning>();
  private readonly byStem = new Map<string, Meaning>();
  readonly words = new Set<string>();

  entry(phrase: string, inflects = true): Meaning {
    const words = wordsIn(phrase).filter(word => /\w/.test(word));
    const key = words.join(' ');
    const meaning = this.exact.get(key) ?? {terms: [], heroIds: []};
    this.exact.set(key, meaning);
    words.forEach(word => this.words.add(word));
    const stems = words.map(stemOf).join(' ');
    if (inflects && !this.byStem.has(stems)) {
      this.byStem.set(stems, meaning);
    }
    return meaning;
  }

  find(phrase: string, stems?: string): Meaning | undefined {
    return (
      this.exact.get(phrase) ?? (stems ? this.byStem.get(stems) : undefined)
    );
  }
}

/** What is known of every game, and the looser names that hold only for this game's heroes. */
export interface Lexicon {
  general: Phrases;
  inGame: Phrases;
}

/** An ending makes these other words: "willing", "theirs", "hows". */
const LEAST_INFLECTED = 3;
const UNINFLECTED: Term[] = [
  'me',
  'he',
  'it',
  'verb',
  'could',
  'would',
  'and',
  'as',
  'greeting',
];
const CLEAR_INITIALS =
  'cm sf pl pa ta wk dk dp wd od ck lc tb mk np ns aa ld sk wr fv ls'.split(
    ' ',
  );

let general: Phrases | undefined;

/** Where two spells share a word, it goes to the hero listed first. */
export function lexiconFor(heroIds: readonly number[]): Lexicon {
  general ??= generalPhrases();
  return {general, inGame: phrasesOfGame(heroIds, general)};
}

function namesOf({key, name, aliases}: Hero): string[] {
  return [
    name,
    wordsIn(name).join(''),
    key,
    ...aliases,
    ...(HERO_NICKNAMES[key]?.split(', ') ?? []),
  ].map(each => wordsIn(each).join(' '));
}

function generalPhrases(): Phrases {
  const phrases = new Phrases();
  for (const term of termsOf(TERMS)) {
    for (const phrase of TERMS[term].split(', ')) {
      const {terms} = phrases.entry(
        phrase,
        phrase.length >= LEAST_INFLECTED && !UNINFLECTED.includes(term),
      );
      // "My wards" still says whose they are.
      const person: Term[] =
        term in GRAMMAR || term === 'mates' || /team/.test(phrase)
          ? []
          : /\b(i|me|my)\b/.test(phrase)
            ? ['me']
            : /\b(we|us|our)\b/.test(phrase)
              ? ['us']
              : [];
      terms.push(term, ...person);
    }
  }
  ORDINALS.forEach((names, index) => {
    names
      .split(', ')
      .forEach(name => (phrases.entry(name, false).place = index + 1));
  });
  wordsIn(FILLER).forEach(word => phrases.entry(word));
  for (const {key, name, cost} of ITEMS) {
    if (cost > 0 && !/^(recipe|ward|tpscroll)/.test(key)) {
      for (const phrase of [
        name,
        key,
        wordsIn(name).join(''),
        ...(ITEM_NICKNAMES[key]?.split(', ') ?? []),
      ]) {
        phrases.entry(phrase).item ??= key;
      }
    }
  }
  for (const hero of HEROES) {
    // A nickname that is also a plain word, such as "tree", names only a hero who is in the game.
    for (const name of new Set(namesOf(hero))) {
      const isClear =
        name.length > 2 ? !isEnglish(name) : CLEAR_INITIALS.includes(name);
      if (isClear || name === hero.name.toLowerCase()) {
        phrases.entry(name).heroIds.push(hero.id);
      }
    }
    for (const spell of Object.keys(heroKnowledgeOf(hero.id)?.spells ?? {})) {
      const names = [
        spellNameOf(spell) ?? '',
        ...(SPELL_NICKNAMES[spell]?.split(', ') ?? []),
      ];
      for (const name of names.map(each => each.toLowerCase())) {
        const isClear =
          !isEnglish(name) ||
          (spellMechanicsOf(spell)?.isUltimate && !isEveryday(name));
        if (name && isClear && !phrases.find(name)) {
          phrases.entry(name).spell = spell;
        }
      }
    }
  }
  return phrases;
}

function phrasesOfGame(heroIds: readonly number[], known: Phrases): Phrases {
  const phrases = new Phrases();
  const isFree = (word: string): boolean => {
    const meaning = known.find(word);
    return (
      !meaning ||
      meaning.heroIds.length > 0 ||
      !!(meaning.item ?? meaning.spell)
    );
  };
  const heroes = [...new Set(heroIds)].flatMap(id => heroById(id) ?? []);
  for (const hero of heroes) {
    const parts = wordsIn(hero.name).filter(word => word.length > 2);
    const initials =
      parts.length > 1 ? [parts.map(word => word.charAt(0)).join('')] : [];
    for (const name of new Set([...namesOf(hero), ...parts, ...initials])) {
      if (isFree(name) || ['am', 'bb', 'troll'].includes(name)) {
        phrases.entry(name).heroIds.push(hero.id);
      }
    }
  }
  for (const hero of heroes) {
    const deciding = Object.keys(heroKnowledgeOf(hero.id)?.spells ?? {});
    for (const spell of new Set([...deciding, ...kitKeysOf(hero.key)])) {
      const words = wordsIn(spellNameOf(spell) ?? '');
      const parts = deciding.includes(spell)
        ? words.filter(word => !isEveryday(word) && !known.find(word)?.item)
        : [];
      for (const name of [
        words.join(' '),
        words.join(''),
        ...parts,
        ...(SPELL_NICKNAMES[spell]?.split(', ') ?? []),
      ]) {
        if (name.length > 1 && (isFree(name) || name === words.join(' '))) {
          phrases.entry(name).spell ??= spell;
        }
      }
    }
  }
  return phrases;
}
