import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { TOUCH_TARGET, spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import TopBar from './TopBar.js';

/** actions are IconButton props. */
export default function ScreenHeader({ title, subtitle, hasBackButton, actions = [] }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasLargeText = useHasLargeText();
    // Both sides have the same width, which keeps the title centred.
    const buttonCount = Math.max(1, actions.length);
    const width = buttonCount * TOUCH_TARGET + (buttonCount - 1) * spacing.xs;
    return (
        <TopBar>
            <View style={[styles.leading, { maxWidth: width }]}>
                {hasBackButton && (
                    <IconButton
                        icon="arrow-left"
                        label={t('common.back')}
                        onPress={navigation.goBack}
                    />
                )}
            </View>
            <View style={styles.titles}>
                <AppText
                    variant="title"
                    role="heading"
                    isCentered
                    isCompact
                    numberOfLines={hasLargeText ? 2 : 1}
                >
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText
                        variant="caption"
                        color="textSecondary"
                        isCentered
                        isCompact
                        numberOfLines={1}
                    >
                        {subtitle}
                    </AppText>
                )}
            </View>
            <View style={[styles.actions, { width }]}>
                {actions.map(action => (
                    <IconButton key={action.label} {...action} />
                ))}
            </View>
        </TopBar>
    );
}

const styles = StyleSheet.create({
    // A long title takes the spare width on this side before it is truncated.
    leading: { width: TOUCH_TARGET, flexGrow: 1000 },
    titles: { flexGrow: 1, flexShrink: 1 },
    actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xs },
});
