import { DAY_MS, HOUR_MS, addDays } from '@noonbell/domain/dates.js';
import { insertRow } from '../../server/records.js';

// A task is [title, assignee, status, priority, days until it is due, details]. A comment is
// [author, hours ago, text].
const PROJECTS = [
    {
        name: 'Ferrer–Lindqvist wedding',
        teamName: 'Front desk',
        description: '38 rooms for two nights, with the ceremony on the sea terrace.',
        tasks: [
            [
                'Confirm the rooming list with the planner',
                'amara',
                'in_progress',
                'urgent',
                -1,
                {
                    description:
                        'Four rooms still have no names. The grandparents need the ground floor, close to the lift.',
                    comments: [
                        [
                            'nora',
                            27,
                            'Housekeeping needs the final list before they plan the turnover.',
                        ],
                        ['amara', 22, 'Called the planner. Two cousins have not answered yet.'],
                        ['jonas', 3, 'I am holding 104 and 106 for the grandparents.'],
                    ],
                },
            ],
            ['Print welcome letters in Catalan and Swedish', 'amara', 'todo', 'medium', 4],
            ['Assign rooms for the early arrivals', 'amara', 'todo', 'medium', 0],
            ['Review the banquet invoice', 'nora', 'todo', 'high', 5],
            ['Collect the second deposit', 'jonas', 'todo', 'high', 0],
            [
                'Book two airport shuttles',
                'omar',
                'in_progress',
                'high',
                3,
                {
                    comments: [
                        [
                            'omar',
                            5,
                            'One 19-seater is confirmed. Waiting for a price for the second.',
                        ],
                    ],
                },
            ],
            ['Agree late check-out for the couple', 'nora', 'todo', 'medium', 2],
            ['Prepare welcome baskets', null, 'todo', 'low', 9],
            ['Block the third floor', 'jonas', 'done', 'high', -9],
            ['Send the group rate to guests', 'amara', 'done', 'medium', -6],
            ['Collect dietary needs for the kitchen', 'ines', 'done', 'medium', -2],
        ],
    },
    {
        name: 'New key card system',
        teamName: 'Front desk',
        description: 'Contactless locks go live floor by floor.',
        tasks: [
            [
                'Test the encoder at desk 2',
                'amara',
                'todo',
                'high',
                0,
                {
                    description:
                        'Encode a guest card and a master card, then try both on room 201.',
                },
            ],
            ['Train the night shift', 'nora', 'in_progress', 'high', 0],
            ['Write the lost card procedure', 'mei', 'in_progress', 'medium', 6],
            ['Order 500 blank cards', 'jonas', 'done', 'medium', -12],
            ['Count the old master keys', 'sam', 'done', 'high', -8],
            ['Tell long-stay guests about the change', 'ines', 'done', 'low', -4],
            ['Train the day shift', 'nora', 'done', 'high', -3],
        ],
    },
    {
        name: 'Guest welcome refresh',
        teamName: 'Front desk',
        description: 'Small fixes taken from last season’s reviews.',
        tasks: [
            ['Update the restaurant recommendations', 'lena', 'todo', 'medium', 12],
            ['Draft a one-page check-in script', 'amara', 'todo', 'low', null],
            ['Rewrite the pre-arrival email', 'jonas', 'todo', 'medium', 7],
            ['Choose a supplier for guest umbrellas', 'nora', 'todo', 'low', null],
        ],
    },
    { name: 'Rooftop bar opening', teamName: 'Front desk', description: '', tasks: [] },
    {
        name: 'Lost property clear-out',
        teamName: 'Front desk',
        description: 'Everything unclaimed for more than six months.',
        archived: true,
        tasks: [
            ['List unclaimed items', 'tomas', 'done', 'medium', -13],
            ['Take clothes to the charity shop', 'rafa', 'done', 'low', -10],
        ],
    },
    {
        name: 'Fire safety inspection',
        teamName: 'Operations',
        description: 'The annual visit covers all floors and the laundry.',
        tasks: [
            ['Replace the exit light on stair B', 'pau', 'in_progress', 'urgent', 1],
            ['Clear the linen corridor', 'ioana', 'todo', 'high', 3],
            ['Sign the evacuation plan', 'elena', 'todo', 'high', 5],
            ['Check extinguisher dates', 'yusuf', 'done', 'medium', -2],
        ],
    },
];

async function insertTask({ db, clock }, { people, today, projectId, creator }, definition) {
    const [title, assigneeKey, status, priority, dueInDays, details = {}] = definition;
    const getPastInstant = durationMs => new Date(clock.now().getTime() - durationMs);
    const task = await insertRow(db, 'tasks', {
        projectId,
        title,
        description: details.description,
        assigneeId: people[assigneeKey]?.id,
        creatorId: creator.id,
        status,
        priority,
        dueDate: dueInDays === null ? null : addDays(today, dueInDays),
        createdAt: getPastInstant(14 * DAY_MS),
        updatedAt: getPastInstant((status === 'done' ? -dueInDays : 1) * DAY_MS),
    });
    for (const [authorKey, hoursAgo, body] of details.comments ?? []) {
        const createdAt = getPastInstant(hoursAgo * HOUR_MS);
        await insertRow(db, 'taskComments', {
            taskId: task.id,
            authorId: people[authorKey].id,
            body,
            createdAt,
        });
    }
}

export default async function seedTasks(context, { teams, people, today }) {
    for (const { teamName, tasks, ...columns } of PROJECTS) {
        const team = teams[teamName];
        const project = await insertRow(context.db, 'projects', { teamId: team.id, ...columns });
        const scope = { people, today, projectId: project.id, creator: people[team.managerKey] };
        for (const definition of tasks) {
            await insertTask(context, scope, definition);
        }
    }
}
