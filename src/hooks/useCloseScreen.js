import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that goes back, unless the person already left, for example during a slow save. */
export function useCloseScreen() {
    const navigation = useNavigation();
    return useCallback(() => {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }, [navigation]);
}
