import { sql } from 'kysely';
import { enqueueMails } from '../mail/queue.js';
import { buildMail } from './mailTemplates.js';

/**
 * Queues an invitation for each active employee in employeeIds and returns their count. An
 * invitation holds instructions and no credential, so it never expires and can be sent again.
 */
export async function inviteEmployees(context, employeeIds) {
    const { rows: invitees } = await sql`
        select accounts.email, employees.full_name, employees.language, companies.name as company_name,
            case
                when sso_connections.company_id is not null then 'sso'
                when accounts.password_hash is not null then 'password'
                else 'code'
            end as sign_in_method
        from employees
        join accounts on accounts.id = employees.account_id
        join companies on companies.id = employees.company_id
        left join sso_connections on sso_connections.company_id = employees.company_id
        where employees.id = any(${employeeIds}::uuid[]) and employees.active
    `.execute(context.db);
    const mails = invitees.map(invitee => buildMail('invitation', invitee));
    await enqueueMails(context, mails);
    return mails.length;
}
