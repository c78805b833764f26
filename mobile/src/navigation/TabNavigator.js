import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ToastOutlet } from '../components/ToastFrame.js';
import { usePushNotifications } from '../screens/Alerts/usePushNotifications.js';
import { ApprovalsScreen } from '../screens/Approvals/ApprovalsScreen.js';
import { AskPill } from '../screens/Chat/AskPill.js';
import { useDownloadUpdates } from '../screens/Document/useDownloadUpdates.js';
import { useBiometricOffer } from '../screens/Lock/useBiometricOffer.js';
import { PortfolioScreen } from '../screens/Portfolio/PortfolioScreen.js';
import { ProceduresScreen } from '../screens/Procedures/ProceduresScreen.js';
import { ReportsScreen } from '../screens/Reports/ReportsScreen.js';
import { useCaptureRecovery } from '../screens/Upload/useCaptureRecovery.js';
import { useLinkRefusalToast } from '../screens/Upload/useLinkRefusalToast.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  // This screen is mounted for the whole session and can navigate, which these effects need.
  usePushNotifications();
  useCaptureRecovery();
  useLinkRefusalToast();
  useDownloadUpdates();
  useBiometricOffer();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Portfolio" component={PortfolioScreen} />
      <Tab.Screen name="Procedures" component={ProceduresScreen} />
      <Tab.Screen name="Approvals" component={ApprovalsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
    </Tab.Navigator>
  );
}

function renderTabBar(props) {
  return (
    <>
      <ToastOutlet />
      <TabBar {...props} />
    </>
  );
}

function renderTabLayout({ children }) {
  return (
    <>
      {children}
      <AskPill />
    </>
  );
}
