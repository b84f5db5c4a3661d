import Toast from 'react-native-toast-message';
import ToastCard from '../components/ui/ToastCard.js';

export const toastConfig = {
    card: ({ isVisible, props }) => {
        const handlePress = () => {
            Toast.hide();
            props.onPress?.();
        };
        // The library keeps a hidden toast mounted off screen, where a screen reader would find it.
        return isVisible ? <ToastCard {...props} onPress={handlePress} /> : null;
    },
};
