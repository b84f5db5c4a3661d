import { sql } from 'kysely';

/** Selects a timestamptz column as epoch milliseconds, which cost less to print and parse than text. */
export function selectEpochMs(column) {
    return sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;
}
