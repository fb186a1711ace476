import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface Props {
  question: string;
  consequence: string;
  action: ButtonProps;
  onClose: () => void;
}

export function ConfirmSheet({ question, consequence, action, onClose }: Props): ReactNode {
  function confirm(): void {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet title={question} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-2 px-4 pb-4">
        <Text tone="soft" className="mb-2">
          {consequence}
        </Text>
        <Button {...action} onPress={confirm} />
        <Button label="Cancel" look="quiet" onPress={onClose} />
      </ScrollView>
    </BottomSheet>
  );
}
