import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { scaleOf, type Drawn, type Scale, type Viewport } from '@/hooks/use-timeline';
import { useWording } from '@/hooks/use-wording';
import { civilDateOf, MS_PER_DAY, type Day } from '@/lib/model/wall-time';
import { periodsBetween, type TimeUnit } from '@/lib/queries/time-scale';
import { dataDateText } from '@/lib/wording/file-facts';
import type { Wording } from '@/lib/wording/wording';

import { Label } from '../ui/label';
import { Line } from '../ui/line';
import { TimeWindow } from './time-window';

const TIER_HEIGHT = 22;
export const AXIS_HEIGHT = 2 * TIER_HEIGHT + SPACE.xs + 2 * BORDER.rule;

type Tier = [TimeUnit, (wording: Wording, day: Day) => string];

const dayNumber: Tier[1] = (_, day) => String(civilDateOf(day).dayOfMonth);
const TIERS: Record<Scale, [Tier, Tier]> = {
  day: [
    ['day', ({ date }, day) => date(day, 'weekdayLetter')],
    ['day', dayNumber],
  ],
  week: [
    ['month', ({ date }, day) => date(day, 'monthAndYear')],
    ['week', dayNumber],
  ],
  month: [
    ['year', (_, day) => String(civilDateOf(day).year)],
    ['month', ({ date }, day) => date(day, 'month')],
  ],
};

interface TimeAxisProps {
  viewport: Viewport;
  drawn: Drawn;
  nameWidth: number;
}

export function TimeAxis({ viewport, drawn, nameWidth }: TimeAxisProps): ReactElement {
  const { palette } = useLook();
  return (
    <View style={[styles.axis, { borderColor: palette.frame }]}>
      <View style={[styles.corner, { width: nameWidth, borderColor: palette.frame }]}>
        <MonthInView viewport={viewport} />
        <DataDateKey />
      </View>
      <TimeWindow viewport={viewport} drawn={drawn} style={styles.dates}>
        <Dates drawn={drawn} />
      </TimeWindow>
    </View>
  );
}

/** A month's own label may have scrolled out of view, so the corner names the month at the left edge. */
function MonthInView({ viewport: { left, origin } }: { viewport: Viewport }): ReactElement {
  const { date } = useWording();
  const [day, setDay] = useState(origin);
  useAnimatedReaction(
    () => {
      'worklet';
      const edge = Math.floor(left.get());
      return edge - new Date(edge * MS_PER_DAY).getUTCDate() + 1;
    },
    (firstOfMonth, previous) => {
      'worklet';
      if (firstOfMonth !== previous) scheduleOnRN(setDay, firstOfMonth);
    },
  );
  return (
    <Label capitals size="small" numberOfLines={1} allowFontScaling={false}>
      {date(day, 'monthAndYear')}
    </Label>
  );
}

function DataDateKey(): ReactElement | null {
  const wording = useWording();
  const { palette } = useLook();
  const { dataDate } = useOpenProject().project;
  if (dataDate === null) return null;
  const dash = [styles.dash, { backgroundColor: palette.text }];
  return (
    <Line accessible role="img" aria-label={dataDateText(wording, dataDate)} style={styles.key}>
      <View style={styles.dashes}>
        <View style={dash} />
        <View style={dash} />
      </View>
      <Label size="caption" weight="medium" numberOfLines={1} allowFontScaling={false}>
        {wording.t('field.dataDate')}
      </Label>
    </Line>
  );
}

const Dates = memo(function Dates({ drawn: { first, days, dayWidth } }: { drawn: Drawn }): ReactElement {
  const wording = useWording();
  const { palette } = useLook();
  const { today } = useOpenProject();
  const last = first + days - 1;
  const cells = TIERS[scaleOf(dayWidth)].flatMap(([unit, textOf], tier) =>
    periodsBetween(unit, first, last).map((period) => {
      const isToday = unit === 'day' && period.first === today;
      const box = { top: tier * TIER_HEIGHT, start: (period.first - first) * dayWidth, width: period.days * dayWidth };
      return (
        <Label
          key={`${tier} ${period.first}`}
          aria-hidden
          size="caption"
          centred={unit === 'day'}
          weight={tier === 0 ? 'medium' : 'heavy'}
          ink={isToday ? 'page' : 'text'}
          // The cells' widths follow the zoom, and not the phone's text size.
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.cell,
            box,
            unit !== 'day' && [styles.period, { borderColor: palette.muted }],
            isToday && { backgroundColor: palette.text },
          ]}
        >
          {textOf(wording, period.first)}
        </Label>
      );
    }),
  );
  const mark = { start: (today + 0.5 - first) * dayWidth - SPACE.xs, backgroundColor: palette.text };
  const todayLabel = wording.t('gantt.todayLine', { date: wording.date(today, 'full') });
  return (
    <>
      {cells}
      {today >= first && today <= last && (
        <View accessible role="img" aria-label={todayLabel} style={[styles.today, mark]} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  axis: { height: AXIS_HEIGHT, flexDirection: 'row', borderTopWidth: BORDER.rule, borderBottomWidth: BORDER.rule },
  corner: { justifyContent: 'center', paddingHorizontal: SPACE.sm, borderEndWidth: BORDER.rule },
  dates: { flex: 1 },
  key: { columnGap: SPACE.xs },
  dashes: { gap: 3 },
  dash: { width: BORDER.rule, height: 6 },
  cell: { position: 'absolute', height: TIER_HEIGHT, lineHeight: TIER_HEIGHT },
  period: { paddingLeft: 2, borderLeftWidth: BORDER.hair, textAlign: 'left' },
  today: { position: 'absolute', bottom: 0, width: SPACE.sm, height: SPACE.xs },
});
