import { useApi } from '@/api';
import { OnlineButton, useSubmit, useWrite } from '@/features/failures';
import { Button, showToast, Text, TextField } from '@/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { codeAnswerSchema, LOGIN_CODE_MINUTES } from '@lorg/contract';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSessionStore } from './session';

interface Props {
  email: string;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onChangeAddress }: Props): ReactNode {
  const api = useApi();
  const store = useSessionStore();
  const form = useForm({
    resolver: zodResolver(codeAnswerSchema),
    defaultValues: { email, code: '' },
  });

  const verify = useSubmit(form, async (answer) => {
    store.setState({ session: await api.verifyCode(answer) });
  });
  const resend = useWrite(async () => {
    await api.requestCode({ email });
    form.reset();
    showToast('A new code is on its way');
  });

  return (
    <FormProvider {...form}>
      <Text tone="soft">
        We sent a code to {email}. It works for {LOGIN_CODE_MINUTES} minutes.
      </Text>
      <TextField
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={verify.onPress}
      />
      <OnlineButton label="Sign in" {...verify} />
      <View>
        <Button label="Send a new code" look="quiet" {...resend} />
        <Button label="Use another address" look="quiet" onPress={onChangeAddress} />
      </View>
    </FormProvider>
  );
}
