import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import TabBar from './TabBar';
import {TABS} from './tabs';

const Tab = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

/** @param {{routes: import('./routes').Route[]}} props */
const TabNavigator = ({routes}) => {
  const renderTab = tab => {
    const route = routes.find(({name}) => name === tab.name);
    return (
      route && (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={route.component}
          initialParams={route.initialParams}
          options={{tab, useBadgeCount: route.useBadgeCount}}
        />
      )
    );
  };

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(renderTab)}
    </Tab.Navigator>
  );
};

export default TabNavigator;
