export type {ItemMention} from './line';
export * from './sayHeroLines';
