export {sayReview} from './sayReview';
