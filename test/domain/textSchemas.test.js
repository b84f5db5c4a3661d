import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTextSchema, emailSchema } from '@noonbell/domain/schemas/common.js';

const schema = createTextSchema(3);

test('length is counted in code points', () => {
    assert.equal(schema.parse('😀😀😀'), '😀😀😀');
});

for (const [description, text, expectedCode] of [
    ['one code point over the limit', '😀😀😀😀', 'too_long'],
    ['blank text', ' \n\t', 'required'],
    ['NUL', 'a\0', 'invalid_characters'],
    ['an unpaired surrogate', 'a\ud83d', 'invalid_characters'],
]) {
    test(`${description} is refused`, () => {
        assert.equal(schema.safeParse(text).error.issues[0].params.code, expectedCode);
    });
}

test('an email address loses its case and surrounding spaces', () => {
    assert.equal(emailSchema.parse('  Eva@Example.COM '), 'eva@example.com');
});
