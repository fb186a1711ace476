import { OnlineButton } from '@/features/failures';
import { Hint } from '@/ui';
import type { ReactNode } from 'react';
import type { Saving } from './useSaveListing';

interface Props extends Saving {
  isPhotoPending: boolean;
}

export function SaveButtons({
  save,
  uploadProblem,
  saveWithoutPhoto,
  isPhotoPending,
}: Props): ReactNode {
  if (!uploadProblem) return <OnlineButton label="Save" isDisabled={isPhotoPending} {...save} />;

  return (
    <>
      <Hint icon="alert-circle-outline" tone="caution" text={uploadProblem} />
      <OnlineButton label="Retry" {...save} />
      <OnlineButton label="Save without photo" look="tinted" onPress={saveWithoutPhoto} />
    </>
  );
}
