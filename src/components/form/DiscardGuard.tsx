import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ConfirmDialog';

/**
 * Asks before the user goes back from a form with unsaved text. Pass
 * `isDirty && !isSubmitting && !isSubmitSuccessful`, so that leaving after a save asks nothing.
 */
export const DiscardGuard = ({ isActive }: { isActive: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        isVisible
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
};
