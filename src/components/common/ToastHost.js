import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { toastConfig } from '../../config/toastConfig.js';
import { TOP_BAR_HEIGHT, spacing } from '../../theme/tokens.js';

/** Toasts appear under the top bar, so its buttons stay within reach. */
export default function ToastHost() {
    const insets = useSafeAreaInsets();
    return (
        <Toast
            type="card"
            config={toastConfig}
            topOffset={insets.top + TOP_BAR_HEIGHT + spacing.sm}
        />
    );
}
