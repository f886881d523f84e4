import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { BatchReviewScreen } from '../screens/batch/BatchReviewScreen';
import { CardDetailScreen } from '../screens/cardDetail/CardDetailScreen';
import { CorrectCardScreen } from '../screens/cardDetail/CorrectCardScreen';
import { EditItemScreen } from '../screens/cardDetail/EditItemScreen';
import { EditDetailsScreen } from '../screens/editDetails/EditDetailsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { SalesScreen } from '../screens/sales/SalesScreen';
import { ScanBackScreen } from '../screens/scan/ScanBackScreen';
import { ScansScreen } from '../screens/scans/ScansScreen';
import { FindCardScreen } from '../screens/search/FindCardScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { ImportScreen } from '../screens/spreadsheets/ImportScreen';
import { InsightsScreen } from '../screens/vault/InsightsScreen';
import { SoldCardsScreen } from '../screens/vault/SoldCardsScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import { useSettings } from '../stores/hooks';
import { useTheme } from '../theme';
import { renderDarkLayout } from './renderDarkLayout';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const RootNavigator = () => {
  const { scheme, colors } = useTheme();
  const hasCompletedOnboarding = useSettings(
    settings => settings.hasCompletedOnboarding,
  );
  const isMotionReduced = useReducedMotion();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {!hasCompletedOnboarding && (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            layout={renderDarkLayout}
          />
        )}
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Scans" component={ScansScreen} />
        <Stack.Screen name="BatchReview" component={BatchReviewScreen} />
        <Stack.Screen name="FindCard" component={FindCardScreen} />
        <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
        <Stack.Screen name="Sales" component={SalesScreen} />
        <Stack.Screen name="CardDetail" component={CardDetailScreen} />
        <Stack.Screen name="EditItem" component={EditItemScreen} />
        <Stack.Screen name="CorrectCard" component={CorrectCardScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="SoldCards" component={SoldCardsScreen} />
        <Stack.Screen name="Watchlist" component={WatchlistScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        {/* These slide up instead of using iOS's native modal, which would cover the toasts. */}
        <Stack.Group
          screenOptions={{
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          }}
        >
          <Stack.Screen
            name="ScanBack"
            component={ScanBackScreen}
            layout={renderDarkLayout}
          />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            layout={renderDarkLayout}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
