import { toZonedDate } from '@noonbell/domain/dates.js';
import { getYear } from '@noonbell/domain/leave.js';
import { Option } from 'commander';
import { z } from 'zod';
import { createValueParser } from './actions.js';

const YEAR_MESSAGE = 'Write a year from 2000 to 2999';

export const YEAR_COLUMN = {
    key: 'year',
    header: 'Year',
    aliases: ['Año', 'Ejercicio'],
    type: 'number',
    required: true,
    schema: z.int(YEAR_MESSAGE).min(2000, YEAR_MESSAGE).max(2999, YEAR_MESSAGE),
};

export function createYearOption() {
    return new Option('--year <year>', 'default: the current year').argParser(
        createValueParser(YEAR_COLUMN),
    );
}

/** Returns --year, or the current year in the company's time zone. */
export function resolveYear({ context, company, options }) {
    return options.year ?? getYear(toZonedDate(context.clock.now(), company.timezone));
}
