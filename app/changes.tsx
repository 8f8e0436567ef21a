import { useMemo, useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { ChangeRow } from '@/components/change-row';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Label } from '@/components/ui/label';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { Question } from '@/components/ui/question';
import { Screen, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useJobStanding } from '@/hooks/use-job-standing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { changeGroupsOf } from '@/lib/queries/change-list';
import { dataDateText, factsText, finishMovedText } from '@/lib/wording/file-facts';
import { moveToJob } from '@/store/open-recent';

export function ChangesScreen(): ReactElement {
  const { t, number } = useWording();
  const routes = useRoutes();
  const { project, comparison } = useOpenProject();
  const sections = useMemo(
    () =>
      (comparison ? changeGroupsOf(project, comparison) : []).map(({ kind, activities }) => ({
        key: kind,
        kind,
        data: activities,
      })),
    [project, comparison],
  );
  return (
    <Screen>
      <TopBar title={t('changes.title')} onBack={routes.goBack} />
      <SectionList
        {...LIST_SETTINGS}
        testID="change-list"
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<ComparedWith hasChanges={sections.length > 0} />}
        renderSectionHeader={({ section: { kind, data } }) => (
          <Heading>
            {factsText(t(kind === 'milestones' ? 'flag.milestonesOnly' : `changes.kind.${kind}`), number(data.length))}
          </Heading>
        )}
        renderItem={({ item }) => <ChangeRow activity={item} comparison={comparison!} />}
      />
    </Screen>
  );
}

/** Names the earlier version, and lets the user take back the answer to "An update, or another job?". */
function ComparedWith({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const { earlier, comparison } = useOpenProject();
  const { hasOtherVersions, similarJob } = useJobStanding();
  const [isSeparating, setIsSeparating] = useState(false);
  const finish = finishMovedText(wording, comparison?.finishDays ?? null);
  const separate = (): void => {
    setIsSeparating(false);
    void dispatch(moveToJob(null));
  };
  return (
    <Stacked>
      <Label>
        {earlier
          ? t('changes.comparedWith', { earlier: factsText(earlier.fileName, dataDateText(wording, earlier.dataDate)) })
          : t('changes.noEarlier')}
      </Label>
      {earlier && !comparison && <Label weight="bold">{t('changes.comparing')}</Label>}
      {comparison && (!hasChanges || finish !== '') && (
        <Label size="lead" weight="heavy">
          {hasChanges ? finish : t('changes.none')}
        </Label>
      )}
      {hasOtherVersions && (
        <Button variant="plain" title={t('changes.separateQuestion')} onPress={() => setIsSeparating(true)} />
      )}
      {similarJob && (
        <>
          <Label>{t('changes.keptApart', { job: similarJob.name })}</Label>
          <Button variant="plain" title={t('changes.join')} onPress={() => dispatch(moveToJob(similarJob.id))} />
        </>
      )}
      {isSeparating && (
        <Question
          title={t('changes.separateQuestion')}
          detail={t('changes.separateDetail')}
          onCancel={() => setIsSeparating(false)}
        >
          <Button title={t('import.otherJob')} onPress={separate} />
        </Question>
      )}
    </Stacked>
  );
}
