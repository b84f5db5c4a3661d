import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    PREVIEW_LENGTH,
    countReaders,
    getMessagePreview,
    mergeLatestPage,
    mergeMessages,
} from '@noonbell/domain/chat.js';

const buildMessages = sequences => sequences.map(sequence => ({ id: `id-${sequence}`, sequence }));

function mergeSequences(merge, loadedSequences, newSequences) {
    const merged = merge(buildMessages(loadedSequences), buildMessages(newSequences));
    return merged.map(message => message.sequence);
}

test('merged messages are in order and appear once', () => {
    assert.deepEqual(mergeSequences(mergeMessages, [9, 11], [11, 10]), [9, 10, 11]);
});

test('a latest page that adjoins the loaded messages keeps them', () => {
    assert.deepEqual(mergeSequences(mergeLatestPage, [1, 2], [3, 4]), [1, 2, 3, 4]);
});

test('a latest page after a gap drops the messages before the gap', () => {
    assert.deepEqual(mergeSequences(mergeLatestPage, [1, 2, 7], [8, 9]), [7, 8, 9]);
});

test('a stale latest page keeps newer messages', () => {
    assert.deepEqual(mergeSequences(mergeLatestPage, [1, 2, 3], [1, 2]), [1, 2, 3]);
});

test('a preview does not split an emoji', () => {
    assert.equal(getMessagePreview('🔔'.repeat(200)), '🔔'.repeat(PREVIEW_LENGTH));
});

test('the sender and members who joined later are not counted as readers', () => {
    const members = [
        { id: 'sender', joinedSequence: 0, lastReadSequence: 5 },
        { id: 'reader', joinedSequence: 0, lastReadSequence: 5 },
        { id: 'non-reader', joinedSequence: 0, lastReadSequence: 4 },
        { id: 'newMember', joinedSequence: 5, lastReadSequence: 5 },
    ];

    assert.equal(countReaders({ senderId: 'sender', sequence: 5 }, members), 1);
});
