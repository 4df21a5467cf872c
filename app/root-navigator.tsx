import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AppearanceScreen } from '@/app/screens/appearance-screen';
import { BackupScreen } from '@/app/screens/backup-screen';
import { BranchScreen } from '@/app/screens/branch-screen';
import { BranchesScreen } from '@/app/screens/branches-screen';
import { BulkImportScreen } from '@/app/screens/bulk-import-screen';
import { CleanupScreen } from '@/app/screens/cleanup-screen';
import { CookModeScreen } from '@/app/screens/cook-mode-screen';
import { EditLeafScreen } from '@/app/screens/edit-leaf-screen';
import { FilteredLeavesScreen } from '@/app/screens/filtered-leaves-screen';
import { ImageScreen } from '@/app/screens/image-screen';
import { LeafScreen } from '@/app/screens/leaf-screen';
import { NewScreenshotsScreen } from '@/app/screens/new-screenshots-screen';
import { OnboardingScreen } from '@/app/screens/onboarding-screen';
import { PaywallScreen } from '@/app/screens/paywall-screen';
import { PhotoCleanupScreen } from '@/app/screens/photo-cleanup-screen';
import { PinPlacementScreen } from '@/app/screens/pin-placement-screen';
import { PrivacyPolicyScreen } from '@/app/screens/privacy-policy-screen';
import { QuickAccessScreen } from '@/app/screens/quick-access-screen';
import { RemindersScreen } from '@/app/screens/reminders-screen';
import { SearchScreen } from '@/app/screens/search-screen';
import { ShortcutsScreen } from '@/app/screens/shortcuts-screen';
import { TicketScreen } from '@/app/screens/ticket-screen';
import { TripGroupScreen } from '@/app/screens/trip-group-screen';
import { UnreviewedLeavesScreen } from '@/app/screens/unreviewed-leaves-screen';
import { WeeklyChallengeScreen } from '@/app/screens/weekly-challenge-screen';
import { TabNavigator } from '@/app/tab-navigator';
import type { RootParamList } from '@/constants/routes';
import { useSetting } from '@/hooks/use-setting';

const Stack = createNativeStackNavigator<RootParamList>();

/** No screen has `getId`, because it reorders the stack, which can freeze a native stack. */
export function RootNavigator(): ReactNode {
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Leaf" component={LeafScreen} />
          <Stack.Screen name="TripGroup" component={TripGroupScreen} />
          <Stack.Screen name="Branch" component={BranchScreen} />
          <Stack.Screen name="Branches" component={BranchesScreen} />
          <Stack.Screen name="NewScreenshots" component={NewScreenshotsScreen} />
          <Stack.Screen name="BulkImport" component={BulkImportScreen} />
          <Stack.Screen name="UnreviewedLeaves" component={UnreviewedLeavesScreen} />
          <Stack.Screen name="FilteredLeaves" component={FilteredLeavesScreen} />
          <Stack.Screen name="QuickAccess" component={QuickAccessScreen} />
          <Stack.Screen name="Cleanup" component={CleanupScreen} />
          <Stack.Screen name="PhotoCleanup" component={PhotoCleanupScreen} />
          <Stack.Screen name="WeeklyChallenge" component={WeeklyChallengeScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
          {/* A native modal presentation would cover sheets and toasts on iOS. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="EditLeaf" component={EditLeafScreen} />
            <Stack.Screen name="Image" component={ImageScreen} />
            <Stack.Screen name="Ticket" component={TicketScreen} />
            <Stack.Screen name="CookMode" component={CookModeScreen} />
            <Stack.Screen name="PinPlacement" component={PinPlacementScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
