import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useOpenProject } from '@/hooks/use-open-project';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { dayOf, type Day } from '@/lib/model/wall-time';
import type { StartMode } from '@/lib/queries/reference-day';
import { statusAgeText } from '@/lib/wording/look-ahead';
import { dayText } from '@/lib/wording/spans';
import { chooseStartMode } from '@/store/choices';

import { Chip } from './ui/chip';
import { Label } from './ui/label';
import { Line } from './ui/line';

/** Picks the one reference date of every tab, and says how old the schedule's status is. */
export function StartSelector({ onChosen }: { onChosen?: () => void }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const { project, file, today, startMode } = useOpenProject();
  const dataDay = project.dataDate === null ? null : dayOf(project.dataDate);

  const choice = (mode: StartMode, name: string, day: Day | null): ReactElement => (
    <Chip
      role="radio"
      title={day === null ? name : `${name} · ${dayText(wording, day, today)}`}
      isOn={startMode === mode}
      disabled={day === null}
      onPress={() => {
        void dispatch(chooseStartMode(mode));
        onChosen?.();
      }}
    />
  );
  return (
    <View style={styles.selector}>
      <Line wraps role="radiogroup" aria-label={t('reference.title')}>
        {choice('TODAY', t('reference.today'), today)}
        {choice('DATA_DATE', t('field.dataDate'), dataDay)}
      </Line>
      <Label size="small" ink="muted">
        {[dataDay === null && t('reference.noDataDate'), statusAgeText(wording, file.facts, today)]
          .filter(Boolean)
          .join(' ')}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: SPACE.xs },
});
