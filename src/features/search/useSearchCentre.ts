import { useLocator, usePosition } from '@/features/position';
import { distanceKm, roundToStreet, type Point } from '@lorg/contract';
import { useEffect, useState } from 'react';

/** A fix wanders a little, and each new centre would restart the list from its top. */
const REAL_MOVE_KM = 0.25;

/** Where "near me" is measured from. It looks for the position only when that filter is on. */
export function useSearchCentre(isWanted: boolean): Point | null {
  const locator = useLocator();
  const { fix, status } = usePosition();
  const [centre, setCentre] = useState<Point | null>(null);

  const hasMoved = fix && (!centre || distanceKm(centre, fix) > REAL_MOVE_KM);
  if (hasMoved) setCentre(roundToStreet(fix));

  useEffect(() => {
    if (isWanted) locator.locate();
  }, [isWanted, locator]);

  // Losing the fix indoors keeps the last centre. Withdrawing the position does not.
  const isRefused = status === 'denied' || status === 'switchedOff';
  return isWanted && !isRefused ? centre : null;
}
