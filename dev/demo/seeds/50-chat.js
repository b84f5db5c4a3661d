import { randomUUID } from 'node:crypto';
import { MINUTE_MS, addDays, toInstant } from '@noonbell/domain/dates.js';
import { createConversation } from '../../../server/src/modules/chat/conversations.js';
import { markConversationRead, sendMessage } from '../../../server/src/modules/chat/messages.js';
import { ROSTER } from '../roster.js';

// A message is [sender, time, body]. time is a number of minutes ago, or [days ago, HH:mm].
// unreadCounts gives the people who have not read the last messages.
const CONVERSATIONS = [
    {
        name: 'Front desk',
        memberKeys: ROSTER.filter(person => person.teamName === 'Front desk').map(({ key }) => key),
        unreadCounts: { nora: 2, amara: 2, jonas: 2, ines: 6, sam: 6, lena: 6 },
        messages: [
            [
                'nora',
                [2, '09:12'],
                'A coach party of 38 arrives tomorrow at 16:00. Key cards are ready in the grey box.',
            ],
            ['omar', [2, '09:20'], 'I will keep the bay outside clear for them.'],
            ['sam', [1, '05:48'], 'Quiet night. Room 214 asked for a late check-out, until 13:00.'],
            ['rafa', [1, '17:05'], 'Coach party all checked in, in under 20 minutes 🎉'],
            ['amara', 52, 'The linen delivery is running late. Can someone be at the back door?'],
            ['mei', 49, 'I can, right after my break.'],
            ['nora', 46, 'Thanks, Mei. Please count the pool towels before you sign.'],
            ['amara', 45, 'Perfect'],
            ['mei', 12, 'Linen is in, and the count is right.'],
            ['mei', 11, 'Keys are back in the top drawer.'],
        ],
    },
    {
        name: 'Miramar everyone',
        memberKeys: ROSTER.map(({ key }) => key),
        unreadCounts: { yusuf: 3, ines: 1 },
        messages: [
            [
                'elena',
                [4, '10:30'],
                'Our guest rating reached 9.2, the best we have had. Thank you all!',
            ],
            ['ioana', [4, '10:41'], 'Housekeeping says: cake? 🍰'],
            [
                'elena',
                [4, '10:44'],
                'Cake it is. Vote for a flavour at https://example.com/miramar/cake',
            ],
        ],
    },
    {
        name: 'Maintenance',
        memberKeys: ['pau', 'nora', 'elena', 'ioana', 'jonas'],
        messages: [
            ['ioana', [1, '08:14'], 'The shower in 308 drains very slowly.'],
            ['jonas', [1, '09:06'], 'I moved the next guests to 310.'],
            ['pau', [1, '11:32'], 'Fixed. 308 can go back on sale.'],
        ],
    },
    {
        memberKeys: ['amara', 'nora'],
        unreadCounts: { nora: 1 },
        messages: [
            ['nora', [3, '16:20'], 'The guest in 402 wrote in to thank you by name. Well done!'],
            ['amara', [3, '16:26'], 'That made my day 😊'],
            ['amara', 28, 'Do you have five minutes later to go over the rota?'],
        ],
    },
    {
        memberKeys: ['jonas', 'amara'],
        messages: [
            ['jonas', [1, '12:40'], 'Could you cover the phones for half an hour?'],
            ['amara', [1, '12:42'], 'Sure, go and have lunch.'],
        ],
    },
    {
        memberKeys: ['elena', 'nora'],
        messages: [
            ['elena', [2, '15:10'], 'Can you send me the occupancy forecast?'],
            ['nora', [2, '15:34'], 'Sent. We are at 87% for the next two weeks.'],
        ],
    },
];

/** Returns a context whose clock is stopped at the `time` of a message. */
function createContextAt(context, { company, today }, time) {
    const instant = Array.isArray(time)
        ? toInstant(addDays(today, -time[0]), time[1], company.timezone)
        : context.clock.now().getTime() - time * MINUTE_MS;
    return { ...context, clock: { now: () => new Date(instant) } };
}

async function seedConversation(context, demo, { name, memberKeys, unreadCounts = {}, messages }) {
    const [creator, ...otherMembers] = memberKeys.map(key => demo.people[key]);
    const { id: conversationId } = await createConversation(
        createContextAt(context, demo, [30, '09:00']),
        creator,
        {
            id: randomUUID(),
            kind: name ? 'group' : 'direct',
            name,
            memberIds: otherMembers.map(member => member.id),
        },
    );
    for (const [senderKey, time, body] of messages) {
        const message = { id: randomUUID(), conversationId, body };
        await sendMessage(createContextAt(context, demo, time), demo.people[senderKey], message);
    }
    for (const key of memberKeys) {
        const sequence = messages.length - (unreadCounts[key] ?? 0);
        await markConversationRead(context, demo.people[key], { conversationId, sequence });
    }
}

export default async function seedChat(context, demo) {
    for (const conversation of CONVERSATIONS) {
        await seedConversation(context, demo, conversation);
    }
}
