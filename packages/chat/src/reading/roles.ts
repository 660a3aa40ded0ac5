import {otherSide, teamOf, type PlayerView} from '@gma/analysis';
import type {Position} from '@gma/contract';

const ROLES: [pattern: string, positions: Position[]][] = [
  ['pos(?:ition)? ?(?:1|one)|(?:hard )?carry|safe ?laner', [1]],
  [
    'pos(?:ition)? ?(?:2|two)|mid ?laner|mid player|mid(?! ?lane|[ -]?game| tower| t\\d| rax| barr)',
    [2],
  ],
  ['pos(?:ition)? ?(?:3|three)|off ?laner', [3]],
  ['pos(?:ition)? ?(?:4|four)|soft supp?(?:ort)?|roamer', [4]],
  ['pos(?:ition)? ?(?:5|five)|hard supp?(?:ort)?', [5]],
  ['supp?(?:ort)?s?', [4, 5]],
  ['cores', [1, 2, 3]],
];
const OWNER =
  "(?:(their|there|thier|enemy(?: team)?|opposing|opponent|other(?: team)?)|(our|my)|(radiant|dire)|(the|an?|as))(?:'?s)? ";
/** "Did mid feed": a role that does something is the asker's teammate. */
const BARE_SUBJECT =
  /(?<=^|\b(?:did|does|why|was|were) )(?:mid|carry|offlaner|supports?)(?= (?:feed|fed|die|buy|bought|build|farm|ward|stack|play|throw|threw))/g;

/** The players that a lower-case question names by role, and the question with `hero` in their place. */
export function rolesIn(
  text: string,
  {facts, side}: PlayerView,
): {players: number[]; rest: string} {
  const players: number[] = [];
  let rest = text.replace(BARE_SUBJECT, 'our $&');
  for (const [pattern, positions] of ROLES) {
    rest = rest.replace(
      new RegExp(`\\b(?:${OWNER})?(${pattern})(?:'?s)?\\b`, 'g'),
      (
        all,
        theirs?: string,
        ours?: string,
        named?: string,
        article?: string,
        role = '',
      ) => {
        const isOwned = Boolean(theirs ?? ours ?? named);
        // "as a support" names nobody, and a bare "mid" or "carry" is a lane or a verb.
        if (article !== undefined && article !== 'the') {
          return ' ';
        }
        if (
          !isOwned &&
          (role === 'mid' || (!article && !role.startsWith('pos')))
        ) {
          return all;
        }
        const team =
          named === 'radiant' || named === 'dire'
            ? named
            : theirs
              ? otherSide(side)
              : side;
        players.push(
          ...teamOf(team).filter(player =>
            positions.some(position => facts.positions[player] === position),
          ),
        );
        return ' hero ';
      },
    );
  }
  return {players, rest};
}
