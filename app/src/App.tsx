import '../global.css';
import type {Language} from '@stockslip/core/text/languages';
import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {FeedbackProvider} from './components/feedback/FeedbackProvider';
import {CrashBoundary} from './components/states/CrashBoundary';
import type {Devices} from './devices/devices';
import {DevicesContext} from './devices/useDevices';
import {LanguageContext} from './hooks/useLanguage';
import {LayoutProvider} from './hooks/useLayout';
import {i18n, loadWords} from './locales/i18n';
import {phoneLanguage} from './locales/phoneLocale';
import {serverClock} from './services/serverClock';
import {SessionGate} from './shell/SessionGate';
import {useAppSelector} from './store/hooks';
import {openStore} from './store/store';
import {ThemeProvider} from './theme/ThemeProvider';

export function App({devices: given}: {devices: Devices}) {
  const [devices] = useState(() => ({...given, clock: serverClock(given)}));
  const [{store, persistor}] = useState(() => openStore(devices));
  return (
    <DevicesContext value={devices}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PersistGate persistor={persistor}>
              <LayoutProvider>
                <AsPreferred />
              </LayoutProvider>
            </PersistGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </DevicesContext>
  );
}

function AsPreferred() {
  const theme = useAppSelector(state => state.preferences.theme);
  const chosen = useAppSelector(state => state.preferences.language);
  const wanted = chosen === 'system' ? phoneLanguage : chosen;

  const [language, setLanguage] = useState<Language>();
  useEffect(() => {
    let current = true;
    function show(language: Language) {
      if (!current) return;
      void i18n.changeLanguage(language);
      setLanguage(language);
    }
    loadWords(wanted).then(
      () => show(wanted),
      // A browser that cannot fetch the words still has English.
      () => show('en'),
    );
    return () => {
      current = false;
    };
  }, [wanted]);
  if (!language) return null;

  return (
    <LanguageContext value={language}>
      <ThemeProvider theme={theme}>
        <CrashBoundary>
          <FeedbackProvider>
            <SessionGate />
          </FeedbackProvider>
        </CrashBoundary>
      </ThemeProvider>
    </LanguageContext>
  );
}
