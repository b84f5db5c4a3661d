import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import SearchField from '../ui/SearchField.js';

/** The name search above a CardList of people, aligned with its cards. */
export default function PeopleSearchField({ style, ...fieldProps }) {
    const { t } = useTranslation();
    return (
        <SearchField
            placeholder={t('common.people.search')}
            style={[styles.field, style]}
            {...fieldProps}
        />
    );
}

const styles = StyleSheet.create({
    field: { marginHorizontal: spacing.lg },
});
