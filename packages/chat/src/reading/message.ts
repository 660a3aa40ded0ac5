import {sideOf, type PlayerView} from '@gma/analysis';
import {mentions, type Context, type Query, type Topic} from '../query';
import {GRAMMAR} from '../vocabulary';
import {clausesIn, isQuestionWord} from './clauses';
import {resolve} from './context';
import {lexiconFor} from './lexicon';
import {slotsOf, type Slots} from './slots';
import {is, tokensIn, type Token} from './tokens';
import {queryOf, subjectsOf, withTopic} from './topics';

/** One question of a message. It is read only once the one before it is answered, since it may point at that answer. */
export interface Question {
  slots: Slots;
  /** None where it was not understood; two where it sets two subjects side by side. */
  queries(context: Context | null): Query[];
}

/** Topics that a remark can aim at an enemy: "axe kept calling me, what do I buy". */
const AIMED: Topic[] = ['build', 'item', 'lane'];
const WIDE: Topic[] = ['result', 'performance', 'chance'];

export function questionsIn(text: string, view: PlayerView): Question[] {
  const tokens = tokensIn(
    text,
    lexiconFor([view.line, ...view.match.players].map(line => line.heroId)),
  );
  const clauses = clausesIn(tokens);
  const whole = clauses.flatMap(clause => clause.tokens);
  const asked = clauses.filter(clause => clause.asks);
  if (asked.length === 0 || whole.some(token => is(token, 'if'))) {
    return [questionOf(whole, [], view)];
  }
  const remarks = clauses
    .filter(clause => !clause.asks)
    .map(clause => clause.tokens);
  return asked.map((clause, index) =>
    questionOf(clause.tokens, index === 0 ? remarks : [], view),
  );
}

function questionOf(
  tokens: Token[],
  remarks: Token[][],
  view: PlayerView,
): Question {
  const slots = slotsOf(tokens, view);
  return {
    slots,
    queries(context) {
      if (turnsOnUnknownWord(slots)) {
        return [];
      }
      const pair = pairIn(tokens, slots, view);
      const query = pair ? null : withRemarks(tokens, remarks, context, view);
      return pair ?? (query ? [query] : []);
    },
  };
}

/** The thing counted in "how many lotuses did I take" is the question, whatever else is known. So are two unknown words. */
function turnsOnUnknownWord({words, unknownWords}: Slots): boolean {
  return (
    (unknownWords > 1 &&
      words.some(isQuestionWord) &&
      words.length < 4 * unknownWords) ||
    words.some(
      (word, index) =>
        !word.isKnown &&
        is(words[index - 1], 'howMany') &&
        !words[index + 1]?.terms.some(term => !(term in GRAMMAR)),
    )
  );
}

/** A remark gives a bare question its subject, and a question that has one its enemy or its time. */
function withRemarks(
  tokens: Token[],
  remarks: Token[][],
  context: Context | null,
  view: PlayerView,
): Query | null {
  const slots = slotsOf(tokens, view);
  const remark = slotsOf(remarks.flat(), view);
  const own = queryOf(slots, view);
  const enemies = remark.heroes.filter(hero => sideOf(hero) !== view.side);
  const topicOfRemark = resolve(remark, null, view);
  if (
    !topicOfRemark ||
    (topicOfRemark.topic === 'result' &&
      slots.want === 'advice' &&
      slots.who === 'me')
  ) {
    return resolve(slots, context, view);
  }
  // "Why did I farm so well but still lose" asks about the loss.
  if (
    slots.want === 'why' &&
    topicOfRemark.topic === 'result' &&
    remark.words[0]?.text === 'but' &&
    remark.who === null
  ) {
    return {...topicOfRemark, want: 'why'};
  }
  // "I never got BKB, was that greedy" judges the item.
  if (
    topicOfRemark.topic === 'item' &&
    slots.claim &&
    mentions(slots, 'it') &&
    slots.items.length === 0
  ) {
    return {
      ...topicOfRemark,
      want: slots.want,
      claim: mentions(slots, 'passive')
        ? 'bad'
        : slots.claim === 'happened'
          ? null
          : slots.claim,
      terms: [...remark.terms, ...slots.terms],
    };
  }
  if (!own && slots.heroes.length === 0 && slots.span === null) {
    // "55 kills and we still lose, how?"
    if (
      slots.words.length <= 2 &&
      mentions(slots, 'how', 'why') &&
      mentions(remark, 'won', 'lost') &&
      !mentions(remark, 'lane', 'fight', 'middle', 'top', 'bottom')
    ) {
      return withTopic({...slots, want: 'why'}, 'result', view);
    }
    const joined = slotsOf([...remarks.flat(), ...tokens], view);
    // "I was useless, was I?" asks about the remark; "is that fair?" asks something that no topic knows.
    const stated = slotsOf([...tokens, ...remarks.flat()], view).claim;
    const claim =
      slots.claim !== 'happened'
        ? slots.claim
        : stated === 'happened' && mentions(slots, 'it')
          ? null
          : stated;
    return resolve(
      {
        ...joined,
        who: claim !== null && slots.who === 'me' ? 'me' : joined.who,
        want: mentions(slots, 'happen') ? 'why' : slots.want,
        claim,
      },
      context,
      view,
    );
  }
  const query = resolve(
    slots,
    mentions(slots, 'he', 'it')
      ? {query: topicOfRemark, focus: {timeSec: remark.span?.toSec}}
      : context,
    view,
  );
  if (
    query &&
    AIMED.includes(query.topic) &&
    query.who === 'me' &&
    query.heroes.length + query.spells.length === 0
  ) {
    return {
      ...query,
      heroes: enemies,
      spells: topicOfRemark.topic === 'spell' ? topicOfRemark.spells : [],
      terms:
        query.topic === 'build'
          ? [...query.terms, ...remark.terms]
          : query.terms,
    };
  }
  if (
    query?.topic === 'deaths' &&
    query.want === 'advice' &&
    ['enemy', 'spell'].includes(topicOfRemark.topic) &&
    topicOfRemark.who !== 'me'
  ) {
    return {...topicOfRemark, want: 'advice', claim: null};
  }
  // "I keep dying, what am I doing wrong" is about the deaths.
  if (
    query &&
    ['mistakes', 'habit'].includes(query.topic) &&
    ['deaths', 'figure', 'lane', 'enemy', 'spell', 'fights', 'wards'].includes(
      topicOfRemark.topic,
    ) &&
    !mentions(remark, 'good', 'most', 'won')
  ) {
    return {...topicOfRemark, want: 'advice', claim: null};
  }
  return query;
}

/** "Was it my farm or my deaths", "how were my wards and my stacks". */
function pairIn(
  tokens: Token[],
  whole: Slots,
  view: PlayerView,
): Query[] | null {
  const index = tokens.findIndex(
    (token, each) =>
      each > 0 &&
      (is(token, 'or') ||
        token.text === 'and' ||
        (token.text === 'instead' && tokens[each + 1]?.text === 'of')),
  );
  if (index < 0 || whole.want === 'whatIf' || whole.want === 'why') {
    return null;
  }
  const halves = [tokens.slice(0, index), tokens.slice(index + 1)].map(half =>
    slotsOf(half, view),
  );
  const [first, second] = halves.map(half => {
    // "The draft, or did we play badly": a person with no other subject stands for their play.
    const isPlay =
      subjectsOf(half).length === 0 &&
      half.who !== null &&
      half.want !== 'advice' &&
      whole.want !== 'advice' &&
      mentions(whole, 'or') &&
      mentions(half, 'bad', 'me', 'mates');
    return subjectsOf(half).length === 0 && !isPlay
      ? null
      : queryOf(
          {
            ...half,
            want: whole.want,
            claim: null,
            who: half.who ?? whole.who,
            span: half.span ?? whole.span,
            terms: isPlay ? [...half.terms, 'fault'] : half.terms,
          },
          view,
        );
  });
  return first &&
    second &&
    (first.topic !== second.topic || first.measure !== second.measure) &&
    ![first, second].some(({topic}) => WIDE.includes(topic))
    ? [first, second]
    : null;
}
