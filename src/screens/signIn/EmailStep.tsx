import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormTextField, Text } from '../../components';
import type { SignInReason } from '../../navigation/types';
import { getErrorCode } from '../../services/api/apiError';
import { useStores } from '../../stores/hooks';
import { StepHeading } from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  isEmailFixed: boolean;
  reason: 'general' | SignInReason;
  onCodeSent(email: string): void;
}

export const EmailStep = ({
  initialEmail,
  isEmailFixed,
  reason,
  onCodeSent,
}: EmailStepProps) => {
  const { t } = useTranslation();
  const { accountService } = useStores();
  const invalidMessage = t('account.email.invalid');
  const schema = z.object({
    email: z
      .string()
      .trim()
      .pipe(
        z.email({ pattern: z.regexes.unicodeEmail, error: invalidMessage }),
      ),
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail },
  });

  const requestCode = handleSubmit(async ({ email }) => {
    try {
      await accountService.requestCode(email);
      onCodeSent(email);
    } catch (error) {
      const code = getErrorCode(error);
      setError('email', {
        message:
          code === 'invalid_request' ? invalidMessage : t(`errors.${code}`),
      });
    }
  });

  return (
    <>
      <StepHeading
        icon="shield-lock-outline"
        title={t(`account.reasons.${reason}.title`)}
        message={t(`account.reasons.${reason}.message`)}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        readOnly={isEmailFixed}
        autoFocus={!isEmailFixed}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => requestCode()}
      />
      <Button
        label={t('account.email.submit')}
        isLoading={formState.isSubmitting}
        onPress={requestCode}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t(isEmailFixed ? 'account.email.fixedHint' : 'account.email.hint')}
      </Text>
    </>
  );
};
