export {sayDraft, sayNextItem} from './advice';
export {LIVE_REFUSALS} from './refusals';
export {sayTip} from './tips';
