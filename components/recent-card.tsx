import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER } from '@/constants/metrics';
import type { RecentFile } from '@/device/recent-file';
import { useLook } from '@/hooks/use-look';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import type { ScheduleFormat } from '@/lib/model/schedule';
import { clockText, localDayOf, type Day } from '@/lib/model/wall-time';
import { dataDateText, factsText, sizeText } from '@/lib/wording/file-facts';
import type { Wording } from '@/lib/wording/wording';

import { IconButton } from './ui/icon-button';
import { Label } from './ui/label';
import { Line } from './ui/line';
import { PanelButton } from './ui/panel';
import { Tag } from './ui/tag';

const FORMAT_NAMES: Record<ScheduleFormat, string> = {
  MPP: 'MPP',
  MPX: 'MPX',
  XER: 'XER',
  MSPDI: 'PROJECT XML',
  PMXML: 'P6 XML',
};

interface RecentCardProps {
  recent: RecentFile;
  /** Another recent holds a newer version of its job. */
  isOlder: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

export function RecentCard({ recent, isOlder, onOpen, onRemove }: RecentCardProps): ReactElement {
  const wording = useWording();
  const { target } = useLook();
  const today = useToday();
  const { displayName, projectName } = recent;
  const format = FORMAT_NAMES[recent.format];
  const facts = factsText(sizeText(wording, recent.sizeBytes), openedText(wording, recent.lastOpenedAt, today));
  const dataDate = dataDateText(wording, recent.dataDate);
  const older = isOlder && wording.t('home.olderVersion');
  return (
    <View>
      <PanelButton
        label={[displayName, projectName, format, facts, dataDate, older].filter(Boolean).join(', ')}
        onPress={onOpen}
        onLongPress={onRemove}
        style={{ paddingEnd: target }}
      >
        <Label weight="bold">{displayName}</Label>
        {projectName !== '' && <Label>{projectName}</Label>}
        {dataDate !== '' && (
          <Label size="small" weight="medium">
            {dataDate}
          </Label>
        )}
        <Line wraps>
          <Tag ink="normal">{format}</Tag>
          {older && <Tag ink="late">{older}</Tag>}
          <Label size="small" ink="muted">
            {facts}
          </Label>
        </Line>
      </PanelButton>
      <View style={styles.corner}>
        <IconButton
          icon="trash-can-outline"
          label={wording.t('home.removeFile', { file: displayName })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

function openedText({ t, date }: Wording, openedAt: number, today: Day): string {
  const instant = new Date(openedAt);
  const day = localDayOf(instant);
  const time = clockText(instant.getHours() * 60 + instant.getMinutes());
  if (day === today) return t('home.openedToday', { time });
  return day === today - 1 ? t('home.openedYesterday', { time }) : date(day, 'full');
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: BORDER.frame, end: BORDER.frame },
});
