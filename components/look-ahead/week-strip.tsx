import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BORDER, RADIUS, TYPE_SIZE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import { BarPaths } from '@/lib/drawing/bar-paths';
import type { Activity } from '@/lib/model/schedule';
import { statusOf } from '@/lib/model/status';
import { civilDateOf, type Day } from '@/lib/model/wall-time';
import { dayMarksOf } from '@/lib/queries/day-marks';

import { BarLayers } from '../bar-layers';
import { Directed } from '../ui/direction';
import { DIMMED } from '../ui/frame';
import { Icon } from '../ui/icon';
import { Label } from '../ui/label';

const CELL = 18;
const WIDTH = 7 * CELL;
const HEIGHT = 16;
const BAR_HEIGHT = 14;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const CELLS = WEEKDAYS.map((day) => `M${day * CELL + 1} 0h${CELL - 2}v${HEIGHT}h${2 - CELL}z`).join('');

/** Time runs left to right in every language. */
export function WeekStrip({ activity, monday }: { activity: Activity; monday: Day }): ReactElement {
  const { palette } = useLook();
  const { referenceDay } = useOpenProject();
  const bars = new BarPaths(BAR_HEIGHT);
  bars.days(statusOf(activity, referenceDay), dayMarksOf(activity, monday, 7), 0, HEIGHT / 2, CELL);
  return (
    <Svg width={WIDTH} height={HEIGHT} style={styles.strip}>
      <Path d={CELLS} fill={palette.band} />
      <BarLayers bars={bars} />
    </Svg>
  );
}

/** Heads a week's strips, and opens the choice of one of its days. */
export function DayButton({ monday, marked, week }: { monday: Day; marked: Day; week: string }): ReactElement {
  const { t } = useWording();
  const { palette } = useLook();
  const routes = useRoutes();
  return (
    <Pressable
      role="button"
      aria-label={`${t('lookAhead.pickDay')}, ${week}`}
      onPress={() => routes.navigate('Day', { monday })}
      style={({ pressed }) => [styles.days, pressed && DIMMED]}
    >
      <View style={[styles.days, styles.frame, { backgroundColor: palette.page, borderColor: palette.frame }]}>
        <Icon name="menu-down" size={18} />
        <DayLabels monday={monday} marked={marked} />
      </View>
    </Pressable>
  );
}

function DayLabels({ monday, marked }: { monday: Day; marked: Day }): ReactElement {
  const { date } = useWording();
  const { palette } = useLook();
  return (
    <Directed direction="ltr" aria-hidden style={styles.days}>
      {WEEKDAYS.map((weekday) => {
        const day = monday + weekday;
        const text = { centred: true, allowFontScaling: false, style: styles.text };
        const ink = day === marked ? 'page' : 'text';
        return (
          <View key={weekday} style={[styles.day, day === marked && { backgroundColor: palette.text }]}>
            <Label {...text} ink={ink}>
              {date(day, 'weekdayLetter')}
            </Label>
            <Label {...text} ink={ink} weight="heavy">
              {String(civilDateOf(day).dayOfMonth)}
            </Label>
          </View>
        );
      })}
    </Directed>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 0 },
  days: { flexDirection: 'row', alignItems: 'center' },
  // The frame and its padding bring the days into line with the rows' strips.
  frame: { padding: 2, borderWidth: BORDER.rule, borderRadius: RADIUS.button },
  day: { width: CELL },
  // The cells have one width, so their text has one size. Each row also gives its dates in words.
  text: { fontSize: TYPE_SIZE.caption },
});
