/**
 * Acts as the browser at the local provider: follows authorizationUrl, submits formFields ({login} or
 * {cancel}) and returns the path and query of the callback, without requesting it.
 */
export async function submitProviderLogin(authorizationUrl, formFields) {
    const cookies = [];
    async function followRedirect(url, options) {
        const headers = { cookie: cookies.join('; ') };
        const response = await fetch(url, { redirect: 'manual', headers, ...options });
        const text = await response.text();
        if (!response.headers.has('location')) {
            throw new Error(`Expected a redirect from ${url}, got ${response.status}: ${text}`);
        }
        cookies.push(...response.headers.getSetCookie().map(cookie => cookie.split(';')[0]));
        return new URL(response.headers.get('location'), url);
    }

    const loginUrl = await followRedirect(authorizationUrl);
    const body = new URLSearchParams(formFields);
    const resumeUrl = await followRedirect(loginUrl, { method: 'POST', body });
    const { pathname, search } = await followRedirect(resumeUrl);
    return `${pathname}${search}`;
}
