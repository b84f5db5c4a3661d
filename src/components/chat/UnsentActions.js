import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { describeError } from '../../i18n/describeError.js';
import { removeUnsentMessage, sendUnsentMessage } from '../../store/chat/outbox.thunks.js';
import { TOUCH_TARGET, spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

function InlineAction({ label, color, onPress }) {
    return (
        <Touchable onPress={onPress} style={styles.action}>
            <AppText variant="label" color={color}>
                {label}
            </AppText>
        </Touchable>
    );
}

export default function UnsentActions({ message }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const { errorCode = 'network_error' } = message;
    return (
        <>
            <View style={styles.row}>
                <Icon name="alert-circle-outline" color="danger" size={16} />
                <AppText variant="note" color="danger" role="alert">
                    {t('chat.notSent')}
                </AppText>
                <InlineAction
                    label={t('common.delete')}
                    color="textSecondary"
                    onPress={() => setIsConfirmingDelete(true)}
                />
                <InlineAction
                    label={t('common.retry')}
                    color="danger"
                    onPress={() => dispatch(sendUnsentMessage(message))}
                />
            </View>
            {errorCode !== 'network_error' && (
                <AppText variant="caption" color="danger" style={styles.reason}>
                    {describeError({ code: errorCode })}
                </AppText>
            )}
            {isConfirmingDelete && (
                <ConfirmDialog
                    title={t('chat.deleteUnsent.title')}
                    message={t('chat.deleteUnsent.message')}
                    confirmLabel={t('chat.deleteUnsent.confirm')}
                    onConfirm={() => dispatch(removeUnsentMessage(message))}
                    onCancel={() => setIsConfirmingDelete(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: spacing.xs,
    },
    action: {
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingLeft: spacing.md,
    },
    reason: { textAlign: 'right' },
});
