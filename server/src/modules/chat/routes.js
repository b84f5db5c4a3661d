import * as schemas from '@noonbell/domain/schemas/chat.js';
import {
    createPageSchema,
    idParamsSchema,
    successSchema,
} from '@noonbell/domain/schemas/common.js';
import {
    createUnreadPageSchema,
    recencyQuerySchema,
} from '@noonbell/domain/schemas/recencyPaging.js';
import { subscribeToChatEvents } from './broadcast.js';
import * as conversations from './conversations.js';
import * as messages from './messages.js';
import { consumeRateLimit } from './rateLimit.js';

const createRateLimitHook = action => request => consumeRateLimit(request.actor, action);
const getConversationInput = ({ params, body }) => ({ ...body, conversationId: params.id });

function registerConversationRoutes(app, context) {
    const preValidation = createRateLimitHook('conversation:change');

    app.get(
        '/conversations',
        {
            schema: {
                summary: "List the caller's conversations by latest activity",
                querystring: recencyQuerySchema,
                response: { 200: createUnreadPageSchema(schemas.conversationSummarySchema) },
            },
        },
        request => conversations.listConversations(context, request.actor, request.query),
    );

    app.post(
        '/conversations',
        {
            preValidation,
            schema: {
                summary:
                    'Create a group, or get or create the direct conversation with a colleague',
                body: schemas.newConversationSchema,
                response: { 200: schemas.conversationSchema },
            },
        },
        request => conversations.createConversation(context, request.actor, request.body),
    );

    app.get(
        '/conversations/:id',
        {
            schema: {
                summary: 'Get a conversation with its members and their read positions',
                params: idParamsSchema,
                response: { 200: schemas.conversationSchema },
            },
        },
        request => conversations.getConversation(context, request.actor, request.params.id),
    );

    app.patch(
        '/conversations/:id',
        {
            preValidation,
            schema: {
                summary: 'Rename a group',
                params: idParamsSchema,
                body: schemas.groupRenameSchema,
                response: { 200: schemas.conversationSchema },
            },
        },
        request => conversations.renameGroup(context, request.actor, getConversationInput(request)),
    );

    app.post(
        '/conversations/:id/members',
        {
            preValidation,
            schema: {
                summary: 'Add colleagues to a group',
                params: idParamsSchema,
                body: schemas.newMembersSchema,
                response: { 200: schemas.conversationSchema },
            },
        },
        request =>
            conversations.addGroupMembers(context, request.actor, getConversationInput(request)),
    );

    app.post(
        '/conversations/:id/leave',
        {
            preValidation,
            schema: {
                summary: 'Leave a group',
                params: idParamsSchema,
                response: { 200: successSchema },
            },
        },
        async request => {
            await conversations.leaveGroup(context, request.actor, request.params.id);
            return { ok: true };
        },
    );
}

function registerMessageRoutes(app, context) {
    app.get(
        '/conversations/:id/messages',
        {
            schema: {
                summary: 'List the latest messages, or those before the cursor, oldest first',
                params: idParamsSchema,
                querystring: schemas.messagesQuerySchema,
                response: { 200: createPageSchema(schemas.messageSchema) },
            },
        },
        ({ actor, params, query }) =>
            messages.listMessages(context, actor, { ...query, conversationId: params.id }),
    );

    app.post(
        '/conversations/:id/messages',
        {
            preValidation: createRateLimitHook('message:send'),
            schema: {
                summary: 'Send a message, like the socket event message:send',
                params: idParamsSchema,
                body: schemas.newMessageSchema,
                response: { 200: schemas.messageSchema },
            },
        },
        request => messages.sendMessage(context, request.actor, getConversationInput(request)),
    );

    app.post(
        '/conversations/:id/read',
        {
            preValidation: createRateLimitHook('message:read'),
            schema: {
                summary:
                    'Mark messages as read up to a sequence, like the socket event message:read',
                params: idParamsSchema,
                body: schemas.readPositionSchema,
                response: { 200: schemas.readStateSchema },
            },
        },
        request =>
            messages.markConversationRead(context, request.actor, getConversationInput(request)),
    );
}

export default async function registerChatRoutes(app, { context }) {
    registerConversationRoutes(app, context);
    registerMessageRoutes(app, context);
    subscribeToChatEvents(context);
}
