export type {ItemMention, LineAim} from './line';
export * from './sayHeroLines';
