// The page navigates to the provider and is loaded again on return, like an app that was killed.
export const ssoBrowserService = {
    open: async url => window.location.assign(url),
    getInitialUrl: async () => window.location.href,
    subscribe: () => () => {},
};
