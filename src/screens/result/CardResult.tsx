import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardHeader,
  ConditionPanel,
  GradedTable,
  Row,
  RowGroup,
  Sheet,
  SlabChip,
  Text,
  ValuePanel,
} from '../../components';
import { useChooseCard } from '../../hooks/useChooseCard';
import type { CardRef, Money } from '../../services/api/types';
import { usePlatform } from '../../services/platform';
import { useIsPro, useWatchlist } from '../../stores/hooks';
import { useScanImage } from '../../stores/scans/hooks';
import {
  getAcceptedCandidate,
  type ScanEntry,
} from '../../stores/scans/scanEntry';
import { useSaveCards } from '../../stores/scans/useSaveCards';
import { findWatchedCard } from '../../stores/watchlistStore';
import { TargetRow } from '../watchlist/TargetRow';
import { WatchButton } from '../watchlist/WatchButton';
import { applyParallel } from './applyParallel';
import { CardFacts } from './CardFacts';
import { ConfidenceChip, MIN_CERTAIN_CONFIDENCE } from './ConfidenceChip';
import { ParallelList } from './ParallelList';
import { ResultLayout } from './ResultLayout';
import { ScanBackBanner } from './ScanBackBanner';
import { ShortPrintOffer } from './ShortPrintOffer';

const PREVIEW_PARALLEL_COUNT = 4;

interface CardResultProps {
  card: CardRef;
  /** Absent for a card from Search. */
  entry?: ScanEntry;
  ownValue: Money | null;
  onOwnValueChange(value: Money | null): void;
}

export const CardResult = ({
  card,
  entry,
  ownValue,
  onOwnValueChange,
}: CardResultProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { AdBanner } = usePlatform();
  const isPro = useIsPro();
  const watched = useWatchlist(state => findWatchedCard(state, card.id));
  const chooseCard = useChooseCard(entry?.id);
  const { saveCards, isSaving } = useSaveCards(navigation.goBack);
  const [isChoosingParallel, setIsChoosingParallel] = useState(false);

  const scan = entry?.scan;
  const slab = scan?.slab;
  const candidate = entry && getAcceptedCandidate(entry);
  const isConfirmed = !candidate?.isParallelUnsure;
  const openParallels = () => setIsChoosingParallel(true);
  const editDetails = () => {
    setIsChoosingParallel(false);
    navigation.navigate('EditDetails', { scanId: entry?.id, card });
  };
  const chooseParallel = (version: CardRef) => {
    setIsChoosingParallel(false);
    chooseCard(applyParallel(card, version));
  };
  const parallelListProps = {
    card,
    isConfirmed,
    onChoose: chooseParallel,
    onChooseUnlisted: editDetails,
  };

  const renderMainAction = () => {
    if (!isConfirmed) {
      return (
        <Button label={t('result.parallel.choose')} onPress={openParallels} />
      );
    }
    if (entry?.isInBatch) {
      return (
        <Button
          icon="check"
          label={t('batch.keepCard')}
          onPress={navigation.goBack}
        />
      );
    }
    const save = () =>
      saveCards([{ card, slab, ownValue, entries: entry ? [entry] : [] }]);
    return (
      <Button
        icon="plus"
        label={t('result.save')}
        isLoading={isSaving}
        onPress={save}
      />
    );
  };

  return (
    <ResultLayout
      player={card.player}
      mainAction={renderMainAction()}
      headerAction={isConfirmed && <WatchButton card={card} />}
      onEditDetails={editDetails}
      onReject={() =>
        navigation.navigate('FindCard', {
          scanId: entry?.id,
          query: card.player,
        })
      }
    >
      <CardHeader
        card={isConfirmed ? card : { ...card, parallel: null }}
        imageSource={useScanImage(entry)}
      >
        {slab && <SlabChip slab={slab} />}
        {/* A lower confidence means that the user picked this card, which settles it. */}
        {candidate && candidate.confidence >= MIN_CERTAIN_CONFIDENCE && (
          <ConfidenceChip confidence={candidate.confidence} />
        )}
      </CardHeader>
      {isConfirmed ? (
        <>
          <ValuePanel
            card={card}
            slab={slab}
            ownValue={ownValue}
            onOwnValueChange={onOwnValueChange}
          />
          <RowGroup>
            <Row
              icon="palette-swatch-outline"
              label={t('common.attributes.parallel')}
              value={card.parallel ?? t('common.attributes.base')}
              onPress={openParallels}
            />
            {watched && <TargetRow watched={watched} />}
          </RowGroup>
        </>
      ) : (
        <>
          <Text role="heading" variant="subheading">
            {t('result.parallel.question')}
          </Text>
          <ParallelList
            {...parallelListProps}
            preview={{
              rowCount: PREVIEW_PARALLEL_COUNT,
              onShowAll: openParallels,
            }}
          />
        </>
      )}
      {candidate?.shortPrintVariation && (
        <ShortPrintOffer
          variation={candidate.shortPrintVariation}
          onChoose={chooseParallel}
        />
      )}
      {isConfirmed && <GradedTable card={card} slab={slab} />}
      {entry && candidate && scan?.isBackHelpful && (
        <ScanBackBanner entry={entry} />
      )}
      {isConfirmed && (
        <>
          {!isPro && <AdBanner placement="result" />}
          {scan && (
            <ConditionPanel
              scanId={scan.id}
              cardId={card.id}
              storedScan={scan}
            />
          )}
        </>
      )}
      <CardFacts card={card} slab={slab} candidate={candidate} />
      <Sheet
        isVisible={isChoosingParallel}
        title={t('result.parallel.question')}
        onClose={() => setIsChoosingParallel(false)}
      >
        <ParallelList {...parallelListProps} />
      </Sheet>
    </ResultLayout>
  );
};
