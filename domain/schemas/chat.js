import { z } from 'zod';
import { MAX_GROUP_MEMBERS } from '../limits.js';
import { createTextSchema, defineRule, idSchema, pageSizeSchema } from './common.js';
import { personSchema } from './people.js';

const MAX_MESSAGE_LENGTH = 4000;
const MAX_GROUP_NAME_LENGTH = 80;
const MIN_GROUP_MEMBERS = 3;

const groupNameSchema = createTextSchema(MAX_GROUP_NAME_LENGTH);
const sequenceSchema = z.int32().min(1);

const otherMemberIdsSchema = z
    .array(idSchema)
    .overwrite(ids => [...new Set(ids)])
    .refine(
        ids => ids.length < MAX_GROUP_MEMBERS,
        defineRule({
            code: 'group_too_large',
            message: `A group must not have more than ${MAX_GROUP_MEMBERS} members`,
            values: { maxMembers: MAX_GROUP_MEMBERS },
        }),
    )
    .describe('Employee ids, without the caller.');

const newGroupSchema = z.object({
    id: idSchema,
    kind: z.literal('group'),
    name: groupNameSchema,
    memberIds: otherMemberIdsSchema.refine(
        ids => ids.length + 1 >= MIN_GROUP_MEMBERS,
        defineRule({
            code: 'group_too_small',
            message: `A group needs at least ${MIN_GROUP_MEMBERS} members including the creator`,
        }),
    ),
});

export const newConversationSchema = z.discriminatedUnion('kind', [
    z.object({
        id: idSchema,
        kind: z.literal('direct'),
        memberIds: otherMemberIdsSchema.length(1),
    }),
    newGroupSchema,
]);

export const groupRenameSchema = z.object({ name: groupNameSchema });
export const newMembersSchema = z.object({ memberIds: otherMemberIdsSchema.min(1) });

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH);
export const newMessageSchema = z.object({ id: idSchema, body: messageBodySchema });
export const readPositionSchema = z.object({ sequence: sequenceSchema });
export const readStateSchema = z.object({ sequence: z.number() });

export const messagesQuerySchema = z.object({
    cursor: z.coerce.number().pipe(sequenceSchema).optional(),
    limit: pageSizeSchema,
});

export const messageSchema = z.object({
    id: z.string(),
    conversationId: z.string(),
    sequence: z.number().describe('The position in the conversation, from 1 and without gaps.'),
    senderId: z.string(),
    senderName: z.string(),
    body: z.string(),
    createdAt: z.string(),
});

const conversationHeadSchema = z.object({
    id: z.string(),
    kind: z.enum(['direct', 'group']),
    name: z.string().nullable(),
    title: z.string().describe("The group's name, or the other person's."),
    lastReadSequence: z.number(),
    unreadCount: z.number(),
    lastActivityAt: z.string(),
});

export const conversationSummarySchema = conversationHeadSchema.extend({
    lastMessage: messageSchema
        .pick({ sequence: true, senderId: true, senderName: true })
        .extend({ preview: z.string() })
        .nullable(),
});

export const conversationSchema = conversationHeadSchema.extend({
    chatChannelId: z.string().describe('The socket room that the server joins members to.'),
    memberIds: z.array(z.string()),
    members: z.array(
        personSchema.extend({ joinedSequence: z.number(), lastReadSequence: z.number() }),
    ),
});
