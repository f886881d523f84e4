import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { useFormatters } from '../../i18n';
import type { WatchedCard } from '../../services/api/types';
import { TargetSheet } from './TargetSheet';

/** The target price of a watched card, as a row on Result. */
export const TargetRow = ({ watched }: { watched: WatchedCard }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon="bell-outline"
        label={t('watchlist.target.title')}
        value={
          watched.target
            ? formatMoney(watched.target)
            : t('watchlist.target.set')
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TargetSheet watched={watched} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
};
