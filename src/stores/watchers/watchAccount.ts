import type { Stores } from '../createStores';

/** Reloads what depends on the account or its tier, and sends changed preferences. */
export const watchAccount = ({
  queryClient,
  accountService,
  session,
  settings,
  quota,
  sync,
}: Stores) => {
  const unsubscribeSession = session.subscribe((state, previous) => {
    if (
      previous.account !== null &&
      state.account?.id !== previous.account.id
    ) {
      queryClient.resetQueries();
      sync.getState().dismissRejections();
    } else if (state.token !== previous.token) {
      queryClient.invalidateQueries();
    } else if (state.account?.isPro !== previous.account?.isPro) {
      queryClient.invalidateQueries();
      quota.getState().refreshQuota();
    }
  });

  const unsubscribeSettings = settings.subscribe(
    ({ hasUnsentPreferences, language, currency }, previous) => {
      if (
        hasUnsentPreferences &&
        (language !== previous.language || currency !== previous.currency)
      ) {
        accountService.refreshAccount();
      }
    },
  );

  return () => {
    unsubscribeSession();
    unsubscribeSettings();
  };
};
