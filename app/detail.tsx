import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SectionList } from 'react-native';

import { FactList } from '@/components/fact-list';
import { LinkRow } from '@/components/link-row';
import { StatusTags } from '@/components/status-tags';
import { Heading } from '@/components/ui/heading';
import { Label } from '@/components/ui/label';
import { Line } from '@/components/ui/line';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { Panel } from '@/components/ui/panel';
import { Screen, Stacked } from '@/components/ui/screen';
import { Tag } from '@/components/ui/tag';
import { TopBar } from '@/components/ui/top-bar';
import { useFilter } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import type { StackRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import type { Activity, WbsNode } from '@/lib/model/schedule';
import { tagsOf } from '@/lib/model/status';
import { findRow, isNode, type OutlineRow } from '@/lib/model/tree';
import { linksOf } from '@/lib/queries/links';
import { pathText } from '@/lib/queries/place';
import { rowFactsOf } from '@/lib/queries/row-facts';
import { whoSourceOf } from '@/lib/trades/who';
import {
  assignmentFacts,
  branchFacts,
  changeFacts,
  dateFacts,
  progressFacts,
  type Fact,
} from '@/lib/wording/activity-facts';
import { nameIn, rowChangeOf } from '@/lib/wording/changes';

export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Detail'>): ReactElement | null {
  const { rowId, isRemoved } = route.params;
  const { t } = useWording();
  const { project, comparison } = useOpenProject();
  const sections = useMemo(() => {
    if (isRemoved) return [];
    const links = linksOf(project, rowId);
    return (['predecessors', 'successors'] as const)
      .map((key) => ({ key, data: links[key] }))
      .filter(({ data }) => data.length > 0);
  }, [project, rowId, isRemoved]);
  const row = findRow(isRemoved && comparison ? comparison.earlier : project, rowId);
  if (!row) return null;

  return (
    <Screen>
      <TopBar title={t(isNode(row) ? 'detail.summary' : 'detail.activity')} onBack={navigation.goBack} />
      <SectionList
        {...LIST_SETTINGS}
        sections={sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={isNode(row) ? <BranchDescription node={row} /> : <ActivityDescription activity={row} />}
        renderSectionHeader={({ section }) => <Heading>{t(`field.${section.key}`)}</Heading>}
        renderItem={({ item }) => <LinkRow link={item} onOpen={(id) => navigation.push('Detail', { rowId: id })} />}
      />
    </Screen>
  );
}

function BranchDescription({ node }: { node: WbsNode }): ReactElement {
  const wording = useWording();
  const { project } = useOpenProject();
  return (
    <>
      <Title row={node} path={pathText(project, node.parentId)} />
      <FactList facts={branchFacts(wording, project, node)} />
    </>
  );
}

function ActivityDescription({ activity }: { activity: Activity }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const open = useOpenProject();
  const { comparison, referenceDay, today } = open;
  const filter = useFilter();
  const { project, who, change } = rowFactsOf(
    open.project,
    { filter, referenceDay, comparison },
    wording.dialect,
  )(activity);
  // Removed work can no longer be late, or in progress.
  const isRemoved = change?.kind === 'removed';
  const tags = isRemoved ? [] : tagsOf(activity, referenceDay);
  const { tag, moved } = rowChangeOf(wording, change, activity);
  const head = open.slippage?.heads.find(({ followers }) => followers.includes(activity));
  // Any other answer is one of the resources or codes, which are listed below.
  const isGuessed = whoSourceOf(open.project, filter).kind === 'trade';
  const facts: Fact[] = [
    ...dateFacts(wording, activity),
    ...(comparison ? changeFacts(wording, comparison, activity, today) : []),
    [t('detail.head'), head ? nameIn(project, head.activity) : null],
    [t('detail.whoGuessed'), isGuessed ? who.join('\n') : null],
    ...(isRemoved ? [] : progressFacts(wording, activity)),
    ...assignmentFacts(wording, project, activity),
  ];
  return (
    <>
      <Title row={activity} path={pathText(project, activity.wbsId)}>
        {(tags.length > 0 || tag + moved !== '') && (
          <Line wraps>
            <StatusTags tags={tags} />
            {tag !== '' && <Tag ink="normal">{tag}</Tag>}
            {moved !== '' && <Label weight="medium">{moved}</Label>}
          </Line>
        )}
      </Title>
      <FactList facts={facts} />
      {activity.notes ? (
        <>
          <Heading>{t('field.notes')}</Heading>
          <Stacked>
            <Label selectable>{activity.notes}</Label>
          </Stacked>
        </>
      ) : null}
    </>
  );
}

function Title({ row, path, children }: { row: OutlineRow; path: string; children?: ReactNode }): ReactElement {
  return (
    <Stacked>
      <Panel>
        <Label role="heading" size="lead" weight="heavy" selectable>
          {row.name || row.code}
        </Label>
        {path !== '' && <Label size="small">{path}</Label>}
        {children}
      </Panel>
    </Stacked>
  );
}
