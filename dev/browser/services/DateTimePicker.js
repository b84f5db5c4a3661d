import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../../src/components/ui/BottomSheet.js';
import Button from '../../../src/components/ui/Button.js';
import FieldFrame from '../../../src/components/ui/FieldFrame.js';
import { fontFamilies } from '../../../src/theme/fonts.js';

export default function DateTimePicker({
    mode,
    title,
    value,
    minimumDate,
    maximumDate,
    onConfirm,
    onCancel,
}) {
    const { t } = useTranslation();
    const [input, setInput] = useState({ value, isValid: true });
    const handleChange = ({ target }) =>
        setInput({ value: target.value, isValid: target.validity.valid });
    return (
        <BottomSheet title={title} onClose={onCancel}>
            <FieldFrame>
                <input
                    required
                    type={mode}
                    aria-label={title}
                    value={input.value}
                    min={minimumDate}
                    max={maximumDate}
                    onChange={handleChange}
                    style={inputStyle}
                />
            </FieldFrame>
            <Button
                label={t('common.done')}
                isDisabled={!input.isValid}
                onPress={() => onConfirm(input.value)}
            />
        </BottomSheet>
    );
}

const inputStyle = {
    flex: 1,
    padding: 14,
    border: 'none',
    background: 'none',
    fontFamily: fontFamilies.medium,
    fontSize: 18,
};
