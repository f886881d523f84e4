import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  describeRelease,
  Row,
  RowGroup,
  SearchField,
  Skeleton,
  SPORT_ICONS,
  Text,
} from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useReleaseSearch } from '../../queries/catalog';
import { getErrorCode } from '../../services/api/apiError';
import type { Release } from '../../services/api/types';

export const ReleasePicker = ({
  onSelect,
}: {
  onSelect(release: Release): void;
}) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const { data: releases, error, refetch } = useReleaseSearch(searchText);

  const renderResults = () => {
    if (error) {
      return (
        <Banner
          tone="negative"
          icon="refresh"
          message={t(`errors.${getErrorCode(error)}`)}
          onPress={refetch}
        />
      );
    }
    if (releases === undefined) {
      return <Skeleton height={52} />;
    }
    if (releases.length === 0) {
      return <Text color="textSecondary">{t('batch.options.noReleases')}</Text>;
    }
    return (
      <RowGroup>
        {releases.map(release => (
          <Row
            key={release.id}
            icon={SPORT_ICONS[release.sport]}
            label={describeRelease(release)}
            description={t(`common.sports.${release.sport}`)}
            onPress={() => onSelect(release)}
          />
        ))}
      </RowGroup>
    );
  };

  return (
    <>
      <SearchField
        label={t('batch.options.searchReleases')}
        hint={t('batch.options.releaseHint')}
        value={text}
        onChangeText={setText}
      />
      {searchText !== '' && renderResults()}
    </>
  );
};
