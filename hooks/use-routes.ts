import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { ExportSource } from '@/lib/export/catalogue';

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
  Projects: undefined;
  Schedule: NavigatorScreenParams<TabRoutes> | undefined;
  Detail: { rowId: string };
  Trades: { countsLookAhead: boolean };
  CodePage: undefined;
  Export: { source: ExportSource };
};

export function useRoutes(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
