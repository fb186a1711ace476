import { useReturnToInterruptedForm } from '@/features/posting';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { FloatingTabs, TABS } from './FloatingTabs';

export function MainTabs(): ReactNode {
  useReturnToInterruptedForm();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabs {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
