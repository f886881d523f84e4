import { useState } from 'react';
import { Header, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useSession } from '../../stores/hooks';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export const SignInScreen = ({
  navigation,
  route,
}: RootScreenProps<'SignIn'>) => {
  const expiredEmail = useSession(({ account }) => account?.email);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  // Changing accounts deletes unsaved scans, and only signing out warns of that.
  const isEmailFixed = expiredEmail !== undefined;

  return (
    <Screen header={<Header backIcon="close" />}>
      {isCodeSent ? (
        <CodeStep
          email={email}
          onChangeEmail={isEmailFixed ? undefined : () => setIsCodeSent(false)}
          onSignedIn={() => navigation.isFocused() && navigation.goBack()}
        />
      ) : (
        <EmailStep
          initialEmail={email}
          isEmailFixed={isEmailFixed}
          reason={route.params?.reason ?? 'general'}
          onCodeSent={sentEmail => {
            setEmail(sentEmail);
            setIsCodeSent(true);
          }}
        />
      )}
    </Screen>
  );
};
