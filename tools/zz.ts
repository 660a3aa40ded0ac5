// @ts-nocheck
import {writeFileSync} from 'node:fs';
import {reviewOf, studyMatch} from '@gma/analysis';
import {sayReview} from '@gma/wording';
import {loadRealMatches} from './data/realMatches';
import {evaluatePictures} from './evaluate/review/pictures';
const real=loadRealMatches('matches');
if(process.argv[2]) evaluatePictures(real);
const ok=real.filter(r=>r.match.timeline&&![7,9].includes(r.match.id%10));
const ps=[ok[0],ok[3],...ok.filter(r=>r.kind!='pro').slice(8).filter((_,i)=>i%9==0).slice(0,8),ok.at(-1),ok.at(-20),ok.at(-40)].slice(0,10);
const out=ps.map((r,i)=>{const m=r.match;const lose=m.winner==='radiant'?5:0;const p=(i%4==3?5-lose:lose)+i%5;return sayReview(reviewOf(studyMatch(m),p,[]))});
const m={...ps[4].match,timeline:null};out.push(sayReview(reviewOf(studyMatch(m),2,[])));
for(const r of out)console.log(r.matchId,r.slot,r.heroName,r.result,r.pictures?.terrain,JSON.stringify(r).length,JSON.stringify(r.pictures).length);
writeFileSync('/tmp/team/scratch-screen/reviews.json',JSON.stringify(out));
