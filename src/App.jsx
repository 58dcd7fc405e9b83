import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashScreen } from './screens/CrashScreen';
import { Navigator } from './screens/Navigator';
import { deviceStorage } from './utils/platform/storage';
import { openStore } from './utils/store';

export default function App({ storage = deviceStorage }) {
  const [{ store, ready }] = useState(() => openStore(storage));
  const [started, setStarted] = useState(false);
  useEffect(() => {
    ready.then(() => setStarted(true));
  }, [ready]);
  return (
    <>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider>
        <Provider store={store}>
          <ErrorBoundary FallbackComponent={CrashScreen}>{started && <Navigator />}</ErrorBoundary>
        </Provider>
      </SafeAreaProvider>
    </>
  );
}
