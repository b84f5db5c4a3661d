import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** Open while mounted. isFullHeight is for children that scroll by themselves, such as a CardList. */
export default function BottomSheet({ title, isFullHeight = false, footer, onClose, children }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const sheetStyle = { backgroundColor: colors.page, paddingBottom: insets.bottom };
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[
                    styles.overlay,
                    { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.xxl },
                ]}
            >
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    style={StyleSheet.absoluteFill}
                    onPress={onClose}
                />
                <View style={[styles.sheet, isFullHeight && styles.fullHeight, sheetStyle]}>
                    <View style={styles.header}>
                        <AppText variant="title" role="heading" style={styles.title}>
                            {title}
                        </AppText>
                        <IconButton
                            icon="close"
                            variant="plain"
                            label={t('common.close')}
                            onPress={onClose}
                        />
                    </View>
                    {isFullHeight ? (
                        children
                    ) : (
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                    )}
                    {footer && <View style={styles.footer}>{footer}</View>}
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    overlay: { flex: 1, justifyContent: 'flex-end' },
    sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
    fullHeight: { flexGrow: 1, flexBasis: 0 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.sm,
        paddingLeft: spacing.lg,
    },
    title: { flex: 1 },
    footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
