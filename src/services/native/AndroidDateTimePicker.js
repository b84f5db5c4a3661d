import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { fromNativeValue, toNativeProps } from './pickerValues.js';

const MONDAY = 1;

// The library's component reopens the dialog, and so resets the selection, whenever a callback
// changes. Its imperative API opens it once.
export default function AndroidDateTimePicker({ onConfirm, onCancel, ...pickerProps }) {
    const { t } = useTranslation();
    const { mode } = pickerProps;

    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            ...toNativeProps(pickerProps),
            is24Hour: true,
            firstDayOfWeek: MONDAY,
            positiveButton: { label: t('common.done') },
            negativeButton: { label: t('common.cancel') },
            onValueChange: (_event, date) => onConfirm(fromNativeValue(mode, date)),
            onDismiss: onCancel,
            onError: onCancel,
        }),
    );

    useEffect(() => {
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);

    return null;
}
