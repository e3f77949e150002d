import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnagramScreen } from '../features/anagram/AnagramScreen';
import { BoardEditorScreen } from '../features/boardCoach/BoardEditorScreen';
import { CaptureScreen } from '../features/boardCoach/CaptureScreen';
import { GamesScreen } from '../features/boardCoach/GamesScreen';
import { PlaysScreen } from '../features/boardCoach/PlaysScreen';
import { ScanScreen } from '../features/boardCoach/ScanScreen';
import { CrosswordScreen } from '../features/crossword/CrosswordScreen';
import { DailyFiveScreen } from '../features/dailyFive/DailyFiveScreen';
import { DictionaryPickerScreen } from '../features/dictionaryPicker/DictionaryPickerScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { HoneycombScreen } from '../features/honeycomb/HoneycombScreen';
import { ImportListScreen } from '../features/importList/ImportListScreen';
import { LicensesScreen } from '../features/licenses/LicensesScreen';
import { AskScreen } from '../features/naturalLanguageSearch/AskScreen';
import { PaywallScreen } from '../features/paywall/PaywallScreen';
import { PrivacyScreen } from '../features/privacy/PrivacyScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { VerifierScreen } from '../features/verifier/VerifierScreen';
import { WordDetailScreen } from '../features/wordDetail/WordDetailScreen';
import { WordFinderScreen } from '../features/wordFinder/WordFinderScreen';
import { useServices } from '../state/services';
import { useTheme } from '../ui/theme/ThemeProvider';
import { DictionaryChip } from '../widgets/DictionaryChip';
import type { RouteParams } from './routes';
import {
  BOARD_SCREEN_OPTIONS,
  DARK_SCREEN_OPTIONS,
  getScreenOptions,
  MODAL_OPTIONS,
  renderScreenLayout,
  useNavigationTheme,
} from './screenChrome';

export interface RootNavigatorProps {
  /** Defaults to Home alone. */
  initialState?: InitialState;
}

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator({ initialState }: RootNavigatorProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { device, sheetPresentation } = useServices();
  const navigationTheme = useNavigationTheme();

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      onReady={device.hideSplashScreen}
    >
      <Stack.Navigator screenOptions={getScreenOptions(isDark)} screenLayout={renderScreenLayout}>
        <Stack.Screen
          name="home"
          component={HomeScreen}
          options={{ headerShown: false, title: t('common.appName') }}
        />

        <Stack.Group screenOptions={{ headerRight: () => <DictionaryChip isShort /> }}>
          <Stack.Screen
            name="wordFinder"
            component={WordFinderScreen}
            options={{ title: t('tools.wordFinder.name') }}
          />
          <Stack.Screen
            name="anagram"
            component={AnagramScreen}
            options={{ title: t('tools.anagram.name') }}
          />
          <Stack.Screen
            name="scramble"
            component={AnagramScreen}
            options={{ title: t('tools.scramble.name') }}
          />
          <Stack.Screen
            name="crossword"
            component={CrosswordScreen}
            options={{ title: t('tools.crossword.name') }}
          />
          <Stack.Screen
            name="honeycomb"
            component={HoneycombScreen}
            options={{ title: t('tools.honeycomb.name') }}
          />
          <Stack.Screen
            name="pangram"
            component={HoneycombScreen}
            options={{ title: t('tools.pangram.name') }}
          />
          <Stack.Screen
            name="verifier"
            component={VerifierScreen}
            options={{ title: t('tools.verifier.name') }}
          />
          <Stack.Screen name="ask" component={AskScreen} options={{ title: t('tools.ask.name') }} />
        </Stack.Group>
        <Stack.Screen
          name="dailyFive"
          component={DailyFiveScreen}
          options={{ title: t('tools.dailyFive.name') }}
        />
        <Stack.Screen
          name="boardCoach"
          component={CaptureScreen}
          options={{ ...DARK_SCREEN_OPTIONS, title: t('tools.boardCoach.name') }}
        />
        <Stack.Screen
          name="scan"
          component={ScanScreen}
          options={{ ...BOARD_SCREEN_OPTIONS, title: t('tools.boardCoach.name') }}
        />
        <Stack.Screen
          name="boardEditor"
          component={BoardEditorScreen}
          options={{ ...BOARD_SCREEN_OPTIONS, title: t('editor.title') }}
        />
        <Stack.Screen name="plays" component={PlaysScreen} options={{ title: t('plays.title') }} />
        <Stack.Screen name="games" component={GamesScreen} options={{ title: t('games.title') }} />

        <Stack.Screen
          name="dictionaryPicker"
          component={DictionaryPickerScreen}
          options={{ title: t('dictionary.title') }}
        />
        <Stack.Screen
          name="importList"
          component={ImportListScreen}
          options={{ title: t('importList.title') }}
        />
        <Stack.Screen
          name="history"
          component={HistoryScreen}
          options={{ title: t('history.title') }}
        />
        <Stack.Screen
          name="settings"
          component={SettingsScreen}
          options={{ title: t('settings.title') }}
        />
        <Stack.Screen
          name="licenses"
          component={LicensesScreen}
          options={{ title: t('licenses.title') }}
        />
        <Stack.Screen
          name="privacy"
          component={PrivacyScreen}
          options={{ title: t('privacy.title') }}
        />
        <Stack.Screen
          name="paywall"
          component={PaywallScreen}
          options={{ ...MODAL_OPTIONS, title: t('paywall.title'), headerTitle: '' }}
        />
        <Stack.Screen
          name="wordDetail"
          component={WordDetailScreen}
          options={({ route }) => ({
            title: route.params.word,
            headerShown: false,
            contentStyle: { backgroundColor: colors.surface },
            ...sheetPresentation.options,
          })}
          layout={(props) => (
            <sheetPresentation.Frame>{renderScreenLayout(props)}</sheetPresentation.Frame>
          )}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
