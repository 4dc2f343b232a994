import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { HomeScreen } from "@/screens/home/HomeScreen";
import type { AppStackParams } from "@/types/routes";

const Stack = createNativeStackNavigator<AppStackParams>();

/**
 * `getComponent` defers evaluating a screen's modules until it first opens. No screen uses a native
 * modal presentation, because iOS would draw it above the sheets and the app lock.
 */
export function AppStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? "none" : "default",
        // From iOS 26 the default goes back on any rightward swipe, such as one on the calendar.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen
        name="Individual"
        getComponent={() => require("./IndividualTabs").IndividualTabs}
      />
      <Stack.Screen
        name="ContactImport"
        getComponent={() =>
          require("@/screens/contactImport/ContactImportScreen").ContactImportScreen
        }
      />
      <Stack.Screen
        name="IncidentList"
        getComponent={() => require("@/screens/incidentList/IncidentListScreen").IncidentListScreen}
      />
      <Stack.Screen
        name="FactorDetail"
        getComponent={() => require("@/screens/factorDetail/FactorDetailScreen").FactorDetailScreen}
      />
      <Stack.Screen
        name="Interventions"
        getComponent={() =>
          require("@/screens/interventions/InterventionsScreen").InterventionsScreen
        }
      />
      <Stack.Screen
        name="Report"
        getComponent={() => require("@/screens/report/ReportScreen").ReportScreen}
      />
      <Stack.Screen
        name="Export"
        getComponent={() => require("@/screens/csvExport/ExportScreen").ExportScreen}
      />
      <Stack.Screen
        name="CsvImport"
        getComponent={() => require("@/screens/csvImport/CsvImportScreen").CsvImportScreen}
      />
      <Stack.Screen
        name="Backup"
        getComponent={() => require("@/screens/backup/BackupScreen").BackupScreen}
      />
      <Stack.Screen
        name="CaregiverExchange"
        getComponent={() =>
          require("@/screens/backup/CaregiverExchangeScreen").CaregiverExchangeScreen
        }
      />
      <Stack.Screen
        name="Restore"
        getComponent={() => require("@/screens/restore/RestoreScreen").RestoreScreen}
      />
      <Stack.Screen
        name="Settings"
        getComponent={() => require("@/screens/settings/SettingsScreen").SettingsScreen}
      />
      <Stack.Screen
        name="Region"
        getComponent={() => require("@/screens/settings/RegionScreen").RegionScreen}
      />
      <Stack.Screen
        name="AppLock"
        getComponent={() => require("@/screens/appLock/AppLockScreen").AppLockScreen}
      />
      <Stack.Screen
        name="Categories"
        getComponent={() => require("@/screens/categories/CategoriesScreen").CategoriesScreen}
      />
      <Stack.Screen
        name="CategoryList"
        getComponent={() => require("@/screens/categories/CategoryListScreen").CategoryListScreen}
      />
      <Stack.Screen
        name="Help"
        getComponent={() => require("@/screens/help/HelpScreen").HelpScreen}
      />
      <Stack.Screen
        name="HelpPage"
        getComponent={() => require("@/screens/help/HelpPageScreen").HelpPageScreen}
      />
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? "none" : "slide_from_bottom",
          animationDuration: 250,
        }}
      >
        <Stack.Screen
          name="IndividualEditor"
          getComponent={() =>
            require("@/screens/individualEditor/IndividualEditorScreen").IndividualEditorScreen
          }
        />
        <Stack.Screen
          name="SeverityDescriptions"
          getComponent={() =>
            require("@/screens/severityDescriptions/SeverityDescriptionsScreen")
              .SeverityDescriptionsScreen
          }
        />
        <Stack.Screen
          name="IncidentEditor"
          // Without an ID, navigating from an open editor would only replace its parameters.
          getId={({ params }) => params.incidentId ?? params.draftId}
          getComponent={() =>
            require("@/screens/incidentEditor/IncidentEditorScreen").IncidentEditorScreen
          }
        />
        <Stack.Screen
          name="NoteEditor"
          getComponent={() => require("@/screens/noteEditor/NoteEditorScreen").NoteEditorScreen}
        />
        <Stack.Screen
          name="Capture"
          getComponent={() => require("@/screens/capture/CaptureScreen").CaptureScreen}
        />
        <Stack.Screen
          name="ProfilePhotoCapture"
          getComponent={() =>
            require("@/screens/capture/ProfilePhotoCaptureScreen").ProfilePhotoCaptureScreen
          }
        />
        <Stack.Screen
          name="MediaViewer"
          getComponent={() => require("@/screens/mediaViewer/MediaViewerScreen").MediaViewerScreen}
        />
        <Stack.Screen
          name="InterventionEditor"
          getComponent={() =>
            require("@/screens/interventions/InterventionEditorScreen").InterventionEditorScreen
          }
        />
        <Stack.Screen
          name="IndividualDeletion"
          getComponent={() =>
            require("@/screens/individualEditor/IndividualDeletionScreen").IndividualDeletionScreen
          }
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
