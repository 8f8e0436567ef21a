import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { withTapGuard } from '@/hooks/use-tap-guard';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { homeLineOf } from '@/lib/library/home-line';
import { nameOfJob, type Job } from '@/lib/library/job';
import type { ScheduleFormat } from '@/lib/model/schedule';
import { clockText, localDayOf, type Day } from '@/lib/model/wall-time';
import { fileDayText, sizeText } from '@/lib/wording/file-facts';
import { homeLineText, statusAgeText } from '@/lib/wording/look-ahead';
import { joinParts } from '@/lib/wording/plain-text';
import type { Wording } from '@/lib/wording/wording';
import { openJob } from '@/store/import/open';

import { DIMMED } from '../ui/frame';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Label } from '../ui/label';
import { Fill, Line } from '../ui/line';
import { Panel } from '../ui/panel';
import { Tag } from '../ui/tag';

const FORMAT_NAMES: Record<ScheduleFormat, string> = {
  MPP: 'MPP',
  MPX: 'MPX',
  XER: 'XER',
  MSPDI: 'PROJECT XML',
  PMXML: 'P6 XML',
};

/** The card opens the job's newest file, and the line at its foot opens this week's work. */
export function JobCard({ job, onRemove }: { job: Job; onRemove: () => void }): ReactElement {
  const wording = useWording();
  const { palette, target } = useLook();
  const today = useToday();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const [file] = job.files;
  const name = nameOfJob(job);
  const format = FORMAT_NAMES[file.format];
  const line = homeLineOf(job, today, wording.language);
  const week = line && homeLineText(wording, line, today);
  const status = statusAgeText(wording, file.facts, today);
  const fileName = file.displayName === name ? '' : file.displayName;
  const facts = [sizeText(wording, file.sizeBytes), openedText(wording, file.lastOpenedAt, today)];
  const day = fileDayText(wording, file.facts);
  return (
    <Panel style={styles.card}>
      <Line style={styles.top}>
        <Pressable
          role="button"
          aria-label={[file.displayName, fileName && name, format, ...facts, day].filter(Boolean).join(', ')}
          onPress={withTapGuard(() => dispatch(openJob(job.id)))}
          onLongPress={onRemove}
          style={({ pressed }) => [styles.part, { minHeight: target }, pressed && DIMMED]}
        >
          <Label weight="bold">{name}</Label>
          <Line wraps style={styles.facts}>
            <Tag ink="normal">{format}</Tag>
            <Label size="caption" ink="muted">
              {joinParts([fileName, ...facts, week ? '' : day], wording.isRightToLeft)}
            </Label>
          </Line>
        </Pressable>
        <IconButton
          icon="file-multiple-outline"
          label={wording.t('files.of', { job: name })}
          onPress={() => routes.navigate('Files', { jobId: job.id })}
        />
      </Line>
      {week && (
        <Pressable
          role="button"
          aria-label={[week, status, name].filter(Boolean).join(', ')}
          onPress={withTapGuard(() => dispatch(openJob(job.id, 'LookAhead')))}
          style={({ pressed }) => [
            styles.week,
            { minHeight: target, borderColor: palette.frame, backgroundColor: palette.band },
            pressed && DIMMED,
          ]}
        >
          <Fill>
            <Label size="small" weight="bold" ink="normal">
              {week}
            </Label>
            {status !== '' && <Label size="caption">{status}</Label>}
          </Fill>
          <Icon name="chevron-right" />
        </Pressable>
      )}
    </Panel>
  );
}

function openedText({ t, date }: Wording, openedAt: number, today: Day): string {
  const instant = new Date(openedAt);
  const day = localDayOf(instant);
  const time = clockText(instant.getHours() * 60 + instant.getMinutes());
  if (day === today) return t('home.openedToday', { time });
  return day === today - 1 ? t('home.openedYesterday', { time }) : t('home.openedOn', { date: date(day, 'full') });
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  top: { columnGap: 0 },
  part: { flex: 1, justifyContent: 'center', paddingStart: SPACE.sm, paddingVertical: SPACE.xs },
  facts: { rowGap: 0, columnGap: SPACE.xs },
  week: { flexDirection: 'row', alignItems: 'center', borderTopWidth: BORDER.rule, paddingHorizontal: SPACE.sm },
});
