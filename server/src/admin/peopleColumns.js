import { createTextSchema } from '@noonbell/domain/schemas/common.js';
import { z } from 'zod';

const HOURS_RANGE_MESSAGE = 'Weekly hours must be from 0 to 168';

export const nameSchema = createTextSchema(120);

export const EMAIL_COLUMN = {
    key: 'email',
    header: 'Email',
    aliases: ['Email address', 'Work email', 'Correo', 'Correo electrónico'],
    type: 'email',
    required: true,
};

/** The columns of the people import and export. The options of `people add` and `edit` share them. */
export const PEOPLE_COLUMNS = [
    EMAIL_COLUMN,
    {
        key: 'fullName',
        header: 'Full name',
        aliases: ['Name', 'Employee name', 'Nombre', 'Nombre completo', 'Nombre y apellidos'],
        schema: nameSchema,
    },
    {
        key: 'role',
        header: 'Role',
        aliases: ['Rol'],
        type: 'choice',
        choices: { employee: ['empleado', 'empleada'], manager: ['responsable', 'gerente'] },
    },
    { key: 'teamName', header: 'Team', aliases: ['Equipo'], schema: nameSchema },
    {
        key: 'managerEmail',
        header: 'Manager email',
        aliases: ['Manager', 'Reports to', 'Responsable', 'Correo del responsable'],
        type: 'email',
    },
    {
        key: 'jobTitle',
        header: 'Job title',
        aliases: ['Position', 'Puesto', 'Cargo'],
        schema: nameSchema,
    },
    { key: 'department', header: 'Department', aliases: ['Departamento'], schema: nameSchema },
    {
        key: 'hoursPerWeek',
        header: 'Contract hours',
        aliases: [
            'Hours',
            'Weekly hours',
            'Contract hours week',
            'Horas',
            'Horas semanales',
            'Horas de contrato',
        ],
        type: 'number',
        schema: z
            .number()
            .min(0, HOURS_RANGE_MESSAGE)
            .max(168, HOURS_RANGE_MESSAGE)
            .multipleOf(0.01, 'Weekly hours have at most two decimals'),
    },
    {
        key: 'startDate',
        header: 'Start date',
        aliases: ['Hire date', 'Fecha de alta', 'Fecha de inicio'],
        type: 'date',
    },
    {
        key: 'language',
        header: 'Language',
        aliases: ['Idioma'],
        type: 'choice',
        choices: { en: ['English', 'inglés'], es: ['Spanish', 'español', 'castellano'] },
    },
    { key: 'active', header: 'Active', aliases: ['Activo'], type: 'boolean' },
];

export function getPeopleColumn(key) {
    return PEOPLE_COLUMNS.find(column => column.key === key);
}

/** Returns text such as "team, contract hours". */
export function describePeopleKeys(keys) {
    return keys.map(key => getPeopleColumn(key).header.toLowerCase()).join(', ');
}
