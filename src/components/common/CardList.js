import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { LIST_DRAW_DISTANCE, radii, spacing } from '../../theme/tokens.js';
import SectionHeader from '../ui/SectionHeader.js';
import QueryView from './QueryView.js';

const NO_ITEMS = [];
// With this FlashList default enabled, an item added at the top would appear out of view.
const KEEP_SCROLL_OFFSET = { disabled: true };

const isRow = item => item !== undefined && item.sectionTitle === undefined;
const getItemKey = item => item.id;
const getItemType = item => (isRow(item) ? 'row' : 'section');

/**
 * A virtualised list drawn as cards, with the loading, failure, refresh and paging behaviour of
 * `query`. Every item has an `id`; an item with `sectionTitle` starts a new card under that heading.
 * `items` defaults to query.data. With isSeparated, renderItem draws a card of its own per item.
 * The first frame of each contentKey has only firstFrameItemCount items, so it appears at once.
 *
 * Never change `items` in a transition or through useDeferredValue: FlashList updates its layout
 * while it renders, so an interrupted render leaves it with rows that the data does not have.
 */
export default function CardList({
    query,
    items = query.data ?? NO_ITEMS,
    renderItem,
    header,
    footer,
    empty,
    isSeparated = false,
    firstFrameItemCount = 4,
    contentKey,
}) {
    const { colors } = useTheme();
    const refreshControl = useRefreshControl(query.refetch);
    const isPartial = useIsFirstFrame(contentKey) && items.length > firstFrameItemCount;

    function renderCell({ item, index }) {
        if (!isRow(item)) {
            const style = [styles.section, index === 0 && styles.firstSection];
            return (
                <SectionHeader title={item.sectionTitle} trailing={item.trailing} style={style} />
            );
        }
        if (isSeparated) {
            return <View style={styles.separated}>{renderItem(item)}</View>;
        }
        const isFirst = !isRow(items[index - 1]);
        const isLast = !isRow(items[index + 1]);
        return (
            <View
                style={[
                    { backgroundColor: colors.surface },
                    isFirst && styles.firstRow,
                    isLast && styles.lastRow,
                ]}
            >
                {!isFirst && <Divider />}
                {renderItem(item)}
            </View>
        );
    }

    const hasHeader = Boolean(header || query.error) || query.data === undefined;
    return (
        <FlashList
            data={isPartial ? items.slice(0, firstFrameItemCount) : items}
            renderItem={renderCell}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            ListHeaderComponent={
                <View style={[styles.header, hasHeader && styles.filledHeader]}>
                    {header}
                    <QueryView query={query} />
                </View>
            }
            ListEmptyComponent={query.data === undefined ? null : empty}
            ListFooterComponent={
                <View style={footer ? styles.footer : styles.header}>{!isPartial && footer}</View>
            }
            drawDistance={LIST_DRAW_DISTANCE}
            onEndReached={isPartial ? undefined : query.loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg },
    header: { gap: spacing.md, paddingTop: spacing.lg },
    filledHeader: { paddingBottom: spacing.md },
    footer: { gap: spacing.md, paddingVertical: spacing.lg },
    section: { marginTop: 0, paddingTop: spacing.lg, paddingBottom: spacing.md },
    firstSection: { paddingTop: spacing.xs },
    separated: { paddingBottom: spacing.md },
    firstRow: {
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
        overflow: 'hidden',
    },
    lastRow: {
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
        overflow: 'hidden',
    },
});
