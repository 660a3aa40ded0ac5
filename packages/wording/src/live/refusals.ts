/** Why live help refuses a request. */
export const LIVE_REFUSALS = {
  needsUltimate: 'Live help comes with Ultimate.',
  wrongCode:
    'That code is wrong, used or expired. The phone can make a new one.',
  tooManyGuesses: 'Too many wrong codes. Wait 5 minutes, then get a new code.',
  unpaired: 'This computer is no longer paired.',
};
