import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  CardRow,
  ChipRow,
  Disclaimer,
  Header,
  PhotoHeader,
  QuoteLabel,
  Screen,
  showToast,
  Surface,
  Text,
} from '../../components';
import { useReportQuotaSpent } from '../../hooks/useReportQuotaSpent';
import { usePickCandidate } from '../../queries/scans';
import { getErrorCode } from '../../services/api/apiError';
import type { Scan } from '../../services/api/types';
import { useScanImage } from '../../stores/scans/hooks';
import type { ScanEntry } from '../../stores/scans/scanEntry';
import { ConfidenceChip } from './ConfidenceChip';
import { ScanBackBanner } from './ScanBackBanner';

interface AmbiguousResultProps {
  entry: ScanEntry;
  scan: Scan;
}

export const AmbiguousResult = ({ entry, scan }: AmbiguousResultProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportQuotaSpent = useReportQuotaSpent();
  const {
    mutate: pickCandidate,
    isPending,
    variables: pickedId,
  } = usePickCandidate(scan.id);

  const likeliestCard = scan.candidates.at(0)?.card;
  const player = likeliestCard?.player;
  const isPlayerCertain = scan.candidates.every(
    ({ card }) => card.player === player,
  );

  const reportFailure = (error: unknown) => {
    const code = getErrorCode(error);
    if (code === 'quota_exhausted') {
      reportQuotaSpent();
    } else {
      showToast(t(`errors.${code}`), 'error');
    }
  };

  return (
    <Screen header={<Header title={t('result.title')} />}>
      <PhotoHeader imageSource={useScanImage(entry)}>
        <Text role="heading" variant="heading">
          {t('result.ambiguous.title', { count: scan.candidates.length })}
        </Text>
        <Text color="textSecondary">
          {player && isPlayerCertain
            ? t('result.ambiguous.playerMessage', { player })
            : t('result.ambiguous.message')}
        </Text>
        <ChipRow>
          <ConfidenceChip confidence={scan.confidence} />
        </ChipRow>
      </PhotoHeader>
      <ScanBackBanner entry={entry} />
      {scan.candidates.map(({ card, isParallelUnsure }) => (
        <Surface key={card.id} isPadded={false}>
          <CardRow
            testID="candidate"
            card={card}
            hasChevron
            disabled={isPending}
            trailing={
              isPending && pickedId === card.id ? (
                <ActivityIndicator />
              ) : (
                !isParallelUnsure && <QuoteLabel cardId={card.id} />
              )
            }
            onPress={() => pickCandidate(card.id, { onError: reportFailure })}
          />
        </Surface>
      ))}
      <Button
        variant="secondary"
        icon="magnify"
        label={t('result.ambiguous.search')}
        onPress={() =>
          navigation.navigate('FindCard', {
            scanId: scan.id,
            query: player,
          })
        }
      />
      <Button
        variant="text"
        label={t('result.editDetails')}
        onPress={() =>
          navigation.navigate('EditDetails', {
            scanId: scan.id,
            card: likeliestCard ?? {},
          })
        }
      />
      <Disclaimer />
    </Screen>
  );
};
