import Toast from 'react-native-toast-message';
import { describeError } from '../i18n/describeError.js';

const VISIBLE_MS = 4000;
// The sign-in screen explains these, and the next person must not see them.
const SESSION_END_CODES = ['session_changed', 'session_expired', 'employee_deactivated'];

/** Shows a passing message at the top of the screen. A tap calls onPress and hides it. */
export function showToast({ title, message, tone = 'success', icon = 'check', onPress }) {
    Toast.show({
        type: 'card',
        visibilityTime: VISIBLE_MS,
        props: { title, message, tone, icon, onPress },
    });
}

export function showErrorToast(error) {
    if (SESSION_END_CODES.includes(error.code)) {
        return;
    }
    showToast({ title: describeError(error), tone: 'danger', icon: 'alert-circle-outline' });
}
