import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { conversationClosed, conversationOpened } from '../../store/chat/chat.slice.js';
import { markConversationRead } from '../../store/chat/read.thunks.js';
import { selectIsForeground } from '../../store/device.slice.js';

/** While the screen is in view, suppresses the conversation's alerts and marks it read to `sequence`. */
export function useOpenConversation(conversationId, sequence) {
    const dispatch = useDispatch();
    const isForeground = useSelector(selectIsForeground);

    useFocusEffect(
        useCallback(() => {
            dispatch(conversationOpened(conversationId));
            return () => dispatch(conversationClosed(conversationId));
        }, [dispatch, conversationId]),
    );

    useFocusEffect(
        useCallback(() => {
            if (isForeground && sequence !== undefined) {
                dispatch(markConversationRead({ conversationId, sequence }));
            }
        }, [dispatch, conversationId, sequence, isForeground]),
    );
}
