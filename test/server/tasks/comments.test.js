import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { updateEmployee } from '../../support/fixtures.js';
import { listNotificationKinds } from '../../support/notificationFixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { createProjectFixture, fetchAllItems } from '../../support/taskFixtures.js';

const server = setUpTestServer();

async function createCommentFixture() {
    const fixture = await createProjectFixture(server.context);
    const task = await fixture.addTask();
    const path = `/tasks/${task.id}/comments`;
    return {
        ...fixture,
        task,
        postComment: (person, body, id = randomUUID()) =>
            server.request(person, `POST ${path}`, { id, body }),
        listBodies: async () =>
            (await fetchAllItems(server, fixture.manager, path)).map(comment => comment.body),
    };
}

const countNotifications = async person =>
    (await listNotificationKinds(server.context, person)).length;

test('comments are paged with the latest first', async () => {
    const { employee, postComment, listBodies } = await createCommentFixture();
    server.clock.set(Date.now());
    for (const body of ['First', 'Second', 'Third']) {
        await postComment(employee, body);
    }
    assert.deepEqual(await listBodies(), ['Third', 'Second', 'First']);
});

test('a comment notifies the assignee and the creator, but not its author', async () => {
    const { manager, employee, creator, colleague, postComment } = await createCommentFixture();
    await postComment(manager, 'Any news?');
    const counts = await Promise.all(
        [employee, creator, manager, colleague].map(countNotifications),
    );
    assert.deepEqual(counts, [1, 1, 0, 0]);
});

test('a comment notifies earlier commenters', async () => {
    const { employee, colleague, postComment } = await createCommentFixture();
    await postComment(colleague, 'Which supplier?');
    await postComment(employee, 'The usual one');
    assert.deepEqual(await listNotificationKinds(server.context, colleague), ['task_commented']);
});

test('someone who can no longer see the task is not notified', async () => {
    const { employee, creator, otherTeam, postComment } = await createCommentFixture();
    await updateEmployee(server.context, creator, { teamId: otherTeam.id });
    await postComment(employee, 'Ordered');
    assert.equal(await countNotifications(creator), 0);
});

test('a repeated comment is stored and notified once', async () => {
    const { employee, creator, postComment, listBodies } = await createCommentFixture();
    const id = randomUUID();
    await Promise.all([postComment(employee, 'Ordered', id), postComment(employee, 'Ordered', id)]);
    assert.deepEqual(await listBodies(), ['Ordered']);
    assert.equal(await countNotifications(creator), 1);
});

test("the id of someone else's comment is refused", async () => {
    const { employee, colleague, postComment } = await createCommentFixture();
    const { body: comment } = await postComment(employee, 'Ordered');
    assert.equal((await postComment(colleague, 'Replaced', comment.id)).body.code, 'id_conflict');
});

test('a comment has 1 to 4,000 code points', async () => {
    const { employee, postComment } = await createCommentFixture();
    const bodies = [' ', '🛎'.repeat(4000), '🛎'.repeat(4001)];
    const replies = await Promise.all(bodies.map(body => postComment(employee, body)));
    assert.deepEqual(
        replies.map(reply => reply.status),
        [400, 200, 400],
    );
});

test('deleting a task deletes its comments', async () => {
    const { manager, task, postComment } = await createCommentFixture();
    await postComment(manager, 'Not needed after all');
    await server.request(manager, `DELETE /tasks/${task.id}`);
    const comments = await server.db
        .selectFrom('taskComments')
        .select('id')
        .where('taskId', '=', task.id)
        .execute();
    assert.deepEqual(comments, []);
});
