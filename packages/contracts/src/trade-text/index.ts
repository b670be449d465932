export * from './link';
export { parseTradeText } from './parse';
export { answerChoices } from './parts';
export type { ChoicePart, ItemPart, TradeText, TradeTextPart, UnreadPart } from './parts';
export * from './share';
