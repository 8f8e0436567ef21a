import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useFilter } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { missingFrom } from '@/lib/queries/choice-tests';
import { choiceName, shortChoiceName } from '@/lib/queries/choices';
import { hasChips, type FilterFlag } from '@/lib/queries/filter';
import { chosenTradeNames } from '@/lib/wording/look-ahead';
import { filterCleared, flagToggled, pickerOpened } from '@/store/filter-slice';
import { clearChoices, forgetMissing } from '@/store/trades';

import { Button } from './ui/button';
import { Chip } from './ui/chip';
import { Label } from './ui/label';
import { Panel } from './ui/panel';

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
  const { earlier } = useOpenProject();
  const filter = useFilter();
  const names = chosenTradeNames(wording, filter.choices);
  const hasTrade = names.length > 0;
  const flags: FilterFlag[] = [
    'lateOnly',
    'criticalOnly',
    ...(earlier || filter.changedOnly ? ['changedOnly' as const] : []),
    'milestonesOnly',
  ];
  const chips = [...flags, ...CARD_FLAGS.filter((flag) => filter[flag])];
  const leading = useOnArrival(chips.filter((flag) => filter[flag]));
  const chipOf = (flag: FilterFlag): ReactElement => (
    <Chip
      key={flag}
      role="checkbox"
      title={t(`flag.${flag}`)}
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
          onPress={() => {
            dispatch(pickerOpened());
            routes.navigate('Trades', { countsLookAhead });
          }}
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
  const { t, language } = useWording();
  const dispatch = useAppDispatch();
  const { project } = useOpenProject();
  const { choices, edits } = useFilter();
  const missing = useMemo(
    () => missingFrom(project, { choices, edits, language }),
    [project, choices, edits, language],
  );
  const names = [...missing.choices.map((one) => choiceName(one, language)), ...missing.ticks.map(({ name }) => name)];
  if (names.length === 0) return null;
  return (
    <Panel role="alert" ink="late" style={styles.notice}>
      <Label size="small" weight="medium" numberOfLines={5}>
        {t('trades.missing', { names: names.join(', ') })}
      </Label>
      <Button variant="plain" title={t('trades.forget')} onPress={() => dispatch(forgetMissing(missing))} />
    </Panel>
  );
}

/** An empty list shows these. The trade has its own button, since a search that finds nothing is no reason to lose it. */
export function ClearFilterButtons({ hasDay = false }: { hasDay?: boolean }): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const filter = useFilter();
  return (
    <>
      {(hasDay || hasChips(filter)) && (
        <Button variant="plain" title={t('filter.clear')} onPress={() => dispatch(filterCleared())} />
      )}
      {filter.choices.length > 0 && (
        <Button variant="plain" title={t('trades.showAll')} onPress={() => dispatch(clearChoices())} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  notice: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm, gap: SPACE.sm },
});
