import { millisecondsInDay } from 'date-fns/constants';
import type { Stores } from '../createStores';

/** Ends Pro at its expiry, which no server event announces. */
export const watchProExpiry = ({ session }: Stores) => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const checkExpiry = () => {
    clearTimeout(timer);
    const { account } = session.getState();
    if (!account?.isPro || account.proExpiresAt === null) {
      return;
    }
    const remainingMs = Date.parse(account.proExpiresAt) - Date.now();
    if (remainingMs <= 0) {
      session.setState({ account: { ...account, isPro: false } });
    } else {
      // A delay above 24.8 days overflows setTimeout.
      timer = setTimeout(checkExpiry, Math.min(remainingMs, millisecondsInDay));
    }
  };

  const unsubscribe = session.subscribe(checkExpiry);
  checkExpiry();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
};
