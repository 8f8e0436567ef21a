import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useFilter } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { hasChips, type FilterFlag } from '@/lib/queries/filter';
import { choiceName, isTradePicked, shortChoiceName } from '@/lib/trades/choices';
import { missingChoices } from '@/lib/trades/chosen-work';
import { chosenTradeNames, flagText } from '@/lib/wording/look-ahead';
import { filterCleared, flagToggled } from '@/store/filter-slice';
import { clearChoices, showEveryTrade } from '@/store/trades';

import { Button } from './ui/button';
import { Chip } from './ui/chip';
import { Label } from './ui/label';
import { Panel } from './ui/panel';

const FLAGS: FilterFlag[] = ['lateOnly', 'criticalOnly', 'milestonesOnly'];
/** Only a card of Overview sets these, so their chips show only while they are on. */
const CARD_FLAGS: FilterFlag[] = ['dueThisWeekOnly', 'inProgressOnly'];
/** A trade's name is cut to this, so that the other chips stay in view. The header has more of it. */
const LONGEST_TITLE = 18;

interface FilterBarProps {
  /** The trade picker then counts the three weeks, and not the whole project. */
  countsLookAhead?: boolean;
  /** The children stand before the chips. */
  children?: ReactNode;
}

/** The row scrolls sideways, so the chips that are on when the user arrives lead it, where they can be seen. */
export function FilterBar({ countsLookAhead = false, children }: FilterBarProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const filter = useFilter();
  const days = useOpenProject();
  const names = chosenTradeNames(wording, filter.choices);
  const hasTrade = names.length > 0;
  const chips = [...FLAGS, ...CARD_FLAGS.filter((flag) => filter[flag])];
  const leading = useOnArrival(chips.filter((flag) => filter[flag]));
  const chipOf = (flag: FilterFlag): ReactElement => (
    <Chip
      key={flag}
      role="checkbox"
      title={flagText(wording, flag, days)}
      icon={filter[flag] ? 'close' : undefined}
      isOn={filter[flag]}
      onPress={() => dispatch(flagToggled(flag))}
    />
  );

  return (
    <>
      {/* A new order starts the row at its beginning. */}
      <ScrollView
        key={leading.join()}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {children}
        {chips.filter((flag) => leading.includes(flag)).map(chipOf)}
        <Chip
          role="button"
          icon="menu-down"
          title={hasTrade ? shortTitle(chosenTradeNames(wording, filter.choices, shortChoiceName)) : t('filter.trade')}
          label={hasTrade ? `${t('filter.trade')}: ${names.join(', ')}` : undefined}
          keepsCase={hasTrade}
          isOn={hasTrade}
          onPress={() => routes.navigate('Trades', { countsLookAhead })}
        />
        {chips.filter((flag) => !leading.includes(flag)).map(chipOf)}
      </ScrollView>
      <MissingNotice />
    </>
  );
}

/** Holds a value as it was when the tab came to the front, so that no chip moves away under the finger. */
function useOnArrival<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState({ isFocused, value });
  if (held.isFocused !== isFocused) setHeld({ isFocused, value: isFocused ? value : held.value });
  return held.value;
}

function shortTitle([first, ...others]: string[]): string {
  const letters = Array.from(first);
  const name = letters.length > LONGEST_TITLE ? `${letters.slice(0, LONGEST_TITLE - 1).join('')}…` : first;
  return others.length > 0 ? `${name} +${others.length}` : name;
}

/** Names what the job remembers and this update lacks, so that a list never widens or empties in silence. */
function MissingNotice(): ReactElement | null {
  const { t, dialect } = useWording();
  const dispatch = useAppDispatch();
  const { project } = useOpenProject();
  const filter = useFilter();
  const missing = useMemo(() => missingChoices(project, filter), [project, filter]);
  const names = missing.map((one) => choiceName(one, dialect));
  if (names.length === 0) return null;
  return (
    <Panel role="alert" ink="late" style={styles.notice}>
      <Label size="small" weight="medium" numberOfLines={5}>
        {t('trades.missing', { names: names.join(', ') })}
      </Label>
      <Button variant="plain" title={t('trades.forget')} onPress={() => dispatch(clearChoices(missing))} />
    </Panel>
  );
}

/** An empty list shows these. The trade has its own button, since a search that finds nothing is no reason to lose it. */
export function ClearFilterButtons(): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const filter = useFilter();
  return (
    <>
      {hasChips(filter) && (
        <Button variant="plain" title={t('filter.clear')} onPress={() => dispatch(filterCleared())} />
      )}
      {isTradePicked(filter) && (
        <Button variant="plain" title={t('trades.showAll')} onPress={() => dispatch(showEveryTrade())} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  notice: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm, gap: SPACE.sm },
});
