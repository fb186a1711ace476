import { useApi } from '@/api';
import { useMessageForm } from '@/features/contact';
import { OnlineButton } from '@/features/failures';
import { goBack } from '@/lib/goBack';
import { useDevice } from '@/native';
import { EMAIL_INPUT, Page, PageBody, TextField } from '@/ui';
import { feedbackFormSchema, MESSAGE_LENGTH } from '@lorg/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useDeviceId } from './useDeviceId';

export function FeedbackScreen(): ReactNode {
  const api = useApi();
  const deviceId = useDeviceId();
  const { appVersion } = useDevice().settings;
  const { report: reportedUrl = '' } = useLocalSearchParams<{ report?: string }>();
  const { form, sending } = useMessageForm({
    name: `feedback ${reportedUrl}`,
    schema: feedbackFormSchema,
    startingValues: { body: reportedUrl && `I am reporting ${reportedUrl} because ` },
    send: (feedback) => api.sendFeedback({ ...feedback, appVersion, deviceId }),
    successText: 'Thank you. We have your feedback.',
  });

  return (
    <Page title="Feedback" onBack={goBack}>
      <PageBody>
        <FormProvider {...form}>
          <TextField name="body" label="Message" multiline countTo={MESSAGE_LENGTH.max} />
          <TextField
            name="email"
            label="Your e-mail"
            placeholder="If you would like a reply"
            isOptional
            {...EMAIL_INPUT}
          />
          <OnlineButton label="Send feedback" {...sending} />
        </FormProvider>
      </PageBody>
    </Page>
  );
}
