import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPayslipMatcher, findConflictingPeriod } from '@noonbell/domain/payslipMatching.js';
import fc from 'fast-check';

const PERIOD = '2026-05';
const EMPLOYEES = [
    { fullName: 'Ana Gil', email: 'ana@example.com' },
    { fullName: 'Ana Gil Mora', email: 'mora.ana@example.com' },
    { fullName: 'Inés Muñoz', email: 'ines_munoz@example.com' },
    { fullName: "Seán O'Brien-Day", email: 'sean@hotel-sol.example.com' },
    { fullName: '佐藤 芽衣', email: 'mei@example.com' },
];

function listMatchedNames(baseName, employees = EMPLOYEES) {
    return createPayslipMatcher(employees, PERIOD)(baseName).map(employee => employee.fullName);
}

for (const [baseName, expectedName] of [
    ['Ana Gil', 'Ana Gil'],
    ['Ana Gil Mora', 'Ana Gil Mora'],
    ['GIL MORA, ANA', 'Ana Gil Mora'],
    ['AnaGilMora202605', 'Ana Gil Mora'],
    ['0042_ana-gil (1)', 'Ana Gil'],
    ['Payslip May 2026 - Ana Gil', 'Ana Gil'],
    ['Nómina de mayo de 2026 Inés Muñoz', 'Inés Muñoz'],
    ['NOMINA_2026-05_INES_MUNOZ', 'Inés Muñoz'],
    ['Ine\u0301s Mun\u0303oz', 'Inés Muñoz'],
    ['sean obrien day', "Seán O'Brien-Day"],
    ['佐藤芽衣', '佐藤 芽衣'],
    ['Ana@Example.com', 'Ana Gil'],
    ['mora.ana@example.com', 'Ana Gil Mora'],
    ['payslip_ines_munoz@example.com_2026-05', 'Inés Muñoz'],
    ['sean@hotel-sol.example.com', "Seán O'Brien-Day"],
]) {
    test(`"${baseName}" is the payslip of ${expectedName} alone`, () => {
        assert.deepEqual(listMatchedNames(baseName), [expectedName]);
    });
}

for (const [reason, baseName] of [
    ['a first name alone', 'Ana'],
    ['a longer name', 'Ana Gil Soto'],
    ['a name that ends with a known one', 'Juana Gil'],
    ['a middle initial', 'Ana M Gil'],
    ['a name with its surnames swapped', 'Ana Mora Gil'],
    ['a surname that is also the month', 'Ana Gil Mayo'],
    ['the name of another month', 'Payslip April 2026 Ana Gil'],
    ['a pair of names', 'Ana Gil, Inés Muñoz'],
    ['an address that ends with a known one', 'soto_ana@example.com'],
    ['an address that starts with a known one', 'ana@example.com.mx'],
    ['a name made only of labels', 'Payslip 2026-05'],
]) {
    test(`${reason} matches nobody`, () => {
        assert.deepEqual(listMatchedNames(baseName), []);
    });
}

test('names that differ only by accents both match', () => {
    const employees = [...EMPLOYEES, { fullName: 'Ines Munoz', email: 'other@example.com' }];
    assert.deepEqual(listMatchedNames('Ines Munoz', employees), ['Inés Muñoz', 'Ines Munoz']);
});

test('a name with one more word never matches the shorter name', () => {
    const nameWord = fc.constantFrom(
        'Ana',
        'Gil',
        'Mora',
        'de',
        'la',
        'Mayo',
        'May',
        'Julio',
        'Jr',
    );
    const words = fc.array(nameWord, { minLength: 2, maxLength: 4 });
    const property = fc.property(words, nameWord, fc.nat(4), (nameWords, extraWord, index) => {
        const employees = [{ fullName: nameWords.join(' '), email: 'person@example.com' }];
        const baseName = nameWords.toSpliced(index, 0, extraWord).join('_');
        assert.deepEqual(listMatchedNames(baseName, employees), []);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});

for (const [baseName, expectedPeriod] of [
    ['Ana Gil 2026-04', '2026-04'],
    ['05_2025 Ana Gil', '2025-05'],
    ['Ana Gil 2026-05-31', undefined],
    ['07_2026_05 Ana Gil', undefined],
    ['Ana Gil', undefined],
]) {
    test(`the period that "${baseName}" states against ${PERIOD} is ${expectedPeriod}`, () => {
        assert.equal(findConflictingPeriod(baseName, PERIOD), expectedPeriod);
    });
}
