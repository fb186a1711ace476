import { usePosition } from '@/features/position';
import { cameraAcross, IRELAND_CAMERA } from '@/lib/mapGeometry';
import { useDevice } from '@/native';
import { Button, Page, Text } from '@/ui';
import type { ListingType, Point } from '@lorg/contract';
import { useState, type ReactNode } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const KM_ACROSS = 1.5;

interface Props {
  type: ListingType;
  startingPin: Point | null;
  onChoose: (pin: Point) => void;
  onClose: () => void;
}

/** Full screen, because on Android a map inside a scrolling form takes the form's touches. */
export function PinPicker({ type, startingPin, onChoose, onClose }: Props): ReactNode {
  const { Canvas, Pin } = useDevice().map;
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const { fix } = usePosition();
  const [pin, setPin] = useState(startingPin);
  const [camera] = useState(() => {
    const centre = startingPin ?? fix;
    return centre ? cameraAcross(centre, KM_ACROSS, width) : IRELAND_CAMERA;
  });

  function choose(): void {
    if (pin) onChoose(pin);
    onClose();
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Page title="Place the pin" onBack={onClose}>
        <Canvas camera={camera} bottomInset={0} showsUser={fix !== null} onPress={setPin}>
          {pin && <Pin {...pin} type={type} onDragEnd={setPin} />}
        </Canvas>
        <View className="gap-3 p-4" style={{ marginBottom: bottom }}>
          <Text variant="note" tone="soft" className="text-center">
            Tap the map, or hold the pin and drag it.
          </Text>
          <Button label="Use this spot" isDisabled={!pin} onPress={choose} />
        </View>
      </Page>
    </Modal>
  );
}
