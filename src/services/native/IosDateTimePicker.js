import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import BottomSheet from '../../components/ui/BottomSheet.js';
import Button from '../../components/ui/Button.js';
import { fromNativeValue, toNativeProps } from './pickerValues.js';

// These regions have the 24-hour clock and the Monday-first week that the rest of the app shows.
const LOCALES_BY_LANGUAGE = { en: 'en-GB', es: 'es-ES' };

export default function IosDateTimePicker({ title, onConfirm, onCancel, ...pickerProps }) {
    const { t, i18n } = useTranslation();
    const { colors } = useTheme();
    const { mode } = pickerProps;
    const nativeProps = toNativeProps(pickerProps);
    const [selectedDate, setSelectedDate] = useState(nativeProps.value);
    return (
        <BottomSheet title={title} onClose={onCancel}>
            <NativeDateTimePicker
                {...nativeProps}
                value={selectedDate}
                display={mode === 'date' ? 'inline' : 'spinner'}
                locale={LOCALES_BY_LANGUAGE[i18n.language]}
                accentColor={colors.link}
                onValueChange={(_event, date) => setSelectedDate(date)}
                style={styles.picker}
            />
            <Button
                label={t('common.done')}
                onPress={() => onConfirm(fromNativeValue(mode, selectedDate))}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
