import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import ErrorBoundary from './components/common/ErrorBoundary.js';
import LargeTextProvider from './components/common/LargeTextProvider.js';
import ToastHost from './components/common/ToastHost.js';
import RootNavigator from './navigation/RootNavigator.js';
import { ServicesContext } from './services/ServicesContext.js';
import { cacheCleared } from './store/cache.slice.js';
import { createAppStore } from './store/createAppStore.js';
import { darkTheme, lightTheme } from './theme/theme.js';

// Android mounts the root component again when it recreates the activity. A second store in the same
// JavaScript runtime would be a second writer of the clock queue.
const storesByServices = new WeakMap();

function getStore(services) {
    if (!storesByServices.has(services)) {
        storesByServices.set(services, createAppStore(services));
    }
    return storesByServices.get(services);
}

/** services is described in services/ServicesContext.js. */
export default function App({ services }) {
    const store = getStore(services);
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.page }]}>
            <ServicesContext value={services}>
                <StoreProvider store={store}>
                    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                        <PaperProvider theme={theme}>
                            <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
                            <ErrorBoundary onReset={() => store.dispatch(cacheCleared())}>
                                <LargeTextProvider>
                                    <RootNavigator />
                                </LargeTextProvider>
                            </ErrorBoundary>
                            <ToastHost />
                        </PaperProvider>
                    </SafeAreaProvider>
                </StoreProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
