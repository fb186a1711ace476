import { PositionHint, problemOf, useLocator } from '@/features/position';
import { Button, FieldFrame, Hint } from '@/ui';
import { OUTSIDE_IRELAND_MESSAGE, roundToStreet } from '@lorg/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useEditorForm } from './formValues';
import { PinPicker } from './PinPicker';
import type { PlaceControl } from './usePlace';

/** A fix from a mobile mast, or under the approximate permission, is further out than this. */
const ROUGH_FIX_METRES = 200;

export function LocationField({ place }: { place: PlaceControl }): ReactNode {
  const { control, getValues } = useEditorForm();
  const { errors } = useFormState({ control, name: 'lat' });
  const locator = useLocator();
  const locating = useMutation({ mutationFn: () => locator.locate('precise') });
  const [isPicking, setIsPicking] = useState(false);

  const problem = locating.data && problemOf(locating.data);
  const isRough = (locating.data?.fix?.accuracyMetres ?? 0) > ROUGH_FIX_METRES;
  const pinText = isRough
    ? 'Your position is only approximate. Please adjust the pin.'
    : 'The pin is set';

  function pinMyLocation(): void {
    locating.mutate(undefined, { onSuccess: ({ fix }) => fix && place.setPin(roundToStreet(fix)) });
  }

  function openPicker(): void {
    // A fix that is still on its way must not move a pin placed by hand.
    locating.reset();
    setIsPicking(true);
  }

  return (
    <FieldFrame
      label="Location"
      error={place.isAbroad ? OUTSIDE_IRELAND_MESSAGE : errors.lat?.message}
    >
      <Button
        label="Use my location"
        icon="locate"
        look="tinted"
        isBusy={locating.isPending}
        onPress={pinMyLocation}
      />
      <Button
        label={place.pin ? 'Move the pin' : 'Place a pin on the map'}
        icon="map-outline"
        look="tinted"
        onPress={openPicker}
      />
      {problem && (
        <PositionHint
          problem={problem}
          onFixAttempt={problem === 'noFix' ? pinMyLocation : locating.reset}
        />
      )}
      {place.pin && !place.isAbroad && (
        <Hint icon="location" tone={isRough ? 'caution' : 'soft'} text={pinText} />
      )}
      {isPicking && (
        <PinPicker
          type={getValues('type') ?? 'lost'}
          startingPin={place.pin}
          onChoose={place.setPin}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
