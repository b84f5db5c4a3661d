import { REMEMBER_REHYDRATED } from 'redux-remember';
import { ssoSlice } from './sso.slice.js';
import { handleSsoRedirect } from './sso.thunks.js';

function registerEffects({ dispatch, startListening, services }) {
    startListening({
        type: REMEMBER_REHYDRATED,
        effect: async () => {
            services.ssoBrowser.subscribe(url => dispatch(handleSsoRedirect(url)));
            await dispatch(handleSsoRedirect(await services.ssoBrowser.getInitialUrl()));
        },
    });
}

export const authFeature = { slices: [ssoSlice], registerEffects };
