import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns the `refreshControl` element of a list. It spins until onRefresh settles. */
export function useRefreshControl(onRefresh) {
    const { colors } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        try {
            await onRefresh();
        } finally {
            setIsRefreshing(false);
        }
    }

    return (
        onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={handleRefresh}
                tintColor={colors.link}
                colors={[colors.link]}
                progressBackgroundColor={colors.surface}
            />
        )
    );
}
