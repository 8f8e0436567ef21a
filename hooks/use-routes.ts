import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { ExportSource } from '@/lib/export/catalogue';
import type { Day } from '@/lib/model/wall-time';

export type TabRoutes = {
  Overview: undefined;
  Activities: undefined;
  Gantt: undefined;
  LookAhead: undefined;
};

export type StackRoutes = {
  Home: undefined;
  Import: undefined;
  Settings: undefined;
  Privacy: undefined;
  Projects: undefined;
  Schedule: NavigatorScreenParams<TabRoutes> | undefined;
  Changes: undefined;
  Detail: { rowId: string };
  Trades: { countsLookAhead: boolean };
  Trade: { trade: string; showsOtherWork?: boolean };
  Start: undefined;
  Day: { monday: Day };
  CodePage: undefined;
  Export: { source: ExportSource };
};

export function useRoutes(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
