import { LANGUAGES } from '@noonbell/domain/languages.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { languageSelected } from '../../store/preferences.slice.js';
import Icon from '../ui/Icon.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

function LanguageOption({ language }) {
    const { t, i18n } = useTranslation();
    const dispatch = useDispatch();
    const isSelected = i18n.language === language;
    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            // Each name is in its own language, so it can be found from any other.
            title={t('profile.settings.languageName', { lng: language })}
            trailing={
                <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isSelected ? 'brand' : 'textSecondary'}
                />
            }
            onPress={() => dispatch(languageSelected(language))}
            style={styles.option}
        />
    );
}

export default function LanguageOptions() {
    const { t } = useTranslation();
    return (
        <View role="radiogroup" aria-label={t('profile.settings.language')}>
            <ListGroup>
                {LANGUAGES.map(language => (
                    <LanguageOption key={language} language={language} />
                ))}
            </ListGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    option: { minHeight: 48 },
});
