import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { TradeOptionRow } from '@/components/trades/trade-option-row';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Label } from '@/components/ui/label';
import { Fill, Line } from '@/components/ui/line';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { Footer, Screen, Stacked } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { TopBar } from '@/components/ui/top-bar';
import { SPACE } from '@/constants/metrics';
import { useView } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes, type StackRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { lastPickedTrades } from '@/lib/library/job';
import { pickableRows, searchedEntries, tradeSectionsOf } from '@/lib/picker/sections';
import { tradeNamed, type TradeEdit } from '@/lib/trades/edits';
import { hasWords } from '@/lib/trades/word-finder';
import { ownTrade } from '@/lib/trades/word-lists';
import { tradesChosen } from '@/store/filter-slice';
import { selectChoices } from '@/store/open-slice';
import { addOwnTrade, clearChoices } from '@/store/trades';

export function TradesScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Trades'>): ReactElement {
  const { countsLookAhead } = route.params;
  const { t, dialect } = useWording();
  const dispatch = useAppDispatch();
  const { project } = useOpenProject();
  const view = useView();
  const [query, setQuery] = useState('');
  const wanted = useDeferredValue(query).trim();

  // A card's list leaves the job's trade aside until it is changed or confirmed here.
  const choices = useAppSelector((state) => selectChoices(state).trades.choices);
  const [choicesOnArrival] = useState(choices);
  const library = useAppSelector((state) => state.library);
  const [lastPicked] = useState(() => (choices.length === 0 ? lastPickedTrades(library) : []));
  useEffect(() => {
    if (choices !== choicesOnArrival) dispatch(tradesChosen());
  }, [dispatch, choices, choicesOnArrival]);
  const confirm = (): void => {
    dispatch(tradesChosen());
    navigation.goBack();
  };

  const offered = useMemo(
    () =>
      tradeSectionsOf(
        project,
        pickableRows(project, view, countsLookAhead),
        { ...view.filter, choices },
        { dialect, lastPicked },
      ),
    [project, view, choices, countsLookAhead, dialect, lastPicked],
  );
  const sections = useMemo(
    () =>
      offered
        .map((section) => ({
          ...section,
          key: `${section.kind} ${section.codeType}`,
          data: searchedEntries(section.entries, wanted, dialect),
        }))
        .filter(({ data }) => data.length > 0),
    [offered, wanted, dialect],
  );

  return (
    <Screen>
      <TopBar title={t('filter.pickTrade')} onBack={navigation.goBack} />
      <Stacked style={styles.search}>
        <Line>
          <SearchBox label={t('filter.searchTrades')} value={query} onChange={setQuery} />
        </Line>
        {countsLookAhead && <Note>{t('filter.countsInWeeks')}</Note>}
      </Stacked>
      <SectionList
        {...LIST_SETTINGS}
        testID="trade-list"
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ position }) => String(position)}
        renderSectionHeader={({ section: { kind, codeType } }) => (
          <>
            <Heading keepsCase={kind === 'code'}>{kind === 'code' ? codeType : t(`trades.section.${kind}`)}</Heading>
            {kind === 'trade' && <Note isInset>{t('trades.guess')}</Note>}
          </>
        )}
        renderSectionFooter={({ section: { kind } }) =>
          kind === 'trade' && wanted === '' ? <Note isInset>{t('trades.howToAdd')}</Note> : null
        }
        renderItem={({ item, section }) => <TradeOptionRow option={section.optionOf(item)} />}
        ListEmptyComponent={<Note isInset>{t('filter.noTradeMatch')}</Note>}
        ListFooterComponent={<AddTrade name={wanted} edits={view.filter.edits} onAdded={() => setQuery('')} />}
      />
      <Footer>
        <Line style={styles.answers}>
          {choices.length > 0 && (
            <Fill>
              <Button variant="plain" title={t('action.clear')} onPress={() => dispatch(clearChoices())} />
            </Fill>
          )}
          <Fill>
            <Button title={t('action.done')} onPress={confirm} />
          </Fill>
        </Line>
      </Footer>
    </Screen>
  );
}

function Note({ children, isInset }: { children: string; isInset?: boolean }): ReactElement {
  return (
    <Label size="small" ink="muted" style={isInset && styles.note}>
      {children}
    </Label>
  );
}

/** What was searched for becomes a trade, unless there is one of that name. */
function AddTrade(props: { name: string; edits: TradeEdit[]; onAdded: () => void }): ReactElement | null {
  const { name, edits, onAdded } = props;
  const { t, dialect } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  if (!hasWords(name) || tradeNamed(edits, name, dialect)) return null;
  const add = (): void => {
    dispatch(addOwnTrade(name));
    onAdded();
    routes.navigate('Trade', { trade: ownTrade(name) });
  };
  return (
    <Stacked>
      <Button variant="plain" icon="plus" title={t('trades.add', { name })} onPress={add} />
    </Stacked>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  note: { flexShrink: 0, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  answers: { columnGap: SPACE.md },
});
