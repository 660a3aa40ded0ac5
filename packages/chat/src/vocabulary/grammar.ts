/** Words that shape a question, by term. One phrase may serve several terms. */
export const GRAMMAR = {
  why: 'why, y, wy, whyd, whys, how come, howcome, how so, what made, what makes, what caused, explain, reason, elaborate, tell me more, more detail, go on, wdym, what do you mean, based on what',
  how: 'how, hows, howd, hw',
  what: 'what, whats, wat, wut, wht, whatd, wats, which, wich',
  who: 'who, whos, whose, whom, whod, which hero, what hero, which enemy, which player, which teammate, which of them, which one of them',
  when: 'the point where, the point when, the moment where, the moment when, when, wen, whens, whend, what time, what minute, what min, what point, which minute, how fast, how early, how soon, how late',
  where:
    'where, wheres, whered, wher, what part of the map, what area, which area, which spot',
  howMany:
    'how many, how much, how often, hw many, number of, how long, how much of the game, how much time',
  verb: 'did, do, does, was, were, is, are, have, has, had, didnt, dont, doesnt, wasnt, werent, isnt, arent, havent, hadnt, aint, wuz, r, am',
  should:
    'should, shouldve, shoulda, shouldnt, shud, shld, shd, supposed to, suppose to, meant to, ought, need, have to, gotta, must',
  could:
    'any way, a way, anyway to, could, couldve, coulda, couldnt, can, cant, cannot, cud, able, unable',
  would: 'would, wouldve, woulda, wouldnt, will, wont, wud, wed',
  if: 'if, what if, imagine, suppose',
  not: 'not, no, never, without, didnt, dont, doesnt, wasnt, werent, isnt, arent, havent, hadnt, aint, shouldnt, couldnt, cant, cannot, wouldnt, wont, unable, barely, hardly, nobody, no one, noone',
  me: 'i, me, my, im, ive, id, myself, mine, ill',
  us: 'was it my team, is it my team, which teammate, we, us, our, ours, weve, wed, ourselves, team, my team, our team, my side, teammate, team mate, mate, ally, allies, my teammate, my team mate, my mate, my allies, the rest',
  them: 'which enemy, they, them, their, theirs, thier, theyre, theyve, enemy, enemies, opponent, opposing, other team, their team, enemy team, other side, em',
  he: 'he, him, his, hes, she, her, shes, that guy, this guy, that hero',
  it: 'it, that, there, then, those, thats',
  everyone:
    'everyone, everybody, anyone, anybody, someone, lobby, in the game, in the match, both teams, all players',
  and: 'and, also, plus, what about, how about, wat about, what abt, how bout, what bout, wb, same for, now',
  or: 'or',
  but: 'but, though, although, even though, even tho, despite, because, cuz, cause, coz, bc, since, while, yet',
  than: 'than, compare, comparison, next to',
  against: 'against, vs, versus, v, agains, facing, face, into',
  after: 'after, afterwards, following, follow up, off of',
  before: 'before, until, till, til, by',
  as: 'as, as a, as an, as the, for a, for an, im a, im the, being',
  request:
    'can you, could you, can u, could u, would you, will you, do you know, do you have, tell me, show me, give me, gimme, list, walk me through, talk me through, help me, i want to know, i wanna know, i wonder, any idea, idk, i dont know, i dont get, i dont understand, no idea, not sure',
  opinion: 'do you think, do u think, you think, u think, would you say',
  thanks:
    'thanks, thank you, thx, ty, cheers, tysm, got it, makes sense, bye, gg, ggwp',
  greeting:
    'hi, hello, hey, yo, sup, what can you do, who are you, what can i ask',
};

/** Known words that carry no meaning for the coach. */
export const FILLER = `a an the this these to of in on at for with from about abt up down out off over so such very too really
rly just even ever actually literally basically honestly seriously exactly kinda sorta pretty quite still again always constantly
all any some anything something thing stuff one ones be been get got gotten getting go goes going gone went make made take took
taken give gave keep kept come came put let look looked feel felt seem think thought know knew say said see saw tell mean want
wanna try tried like play playing played done doing game match dota hero guy guys dude bro bruh man mate coach sir you u ur your
pls plz please ok okay k well yeah yea yes yep nah hmm um uh oh ah lol lmao lmfao rofl xd omg wtf tf ffs smh tbh ngl imo btw fr rn
af asf fuck fucking fkn fking fckin fuckin fk fck freaking frickin damn goddamn hell heck earth shit bloody god jesus christ
stupid dumb idiot moron clown dog animal ape bitch ass crap way much many lot time times whole entire overall general here today
real honest straight truth quick question wait alright anyway maybe probably point part kind sort bit little own its it s ve
every each around during through throughout already only mostly else other another same both two three sure total min minute
second mark ish been being sense hard bro cmon actual specifically possible possibly happen use back away long far
player people person job role position round spot situation decision choice idea plan move moment stage phase map side
mostly fair sentence word ugh man easy free fun wrongly obviously apparently especially otherwise
herald guardian crusader archon legend divine immortal trench
somehow somewhere anywhere everything nothing everywhere constantly repeatedly super insane crazy absolute absolutely
completely totally straight lowkey highkey kind simple simply short brutal brutally blunt like sure guess
 stay start bring set find felt feeling sit stand walk wanted trying tired sick hate annoying pissed mad sad
twice row ppl place between yourself tho anymore ago future pub ranked turbo rank bracket one two couple some such these`;

/** Texting habits that are too far from the word for spelling to find, with the word. */
export const SHORTHAND =
  'gud good, enuf enough, nuff enough, w with, wit with, wo without, hav have, hv have, jus just, fite fight, fites fights, rite right, rong wrong, dis this, dat that, da the, teh the, n and, nd and, wuld would, cld could, wld would, shoud should, gna going, gonna going, bcuz because, bcoz because, rlly really, smth something, sth something, prob problem, tfs teamfights, ded dead, dmge damage, itm item, gm game, plyr player, bttr better, frm farm, wrd ward';
