import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { STATUS_FLAGS, type StatusFlag } from '@/lib/queries/filter';
import { chosenNames } from '@/lib/queries/trade-options';
import { flagToggled, queryTyped } from '@/store/filter-slice';

import { Chip } from './ui/chip';
import { Line } from './ui/line';
import { SearchBox } from './ui/search-box';

/** Only a card of Overview sets these, so their chips show only while they are on. */
const CARD_FLAGS: StatusFlag[] = ['dueThisWeekOnly', 'inProgressOnly'];

interface FilterBarProps {
  /** The trade picker then counts the three weeks, and not the whole project. */
  countsLookAhead?: boolean;
  /** Buttons beside the search box. */
  children?: ReactNode;
}

export function FilterBar({ countsLookAhead = false, children }: FilterBarProps): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const { project } = useOpenProject();
  const filter = useAppSelector((state) => state.filter.activities);
  const names = chosenNames(project, filter);
  const hasTrade = names.length > 0;

  return (
    <View style={styles.bar}>
      <Line style={styles.line}>
        <SearchBox
          label={t('filter.search')}
          placeholder={`${t('field.name')} / ${t('field.id')}`}
          value={filter.query}
          onChange={(text) => dispatch(queryTyped(text))}
        />
        {children}
      </Line>
      <Line wraps style={styles.line}>
        <Chip
          role="button"
          icon="menu-down"
          title={names.length > 1 ? `${names[0]} +${names.length - 1}` : (names[0] ?? t('filter.trade'))}
          label={hasTrade ? `${t('filter.trade')}: ${names.join(', ')}` : undefined}
          keepsCase={hasTrade}
          isOn={hasTrade}
          onPress={() => routes.navigate('Trades', { countsLookAhead })}
        />
        {STATUS_FLAGS.filter((flag) => filter[flag] || !CARD_FLAGS.includes(flag)).map((flag) => (
          <Chip
            key={flag}
            role="checkbox"
            title={t(`flag.${flag}`)}
            icon={filter[flag] ? 'close' : undefined}
            isOn={filter[flag]}
            onPress={() => dispatch(flagToggled(flag))}
          />
        ))}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  line: { columnGap: SPACE.xs },
});
