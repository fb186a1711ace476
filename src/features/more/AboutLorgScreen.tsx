import { goBack } from '@/lib/goBack';
import { useDevice } from '@/native';
import { Page, PageBody, Text } from '@/ui';
import { MESSAGE_KEPT_DAYS } from '@lorg/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const SECTIONS = {
  Privacy: [
    'To find listings, your phone sends us the area on your map or, for Near me, your position to about 100 m. We keep neither. Apple or Google draws the map.',
    'Everything in a listing is public, including its pin and phone number. Your e-mail address stays on our server until you delete your account.',
    `We keep messages to posters for up to ${MESSAGE_KEPT_DAYS} days, and we keep the feedback that you send us. To limit abuse, we hold a hash of your IP address for about a day when you send something. Lorg has no advertising or tracking.`,
  ],
  'Data credits': [
    'Place names from GeoNames (geonames.org), licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0). Made with Natural Earth.',
    'Source: Office for National Statistics, licensed under the Open Government Licence (nationalarchives.gov.uk/doc/open-government-licence). Contains National Statistics data © Crown copyright and database right 2018. Contains OS data © Crown copyright and database right 2018.',
    'We have filtered, merged and edited this data.',
  ],
};

export function AboutLorgScreen(): ReactNode {
  const { appVersion } = useDevice().settings;

  return (
    <Page title="About" onBack={goBack}>
      <PageBody>
        <View className="gap-1">
          <Text variant="display">Lorg</Text>
          <Text>
            Lost and found pets in Ireland. The name is Irish for a paw print, and for searching.
          </Text>
          <Text variant="note" tone="soft">
            Version {appVersion}
          </Text>
        </View>
        {Object.entries(SECTIONS).map(([title, paragraphs]) => (
          <View key={title} className="gap-2 rounded-card bg-surface p-4">
            <Text role="heading" variant="section">
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="note" tone="soft">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </PageBody>
    </Page>
  );
}
