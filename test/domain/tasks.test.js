import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    getDueGroup,
    getProgressPercent,
    isTaskOverdue,
    pickChangedFields,
} from '@noonbell/domain/tasks.js';

const TODAY = '2027-02-08';

for (const [rule, taskCounts, expectedPercent] of [
    ['an empty project has no percentage', { todo: 0, in_progress: 0, done: 0 }, null],
    ['one done task of four is 25%', { todo: 3, in_progress: 0, done: 1 }, 25],
    ['a task in progress is not done', { todo: 0, in_progress: 2, done: 0 }, 0],
    ['progress is rounded to the nearest percent', { todo: 1, in_progress: 0, done: 2 }, 67],
    ['one open task keeps progress under 100%', { todo: 1, in_progress: 0, done: 4999 }, 99],
    ['one done task lifts progress above 0%', { todo: 4999, in_progress: 0, done: 1 }, 1],
    ['a finished project is 100%', { todo: 0, in_progress: 0, done: 3 }, 100],
]) {
    test(rule, () => assert.equal(getProgressPercent(taskCounts), expectedPercent));
}

for (const [dueDate, expectedGroup] of [
    ['2027-02-07', 'overdue'],
    [TODAY, 'today'],
    ['2027-02-09', 'upcoming'],
    [null, 'undated'],
]) {
    test(`on ${TODAY}, the due date ${dueDate} is ${expectedGroup}`, () => {
        assert.equal(getDueGroup(dueDate, TODAY), expectedGroup);
    });
}

test('a done task is never overdue', () => {
    assert.equal(isTaskOverdue({ status: 'done', dueDate: '2027-01-01' }, TODAY), false);
});

test('a cleared field counts as changed, and an equal one does not', () => {
    const changes = pickChangedFields(
        { title: 'A', dueDate: TODAY },
        { title: 'A', dueDate: null },
    );
    assert.deepEqual(changes, { dueDate: null });
});
