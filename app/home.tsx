import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { JobCard } from '@/components/home/job-card';
import { RemoveJobQuestion } from '@/components/home/remove-job-question';
import { ErrorCard } from '@/components/import/error-card';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { SPACE } from '@/constants/metrics';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { Job } from '@/lib/library/job';
import { jobsOnHome } from '@/lib/library/limits';
import { openSample, pickAndImport } from '@/store/import/open';
import { failureDismissed } from '@/store/import-slice';

export function HomeScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const jobs = jobsOnHome(useAppSelector((state) => state.library));
  const failure = useAppSelector((state) => (state.import.phase === 'failed' ? state.import : null));
  const [removing, setRemoving] = useState<Job | null>(null);

  return (
    <Screen>
      <TopBar title={t('home.title')}>
        <IconButton icon="cog" label={t('settings.title')} onPress={() => routes.navigate('Settings')} />
      </TopBar>
      {/* The key brings a scrolled list back to the top, where the error is. */}
      <ScrollColumn key={String(failure !== null)}>
        <Stacked style={styles.list}>
          {failure && <ErrorCard failure={failure} onClose={() => dispatch(failureDismissed())} />}
          {jobs.length === 0 && <Label weight="medium">{t('home.tagline')}</Label>}
          <Button
            size={jobs.length === 0 ? 'large' : 'regular'}
            icon="folder-open"
            title={t('home.openFile')}
            onPress={() => dispatch(pickAndImport())}
          />
          <Label centred size="small" weight="medium" ink="muted">
            {t('home.formats')}
          </Label>
          {jobs.length === 0 && <Label>{t('home.empty')}</Label>}
          {jobs.map((job) => (
            <JobCard key={job.id} job={job} onRemove={() => setRemoving(job)} />
          ))}
          <Button variant="plain" title={t('home.sample')} onPress={() => dispatch(openSample())} />
        </Stacked>
      </ScrollColumn>
      {removing && <RemoveJobQuestion job={removing} onClose={() => setRemoving(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The cards stand close, so that five jobs fit one screen.
  list: { gap: SPACE.sm + SPACE.xs, paddingTop: SPACE.sm },
});
