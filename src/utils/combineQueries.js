/** Returns the {error, isRetrying, refetch} of several cached queries that fill one view. */
export function combineQueryStates(queries) {
    return {
        error: queries.find(query => query.error)?.error,
        isRetrying: queries.some(query => query.isRetrying),
        refetch: () => Promise.all(queries.map(query => query.refetch())),
    };
}

/**
 * Returns the `query` of a CardList whose header shows parentQuery, such as a project above its
 * tasks. The items appear only with their parent, and a refresh or a failure covers both.
 */
export function combineQueries(parentQuery, itemsQuery) {
    return {
        ...itemsQuery,
        ...combineQueryStates([parentQuery, itemsQuery]),
        data: parentQuery.data && itemsQuery.data,
    };
}
