import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'react-redux';

/** Like useSelector, but it renders after the current frame. selector must be a stable function. */
export function useDeferredSelector(selector) {
    const store = useStore();
    const [value, setValue] = useState(() => selector(store.getState()));
    useEffect(() => {
        const updateValue = () => startTransition(() => setValue(selector(store.getState())));
        updateValue();
        return store.subscribe(updateValue);
    }, [store, selector]);
    return value;
}
