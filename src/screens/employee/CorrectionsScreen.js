import { useTranslation } from 'react-i18next';
import CardList from '../../components/common/CardList.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import CorrectionRow from '../../components/history/CorrectionRow.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { correctionsApi } from '../../store/history/corrections.api.js';

export default function CorrectionsScreen({ navigation }) {
    const { t } = useTranslation();
    const query = useCachedPages(correctionsApi.endpoints.listOwnCorrections);
    const requestAction = {
        icon: 'plus',
        label: t('clock.requestCorrection'),
        onPress: () => navigation.navigate('Correction'),
    };
    return (
        <ScreenLayout
            title={t('history.myCorrections')}
            actions={[requestAction]}
            isScrollable={false}
        >
            <CardList
                query={query}
                renderItem={correction => <CorrectionRow correction={correction} />}
                empty={
                    <EmptyMessage
                        icon="clock-edit-outline"
                        tone="schedule"
                        title={t('history.noCorrections.title')}
                        message={t('history.noCorrections.message')}
                    />
                }
            />
        </ScreenLayout>
    );
}
