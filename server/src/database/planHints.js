import { sql } from 'kysely';

/**
 * Passes value through a subquery, which hides it from the planner. A hot statement then reuses its
 * prepared plan, where PostgreSQL would otherwise spend longer planning than executing it.
 */
export function hideFromPlanner(value, typeName) {
    return sql`(select ${value}::${sql.raw(typeName)})`;
}
