import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import IconButton from '../ui/IconButton.js';

const ZOOM_SCALE = 2.5;

/** Fits an image to the screen. The button zooms on both platforms; iOS also zooms by pinching. */
export default function ImageViewer({ uri, label, onError }) {
    const { t } = useTranslation();
    const [viewport, setViewport] = useState({ width: 0, height: 0 });
    const [isZoomed, setIsZoomed] = useState(false);
    const [aspectRatio, setAspectRatio] = useState(1);

    useEffect(() => {
        // A failure is reported by the Image below.
        Image.getSize(
            uri,
            (width, height) => setAspectRatio(width / height),
            () => {},
        );
    }, [uri]);

    const fittedWidth = Math.min(viewport.width, viewport.height * aspectRatio);
    const width = isZoomed ? fittedWidth * ZOOM_SCALE : fittedWidth;
    return (
        <View style={styles.viewport} onLayout={event => setViewport(event.nativeEvent.layout)}>
            <ScrollView maximumZoomScale={ZOOM_SCALE} contentContainerStyle={styles.column}>
                <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.centered}>
                    <Image
                        accessible
                        aria-label={label}
                        source={{ uri }}
                        resizeMode="contain"
                        onError={onError}
                        style={{ width, height: width / aspectRatio }}
                    />
                </ScrollView>
            </ScrollView>
            <View style={styles.zoomButton}>
                <IconButton
                    variant="filled"
                    icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                    label={t(isZoomed ? 'documents.zoomOut' : 'documents.zoomIn')}
                    onPress={() => setIsZoomed(!isZoomed)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    viewport: { flex: 1 },
    column: { flexGrow: 1 },
    centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    zoomButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
