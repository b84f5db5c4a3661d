import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext.js';
import { spacing } from '../../theme/tokens.js';
import StatusPill from '../ui/StatusPill.js';

export default function PdfViewer({ uri, onError }) {
    const { t } = useTranslation();
    const { PdfView } = useServices();
    const [position, setPosition] = useState(null);
    return (
        <>
            <PdfView
                uri={uri}
                onPageChange={(page, pageCount) => setPosition({ page, pageCount })}
                onError={onError}
            />
            {position && (
                <View style={styles.pageIndicator}>
                    <StatusPill tone="brand" label={t('documents.page', position)} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    pageIndicator: {
        position: 'absolute',
        bottom: spacing.lg,
        alignSelf: 'center',
        pointerEvents: 'none',
    },
});
