import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Action } from './TextButton';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  action?: Action;
}

/** Stands where content would be, when there is none or it failed to load. */
export function Notice({ icon, title, text, action }: Props): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-1 h-13 w-13 items-center justify-center rounded-full bg-recessed">
        <Icon name={icon} size={26} tone="soft" />
      </View>
      <Text role="heading" variant="section" className="text-center">
        {title}
      </Text>
      <Text variant="note" tone="soft" className="mb-2 text-center">
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}
