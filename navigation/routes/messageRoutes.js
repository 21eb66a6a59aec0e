import ThreadScreen from '../../screens/messages/ThreadScreen';

export const MESSAGE_ROUTES = [{ name: 'Thread', component: ThreadScreen }];
