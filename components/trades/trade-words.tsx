import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useFilter } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { wordsOfTrade } from '@/lib/picker/trade-matches';
import { withWordAdded, withWordRemoved } from '@/lib/trades/edits';
import type { TradeId } from '@/lib/trades/word-lists';
import { editTrade } from '@/store/trades';

import { Chip } from '../ui/chip';
import { Label } from '../ui/label';
import { Line } from '../ui/line';

/** A trade's words as chips. Those that take nothing in this job wait behind one more, since there are many. */
export function TradeWords({ trade }: { trade: TradeId }): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { project } = useOpenProject();
  const filter = useFilter();
  const [showsAll, setShowsAll] = useState(false);
  const { inUse, unused } = useMemo(() => wordsOfTrade(project, trade, filter), [project, trade, filter]);
  const shown = showsAll ? [...inUse, ...unused.map((word) => ({ word, isOn: true }))] : inUse;
  return (
    <>
      <Label size="small" ink="muted">
        {t('trades.wordsExplained')}
      </Label>
      <Line wraps style={styles.words}>
        {shown.map(({ word, isOn }) => (
          <View key={word} style={styles.word}>
            <Chip
              role="checkbox"
              keepsCase
              title={word}
              icon={isOn ? 'close' : 'plus'}
              isOn={isOn}
              onPress={() => dispatch(editTrade(trade, (edit) => (isOn ? withWordRemoved : withWordAdded)(edit, word)))}
            />
          </View>
        ))}
        {!showsAll && unused.length > 0 && (
          <View style={styles.word}>
            <Chip
              role="button"
              icon="menu-down"
              title={t('trades.allWords')}
              isOn={false}
              onPress={() => setShowsAll(true)}
            />
          </View>
        )}
      </Line>
    </>
  );
}

const styles = StyleSheet.create({
  words: { columnGap: SPACE.xs },
  word: { maxWidth: '100%' },
});
