import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@noonbell/domain/languages.js';
import { NOTIFICATION_KINDS } from '@noonbell/domain/notifications.js';
import { describeNotification } from '@noonbell/domain/notificationText.js';

const PARAM_VALUES = {
    actorName: 'Eva Lund',
    date: '2027-02-08',
    previousDate: '2027-02-06',
    startDate: '2027-02-08',
    endDate: '2027-02-12',
    title: 'Inventory',
    groupName: 'Front desk',
    preview: 'Hi',
    sequence: 1,
};

for (const language of LANGUAGES) {
    test(`every kind is worded in "${language}" from the params that it declares`, () => {
        for (const [kind, definition] of Object.entries(NOTIFICATION_KINDS)) {
            const params = Object.fromEntries(
                definition.params.map(name => [name, PARAM_VALUES[name]]),
            );

            const { title, body } = describeNotification({ kind, params }, language);

            assert.match(body, /Eva Lund/, kind);
            assert.doesNotMatch(`${title} ${body}`, /undefined|[{}]/, kind);
        }
    });
}

test('typed text that looks like a placeholder stays text', () => {
    const params = { actorName: '{title}', title: '$& {actorName}' };

    const { body } = describeNotification({ kind: 'task_assigned', params }, 'en');

    assert.equal(body, '{title} assigned you “$& {actorName}”');
});

test("a direct message is titled with its sender's name", () => {
    const params = { ...PARAM_VALUES, groupName: null };

    assert.deepEqual(describeNotification({ kind: 'message_received', params }, 'en'), {
        title: 'Eva Lund',
        body: 'Hi',
    });
});

test("an unknown kind keeps the server's wording", () => {
    const text = { title: 'Title', body: 'Body' };

    assert.deepEqual(describeNotification({ kind: 'future_kind', ...text }, 'es'), text);
});
