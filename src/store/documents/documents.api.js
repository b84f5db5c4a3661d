import { MAX_PAGE_SIZE } from '@noonbell/domain/limits.js';
import { api } from '../api.js';

// Every page is fetched, because a download that is missing from the result is deleted.
async function fetchAllDocuments(_queryArgs, _queryApi, _extraOptions, executeQuery) {
    const documents = [];
    let cursor = null;
    do {
        const params = { cursor, limit: MAX_PAGE_SIZE };
        const { data: page, error } = await executeQuery({ url: '/documents', params });
        if (error) {
            return { error };
        }
        documents.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return { data: documents };
}

export const documentsApi = api.injectEndpoints({
    endpoints: build => ({
        listDocuments: build.query({ queryFn: fetchAllDocuments, providesTags: ['Documents'] }),
    }),
});
