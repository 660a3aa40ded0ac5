import {at, heroName, otherSide, type MatchStudy} from '@gma/analysis';
import type {ReviewContent, Side} from '@gma/contract';
import {listed, sentences} from '@gma/wording';
import {clausesIn} from './reading/clauses';
import type {Cue} from './reading/cues';
import {followedUp} from './reading/followUp';
import {readQuestion, type Question, type Subject} from './reading/question';
import type {Asking, Reply} from './topic';
import {TOPICS} from './topics';

/** One player's game, as their review tells it. */
export interface ChatGame {
  study: MatchStudy;
  player: number;
  review: ReviewContent;
}

export interface CoachAnswer {
  text: string;
  /** False when the coach declines or asks back. */
  answered: boolean;
  topic: string;
  /** To pass with the next question. A declined question leaves it as it was. */
  subject: Subject | null;
}

const INVITATION =
  'Ask me about a death, a fight, an item, a hero or a time, such as "what was my biggest mistake?"';

const MOST_QUESTIONS = 3;
/** Half of a stored message, which leaves a model room to reword it. */
const LONGEST_ANSWER = 2000;

/** Answers each question of a message in turn. */
export function answerQuestion(
  game: ChatGame,
  message: string,
  previous: Subject | null,
): CoachAnswer {
  const clauses = clausesIn(message);
  const replies: CoachAnswer[] = [];
  let subject = previous;
  if (clauses.length > 1) {
    for (const {text, asks} of clauses) {
      const reply = answerOne(game, text, subject);
      subject = reply.subject;
      const isUnclear = reply.topic === 'unclear';
      if (asks && !isUnclear) {
        replies.push(reply);
      } else if (!asks && isUnclear) {
        // A remark with no answer can still name the "he" of the question.
        subject = readQuestion(text, at(game.study.views, game.player)).subject;
      }
    }
  }
  // Its parts may make sense only together: "Their carry. How did he do?"
  const last = replies.at(-1) ?? answerOne(game, message, previous);
  const texts = new Set([...replies, last].map(({text}) => text));
  const text = sentences(...texts);
  if (texts.size > MOST_QUESTIONS || text.length > LONGEST_ANSWER) {
    return unclear(
      'That is too much for one answer. Ask me fewer things at a time.',
      previous,
    );
  }
  const answered = [...replies, last].some(reply => reply.answered);
  return {...last, text, answered, subject: answered ? last.subject : previous};
}

function unclear(text: string, subject: Subject | null): CoachAnswer {
  return {text, answered: false, topic: 'unclear', subject};
}

function answerOne(
  game: ChatGame,
  text: string,
  previous: Subject | null,
): CoachAnswer {
  const question = readQuestion(text, at(game.study.views, game.player));
  const refusal = refusalOf(question);
  if (refusal !== null) {
    return {
      text: refusal,
      answered: false,
      topic: 'refusal',
      subject: previous,
    };
  }
  const subject = followedUp(question.subject, previous);
  const asking = askingOf(game, subject, question);
  const isPronounLost = asking.has('pronoun') && subject.players.length === 0;
  const topic = isPronounLost
    ? undefined
    : TOPICS.find(entry => entry.fits(asking));
  if (!topic) {
    return unclear(
      isPronounLost ? 'Which hero do you mean?' : askBack(asking),
      previous,
    );
  }
  const said = topic.answer(asking);
  const {
    text: answer,
    declined,
    ...mentioned
  }: Reply = typeof said === 'string' ? {text: said} : said;
  // "And the second one?" of something that is no list would only repeat the last answer.
  const isRepeat =
    subject.wording !== question.subject.wording &&
    subject.place !== null &&
    mentioned.place === undefined;
  if (isRepeat && !declined) {
    return unclear(
      'Which do you mean: a mistake, a death, a fight or an item?',
      previous,
    );
  }
  return {
    text: answer,
    answered: !declined,
    topic: topic.name,
    subject: declined ? previous : {...subject, mentioned},
  };
}

function refusalOf({
  isForeign,
  absentHero,
  unclearHeroes,
}: Question): string | null {
  if (isForeign) {
    return `I can only talk about this game, in English, and I did not find it in that question. ${INVITATION}`;
  }
  if (absentHero !== null) {
    return `${'typed' in absentHero ? `No hero called "${absentHero.typed}" was` : `${heroName(absentHero.heroId)} was not`} in this game. Ask me about one of the ten who were.`;
  }
  return unclearHeroes.length > 0
    ? `Do you mean ${listed(unclearHeroes, 'or')}?`
    : null;
}

function askBack({has}: Asking): string {
  if (has('thanks')) {
    return 'Any time. Good luck in the next one.';
  }
  return `${has('greeting') ? 'I am your coach for this game.' : 'I am not sure what you want to know about this game.'} ${INVITATION}`;
}

function askingOf(
  {study, player, review}: ChatGame,
  subject: Subject,
  {hasUnknownWord}: Question,
): Asking {
  const me = at(study.views, player);
  const has = (...anyOf: Cue[]): boolean =>
    anyOf.some(cue => subject.cues.includes(cue));
  const others = subject.players.filter(other => other !== player);
  const teams: [Cue, Side][] = [
    ['radiant', 'radiant'],
    ['dire', 'dire'],
    ['them', otherSide(me.side)],
    ['us', me.side],
  ];
  return {
    ...subject,
    study,
    review,
    me,
    view: at(study.views, others[0] ?? player),
    others,
    team: teams.find(([cue]) => has(cue))?.[1] ?? null,
    hasUnknownWord,
    has,
  };
}
