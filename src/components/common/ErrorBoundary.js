import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import EmptyMessage from '../ui/EmptyMessage.js';

function CrashMessage({ onReset }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
        <View style={[styles.container, { backgroundColor: colors.page }]}>
            <EmptyMessage
                icon="alert-circle-outline"
                tone="danger"
                title={t('common.crash.title')}
                message={t('common.crash.message')}
                action={{ label: t('common.crash.action'), icon: 'refresh', onPress: onReset }}
            />
        </View>
    );
}

/** Catches rendering errors. The store is outside it, so the clock queue keeps sending. */
export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    handleReset = () => {
        this.props.onReset();
        this.setState({ hasError: false });
    };

    render() {
        return this.state.hasError ? (
            <CrashMessage onReset={this.handleReset} />
        ) : (
            this.props.children
        );
    }
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'center' },
});
