/**
 * Returns the `query` of a CardList whose header shows parentQuery, such as a project above its
 * tasks. The items appear only with their parent, and a refresh or a failure covers both.
 */
export function combineQueries(parentQuery, itemsQuery) {
    return {
        ...itemsQuery,
        data: parentQuery.data && itemsQuery.data,
        error: parentQuery.error ?? itemsQuery.error,
        isFetching: parentQuery.isFetching || itemsQuery.isFetching,
        refetch: () => Promise.all([parentQuery.refetch(), itemsQuery.refetch()]),
    };
}
