import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { useView } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import type { StackRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { Day } from '@/lib/model/wall-time';
import { countPerDay } from '@/lib/queries/look-ahead';
import { dayChosen } from '@/store/filter-slice';

/** Chooses one day of a week. A cell of the day strip is too small for a glove. */
export function DayScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Day'>): ReactElement {
  const { monday } = route.params;
  const { t, date, number } = useWording();
  const dispatch = useAppDispatch();
  const { project, today } = useOpenProject();
  const view = useView();
  const counts = useMemo(
    () =>
      countPerDay(
        project,
        view,
        [0, 1, 2, 3, 4, 5, 6].map((weekday) => monday + weekday),
      ),
    [project, view, monday],
  );
  const choosing = (day: Day | null): Pick<Parameters<typeof OptionRow>[0], 'mark' | 'onPress'> => ({
    mark: { role: 'radio', isOn: view.onlyDay === day },
    onPress: () => {
      dispatch(dayChosen(day));
      navigation.goBack();
    },
  });
  return (
    <Sheet title={t('lookAhead.pickDay')} onClose={navigation.goBack}>
      <OptionRow title={t('lookAhead.allDays')} {...choosing(null)} />
      {counts.map((count, weekday) => (
        <OptionRow
          key={weekday}
          title={date(monday + weekday, 'withWeekday')}
          hint={monday + weekday === today ? t('reference.today') : undefined}
          trailing={number(count)}
          {...choosing(monday + weekday)}
        />
      ))}
    </Sheet>
  );
}
