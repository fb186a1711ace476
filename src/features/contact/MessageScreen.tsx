import { useApi } from '@/api';
import { OnlineButton } from '@/features/failures';
import { goBack } from '@/lib/goBack';
import { EMAIL_INPUT, Page, PageBody, Text, TextField } from '@/ui';
import { contactMessageSchema, MESSAGE_LENGTH } from '@lorg/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useMessageForm } from './useMessageForm';

export function MessageScreen(): ReactNode {
  const api = useApi();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { form, sending } = useMessageForm({
    name: `message ${id}`,
    schema: contactMessageSchema,
    send: (message) => api.sendMessage(id, message),
    successText: 'Message sent',
  });

  return (
    <Page title="E-mail the poster" onBack={goBack}>
      <PageBody>
        <FormProvider {...form}>
          <Text tone="soft">
            We pass your message on with your address, so that they can reply.
          </Text>
          <TextField
            name="senderName"
            label="Your name"
            autoComplete="name"
            autoCapitalize="words"
          />
          <TextField name="senderEmail" label="Your e-mail" {...EMAIL_INPUT} />
          <TextField name="body" label="Message" multiline countTo={MESSAGE_LENGTH.max} />
          <OnlineButton label="Send" {...sending} />
        </FormProvider>
      </PageBody>
    </Page>
  );
}
