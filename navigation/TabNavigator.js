import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from '../components/frame/TabBar';
import { useUnreadConversationCount } from '../hooks/messages/useUnreadConversationCount';
import { useUnreadNotificationCount } from '../hooks/notifications/useUnreadNotificationCount';
import ExploreScreen from '../screens/explore/ExploreScreen';
import FeedScreen from '../screens/feed/FeedScreen';
import MessagesScreen from '../screens/messages/MessagesScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';

const Tabs = createBottomTabNavigator();
const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  const notificationCount = useUnreadNotificationCount();
  const conversationCount = useUnreadConversationCount();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Feed" component={FeedScreen} options={{ tabBarIconName: 'home' }} />
      <Tabs.Screen
        name="Explore"
        component={ExploreScreen}
        options={{ tabBarIconName: 'search' }}
      />
      <Tabs.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ tabBarIconName: 'notifications', tabBarBadge: notificationCount }}
      />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarIconName: 'chatbubbles', tabBarBadge: conversationCount }}
      />
    </Tabs.Navigator>
  );
}
