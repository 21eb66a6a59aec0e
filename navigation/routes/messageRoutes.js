import ThreadScreen from '../../screens/messages/ThreadScreen';

export const MESSAGE_ROUTES = [
  // The id gives each member's thread a screen instance of its own.
  { name: 'Thread', component: ThreadScreen, getId: ({ params }) => params.userId },
];
