// The page navigates to the provider and is loaded again on return, like an app that was killed.
export const ssoBrowserService = {
    open: async url => window.location.assign(url),
    async getInitialUrl() {
        const url = window.location.href;
        // Otherwise a reload would deliver the same link again.
        window.history.replaceState(null, '', '/');
        return url;
    },
    subscribe: () => () => {},
};
