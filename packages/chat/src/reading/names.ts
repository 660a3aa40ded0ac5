import {
  at,
  heroById,
  heroKnowledgeOf,
  kitKeysOf,
  otherSide,
  sideOf,
  spellDoesAny,
  spellMechanicsOf,
  spellOwnerOf,
  teamOf,
  type PlayerView,
} from '@gma/analysis';
import {ROLES, termsOf} from '../vocabulary';
import {is, type Token} from './tokens';

/** A token whose meaning is settled for this game. */
export interface Word extends Token {
  /** The players that it names, the asker too where they name their own hero. */
  players: number[];
}

const POSITIONS = {
  position1: [1],
  position2: [2],
  position3: [3],
  position4: [4],
  position5: [5],
  supports: [5, 4],
  cores: [1, 2, 3],
};
const ROLE_TERMS = termsOf(ROLES);

/** Settles which hero, role, item or spell each phrase means. "My" in "my carry" is taken into the role. */
export function wordsOf(tokens: Token[], view: PlayerView): Word[] {
  const words: Word[] = [];
  tokens.forEach((token, index) => {
    const [before, next] = [tokens[index - 1], tokens[index + 1]];
    const byRole = playersByRole(token, before, next, view);
    const word: Word = byRole
      ? {...token, terms: [], players: byRole}
      : named(token, tokens, index, view);
    const earlier = words.flatMap(each => each.players);
    if (/^(theirs|ours)$/.test(token.text) && earlier.length > 0) {
      // "Our supports than theirs".
      const {positions} = view.facts;
      word.players = earlier.flatMap(player =>
        teamOf(otherSide(sideOf(player))).filter(
          other => positions[other] === positions[player],
        ),
      );
    }
    const isOwned = /^(my|our|their|thier|enemy|opposing|enemies)$/.test(
      before?.text ?? '',
    );
    if (word.players.length > 0 && isOwned) {
      words.pop();
    }
    words.push(word);
  });
  return words;
}

function playersByRole(
  token: Token,
  before: Token | undefined,
  next: Token | undefined,
  view: PlayerView,
): number[] | null {
  const role = ROLE_TERMS.find(term => is(token, term));
  if (!role) {
    return null;
  }
  const {side, player, facts, position} = view;
  const lane = view.replay && view.lane;
  const isTheirs = is(before, 'them');
  const holding = (positions: number[], theirs: boolean): number[] =>
    positions.flatMap(each =>
      teamOf(theirs ? otherSide(side) : side).filter(
        other => facts.positions[other] === each,
      ),
    );
  switch (role) {
    case 'partner':
      return (
        lane?.partners ??
        holding(
          position === 2 ? [] : [[5, 2, 4, 3, 1][position - 1] ?? 0],
          false,
        )
      );
    case 'laneOpponent':
      return laneOpponentsOf(view);
    case 'counterpart':
      return holding([position], true);
  }
  if (
    is(before, 'as') ||
    (token.text === 'support' &&
      before?.text === 'my' &&
      view.support &&
      next &&
      next.terms.length > 0 &&
      !is(next, 'verb', 'bad', 'good', 'not'))
  ) {
    return [];
  }
  const isOwned = isTheirs || /^(my|our|the)$/.test(before?.text ?? '');
  const isVerbOrLane =
    /^(carry|carried|carrying|mid|offlane|support(ed|ing)?|sup)$/.test(
      token.text,
    );
  if (
    (isVerbOrLane && !isOwned) ||
    is(next, 'lane', 'tower', 'barracks') ||
    (role === 'cores' && is(next, 'buy'))
  ) {
    return null;
  }
  const players = holding(POSITIONS[role], isTheirs);
  const others = players.filter(other => other !== player);
  if (others.length === 0 && is(token, 'middle', 'offLane')) {
    return null;
  }
  if (role === 'supports' && !token.text.endsWith('s')) {
    const partner = others.filter(other => lane?.partners.includes(other));
    return (partner.length > 0 ? partner : others).slice(0, 1);
  }
  return others.length > 0 ? others : players;
}

/** The core first. Without a replay, by position. */
export function laneOpponentsOf(view: PlayerView): number[] {
  const {facts, side, position} = view;
  const faced =
    position === 2 ? [2] : position === 1 || position === 5 ? [3, 4] : [1, 5];
  const opponents =
    (view.replay && view.lane?.opponents) ??
    teamOf(otherSide(side)).filter(enemy =>
      faced.includes(at(facts.positions, enemy)),
    );
  return opponents.toSorted(
    (a, b) => at(facts.positions, a) - at(facts.positions, b),
  );
}

function named(
  token: Token,
  tokens: Token[],
  index: number,
  {match, player}: PlayerView,
): Word {
  const [before, next] = [tokens[index - 1], tokens[index + 1]];
  const players = match.players.flatMap((line, each) =>
    token.heroIds.includes(line.heroId) ? each : [],
  );
  const isBought = tokens.some(
    each => is(each, 'buy', 'timing') || /^(get|got|gone|go)$/.test(each.text),
  );
  const plain = {
    ...token,
    players: [],
    heroIds: [],
    item: undefined,
    spell: undefined,
  };
  const isVerb =
    token.text === 'am'
      ? is(before, 'me') || next?.text === 'i'
      : token.text === 'bb'
        ? is(before, 'me', 'use', 'should', 'not') || before?.text === 'have'
        : token.text.startsWith('troll') &&
          (!!before?.item || before?.text === 'a');
  if (isVerb) {
    return plain;
  }
  const followsOwner = !!before?.heroIds.length;
  if (
    token.heroIds.length > 0 &&
    !(token.spell && (followsOwner || /(ed|ing)$/.test(token.text))) &&
    !(
      token.item &&
      (before?.text === 'my' || is(before, 'buy') || players.length === 0)
    )
  ) {
    return {...plain, terms: [], players, heroIds: token.heroIds};
  }
  if (token.item && token.spell) {
    const owner = spellOwnerOf(token.spell);
    const isSpell =
      owner === at(match.players, player).heroId ||
      tokens.some(each => each.heroIds.includes(owner ?? 0)) ||
      (!isBought && before?.text !== 'my' && token.item !== 'blink');
    return isSpell
      ? {...plain, spell: token.spell}
      : {...plain, item: token.item};
  }
  if (token.spell && token.terms.length > 0) {
    return followsOwner ? {...plain, terms: [], spell: token.spell} : plain;
  }
  // "The right call" is nobody's spell.
  const isFigurative =
    token.text === 'call' &&
    (is(before, 'good', 'bad', 'better') || before?.text === 'a');
  return isFigurative ? plain : {...token, players: [], heroIds: []};
}

/** What "ult" or "stun" means for one hero. */
export function spellByKind(
  heroId: number,
  kind: 'ultimate' | 'stun' | 'silence',
): string | undefined {
  const keys = [
    ...Object.keys(heroKnowledgeOf(heroId)?.spells ?? {}),
    ...kitKeysOf(heroById(heroId)?.key ?? ''),
  ];
  return keys.find(key =>
    kind === 'ultimate'
      ? spellMechanicsOf(key)?.isUltimate
      : spellDoesAny(
          key,
          kind === 'stun' ? ['stun', 'taunt', 'hex'] : ['silence'],
        ),
  );
}
