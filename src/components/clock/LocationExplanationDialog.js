import { useTranslation } from 'react-i18next';
import ChoiceDialog from '../ui/ChoiceDialog.js';

/** Precedes the first system prompt, which is where the person allows or refuses. */
export default function LocationExplanationDialog({ onContinue }) {
    const { t } = useTranslation();
    return (
        <ChoiceDialog
            icon="map-marker-outline"
            title={t('clock.location.explanationTitle')}
            message={t('clock.location.explanation')}
            actions={[{ label: t('common.continue'), onPress: onContinue }]}
            onDismiss={onContinue}
        />
    );
}
