import { useNavigation } from '@react-navigation/native';
import type { SignInReason } from '../navigation/types';
import { useStores } from './hooks';

/** Returns a function that opens Sign in and, once the user is back, resolves to whether they signed in. */
export const useRequestSignIn = () => {
  const navigation = useNavigation();
  const { session } = useStores();
  return (reason: SignInReason) =>
    new Promise<boolean>(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve(session.getState().token !== null);
      });
      navigation.navigate('SignIn', { reason });
    });
};
