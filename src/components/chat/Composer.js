import { messageBodySchema } from '@noonbell/domain/schemas/chat.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { describeIssue } from '../../i18n/describeError.js';
import { draftSaved, selectDraft } from '../../store/chat/chat.slice.js';
import { sendMessage } from '../../store/chat/outbox.thunks.js';
import { MAX_FONT_SCALE, fontFamilies } from '../../theme/fonts.js';
import { TOUCH_TARGET, radii, spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';

/** The text is kept in the store as the conversation's draft, so leaving the screen loses nothing. */
export default function Composer({ conversationId }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const dispatch = useDispatch();
    const draft = useSelector(state => selectDraft(state, conversationId));
    const { data: body, error } = messageBodySchema.safeParse(draft);
    const errorText = error && draft.trim() !== '' ? describeIssue(error.issues[0]) : null;
    const saveDraft = text => dispatch(draftSaved({ conversationId, text }));

    function handleSend() {
        saveDraft('');
        dispatch(sendMessage({ conversationId, body }));
    }

    // The bar's colour extends under the home bar, into the inset that ScreenLayout reserves.
    const barStyle = {
        backgroundColor: colors.surface,
        borderTopColor: colors.border,
        marginBottom: -insets.bottom,
        paddingBottom: insets.bottom + spacing.md,
    };
    const inputStyle = {
        color: colors.text,
        borderColor: errorText ? colors.error : colors.inputBorder,
    };
    return (
        <View style={[styles.bar, barStyle]}>
            {errorText !== null && (
                <AppText variant="captionMedium" color="danger" role="alert">
                    {errorText}
                </AppText>
            )}
            <View style={styles.controls}>
                <TextInput
                    multiline
                    aria-label={t('chat.message')}
                    placeholder={t('chat.message')}
                    placeholderTextColor={colors.textSecondary}
                    cursorColor={colors.link}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    value={draft}
                    onChangeText={saveDraft}
                    style={[styles.input, inputStyle]}
                />
                <IconButton
                    icon="send"
                    variant="filled"
                    label={t('chat.send')}
                    isDisabled={Boolean(error)}
                    onPress={handleSend}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        gap: spacing.sm,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.lg,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    input: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        maxHeight: 132,
        paddingHorizontal: spacing.lg,
        paddingTop: 11,
        paddingBottom: 11,
        borderWidth: 1,
        borderRadius: radii.sheet,
        fontFamily: fontFamilies.regular,
        fontSize: 15,
    },
});
