// Message lists here are in ascending order of `sequence`, which has no gaps on the server.

/** In code points. The message_notifications view uses the same length. */
export const PREVIEW_LENGTH = 140;

export function getMessagePreview(body) {
    return [...body].slice(0, PREVIEW_LENGTH).join('');
}

/** Returns the union of both lists. A message that is in both keeps its object from `messages`. */
export function mergeMessages(messages, otherMessages) {
    const entries = [...otherMessages, ...messages].map(message => [message.sequence, message]);
    return [...new Map(entries).values()].sort((first, second) => first.sequence - second.sequence);
}

/**
 * Merges the latest page into the messages loaded so far. Messages that a gap separates from the
 * page are dropped, so that paging back from the first message fetches the gap.
 */
export function mergeLatestPage(messages, latestPage) {
    const merged = mergeMessages(messages, latestPage);
    let startIndex = Math.max(
        0,
        merged.findIndex(({ id }) => id === latestPage[0]?.id),
    );
    while (startIndex > 0 && merged[startIndex - 1].sequence === merged[startIndex].sequence - 1) {
        startIndex -= 1;
    }
    return merged.slice(startIndex);
}

/**
 * Returns how many of the members who were present when message was sent have read it. The sender
 * is not counted.
 */
export function countReaders(message, members) {
    return members.filter(
        ({ id, joinedSequence, lastReadSequence }) =>
            id !== message.senderId &&
            joinedSequence < message.sequence &&
            lastReadSequence >= message.sequence,
    ).length;
}
