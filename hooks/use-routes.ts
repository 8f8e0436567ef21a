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
  Files: { jobId: string };
  /** A removed activity's id is one of the earlier file, and may be another's in the open one. */
  Detail: { rowId: string; isRemoved?: boolean };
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
