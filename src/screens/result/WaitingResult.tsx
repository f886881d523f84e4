import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  WAIT_ICONS,
} from '../../components';
import { useIsPro } from '../../stores/hooks';
import { useScanImage, useWaitReason } from '../../stores/scans/hooks';
import type { ScanEntry } from '../../stores/scans/scanEntry';
import { ThemeProvider } from '../../theme';
import { PhotoNotice } from './PhotoNotice';
import { ScanBackBanner } from './ScanBackBanner';
import { SweepingPhoto } from './SweepingPhoto';

export const WaitingResult = ({ entry }: { entry: ScanEntry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const waitReason = useWaitReason();

  if (entry.uploadState === 'held') {
    return (
      <PhotoNotice
        entry={entry}
        icon="rotate-3d-variant"
        tone="accent"
        title={t('scan.scans.needsBack')}
        message={t('batch.flipCard')}
      >
        <ScanBackBanner entry={entry} />
      </PhotoNotice>
    );
  }
  if (
    waitReason === null ||
    (waitReason === 'quota' && entry.scan?.status === 'identified')
  ) {
    return <Identifying entry={entry} />;
  }
  const hasUpsell = waitReason === 'quota' && !isPro;
  return (
    <PhotoNotice
      entry={entry}
      icon={WAIT_ICONS[waitReason]}
      tone="highlight"
      title={t(`scan.waiting.${waitReason}.title`)}
      message={t(`scan.waiting.${waitReason}.message`)}
    >
      {hasUpsell && (
        <Button
          icon="crown"
          label={t('scan.waiting.upsell')}
          onPress={() => navigation.navigate('Paywall', { reason: 'quota' })}
        />
      )}
      <Button
        variant={hasUpsell ? 'text' : 'primary'}
        label={t('common.actions.done')}
        onPress={navigation.goBack}
      />
    </PhotoNotice>
  );
};

// Dark, like the camera that it follows.
const Identifying = ({ entry }: { entry: ScanEntry }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const photo = (
    <SweepingPhoto
      source={useScanImage(entry)}
      width={Math.min(width * 0.72, height * 0.36)}
    />
  );
  return (
    <ThemeProvider scheme="dark">
      <Screen header={<Header />}>
        <EmptyState
          artwork={photo}
          title={t('scan.identifying')}
          message={t('scan.identifyingMessage')}
        />
      </Screen>
    </ThemeProvider>
  );
};
