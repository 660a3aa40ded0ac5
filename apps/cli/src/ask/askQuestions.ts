import {reviewOf, studyMatch} from '@gma/analysis';
import {answerQuestion, type ChatSubject} from '@gma/chat';
import {QuestionText} from '@gma/contract';
import {MatchFileError} from '@gma/match-files';
import {sayReview} from '@gma/wording';
import {loadMatch} from '../review/loadMatch';
import {
  absenceFrom,
  selectedIn,
  selectionOf,
  type PlayerOptions,
} from '../review/selection';
import {print, printable, reportFailure} from '../terminal';

export interface AskOptions extends PlayerOptions {
  json?: boolean;
}

/** Answers in order, as one conversation. A bad question is reported, and keeps its line. */
export async function askQuestions(
  path: string,
  questions: string[],
  {json, ...options}: AskOptions,
): Promise<void> {
  const selection = selectionOf(options, '--slot, --player or --hero');
  const match = await loadMatch(path);
  const [player] = selectedIn(match, selection);
  if (player === undefined) {
    throw new MatchFileError(path, absenceFrom(match, selection));
  }
  const study = studyMatch(match);
  const game = {study, player, review: sayReview(reviewOf(study, player, []))};
  let subject: ChatSubject | null = null;
  for (const [index, question] of questions.entries()) {
    const {data, error} = QuestionText.safeParse(question);
    let line = {
      question,
      answer: error?.issues[0]?.message ?? '',
      answered: false,
    };
    if (data === undefined) {
      reportFailure(`question ${index + 1}: ${line.answer}`);
    } else {
      const reply = answerQuestion(game, data, subject);
      subject = reply.subject;
      line = {question, answer: reply.text, answered: reply.answered};
    }
    await print(
      json
        ? `${JSON.stringify(line)}\n`
        : `> ${printable(question)}\n${line.answer}\n\n`,
    );
  }
}
