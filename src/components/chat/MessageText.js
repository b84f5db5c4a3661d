import { tokenize } from 'linkifyjs';
import { Linking, StyleSheet } from 'react-native';
import { showErrorToast } from '../../utils/toast.js';
import AppText from '../ui/AppText.js';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Returns the http(s) address of a linkifyjs token, or null. Other schemes could start other apps. */
function getWebUrl(token) {
    const url = token.isLink ? token.toHref('https') : '';
    return WEB_URL_PATTERN.test(url) ? url : null;
}

async function openLink(url) {
    try {
        await Linking.openURL(url);
    } catch {
        showErrorToast({ code: 'link_not_opened' });
    }
}

export default function MessageText({ text, color, linkColor }) {
    function renderToken(token, index) {
        const url = getWebUrl(token);
        if (url === null) {
            return token.toString();
        }
        return (
            <AppText
                key={index}
                role="link"
                variant="bodyLarge"
                color={linkColor}
                style={styles.link}
                onPress={() => openLink(url)}
            >
                {token.toString()}
            </AppText>
        );
    }

    return (
        <AppText selectable variant="bodyLarge" color={color}>
            {tokenize(text).map(renderToken)}
        </AppText>
    );
}

const styles = StyleSheet.create({
    link: { textDecorationLine: 'underline' },
});
