import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { Label } from '@/components/ui/label';
import { Fill, Line } from '@/components/ui/line';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { OptionRow } from '@/components/ui/option-row';
import { Footer, Screen, Stacked } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { TopBar } from '@/components/ui/top-bar';
import { SPACE } from '@/constants/metrics';
import { useOpenProject } from '@/hooks/use-open-project';
import type { StackRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { keyOfChoice } from '@/lib/queries/choices';
import { DEFAULT_VIEW, lookAheadOf } from '@/lib/queries/look-ahead';
import { searchForm } from '@/lib/model/search-form';
import { tradeSectionsOf } from '@/lib/queries/trade-options';
import { tradesCleared, tradeToggled } from '@/store/filter-slice';

export function TradesScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Trades'>): ReactElement {
  const { countsLookAhead } = route.params;
  const { t, number } = useWording();
  const dispatch = useAppDispatch();
  const { project, referenceDay } = useOpenProject();
  const { activities: filter, shiftWeeks, isOverdueOpen } = useAppSelector((state) => state.filter);
  const [query, setQuery] = useState('');
  const wanted = searchForm(useDeferredValue(query)).trim();

  const offered = useMemo(() => {
    const weeks = { ...DEFAULT_VIEW, referenceDay, shiftWeeks, isOverdueOpen };
    return tradeSectionsOf(project, countsLookAhead ? lookAheadOf(project, weeks).listed : project.activities, filter);
  }, [project, filter, countsLookAhead, referenceDay, shiftWeeks, isOverdueOpen]);
  const sections = useMemo(
    () =>
      offered
        .map(({ kind, codeType, options }) => ({
          key: `${kind} ${codeType}`,
          kind,
          codeType,
          data: wanted === '' ? options : options.filter(({ label }) => searchForm(label).includes(wanted)),
        }))
        .filter(({ data }) => data.length > 0),
    [offered, wanted],
  );

  return (
    <Screen>
      <TopBar title={t('filter.pickTrade')} onBack={navigation.goBack} />
      <Stacked style={styles.search}>
        <Line>
          <SearchBox label={t('filter.searchTrades')} value={query} onChange={setQuery} />
        </Line>
        {countsLookAhead && (
          <Label size="small" ink="muted">
            {t('filter.countsInWeeks')}
          </Label>
        )}
      </Stacked>
      <SectionList
        {...LIST_SETTINGS}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ choice }) => keyOfChoice(choice)}
        ListEmptyComponent={<EmptyState message={t(offered.length > 0 ? 'filter.noTradeMatch' : 'filter.noTrades')} />}
        renderSectionHeader={({ section: { kind, codeType } }) => (
          <Heading keepsCase={kind === 'code'}>
            {kind === 'code' ? codeType : t(`trades.section.${kind as 'trade'}`)}
          </Heading>
        )}
        renderItem={({ item: { choice, label, hint, count, isOn } }) => (
          <OptionRow
            title={label}
            hint={hint}
            trailing={number(count)}
            mark={{ role: 'checkbox', isOn }}
            onPress={() => dispatch(tradeToggled(choice))}
          />
        )}
      />
      <Footer>
        <Line style={styles.answers}>
          {filter.choices.length > 0 && (
            <Fill>
              <Button variant="plain" title={t('action.clear')} onPress={() => dispatch(tradesCleared())} />
            </Fill>
          )}
          <Fill>
            <Button title={t('action.done')} onPress={navigation.goBack} />
          </Fill>
        </Line>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  answers: { columnGap: SPACE.md },
});
