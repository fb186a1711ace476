import { Button, FieldFrame, Hint, Photo, RoundButton, Spinner } from '@/ui';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useEditorForm } from './formValues';
import type { PhotoPicking } from './usePhotoPicking';

const ORIGINS = [
  { origin: 'camera', label: 'Camera', icon: 'camera-outline' },
  { origin: 'library', label: 'Library', icon: 'images-outline' },
] as const;

const DENIED_TEXTS = {
  camera: 'Lorg is not allowed to use the camera',
  library: 'Lorg is not allowed to see your photos',
};

interface Props {
  savedUrl: string | null;
  picking: PhotoPicking;
}

export function PhotoField({ savedUrl, picking }: Props): ReactNode {
  const { control, setValue } = useEditorForm();
  const { field: photoKey, fieldState } = useController({ control, name: 'photoKey' });
  const newPhoto = useWatch({ control, name: 'newPhoto' });
  const url = newPhoto?.photoUri ?? (photoKey.value === null ? null : savedUrl);
  const error = picking.hasFailed
    ? 'That photo could not be opened. Try another.'
    : fieldState.error?.message;
  const openSettings = { label: 'Open settings', onPress: picking.allowInSettings };

  function remove(): void {
    setValue('newPhoto', null);
    photoKey.onChange(null);
  }

  return (
    <FieldFrame label="Photo" aside="Optional" error={error}>
      {url && (
        <View>
          <Photo
            url={url}
            label="The listing’s photo"
            className="aspect-[3/2] w-full rounded-card"
          />
          <View className="absolute right-2 top-2">
            <RoundButton
              label="Remove photo"
              icon="trash-outline"
              look="onPhoto"
              onPress={remove}
            />
          </View>
        </View>
      )}
      {picking.isBusy && <Spinner label="Preparing the photo" />}
      <View className="flex-row gap-2">
        {ORIGINS.map(({ origin, ...button }) => (
          <View key={origin} className="flex-1">
            <Button
              {...button}
              look="tinted"
              isDisabled={picking.isBusy || picking.denied.includes(origin)}
              onPress={() => picking.pick(origin)}
            />
          </View>
        ))}
      </View>
      {picking.denied.map((origin) => (
        <Hint
          key={origin}
          icon="lock-closed-outline"
          tone="caution"
          text={DENIED_TEXTS[origin]}
          action={openSettings}
        />
      ))}
    </FieldFrame>
  );
}
