import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { RowFacts } from '@/components/row-facts';
import { StatusTags } from '@/components/status-tags';
import { Heading } from '@/components/ui/heading';
import { Label } from '@/components/ui/label';
import { Line } from '@/components/ui/line';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { OptionRow } from '@/components/ui/option-row';
import { Panel } from '@/components/ui/panel';
import { Screen, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useOpenProject } from '@/hooks/use-open-project';
import type { StackRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import { findRow, linksOf, type LinkedRow } from '@/lib/queries/links';
import { pathText } from '@/lib/queries/place';
import { tagsOf } from '@/lib/queries/status';
import { isNode, type OutlineRow } from '@/lib/queries/tree';
import { joinParts } from '@/lib/wording/plain-text';
import { daysText } from '@/lib/wording/spans';
import type { Wording } from '@/lib/wording/wording';

export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Detail'>): ReactElement | null {
  const { rowId } = route.params;
  const wording = useWording();
  const { t } = wording;
  const { project } = useOpenProject();
  const sections = useMemo(() => {
    const links = linksOf(project, rowId);
    return (['predecessors', 'successors'] as const)
      .map((key) => ({ key, data: links[key] }))
      .filter(({ data }) => data.length > 0);
  }, [project, rowId]);
  const row = findRow(project, rowId);
  if (!row) return null;

  return (
    <Screen>
      <TopBar title={t(isNode(row) ? 'detail.summary' : 'detail.activity')} onBack={navigation.goBack} />
      <SectionList
        {...LIST_SETTINGS}
        sections={sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<Description row={row} />}
        renderSectionHeader={({ section }) => <Heading>{t(`field.${section.key}`)}</Heading>}
        renderItem={({ item }) => (
          <OptionRow
            title={item.row.name || item.row.code}
            hint={linkText(wording, item)}
            mark={{ role: 'button', icon: 'chevron-right' }}
            onPress={() => navigation.push('Detail', { rowId: item.row.id })}
          />
        )}
      />
    </Screen>
  );
}

function Description({ row }: { row: OutlineRow }): ReactElement {
  const { t } = useWording();
  const { project, referenceDay } = useOpenProject();
  const path = pathText(project, isNode(row) ? row.parentId : row.wbsId);
  const tags = isNode(row) ? [] : tagsOf(row, referenceDay);
  const notes = isNode(row) ? null : row.notes;
  return (
    <>
      <Stacked>
        <Panel>
          <Label role="heading" size="lead" weight="heavy" selectable>
            {row.name || row.code}
          </Label>
          {path !== '' && <Label size="small">{path}</Label>}
          {tags.length > 0 && (
            <Line wraps>
              <StatusTags tags={tags} />
            </Line>
          )}
        </Panel>
      </Stacked>
      <RowFacts row={row} />
      {notes ? (
        <>
          <Heading>{t('field.notes')}</Heading>
          <Stacked>
            <Label selectable>{notes}</Label>
          </Stacked>
        </>
      ) : null}
    </>
  );
}

function linkText(wording: Wording, { row, relation }: LinkedRow): string {
  const { t } = wording;
  const parts = [
    isNode(row) ? t('detail.summary') : row.code,
    t(`detail.relation.${relation.type}`),
    t('detail.lag', { days: daysText(wording, relation.lagDays, relation.isElapsed) }),
  ];
  return joinParts(parts, wording.isRightToLeft);
}
