import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../components/root/TabBar';

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="spots" />
      <Tabs.Screen name="sky" />
      <Tabs.Screen name="weather" />
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
