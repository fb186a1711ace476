export { problemOf, type Position } from './locator';
export { PROBLEM_TEXTS, PositionHint } from './PositionHint';
export { useLocator, usePosition } from './usePosition';
