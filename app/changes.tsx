import { useMemo, useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { BlockHeading } from '@/components/block-heading';
import { ChangeRow } from '@/components/overview/change-row';
import { Heading } from '@/components/ui/heading';
import { Label } from '@/components/ui/label';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { OptionRow } from '@/components/ui/option-row';
import { Screen, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useFilter } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useRowPress } from '@/hooks/use-row-press';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import { changePartsOf, type ChangePart } from '@/lib/wording/change-parts';
import { fileDayText } from '@/lib/wording/file-facts';
import { joinParts } from '@/lib/wording/plain-text';

interface Section {
  key: string;
  heading: ReactElement | null;
  data: Activity[];
}

const OPEN_AT_FIRST = { milestones: true, heads: true };

export function ChangesScreen(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const routes = useRoutes();
  const onPress = useRowPress();
  const filter = useFilter();
  const { project, jobId, earlier, outcome, comparison, slippage, today } = useOpenProject();
  const [open, setOpen] = useState<Record<string, boolean>>(OPEN_AT_FIRST);
  const changes = useMemo(
    () => slippage && changePartsOf(project, slippage, { comparison, filter, today }, wording),
    [project, slippage, comparison, filter, today, wording],
  );

  const folding = (key: string): { isOpen: boolean; onPress(): void } => ({
    isOpen: open[key] === true,
    onPress: () => setOpen({ ...open, [key]: !open[key] }),
  });
  const sectionsOf = ({ kind, title, count, groups }: ChangePart): Section[] => [
    {
      key: kind,
      heading: <BlockHeading title={title} count={kind === 'heads' ? undefined : count} {...folding(kind)} />,
      data: [],
    },
    ...(open[kind] ? groups : []).map(({ heading, activities }, index): Section => {
      const key = `${kind} ${index}`;
      if (kind !== 'heads')
        return { key, heading: heading === '' ? null : <Heading keepsCase>{heading}</Heading>, data: activities };
      return {
        key,
        heading: <BlockHeading isInner title={heading} {...folding(key)} />,
        data: open[key] ? activities : [],
      };
    }),
  ];
  const compared =
    earlier && joinParts([earlier.displayName, fileDayText(wording, earlier.facts)], wording.isRightToLeft);

  return (
    <Screen>
      <TopBar title={t('changes.title')} onBack={routes.goBack} />
      <SectionList<Activity, Section>
        {...LIST_SETTINGS}
        testID="change-list"
        sections={changes?.parts.flatMap(sectionsOf) ?? []}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Stacked>
            <Label size="small">
              {outcome === 'compared'
                ? t('changes.comparedWith', { earlier: compared! })
                : t(`changes.outcome.${outcome}`)}
            </Label>
            {comparison?.areBothWhole === false && <Label size="small">{t('changes.partial')}</Label>}
            {changes?.parts.length === 0 && <Label weight="bold">{t('changes.none')}</Label>}
          </Stacked>
        }
        renderSectionHeader={({ section }) => section.heading}
        renderItem={({ item }) => <ChangeRow text={changes!.rowOf(item)} onPress={() => onPress(item)} />}
        ListFooterComponent={
          <OptionRow
            title={t('files.link')}
            mark={{ role: 'button', icon: 'file-multiple-outline' }}
            onPress={() => routes.navigate('Files', { jobId })}
          />
        }
      />
    </Screen>
  );
}
