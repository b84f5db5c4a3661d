import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Dialog, Portal, useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconTile from './IconTile.js';

const MAX_HEIGHT_FRACTION = 0.8;

/** Open while mounted. actions are Button props, in order from the top. */
export default function ChoiceDialog({ icon, tone = 'brand', title, message, actions, onDismiss }) {
    const { colors } = useTheme();
    // On iOS, Paper would resolve a percentage against the dialog's own height.
    const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
    // The dialog does not avoid the keyboard, which would cover its buttons.
    useEffect(() => Keyboard.dismiss(), []);
    return (
        <Portal>
            <Dialog
                visible
                onDismiss={onDismiss}
                style={[styles.dialog, { maxHeight, backgroundColor: colors.surface }]}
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
    dialog: { borderRadius: radii.sheet },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
    actions: { gap: spacing.sm, marginTop: spacing.sm },
});
