import AssistantScreen from './AssistantScreen';
import ConversationHistoryScreen from './ConversationHistoryScreen';

export const routes = [
  { name: 'Assistant', component: AssistantScreen },
  { name: 'ConversationHistory', component: ConversationHistoryScreen },
];
