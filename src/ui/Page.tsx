import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';

interface Props {
  title: string;
  onBack?: () => void;
  action?: Action;
  children: ReactNode;
}

export function Page({ title, onBack, action, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <View className={`min-h-13 flex-row items-center pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}>
        {onBack && <RoundButton label="Back" icon="chevron-back" onPress={onBack} />}
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      {children}
    </View>
  );
}
