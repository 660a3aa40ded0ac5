/** Shorthand, and turns of phrase whose words would mislead one by one. */
const IDIOMS: [RegExp, string][] = [
  [/\bam i (improving|getting (any )?(better|worse))/g, 'over time'],
  [/\bam i\b|\bi am\b/g, 'i'],
  [/^y\b/, 'why'],
  [/\b(wat|wut|wht)\b/g, 'what'],
  [/\b(shud|shld)\b/g, 'should'],
  [/\b(cud|cld)\b/g, 'could'],
  [/\b(wen|whn)\b/g, 'when'],
  [
    /\b(involved|contribut\w+|participat\w+|part) (in|to) (\w+ ){0,3}kills\b/g,
    'kill participation',
  ],
  [
    /\b(my|our) (team\w*|friend|ally|carry|mid\w*|offlaner|supports?|pos ?\d) (says?|said|thinks?|claims?|told me|(flam|blam)\w+ me for)( that)?\b/g,
    '',
  ],
  [/\bor (is|was) it (just |only )?me\b/g, ''],
  [/\bpull(ed)? (it|that|this)( one)? off\b/g, 'win'],
  [/\bwas i grief\w*/g, 'was i bad'],
  [/\b(slow|fail\w*|struggl\w+|unable) to (end|finish|close)\b/g, 'close out'],
  [/\bkills\b.*\b(part of|involved in|in on)\b/g, 'kill participation'],
  [/^what (was|were) (.+) (holding|carrying)\b/g, 'what did $2 build'],
  [/\bmost (of )?(the |our )?(?=(team ?)?fights\b)/g, ''],
  [/\b(came|come) out on top\b/g, 'won'],
  [/^and (the )?next time\W*$/g, 'next'],
  [/\b(against|vs|versus|counter) that\W*$/g, '$1 him'],
  [
    /(?<=\bi (stack|ward|heal)\w* (\w+ )?)for (my|our) (carry|cores?|mid|offlaner)\b/g,
    '',
  ],
  [/\bhw\b/g, 'how'],
  [/\bb4\b/g, 'before'],
  [/(?<!\d ?)%/g, ' percent '],
  [/\/ ?min\b/g, ' per min'],
  [/\bnot (my |the |about )*\w+,/g, ''],
  [/\bi (felt|feel|was) (so |totally )?useless\b/g, 'how did i do'],
  [/\b(hit|get|got|reach|reached) (6|six|12|18|25)\b(?= *\W*$)/g, 'level $2'],
  [/\b(level|lvl) six\b/g, 'level 6'],
  [
    /\b(carry|offlaner?|supports?|pos ?[1-5]) (diff|gap)\b/g,
    'our $1 compare their $1',
  ],
  [
    /(?<=\b(?:chances?|odds|worth|nw|level|lvl|lead|ahead|behind) )(at the end of|after) (the )?(lanes?|laning)( phase| stage)?/g,
    'at 10 min',
  ],
  [
    /(?<=\b(?:die|died|deaths?|kills?|mistakes?|fights?|do|happened|wards?|wrong) )after (the )?(lanes?|laning)( phase| stage)?/g,
    'after 10 min',
  ],
  [/\bteam (diff|gap)\b/g, 'how did my team perform'],
  [/\b(kills|deaths|score) (at|@)(?= ?(minute |min )?\d)/g, '$1 by'],
  [
    /\b(end(ed)?|finish(ed)?|clos(e|ed)|won|win) ((it|this|the game|out) )*(any )?(faster|earlier|sooner|quicker)\b|\b(take|took|go|went|drag|dragged|last|lasted)( on)? (so|too|that) long\b|\b(couldn'?t|didn'?t) we (just )?(end|finish|close)\b|\bclos(e|ed|ing) (it|this|the game) out\b/g,
    'close out',
  ],
  [
    /\bwho(m)? should (i|we) (have )?(focus|target|hit|gone on)\w*/g,
    'focus fire',
  ],
  [
    /\b(based on|(a |one )?piece of|for my (role|position)|most of the|the tides?(?= turn))\b/g,
    '',
  ],
  [
    /\b(went|go|did|do) (so|very|really|most|totally) (?=wrong|well|right|badly)/g,
    '$1 ',
  ],
  [
    /\b(our|their|my|enemy) offlane\b(?! (go|went|lane|w[io]n|los))/g,
    '$1 offlaner',
  ],
  [/\b(correctly|properly|nicely)\W*$/g, 'right'],
  [/\bneeds? (the most |more |some )?work\b/g, 'improve'],
  [/\bkills? (on|against) me\b/g, 'killed me'],
  [/\bmoments\b/g, 'moment'],
  [
    /\b(in )?(which|what) (area|part of the map|side of the map)\b(?=.*\b(die|died|kill|gank|caught|fight|farm|ward))/g,
    'where',
  ],
  [/\b(rough|good|bad|slow|strong|poor|weak|my) start\b/g, 'my lane'],
  [/(\b(number|no\.?) |#)(2|two)\b/g, 'second'],
  [/(\b(number|no\.?) |#)(3|three)\b/g, 'third'],
  [/(\b(number|no\.?) |#)(1|one)\b/g, 'biggest'],
  [/\bkills?\W+(and )?deaths?\W+(and )?assists?\b/g, 'kda'],
  [
    /\b(opening|early|first few) (minutes|mins|stages?|phase)\b|\bstart of the (game|match)\b/g,
    'laning',
  ],
  [
    /\b(on earth|the (hell|heck|fuck)|in the world|in general|at least|at all|out of (ten|10)|to be honest|first of all|first off)\b/g,
    '',
  ],
  [/\bpull(ed|ing)? (my|his|her|their) (own )?weight\b/g, 'perform'],
  [/\b(was|were) (i|we) (\w+ )?killed\b/g, 'did $2 die'],
  [/\b(i|we) (was|were) killed\b/g, '$1 died'],
  [
    /(?<=\b(?:was|were|been|be) (?!(?:the|a|our|their|my|first|last) building)(?:\S+ ){0,3})building\b(?! d)/g,
    'build',
  ],
  [
    /\b(damage|dmg)\b(.*)\b(to|on) (the |their |enemy )*(building|tower|structure)s?\b/g,
    'tower damage$2',
  ],
  [
    /\b(level|lvl|skill|max|upgrad)\w* (up )?(\S+ ){0,2}(abilit|spell|skill)\w*/g,
    'skill order',
  ],
  [/\b(game|match|it) (last|go on|take|run)(ed)?\b(?! hit)/g, '$1 duration'],
];

export function inPlainWords(typed: string): string {
  return IDIOMS.reduce(
    (text, [idiom, plain]) => text.replace(idiom, plain),
    typed.normalize('NFKC').toLowerCase().replaceAll('’', "'"),
  );
}
