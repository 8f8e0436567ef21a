import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { TradeWords } from '@/components/trades/trade-words';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { Line } from '@/components/ui/line';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { OptionRow } from '@/components/ui/option-row';
import { Question } from '@/components/ui/question';
import { Screen, Stacked } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { TopBar } from '@/components/ui/top-bar';
import { SPACE } from '@/constants/metrics';
import { useView } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes, type StackRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import { matchesOfTrade, withActivityToggled } from '@/lib/picker/trade-matches';
import { placeOfActivity } from '@/lib/queries/place';
import { queryMatcher } from '@/lib/queries/search';
import { withWordAdded } from '@/lib/trades/edits';
import { hasWords } from '@/lib/trades/word-finder';
import { isOwnTrade, OTHER_WORK, tradeName, type TradeId } from '@/lib/trades/word-lists';
import { joinParts } from '@/lib/wording/plain-text';
import { activityDatesText } from '@/lib/wording/spans';
import { editTrade, removeOwnTrade } from '@/store/trades';

/** Shows what a trade by name takes, and lets the user correct it for this job. */
export function TradeScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Trade'>): ReactElement {
  const { trade } = route.params;
  const wording = useWording();
  const { t, dialect } = wording;
  const dispatch = useAppDispatch();
  const { project, today, rowFinder } = useOpenProject();
  const view = useView();
  const [showsOtherWork, setShowsOtherWork] = useState(route.params.showsOtherWork ?? false);
  const [query, setQuery] = useState('');
  const typed = useDeferredValue(query).trim();

  const matches = useMemo(() => matchesOfTrade(project, trade, view), [project, trade, view]);
  const rows = useMemo(() => {
    const isOwn = (activity: Activity): boolean => matches.isMatch(activity) || matches.isTicked(activity);
    return matches.all.filter(queryMatcher(project, typed) ?? (showsOtherWork ? matches.isOtherWork : isOwn));
  }, [project, matches, typed, showsOtherWork]);

  const addWord = (): void => {
    dispatch(editTrade(trade, (edit) => withWordAdded(edit, typed)));
    setQuery('');
    setShowsOtherWork(false);
  };
  const tab = (title: string, isOtherWork: boolean): ReactElement => (
    <Chip
      role="radio"
      title={title}
      isOn={showsOtherWork === isOtherWork}
      onPress={() => setShowsOtherWork(isOtherWork)}
    />
  );
  const head = (
    <Stacked style={styles.head}>
      {typed === '' && <TradeWords trade={trade} />}
      {hasWords(typed) && <Button icon="plus" title={t('trades.addWord', { word: typed })} onPress={addWord} />}
      <Label size="small" ink="muted">
        {t('trades.tickExplained')}
      </Label>
      {typed === '' && (
        <Line wraps role="radiogroup" aria-label={t('tab.activities')}>
          {tab(t('trades.matches'), false)}
          {tab(tradeName(OTHER_WORK, dialect), true)}
        </Line>
      )}
    </Stacked>
  );

  return (
    <Screen>
      <TopBar title={tradeName(trade, dialect)} onBack={navigation.goBack}>
        {isOwnTrade(trade) && <RemoveTrade trade={trade} />}
      </TopBar>
      <Line style={styles.search}>
        <SearchBox label={t('trades.typeWord')} value={query} onChange={setQuery} />
      </Line>
      <FlatList
        {...LIST_SETTINGS}
        testID="trade-matches"
        data={rows}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={head}
        ListEmptyComponent={
          <EmptyState message={t(typed || showsOtherWork ? 'filter.noTradeMatch' : 'trades.noMatches')} />
        }
        renderItem={({ item: activity }) => (
          <OptionRow
            title={activity.name}
            hint={joinParts(
              [activityDatesText(wording, activity, today), activity.code, placeOfActivity(project, activity)],
              wording.isRightToLeft,
            )}
            mark={{ role: 'checkbox', isOn: matches.isInTrade(activity) }}
            onPress={() =>
              dispatch(editTrade(trade, (edit) => withActivityToggled(rowFinder, edit, activity, matches)))
            }
          />
        )}
      />
    </Screen>
  );
}

function RemoveTrade({ trade }: { trade: TradeId }): ReactElement {
  const { t, dialect } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const [isAsking, setIsAsking] = useState(false);
  const remove = (): void => {
    setIsAsking(false);
    routes.goBack();
    dispatch(removeOwnTrade(trade));
  };
  return (
    <>
      <IconButton icon="delete" label={t('trades.remove')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Question
          title={t('trades.remove')}
          detail={t('trades.removeDetail', { name: tradeName(trade, dialect) })}
          onCancel={() => setIsAsking(false)}
        >
          <Button title={t('action.remove')} onPress={remove} />
        </Question>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  head: { gap: SPACE.sm, paddingTop: 0, paddingBottom: SPACE.sm },
});
