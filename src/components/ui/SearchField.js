import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

const MAX_SEARCH_LENGTH = 100;

export default function SearchField({ value, onChangeText, ...fieldProps }) {
    const { t } = useTranslation();
    const clearButton = (
        <IconButton
            icon="close-circle"
            variant="plain"
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
        />
    );
    return (
        <TextField
            value={value}
            onChangeText={onChangeText}
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_SEARCH_LENGTH}
            leading={<Icon name="magnify" color="textSecondary" style={styles.icon} />}
            trailing={value !== '' && clearButton}
            inputStyle={styles.input}
            {...fieldProps}
        />
    );
}

const styles = StyleSheet.create({
    icon: { marginLeft: spacing.md },
    input: { paddingLeft: spacing.sm },
});
