import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryPath, runAdminCommand, writeTemporaryFile } from '../../support/admin.js';
import { createCompany, createTeam, updateEmployee } from '../../support/fixtures.js';
import { setUpLeaveScenario } from './scenario.js';

const { server, scenario } = setUpLeaveScenario();
const { getBalance } = scenario;

const runCommand = (commandLine, ...args) =>
    runAdminCommand(server, [...commandLine.split(' '), ...args, '--company', scenario.company.id]);

async function importLines(subject, lines, ...args) {
    return runCommand(`${subject} import`, await writeTemporaryFile('input.csv', lines), ...args);
}

async function findLeaveType(name) {
    const { body } = await server.request(scenario.employee, 'GET /leave-summary');
    return body.leaveTypes.find(leaveType => leaveType.name === name);
}

test('a new sick type does not count against the allowance', async () => {
    await runCommand('leave-types set Sick --kind sick');

    assert.equal((await findLeaveType('Sick')).countsAgainstAllowance, false);
});

test('changing a leave type keeps the flags that are not given', async () => {
    await runCommand('leave-types set Sick --kind sick --requires-attachment yes');

    await runCommand('leave-types set Sick --kind sick --counts-against-allowance yes');

    const { countsAgainstAllowance, requiresAttachment } = await findLeaveType('Sick');
    assert.deepEqual([countsAgainstAllowance, requiresAttachment], [true, true]);
});

test('an archived type cannot be requested, and its requests remain', async () => {
    const request = await scenario.insertRequest({ status: 'rejected' });

    await runCommand('leave-types archive vacation');

    assert.equal((await scenario.postRequest()).status, 404);
    assert.equal((await scenario.getRequest(request)).body.leaveTypeName, 'Vacation');
});

test('importing the same leave types again changes nothing', async () => {
    const lines = [
        'Nombre;Clase;Requiere justificante',
        'Baja médica;Enfermedad;Sí',
        'Mudanza;personal;',
    ];

    assert.match((await importLines('leave-types', lines)).stdout, /2 created, 0 updated/);
    assert.match((await importLines('leave-types', lines)).stdout, /0 updated, 2 unchanged/);
});

test('one command gives every active person the same allowance', async () => {
    await updateEmployee(server.context, scenario.colleague, { active: false });

    const { stdout } = await runCommand('allowances set vacation 23,5 --everyone');

    assert.match(stdout, /1 created, 1 updated, 0 unchanged/);
    assert.equal((await getBalance()).totalDays, 23.5);
});

test("a team's allowance leaves other teams alone", async () => {
    await createTeam(server.context, scenario.company, { name: 'Spa', managerName: 'Olga Berg' });

    const { stdout } = await runCommand('allowances set Vacation 30 --team Spa');

    assert.match(stdout, /1 created, 0 updated/);
    assert.equal((await getBalance()).totalDays, 22);
});

test('one person gets an allowance for another year', async () => {
    await runCommand('allowances set Vacation 25 --year 2028 --person', scenario.employee.email);

    assert.equal((await getBalance(2028)).totalDays, 25);
});

for (const [commandLine, expectedMessage] of [
    ['allowances set Vacation 30', /--everyone, --team or --person/],
    ['allowances set Vacation 22.3 --everyone', /whole or half days/],
    ['allowances set Vacation 22 --everyone --year 27', /a year from 2000/],
    ['allowances set Sabbatical 22 --everyone', /no leave type "Sabbatical"/],
    ['leave-types set Study --kind study', /vacation, personal, sick/],
    ['holidays remove 2027-02-10', /Holiday on 2027-02-10 not found/],
]) {
    test(`"${commandLine}" fails and names the cause`, async () => {
        const { exitCode, stderr } = await runCommand(commandLine);

        assert.equal(exitCode, 1);
        assert.match(stderr, expectedMessage);
    });
}

test('allowances import from a Spanish sheet with a title row and decimal commas', async () => {
    await importLines('allowances', [
        'Vacaciones 2027;;;',
        '',
        'CORREO;Tipo;Año;Días',
        `${scenario.employee.email.toUpperCase()};VACATION;2027;24,5`,
    ]);

    assert.equal((await getBalance()).totalDays, 24.5);
});

test("a row with another company's employee stops the whole allowance import", async () => {
    const { employee: outsider } = await createCompany(server.context);

    const { stderr } = await importLines('allowances', [
        'Email,Leave type,Year,Days',
        `${scenario.employee.email},Vacation,2027,30`,
        `${outsider.email},Vacation,2027,30`,
    ]);

    assert.match(stderr, /Row 3, column "Email"/);
    assert.equal((await getBalance()).totalDays, 22);
});

test('the allowance list shows total, used, pending and remaining days', async () => {
    await scenario.insertRequest({ status: 'approved', startHalf: true });

    const { stdout } = await runCommand('allowances list');

    assert.match(stdout, /Eva Lund .* Vacation +2027 +22 +4\.5 +0 +17\.5/);
});

test('an allowance export imports back unchanged', async () => {
    const filePath = createTemporaryPath('allowances.xlsx');
    await runCommand('allowances export', filePath);

    const { stdout } = await runCommand('allowances import', filePath);

    assert.match(stdout, /0 created, 0 updated, 1 unchanged/);
});

test('an added holiday is listed', async () => {
    await runCommand('holidays add 2027-02-10 Carnival');

    assert.match((await runCommand('holidays list')).stdout, /2027-02-10 +Carnival/);
});

test('imported holidays recount leave', async () => {
    await scenario.insertRequest();

    await importLines('holidays', ['Fecha;Festivo', '10/02/2027;Carnaval', '19/03/2027;San José']);

    assert.equal((await getBalance()).pendingDays, 4);
});

test('a dry run of holidays reports the recount without saving it', async () => {
    await scenario.insertRequest();

    const { stdout } = await importLines(
        'holidays',
        ['Date,Name', '2027-02-10,Carnival'],
        '--dry-run',
    );

    assert.match(stdout, /recounted: 1/);
    assert.equal((await getBalance()).pendingDays, 5);
});
