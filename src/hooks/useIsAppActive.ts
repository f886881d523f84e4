import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = (onChange: () => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

const getIsActive = () =>
  AppState.currentState !== 'background' &&
  AppState.currentState !== 'inactive';

export const useIsAppActive = (): boolean =>
  useSyncExternalStore(subscribeToAppState, getIsActive);
