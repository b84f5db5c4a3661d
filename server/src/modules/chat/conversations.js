import { MAX_GROUP_MEMBERS } from '@noonbell/domain/limits.js';
import { buildKeysetPage } from '../../database/paging.js';
import { runInTransaction } from '../../database/transaction.js';
import { ForbiddenError, IdConflictError, NotFoundError, RequestError } from '../../errors.js';
import { emitDataChanged } from '../../realtime/emit.js';
import { getConversationRoom, getEmployeeRoom } from '../../realtime/rooms.js';
import { emitGroupChanged, publishChatEvent } from './broadcast.js';
import * as queries from './conversationQueries.js';

export async function listConversations({ db }, actor, { cursor, limit }) {
    const rows = await queries.listConversations(db, actor.id, { cursor, limit: limit + 1 });
    const page = buildKeysetPage(rows, limit, ['lastActivityAt', 'id']);
    return { ...page, unreadCount: rows[0]?.unreadTotal ?? 0 };
}

export async function getConversation({ db }, actor, conversationId) {
    const conversation = await queries.findConversation(db, actor.id, conversationId);
    if (!conversation) {
        throw new NotFoundError('Conversation');
    }
    return {
        ...conversation,
        memberIds: conversation.members.map(member => member.id),
        chatChannelId: getConversationRoom(conversationId),
    };
}

async function assertActiveColleagues({ db }, actor, memberIds) {
    if ((await queries.countActiveColleagues(db, actor, memberIds)) !== memberIds.length) {
        const message = 'memberIds must name active colleagues other than the caller';
        throw new RequestError(422, 'unknown_member', message);
    }
}

async function joinMembers(context, conversationId, employeeIds) {
    await queries.insertMembers(context.db, conversationId, employeeIds);
    publishChatEvent(context, 'chat:membersJoined', { conversationId, employeeIds });
    emitDataChanged(context, employeeIds.map(getEmployeeRoom), ['Conversations']);
}

/** Returns the id of the conversation that a create collided with, if the actor may have it. */
async function findExistingConversationId({ db }, actor, { id, directPair }) {
    if (directPair) {
        return queries.findDirectConversationId(db, directPair);
    }
    const conversation = await queries.findConversation(db, actor.id, id);
    return conversation?.kind === 'group' && conversation.createdBy === actor.id ? id : undefined;
}

/** A repeated request, and a second direct conversation of a pair, return the existing one. */
export function createConversation(rootContext, actor, { id, kind, name = null, memberIds }) {
    return runInTransaction(rootContext, async context => {
        await assertActiveColleagues(context, actor, memberIds);
        const allMemberIds = [actor.id, ...memberIds].sort();
        const conversation = {
            id,
            kind,
            name,
            directPair: kind === 'direct' ? allMemberIds : null,
            companyId: actor.companyId,
            createdBy: actor.id,
            lastActivityAt: context.clock.now(),
        };
        if (await queries.insertConversation(context.db, conversation)) {
            await joinMembers(context, id, allMemberIds);
            return getConversation(context, actor, id);
        }
        const existingId = await findExistingConversationId(context, actor, conversation);
        if (!existingId) {
            throw new IdConflictError('conversation');
        }
        return getConversation(context, actor, existingId);
    });
}

/** Calls operation(context, group) in a transaction that holds the lock of a group of the actor. */
function changeGroup(rootContext, { actor, conversationId }, operation) {
    return runInTransaction(rootContext, async context => {
        const conversation = await queries.lockConversation(context.db, actor.id, conversationId);
        if (!conversation) {
            throw new NotFoundError('Conversation');
        }
        if (conversation.kind !== 'group') {
            throw new ForbiddenError('A direct conversation cannot be changed');
        }
        return operation(context, conversation);
    });
}

export function renameGroup(rootContext, actor, { conversationId, name }) {
    return changeGroup(rootContext, { actor, conversationId }, async (context, group) => {
        await queries.updateGroupName(context.db, conversationId, name);
        emitGroupChanged(context, group, ['Conversations', 'Notifications']);
        return getConversation(context, actor, conversationId);
    });
}

function emitMembersChanged(context, group) {
    emitGroupChanged(context, group, [{ type: 'Conversations', id: group.id }]);
}

export function addGroupMembers(rootContext, actor, { conversationId, memberIds }) {
    return changeGroup(rootContext, { actor, conversationId }, async (context, group) => {
        await assertActiveColleagues(context, actor, memberIds);
        emitMembersChanged(context, group);
        await joinMembers(context, conversationId, memberIds);
        const conversation = await getConversation(context, actor, conversationId);
        if (conversation.members.length > MAX_GROUP_MEMBERS) {
            const message = `A group must not have more than ${MAX_GROUP_MEMBERS} members`;
            throw new RequestError(422, 'group_too_large', message, {
                maxMembers: MAX_GROUP_MEMBERS,
            });
        }
        return conversation;
    });
}

export function leaveGroup(rootContext, actor, conversationId) {
    return changeGroup(rootContext, { actor, conversationId }, async (context, group) => {
        await queries.deleteMember(context.db, conversationId, actor.id);
        publishChatEvent(context, 'chat:memberLeft', { conversationId, employeeId: actor.id });
        const ownRooms = [getEmployeeRoom(actor.id)];
        emitDataChanged(context, ownRooms, ['Conversations', 'Messages', 'Notifications']);
        emitMembersChanged(context, group);
    });
}
