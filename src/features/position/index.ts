export { problemOf, type Position, type PositionProblem } from './locator';
export { PROBLEM_TEXTS, PositionHint } from './PositionHint';
export { useLocator, usePosition } from './usePosition';
