import { useUnreadConversationCount } from '../../hooks/chat/useUnreadConversationCount.js';
import AddGroupMembersScreen from '../../screens/employee/AddGroupMembersScreen.js';
import ChatListScreen from '../../screens/employee/ChatListScreen.js';
import ConversationScreen from '../../screens/employee/ConversationScreen.js';
import GroupDetailsScreen from '../../screens/employee/GroupDetailsScreen.js';
import NewConversationScreen from '../../screens/employee/NewConversationScreen.js';
import NewGroupScreen from '../../screens/employee/NewGroupScreen.js';
import RenameGroupScreen from '../../screens/employee/RenameGroupScreen.js';

export default [
    {
        name: 'Chat',
        component: ChatListScreen,
        tab: {
            icon: 'chat-outline',
            activeIcon: 'chat',
            useBadgeCount: useUnreadConversationCount,
        },
    },
    { name: 'Conversation', component: ConversationScreen, getId: ({ params }) => params.id },
    { name: 'NewConversation', component: NewConversationScreen },
    { name: 'NewGroup', component: NewGroupScreen },
    { name: 'GroupDetails', component: GroupDetailsScreen },
    { name: 'RenameGroup', component: RenameGroupScreen },
    { name: 'AddGroupMembers', component: AddGroupMembersScreen },
];
