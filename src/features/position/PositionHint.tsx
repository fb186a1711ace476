import { useDevice } from '@/native';
import { Hint } from '@/ui';
import type { ReactNode } from 'react';
import type { PositionProblem } from './locator';
import { useLocator } from './usePosition';

export const PROBLEM_TEXTS: Record<PositionProblem, string> = {
  denied: 'Lorg needs location permission',
  switchedOff: 'Location is switched off',
  noFix: 'Could not find your position',
};

interface Props {
  problem: PositionProblem;
  onFixAttempt?: () => void;
}

/** Says why there is no position, and offers the way to get one. */
export function PositionHint({ problem, onFixAttempt }: Props): ReactNode {
  const { openSettings } = useDevice();
  const locator = useLocator();

  function tryToFix(): void {
    onFixAttempt?.();
    if (problem === 'noFix') locator.locate();
    else openSettings(problem === 'denied' ? 'app' : 'location');
  }

  const label = problem === 'noFix' ? 'Try again' : 'Open settings';
  return (
    <Hint
      icon="navigate-outline"
      text={PROBLEM_TEXTS[problem]}
      action={{ label, onPress: tryToFix }}
    />
  );
}
