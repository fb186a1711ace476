import { ChoiceField, Text, TextField } from '@/ui';
import { AGE_BANDS, DESCRIPTION_LENGTH, MICROCHIP_STATES, SEXES } from '@lorg/contract';
import type { ReactNode } from 'react';
import { CountyField } from './CountyField';
import { EventDateField } from './EventDateField';
import { LocationField } from './LocationField';
import type { PlaceControl } from './usePlace';

function Heading({ text }: { text: string }): ReactNode {
  return (
    <Text role="heading" variant="section" className="mt-4">
      {text}
    </Text>
  );
}

export function PetSection(): ReactNode {
  return (
    <>
      <TextField
        name="petName"
        label="Pet’s name"
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField name="breed" label="Breed" isOptional />
      <TextField name="colour" label="Colour" />
      <ChoiceField name="sex" label="Sex" values={SEXES} />
      <ChoiceField name="ageBand" label="Age" values={AGE_BANDS} />
      <ChoiceField name="microchipped" label="Microchipped" values={MICROCHIP_STATES} />
      <TextField
        name="description"
        label="Description"
        placeholder="Markings, collar, and what happened"
        multiline
        countTo={DESCRIPTION_LENGTH.max}
      />
    </>
  );
}

export function PlaceSection({ place }: { place: PlaceControl }): ReactNode {
  return (
    <>
      <Heading text="When and where" />
      <EventDateField />
      <LocationField place={place} />
      <TextField
        name="town"
        label="Town"
        autoCapitalize="words"
        autoCorrect={false}
        onEdit={() => place.noteEdit('town')}
      />
      <CountyField onEdit={() => place.noteEdit('county')} />
    </>
  );
}

export function ContactSection(): ReactNode {
  return (
    <>
      <Heading text="How to reach you" />
      <TextField
        name="contactName"
        label="Contact name"
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <TextField
        name="contactPhone"
        label="Contact phone"
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
      <Text variant="note" tone="soft">
        The pin and phone number are public. Your e-mail address is not.
      </Text>
    </>
  );
}
