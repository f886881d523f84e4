import type { Sport } from '../../services/api/types';
import type { IconName } from '../Icon';

export const SPORT_ICONS: Record<Sport, IconName> = {
  baseball: 'baseball',
  basketball: 'basketball',
  football: 'football',
  hockey: 'hockey-sticks',
  soccer: 'soccer',
  racing: 'flag-checkered',
  other: 'trophy-outline',
};

export const SPORTS = Object.keys(SPORT_ICONS) as Sport[];
