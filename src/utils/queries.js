/** Returns the {error, isFetching, refetch} of several cached queries that fill one view. */
export function combineQueryStates(queries) {
    return {
        error: queries.find(query => query.error)?.error,
        isFetching: queries.some(query => query.isFetching),
        refetch: () => Promise.all(queries.map(query => query.refetch())),
    };
}
