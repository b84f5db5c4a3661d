import { useNavigation } from '@react-navigation/native';

/** Returns a navigate function for use inside a sheet, which would otherwise cover the new screen. */
export function useSheetNavigation(closeSheet) {
    const navigation = useNavigation();
    return function navigateFromSheet(routeName, params) {
        closeSheet();
        navigation.navigate(routeName, params);
    };
}
