import { useTranslation } from 'react-i18next';
import { AmountSheet } from '../../components';
import type { WatchedCard } from '../../services/api/types';
import { useSettings } from '../../stores/hooks';
import { useWatchActions } from './useWatchActions';

interface TargetSheetProps {
  watched: WatchedCard;
  onClose(): void;
}

export const TargetSheet = ({ watched, onClose }: TargetSheetProps) => {
  const { t } = useTranslation();
  const currency = useSettings(settings => settings.currency);
  const { setTarget } = useWatchActions();
  return (
    <AmountSheet
      isVisible
      title={watched.card.player}
      label={t('watchlist.target.title')}
      hint={t('watchlist.target.hint')}
      amount={watched.target?.amount ?? null}
      currency={watched.target?.currency ?? currency}
      onSave={target => setTarget(watched.id, target)}
      onClose={onClose}
    />
  );
};
