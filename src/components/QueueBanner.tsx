import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useScanQueue } from '../stores/hooks';
import { useWaitReason } from '../stores/scans/hooks';
import {
  selectUnseenCount,
  selectWaitingCount,
} from '../stores/scans/scanEntry';
import { Banner } from './Banner';

export const WAIT_ICONS = {
  offline: 'cloud-off-outline',
  quota: 'timer-sand',
  busy: 'timer-sand',
} as const;

/** Says that the device is offline, that scans are waiting, or that their results are ready. */
export const QueueBanner = (props: { maxFontSizeMultiplier?: number }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waitReason = useWaitReason();
  const waitingCount = useScanQueue(selectWaitingCount);
  const unseenCount = useScanQueue(selectUnseenCount);
  const openScans = () => navigation.navigate('Scans');

  if (waitReason !== null && waitingCount > 0) {
    return (
      <Banner
        {...props}
        icon={WAIT_ICONS[waitReason]}
        message={t(`scan.queue.${waitReason}`, { count: waitingCount })}
        onPress={openScans}
      />
    );
  }
  if (unseenCount > 0) {
    return (
      <Banner
        {...props}
        tone="positive"
        icon="check-decagram"
        message={t('scan.queue.ready', { count: unseenCount })}
        onPress={openScans}
      />
    );
  }
  return waitReason === 'offline' ? (
    <Banner
      {...props}
      icon={WAIT_ICONS.offline}
      message={t('common.offline')}
    />
  ) : null;
};
