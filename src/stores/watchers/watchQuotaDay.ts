import { startOfTomorrow } from 'date-fns';
import { AppState } from 'react-native';
import type { Stores } from '../createStores';

/** Notifies the quota's subscribers at local midnight, when `selectRemainingScans` changes without a new quota. */
export const watchQuotaDay = ({ quota }: Stores) => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const scheduleMidnightTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(
      handleTimeChange,
      startOfTomorrow().getTime() - Date.now(),
    );
  };

  const handleTimeChange = () => {
    quota.setState(state => ({ ...state }));
    scheduleMidnightTimer();
  };

  // In the background, timers can be suspended and the time zone can change.
  const appStateSubscription = AppState.addEventListener(
    'change',
    status => status === 'active' && handleTimeChange(),
  );
  scheduleMidnightTimer();

  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
};
