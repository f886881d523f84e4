import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  CardRow,
  Chip,
  ChipRow,
  Disclaimer,
  Header,
  PhotoHeader,
  QuoteLabel,
  Screen,
  Surface,
  Text,
} from '../../components';
import type { Scan } from '../../services/api/types';
import { useScanImage } from '../../stores/scans/hooks';
import type { ScanEntry } from '../../stores/scans/scanEntry';
import { ConfidenceChip } from './ConfidenceChip';
import { ScanBackBanner } from './ScanBackBanner';
import { useCandidatePick } from './useCandidatePick';

// Confidence covers the exact card, so a lower figure would read as a wrong player.
const MIN_LIKELY_CONFIDENCE = 0.3;

interface AmbiguousResultProps {
  entry: ScanEntry;
  scan: Scan;
}

export const AmbiguousResult = ({ entry, scan }: AmbiguousResultProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickCandidate, pendingCardId } = useCandidatePick(scan.id);

  const likeliestCard = scan.candidates.at(0)?.card;
  const player = likeliestCard?.player;
  const isPlayerCertain =
    Boolean(player) &&
    scan.candidates.every(({ card }) => card.player === player);

  return (
    <Screen header={<Header title={t('result.title')} />}>
      <PhotoHeader imageSource={useScanImage(entry)}>
        <Text role="heading" variant="heading">
          {t('result.ambiguous.title', { count: scan.candidates.length })}
        </Text>
        <Text color="textSecondary">
          {isPlayerCertain
            ? t('result.ambiguous.playerMessage', { player })
            : t('result.ambiguous.message')}
        </Text>
        <ChipRow>
          {isPlayerCertain && scan.confidence < MIN_LIKELY_CONFIDENCE ? (
            <Chip
              tone="positive"
              icon="account-check"
              label={t('result.ambiguous.playerFound')}
            />
          ) : (
            <ConfidenceChip confidence={scan.confidence} />
          )}
        </ChipRow>
      </PhotoHeader>
      <ScanBackBanner entry={entry} />
      {scan.candidates.map(({ card, isParallelUnsure }) => (
        <Surface key={card.id} isPadded={false}>
          <CardRow
            testID="candidate"
            card={card}
            hasChevron
            disabled={pendingCardId !== null}
            trailing={
              pendingCardId === card.id ? (
                <ActivityIndicator />
              ) : (
                !isParallelUnsure && (
                  <QuoteLabel cardId={card.id} slab={scan.slab} />
                )
              )
            }
            onPress={() => pickCandidate(card.id)}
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
