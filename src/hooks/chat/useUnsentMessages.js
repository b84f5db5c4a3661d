import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnsentMessages } from '../../store/chat/outbox.slice.js';
import { removeUnsentMessage } from '../../store/chat/outbox.thunks.js';

const includesId = (messages, id) => messages.some(message => message.id === id);

/** Returns the conversation's outbox. An entry among storedMessages had its reply lost, and is removed. */
export function useUnsentMessages(conversationId, storedMessages) {
    const dispatch = useDispatch();
    const entries = useSelector(state => selectUnsentMessages(state, conversationId));

    useEffect(() => {
        entries
            .filter(entry => includesId(storedMessages, entry.id))
            .forEach(entry => dispatch(removeUnsentMessage(entry)));
    }, [dispatch, entries, storedMessages]);

    return useMemo(
        () => entries.filter(entry => !includesId(storedMessages, entry.id)),
        [entries, storedMessages],
    );
}
