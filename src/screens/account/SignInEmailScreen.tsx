import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { z } from 'zod';

import { SignInLayout } from '@/components/account/SignInLayout';
import { useRequestCode } from '@/hooks/apis/account/useRequestCode';
import type { SignInParamList } from '@/navigation/types';
import { Button, Caption, TextField } from '@/shared/components';
import { emailSchema } from '@/shared/helpers/schemas';
import { useZodForm } from '@/shared/hooks/useZodForm';

const formSchema = z.object({ email: emailSchema });

export function SignInEmailScreen({
  navigation,
}: NativeStackScreenProps<SignInParamList, 'SignInEmail'>) {
  const { control, handleSubmit } = useZodForm(formSchema, { email: '' });
  const requestCode = useRequestCode();

  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) }),
  );

  return (
    <SignInLayout
      title="Less waiting, more playing"
      message="Book a court, join open play and know exactly when you're up."
    >
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Send me a code" loading={requestCode.isPending} onPress={submitForm} />
      <Caption align="center">New here? The same code creates your account.</Caption>
    </SignInLayout>
  );
}
