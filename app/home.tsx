import { useState, type ReactElement } from 'react';

import { ErrorCard } from '@/components/error-card';
import { RecentCard } from '@/components/recent-card';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { Question } from '@/components/ui/question';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import type { RecentFile } from '@/device/recent-file';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { importSample, pickAndImport } from '@/store/import-file';
import { failureDismissed } from '@/store/import-slice';
import { removeRecent } from '@/store/library';
import { openRecent } from '@/store/open-recent';
import { listedRecents, newerCopyOf } from '@/store/recent-rules';

export function HomeScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const library = useAppSelector((state) => state.library);
  const recents = listedRecents(library);
  const failure = useAppSelector((state) => (state.import.phase === 'failed' ? state.import : null));
  const [removing, setRemoving] = useState<RecentFile | null>(null);

  return (
    <Screen>
      <TopBar title={t('home.title')}>
        <IconButton icon="cog" label={t('settings.title')} onPress={() => routes.navigate('Settings')} />
      </TopBar>
      {/* The key brings a scrolled list back to the top, where the error is. */}
      <ScrollColumn key={String(failure !== null)}>
        <Stacked>
          {failure && <ErrorCard failure={failure} onClose={() => dispatch(failureDismissed())} />}
          <Label weight="medium">{t('home.tagline')}</Label>
          <Button
            size="large"
            icon="folder-open"
            title={t('home.openFile')}
            onPress={() => dispatch(pickAndImport())}
          />
          <Label centred size="small" weight="medium" ink="muted">
            {t('home.formats')}
          </Label>
          <Label role="heading" capitals size="lead">
            {t('home.recent')}
          </Label>
          {recents.length === 0 && <Label>{t('home.empty')}</Label>}
          {recents.map((recent) => (
            <RecentCard
              key={recent.id}
              recent={recent}
              isOlder={newerCopyOf(library, recent, recent.lastProjectId) !== null}
              onOpen={() => dispatch(openRecent(recent.id))}
              onRemove={() => setRemoving(recent)}
            />
          ))}
          <Button variant="plain" title={t('home.sample')} onPress={() => dispatch(importSample())} />
        </Stacked>
      </ScrollColumn>
      {removing && (
        <Question
          title={t('home.removeQuestion')}
          detail={t('home.removeDetail', { file: removing.displayName })}
          onCancel={() => setRemoving(null)}
        >
          <Button
            title={t('action.remove')}
            onPress={() => {
              void dispatch(removeRecent(removing));
              setRemoving(null);
            }}
          />
        </Question>
      )}
    </Screen>
  );
}
