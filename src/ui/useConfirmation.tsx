import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface Options {
  question: string;
  consequence: string;
  action: ButtonProps;
}

interface Confirmation {
  ask: () => void;
  /** For the caller to render. It is empty until asked. */
  sheet: ReactNode;
}

export function useConfirmation({ question, consequence, action }: Options): Confirmation {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);

  function confirm(): void {
    close();
    action.onPress();
  }

  const sheet = isAsking && (
    <BottomSheet title={question} onClose={close}>
      <ScrollView contentContainerClassName="gap-2 px-4 pb-4">
        <Text tone="soft" className="mb-2">
          {consequence}
        </Text>
        <Button {...action} onPress={confirm} />
        <Button label="Cancel" look="quiet" onPress={close} />
      </ScrollView>
    </BottomSheet>
  );
  return { ask: () => setIsAsking(true), sheet };
}
