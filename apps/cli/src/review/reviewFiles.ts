import {existsSync, statSync} from 'node:fs';
import {reviewOf, studyMatch, withRecording} from '@gma/analysis';
import type {Recording, ReviewContent} from '@gma/contract';
import {listMatchFiles, MatchFileError} from '@gma/match-files';
import {sayReview} from '@gma/wording';
import {print, reportFailure} from '../terminal';
import {loadMatch} from './loadMatch';
import {startProgress} from './progress';
import {readFeed, recordingFor, sayUnusedFeed} from './readFeed';
import {reviewText} from './reviewText';
import {
  absenceFrom,
  selectedIn,
  selectionOf,
  type Selection,
  type SelectionOptions,
} from './selection';

export interface ReviewOptions extends SelectionOptions {
  json?: boolean;
  feed?: string;
}

interface MatchFile {
  /** Or a match ID or link. */
  path: string;
  /** Found in a folder, not named by the user. */
  isListed: boolean;
}

/** Prints the reviews in order. A bad file is reported, and the rest go on. */
export async function reviewFiles(
  paths: string[],
  options: ReviewOptions,
): Promise<void> {
  const selection = selectionOf(options, '--slot, --player, --hero or --all');
  const render = options.json ? jsonLine : reviewText;
  const recordings =
    options.feed === undefined ? [] : await readFeed(options.feed);
  const used = new Set<Recording>();
  const files = paths.flatMap(filesAt);
  const progress = await startProgress(files.length);
  let reviewed = 0;
  let passedOver = 0;
  for (const file of files) {
    try {
      const reviews = await reviewsIn(file, selection, recordings, used);
      reviewed += reviews.length;
      if (reviews.length === 0) {
        passedOver++;
      } else {
        if (process.stdout.isTTY) {
          progress.hide();
        }
        await print(reviews.map(render).join(''));
      }
    } catch (error) {
      progress.hide();
      reportFailure(
        error instanceof MatchFileError
          ? error
          : new MatchFileError(file.path, error),
      );
    }
    progress.step();
  }
  progress.stop();
  if (reviewed === 0 && passedOver > 0) {
    reportFailure(`no match in ${paths.join(', ')} has ${selection.sought}`);
  }
  if (options.feed !== undefined && reviewed > 0 && used.size === 0) {
    reportFailure(sayUnusedFeed(options.feed, recordings));
  }
}

function filesAt(path: string): MatchFile[] {
  if (!existsSync(path) || !statSync(path).isDirectory()) {
    return [{path, isListed: false}];
  }
  try {
    const listed = listMatchFiles(path);
    if (listed.length === 0) {
      throw new Error('the folder has no .json or .json.gz files');
    }
    return listed.map(file => ({path: file, isListed: true}));
  } catch (error) {
    reportFailure(new MatchFileError(path, error));
    return [];
  }
}

async function reviewsIn(
  file: MatchFile,
  selection: Selection,
  recordings: Recording[],
  used: Set<Recording>,
): Promise<ReviewContent[]> {
  const match = await loadMatch(file.path);
  const players = selectedIn(match, selection);
  if (players.length > 0) {
    const study = studyMatch(match);
    return players.map(player => {
      const recording = recordingFor(recordings, match, player);
      if (recording) {
        used.add(recording);
      }
      return sayReview(
        reviewOf(withRecording(study, player, recording), player, []),
      );
    });
  }
  if (file.isListed && selection.searchesFolders) {
    return [];
  }
  throw new Error(absenceFrom(match, selection));
}

function jsonLine(review: ReviewContent): string {
  return `${JSON.stringify(review)}\n`;
}
