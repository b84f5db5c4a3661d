import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import i18n from '../../../src/i18n/i18n.js';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

function flattenTexts(node, path = []) {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[[...path, key].join('.'), value]]
            : flattenTexts(value, [...path, key]),
    );
}

function readSources(directory) {
    return readdirSync(directory, { recursive: true })
        .filter(path => path.endsWith('.js') && !path.includes('node_modules'))
        .map(path => readFileSync(join(directory, path), 'utf8'))
        .join('\n');
}

const listMatches = (text, pattern) =>
    [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();
const listPlaceholders = text => listMatches(text, /{{(\w+)/g);

const english = new Map(flattenTexts(i18n.getResourceBundle('en', 'translation')));
const spanish = new Map(flattenTexts(i18n.getResourceBundle('es', 'translation')));
const baseKeys = new Set([...english.keys()].map(key => key.replace(PLURAL_SUFFIX_PATTERN, '')));

test('English and Spanish have the same keys', () => {
    expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
});

test('a translation uses the same values as its English text', () => {
    const mismatchedKeys = [...english.keys()].filter(
        key =>
            listPlaceholders(english.get(key)).join() !==
            listPlaceholders(spanish.get(key) ?? '').join(),
    );

    expect(mismatchedKeys).toEqual([]);
});

test('every key that the source names has a text', () => {
    const features = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|');
    const usedKeys = listMatches(
        readSources('src'),
        new RegExp(`'((?:${features})\\.[\\w.]+)'`, 'g'),
    );

    expect(usedKeys).toContain('clock.timeline');
    expect(usedKeys.filter(key => !baseKeys.has(key))).toEqual([]);
});

test('every validation rule has a text', () => {
    const codes = listMatches(readSources('domain'), /defineRule\(\{\s*code: '(\w+)'/g);

    expect(codes).toContain('required');
    expect(codes.filter(code => !baseKeys.has(`errors.${code}`))).toEqual([]);
});
