import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { useUnreadCount } from '@/api-client/support-threads';
import { Icon, type IconName } from '@/components/common/icon';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';

import { useStaffLanding } from './use-staff-landing';
import { useTabBarOptions } from './use-tab-bar-options';

function buildTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={24}
        color={focused ? 'accentText' : 'textSoft'}
      />
    ),
  };
}

export function AppTabs(): ReactNode {
  const { t } = useTranslation();
  const isStaff = useSession().user?.role === 'staff';
  const screenOptions = useTabBarOptions();
  const unreadCount = useUnreadCount();
  useStaffLanding(isStaff);

  function addUnreadBadge(options: BottomTabNavigationOptions): BottomTabNavigationOptions {
    if (unreadCount === 0) return options;
    return {
      ...options,
      tabBarBadge: unreadCount,
      tabBarAccessibilityLabel: `${options.title}, ${t('support.unread', { count: unreadCount })}`,
    };
  }

  return (
    <Tabs screenOptions={screenOptions} screenListeners={{ tabPress: () => void selectionAsync() }}>
      <Tabs.Protected guard={isStaff}>
        <Tabs.Screen
          name="today"
          options={buildTabOptions(
            t('common.tabs.today'),
            'clipboard-text-clock',
            'clipboard-text-clock-outline',
          )}
        />
        <Tabs.Screen
          name="catalogue"
          options={buildTabOptions(t('common.tabs.catalogue'), 'garage-variant', 'garage-variant')}
        />
        <Tabs.Screen
          name="inbox"
          options={addUnreadBadge(
            buildTabOptions(t('common.tabs.inbox'), 'inbox', 'inbox-outline'),
          )}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="index"
        options={buildTabOptions(t('common.tabs.browse'), 'motorbike', 'motorbike')}
      />
      <Tabs.Protected guard={!isStaff}>
        <Tabs.Screen
          name="bookings"
          options={buildTabOptions(
            t('common.tabs.bookings'),
            'ticket-confirmation',
            'ticket-confirmation-outline',
          )}
        />
        <Tabs.Screen
          name="support"
          options={addUnreadBadge(
            buildTabOptions(t('common.tabs.support'), 'chat', 'chat-outline'),
          )}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="account"
        options={buildTabOptions(t('common.tabs.account'), 'account', 'account-outline')}
      />
    </Tabs>
  );
}
