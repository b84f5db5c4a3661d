import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { memoizeByKey } from '@noonbell/domain/memoize.js';

test('a repeated key is computed once', () => {
    const computeValue = mock.fn(key => key * 2);
    const getValue = memoizeByKey(computeValue);

    assert.deepEqual([1, 2, 1].map(getValue), [2, 4, 2]);
    assert.equal(computeValue.mock.callCount(), 2);
});

test('an old key is evicted by many others', () => {
    const getValue = memoizeByKey(key => ({ key }));
    const firstValue = getValue(0);

    Array.from({ length: 10_000 }, (_, index) => getValue(index + 1));

    assert.notEqual(getValue(0), firstValue);
});
