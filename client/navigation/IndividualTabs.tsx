import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { RouteProp } from "@react-navigation/native";
import type { ReactElement } from "react";

import { LoadingView } from "@/components/LoadingView";
import { IndividualContext } from "@/contexts/IndividualContext";
import { useIndividual } from "@/hooks/useIndividuals";
import { IndividualLayout } from "@/screens/individual/IndividualLayout";
import type { IndividualTabParams, StackScreenProps } from "@/types/routes";

import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<IndividualTabParams>();

export function IndividualTabs({ route }: StackScreenProps<"Individual">): ReactElement {
  const individual = useIndividual(route.params.individualId);
  if (individual === undefined) {
    return <LoadingView />;
  }
  return (
    <IndividualContext key={individual.id} value={individual}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        layout={({ state, children }) => (
          <IndividualLayout
            focusedTab={state.routes[state.index] as RouteProp<IndividualTabParams>}
          >
            {children}
          </IndividualLayout>
        )}
      >
        <Tabs.Screen
          name="Calendar"
          getComponent={() => require("@/screens/calendar/CalendarScreen").CalendarScreen}
        />
        <Tabs.Screen
          name="Table"
          getComponent={() => require("@/screens/table/TableScreen").TableScreen}
        />
        <Tabs.Screen
          name="DailyLog"
          getComponent={() => require("@/screens/dailyLog/DailyLogScreen").DailyLogScreen}
        />
        <Tabs.Screen
          name="Notes"
          getComponent={() => require("@/screens/notes/NotesScreen").NotesScreen}
        />
        <Tabs.Screen
          name="Media"
          getComponent={() => require("@/screens/media/MediaScreen").MediaScreen}
        />
        <Tabs.Screen
          name="Stats"
          getComponent={() => require("@/screens/stats/StatsScreen").StatsScreen}
        />
      </Tabs.Navigator>
    </IndividualContext>
  );
}
