import { useSession } from '@/features/sign-in';
import { useDevice } from '@/native';
import { Page, PageBody, RowCard } from '@/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountRows } from './AccountRows';
import { MenuRow } from './MenuRow';

const APP_TEXT = 'Lorg helps lost pets get home, anywhere in Ireland.';

export function MoreScreen(): ReactNode {
  const { share, settings } = useDevice();
  const session = useSession();

  return (
    <Page title="More">
      <PageBody>
        <RowCard>
          <MenuRow
            label="Feedback"
            icon="chatbox-ellipses-outline"
            needsConnection
            onPress={() => router.navigate('/feedback')}
          />
          <MenuRow
            label="Share the app"
            icon="share-social-outline"
            onPress={() => share(`${APP_TEXT}\n${settings.storeUrl}`)}
          />
          <MenuRow
            label="About"
            icon="information-circle-outline"
            onPress={() => router.navigate('/about')}
          />
        </RowCard>
        {session && <AccountRows />}
      </PageBody>
    </Page>
  );
}
