export type {ItemMention, LineAim} from './line';
export * from './sayHeroLines';
export {sayHeroKit} from './sayHeroKit';
export {sayKitMatchup} from './sayKitMatchup';
