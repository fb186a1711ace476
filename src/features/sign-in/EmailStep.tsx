import { useApi } from '@/api';
import { OnlineButton, useSubmit } from '@/features/failures';
import { EMAIL_INPUT, Text, TextField } from '@/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@lorg/contract';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

export function EmailStep({ onSent }: { onSent: (email: string) => void }): ReactNode {
  const api = useApi();
  const form = useForm({ resolver: zodResolver(codeRequestSchema) });
  const send = useSubmit(form, async (request) => {
    await api.requestCode(request);
    onSent(request.email);
  });

  return (
    <FormProvider {...form}>
      <Text tone="soft">
        We will e-mail you a 6-digit code. There is no password, and your address is never shown to
        anyone.
      </Text>
      <TextField
        name="email"
        label="Your e-mail"
        enterKeyHint="send"
        onSubmitEditing={send.onPress}
        {...EMAIL_INPUT}
      />
      <OnlineButton label="Send code" {...send} />
    </FormProvider>
  );
}
