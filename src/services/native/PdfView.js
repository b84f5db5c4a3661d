import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

export default function PdfView({ uri, onPageChange, onError }) {
    const { colors } = useTheme();
    return (
        <Pdf
            source={{ uri }}
            // The library's default is true.
            trustAllCerts={false}
            fitPolicy={FIT_WIDTH}
            // The file is local, so the default download percentage would only flash.
            renderActivityIndicator={() => null}
            onLoadComplete={pageCount => onPageChange(1, pageCount)}
            onPageChanged={onPageChange}
            onError={onError}
            style={[styles.pdf, { backgroundColor: colors.page }]}
        />
    );
}

const styles = StyleSheet.create({
    pdf: { flex: 1 },
});
