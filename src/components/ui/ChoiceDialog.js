import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconTile from './IconTile.js';

/** Open while mounted. actions are Button props, in order from the top. */
export default function ChoiceDialog({ icon, tone = 'brand', title, message, actions, onDismiss }) {
    const { colors } = useTheme();
    // The dialog does not avoid the keyboard, which would cover its buttons.
    useEffect(() => Keyboard.dismiss(), []);
    return (
        <Portal>
            <Dialog
                visible
                onDismiss={onDismiss}
                style={[styles.dialog, { backgroundColor: colors.surface }]}
            >
                <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
                    {icon && <IconTile icon={icon} tone={tone} size={52} />}
                    <AppText variant="title" role="heading">
                        {title}
                    </AppText>
                    <AppText color="textSecondary">{message}</AppText>
                    <View style={styles.actions}>
                        {actions.map(action => (
                            <Button key={action.label} {...action} />
                        ))}
                    </View>
                </ScrollView>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: { maxHeight: '90%', borderRadius: radii.sheet },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
    actions: { gap: spacing.sm, marginTop: spacing.sm },
});
