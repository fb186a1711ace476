import { ChoiceField, Hint } from '@/ui';
import { LISTING_TYPES, PET_TYPES, type Listing } from '@lorg/contract';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { useDrafts } from './drafts';
import { PhotoField } from './PhotoField';
import { SaveButtons } from './SaveButtons';
import { ContactSection, PetSection, PlaceSection } from './sections';
import { useDraftedForm } from './useDraftedForm';
import { usePhotoPicking } from './usePhotoPicking';
import { usePlace } from './usePlace';
import { useSaveListing } from './useSaveListing';

interface Props {
  id: string;
  /** The owner's copy of the listing, unless it is a new one. */
  saved?: Listing;
  /** The parent answers by mounting a fresh editor. */
  onDraftDiscarded: () => void;
}

export function ListingEditor({ id, saved, onDraftDiscarded }: Props): ReactNode {
  const drafts = useDrafts();
  const drafted = useDraftedForm(id, saved);
  const picking = usePhotoPicking(drafted);
  const place = usePlace(drafted.form);
  const saving = useSaveListing(drafted.form, { id, isNew: !saved, isAbroad: place.isAbroad });
  const isLocked = saving.save.isBusy;

  function discardDraft(): void {
    drafts.discard(id);
    onDraftDiscarded();
  }

  return (
    <FormProvider {...drafted.form}>
      {drafted.restored && (
        <Hint
          icon="create-outline"
          text="We kept your unsaved changes"
          action={{ label: 'Discard', onPress: discardDraft }}
        />
      )}
      {/* An upload can take a minute, and a change made meanwhile would not be in what is saved. */}
      <View
        pointerEvents={isLocked ? 'none' : 'auto'}
        aria-hidden={isLocked}
        className={isLocked ? 'gap-4 opacity-60' : 'gap-4'}
      >
        <ChoiceField name="type" label="Lost or found" values={LISTING_TYPES} />
        <ChoiceField name="petType" label="Pet type" values={PET_TYPES} />
        <PhotoField savedUrl={saved?.photoUrl ?? null} picking={picking} />
        <PetSection />
        <PlaceSection place={place} />
        <ContactSection />
      </View>
      <SaveButtons {...saving} isPhotoPending={picking.isBusy} />
    </FormProvider>
  );
}
