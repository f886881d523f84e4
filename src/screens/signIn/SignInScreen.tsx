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

  return (
    <Screen header={<Header backIcon="close" />}>
      {isCodeSent ? (
        <CodeStep
          email={email}
          onChangeEmail={() => setIsCodeSent(false)}
          onSignedIn={() => navigation.isFocused() && navigation.goBack()}
        />
      ) : (
        <EmailStep
          initialEmail={email}
          // Changing accounts deletes unsaved scans, and only signing out warns of that.
          isEmailFixed={expiredEmail !== undefined}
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
