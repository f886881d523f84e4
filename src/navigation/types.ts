import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CardRef, GradedCondition } from '../services/api/types';

export type SignInReason = 'save' | 'watch' | 'purchase' | 'scan';

export type TabParamList = {
  Scan: undefined;
  Search: undefined;
  Vault: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Result: { scanId: string } | { card: CardRef };
  ScanBack: { scanId: string };
  Scans: undefined;
  BatchReview: undefined;
  /** With `scanId`, the chosen card replaces that scan's card; without, it opens in Result. */
  FindCard: { scanId?: string; query?: string };
  EditDetails: { scanId?: string; card: Partial<CardRef> };
  Sales: { card: CardRef; slab?: GradedCondition | null };
  CardDetail: { itemId: string };
  EditItem: { itemId: string };
  CorrectCard: { itemId: string };
  Insights: undefined;
  SoldCards: undefined;
  Watchlist: undefined;
  Import: undefined;
  About: undefined;
  SignIn: { reason?: SignInReason } | undefined;
  Paywall: { reason?: 'quota' | 'feature' } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
