import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';

import { getErrorText, isConnectionError } from '@/api/errorText';
import { CODE_LENGTH, CodeInput } from '@/components/account/CodeInput';
import { ResendCodeButton } from '@/components/account/ResendCodeButton';
import { SignInLayout } from '@/components/account/SignInLayout';
import { useVerifyCode } from '@/hooks/apis/account/useVerifyCode';
import type { SignInParamList } from '@/navigation/types';
import { Button, Notice, Row } from '@/shared/components';
import { playErrorHaptic } from '@/shared/helpers/haptics';
import { showErrorToast } from '@/shared/helpers/toast';

export function SignInCodeScreen({
  navigation,
  route,
}: NativeStackScreenProps<SignInParamList, 'SignInCode'>) {
  const { email } = route.params;
  const verifyCode = useVerifyCode(email);
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);

  function handleError(error: unknown) {
    if (isConnectionError(error)) {
      showErrorToast(getErrorText(error));
    } else {
      playErrorHaptic();
      setErrorText(getErrorText(error));
      setCode('');
    }
  }

  function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorText(`Enter all ${CODE_LENGTH} digits of the code.`);
    } else if (!verifyCode.isPending) {
      verifyCode.mutate(submittedCode, { onError: handleError });
    }
  }

  function handleChange(newCode: string) {
    setCode(newCode);
    setErrorText(null);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      submitCode(newCode);
    }
  }

  return (
    <SignInLayout
      title="Check your email"
      message={`We sent a ${CODE_LENGTH}-digit code to ${email}. It works for 10 minutes.`}
    >
      <CodeInput value={code} invalid={errorText !== null} onChange={handleChange} />
      {errorText !== null && <Notice tone="error" message={errorText} />}
      <Button label="Sign in" loading={verifyCode.isPending} onPress={() => submitCode(code)} />
      <Row justify="space-between" wrap>
        <Button variant="text" size="small" label="Use another email" onPress={navigation.goBack} />
        <ResendCodeButton email={email} />
      </Row>
    </SignInLayout>
  );
}
