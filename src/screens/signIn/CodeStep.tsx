import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, showToast, Text } from '../../components';
import { getErrorCode } from '../../services/api/apiError';
import { useStores } from '../../stores/hooks';
import { spacing } from '../../theme';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  /** Absent when the email is fixed. */
  onChangeEmail?(): void;
  onSignedIn(): void;
}

const useCountdown = (initialSeconds: number) => {
  const [seconds, setSeconds] = useState(initialSeconds);
  useEffect(() => {
    if (seconds > 0) {
      const timer = setTimeout(() => setSeconds(seconds - 1), 1000);
      return () => clearTimeout(timer);
    }
  }, [seconds]);
  return [seconds, setSeconds] as const;
};

export const CodeStep = ({
  email,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps) => {
  const { t } = useTranslation();
  const { platform, accountService } = useStores();
  const [code, setCode] = useState('');
  const [resendSeconds, setResendSeconds] = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useMutation({
    mutationFn: (enteredCode: string) =>
      accountService.signIn(email, enteredCode),
    onSuccess: onSignedIn,
    onError: error => {
      platform.haptics.trigger('error');
      const errorCode = getErrorCode(error);
      // After a connection failure the code stays, for the retry.
      if (errorCode === 'code_incorrect' || errorCode === 'code_expired') {
        setCode('');
      }
      if (errorCode === 'code_expired') {
        setResendSeconds(0);
      }
    },
  });

  const resend = useMutation({
    mutationFn: () => accountService.requestCode(email),
    onSuccess: () => {
      setCode('');
      setResendSeconds(RESEND_DELAY_SECONDS);
      verification.reset();
      showToast(t('account.code.resent'));
    },
    onError: error => showToast(t(`errors.${getErrorCode(error)}`), 'error'),
  });

  const changeCode = (nextCode: string) => {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    }
  };

  return (
    <>
      <StepHeading
        icon="email-fast-outline"
        title={t('account.code.title')}
        message={t('account.code.message', { email })}
      />
      <CodeInput
        code={code}
        isInvalid={verification.isError}
        onChange={changeCode}
      />
      {verification.isError && (
        <Text role="alert" variant="caption" color="negative">
          {t(`errors.${getErrorCode(verification.error)}`)}
        </Text>
      )}
      <Button
        label={t('account.signIn')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <View>
        {resendSeconds > 0 ? (
          <Text
            color="textSecondary"
            align="center"
            isTabular
            style={styles.countdown}
          >
            {t('account.code.resendIn', { seconds: resendSeconds })}
          </Text>
        ) : (
          <Button
            variant="text"
            label={t('account.code.resend')}
            isLoading={resend.isPending}
            onPress={resend.mutate}
          />
        )}
        {onChangeEmail && (
          <Button
            variant="text"
            label={t('account.code.changeEmail')}
            onPress={onChangeEmail}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
