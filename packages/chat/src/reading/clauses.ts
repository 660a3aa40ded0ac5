import {is, type Token} from './tokens';

/** A question, or a remark that goes with one: "axe kept calling me", "what do i buy". */
export interface Clause {
  tokens: Token[];
  asks: boolean;
}

const SUBJECT = /^(i|im|ive|we|he|hes|she|they|theyre)$/;
/** A new subject after one of these goes on with the same clause: "the fight we lost". */
const LEADS_ON =
  /^(think|that|fight|fights|time|times|thing|things|item|items|anything|something|wards?|obs|damage|dmg|mistakes?|one|way|spells?|chance|deaths?|gold|kills?)$/;

export function isQuestionWord(token: Token | undefined): boolean {
  return (
    is(
      token,
      'why',
      'how',
      'what',
      'who',
      'when',
      'where',
      'howMany',
      'role',
    ) || /^(how|what|which) /.test(token?.text ?? '')
  );
}

export function isAuxiliary(token: Token | undefined): boolean {
  return (
    (is(token, 'verb', 'should', 'could', 'would', 'opinion') &&
      !/^(need|able|unable|have to|gotta)|(ed|meant) to$/.test(
        token?.text ?? '',
      )) ||
    /^(was|were|is) /.test(token?.text ?? '')
  );
}

function isPerson(token: Token | undefined): boolean {
  return (
    is(token, 'me', 'us', 'them', 'he', 'it') ||
    token?.text === 'the' ||
    token?.text === 'this' ||
    !!token?.heroIds.length ||
    !!token?.item ||
    !!token?.spell
  );
}

/** Players type without punctuation, so a clause also ends where the word order says that another begins. */
export function clausesIn(tokens: Token[]): Clause[] {
  const clauses: Clause[] = [];
  let clause: Clause = {tokens: [], asks: false};
  const close = (): void => {
    if (clause.tokens.length > 0) {
      clauses.push(clause);
    }
    clause = {tokens: [], asks: false};
  };
  tokens.forEach((token, index) => {
    if (/^[?!.,;\n]$/.test(token.text)) {
      close();
      return;
    }
    const [before, next] = [clause.tokens.at(-1), tokens[index + 1]];
    const said = clause.tokens.filter(
      each =>
        isPerson(each) ||
        (each.terms.length > 0 &&
          !is(each, 'and', 'but', 'request', 'greeting')),
    );
    const hasVerb = said.some(isAuxiliary);
    const isConjunction =
      is(token, 'when', 'where') &&
      said.length > 0 &&
      !isAuxiliary(next) &&
      next !== undefined;
    // "Was my buyback what lost it" is one question.
    const isRelative =
      is(token, 'what', 'why') &&
      clause.asks &&
      is(said[0], 'verb') &&
      said.length <= 3 &&
      !is(before, 'and') &&
      next !== undefined &&
      !isAuxiliary(next);
    const opensQuestion =
      !isRelative &&
      (isQuestionWord(token)
        ? !isConjunction && !(isAuxiliary(before) && clause.asks)
        : isAuxiliary(token) &&
          (said.length === 0 ||
            ((SUBJECT.test(next?.text ?? '') ||
              (isPerson(next) &&
                (is(before, 'and') ||
                  (!clause.asks && is(next, 'it') && !before?.heroIds.length) ||
                  (!clause.asks && hasVerb && !isPerson(before))))) &&
              (hasVerb || !clause.asks) &&
              !is(before, 'or'))));
    const opensRemark =
      clause.asks &&
      said.length > 1 &&
      (is(token, 'but') ||
        (isConjunction && isPerson(next)) ||
        ((SUBJECT.test(token.text) ||
          (token.text === 'it' && hasVerb && is(next, 'verb'))) &&
          said.some(isPerson) &&
          !isAuxiliary(before) &&
          !isQuestionWord(before) &&
          !is(
            before,
            'if',
            'after',
            'before',
            'than',
            'or',
            'fault',
            'opinion',
          ) &&
          !LEADS_ON.test(before?.text ?? '')));
    if ((opensQuestion && said.length > 0) || opensRemark) {
      close();
    }
    clause.asks ||= opensQuestion || is(token, 'request');
    clause.tokens.push(
      isRelative
        ? {...token, terms: ['fault']}
        : isConjunction
          ? {...token, terms: []}
          : token,
    );
  });
  close();
  return clauses;
}
