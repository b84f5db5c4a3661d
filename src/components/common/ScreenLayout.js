import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { spacing } from '../../theme/tokens.js';
import ScreenHeader from './ScreenHeader.js';

/**
 * The frame of every screen: header, scrolling content, a footer that stays above the keyboard, and
 * safe areas. `header` replaces the standard header. With isScrollable={false} the children fill
 * the space without padding, which is what a CardList needs.
 */
export default function ScreenLayout({
    header,
    footer,
    isScrollable = true,
    background = 'page',
    contentStyle,
    onRefresh,
    children,
    ...headerProps
}) {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(onRefresh);
    const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
    const bottomInset = isTabScreen ? 0 : insets.bottom;
    const safeAreaStyle = {
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: bottomInset,
    };
    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the bottom inset, so the two must not add up.
            keyboardVerticalOffset={-bottomInset}
            style={[styles.fill, { backgroundColor: colors[background] }]}
        >
            {header ?? <ScreenHeader hasBackButton={!isTabScreen} {...headerProps} />}
            <View style={[styles.fill, safeAreaStyle]}>
                {isScrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        refreshControl={refreshControl}
                        contentContainerStyle={[styles.content, contentStyle]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
    footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
