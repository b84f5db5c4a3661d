import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../common/CardList.js';
import QueryView from '../common/QueryView.js';
import BottomSheet from '../ui/BottomSheet.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import ListGroup from '../ui/ListGroup.js';

const MAX_UNVIRTUALIZED_ROWS = 8;

/** A sheet that lists the paged items of query. It fits a small group and virtualises a large one. */
export default function GroupSheet({ query, expectedCount, header, renderItem, ...sheetProps }) {
    const { t } = useTranslation();
    const empty = <EmptyMessage icon="calendar-remove-outline" title={t('common.goneTitle')} />;
    const isLarge = Math.max(expectedCount, query.data?.length ?? 0) > MAX_UNVIRTUALIZED_ROWS;

    const renderItems = items => (
        <ListGroup>
            {items.map(item => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))}
        </ListGroup>
    );

    return (
        <BottomSheet isFullHeight={isLarge} {...sheetProps}>
            {isLarge ? (
                <CardList query={query} header={header} renderItem={renderItem} empty={empty} />
            ) : (
                <>
                    {header}
                    <QueryView query={query} skeletonRowCount={expectedCount}>
                        {items => (items.length > 0 ? renderItems(items) : empty)}
                    </QueryView>
                </>
            )}
        </BottomSheet>
    );
}
