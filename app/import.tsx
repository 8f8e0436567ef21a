import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Label } from '@/components/ui/label';
import { Meter } from '@/components/ui/meter';
import { Panel } from '@/components/ui/panel';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { dayOf } from '@/lib/model/wall-time';
import type { Wording } from '@/lib/wording/wording';
import { answerConflict, cancelImport, type ImportState } from '@/store/import-slice';

export function ImportScreen(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const state = useAppSelector((root) => root.import);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(cancelImport());
      return true;
    });
    return () => subscription.remove();
  }, [dispatch]);

  return (
    <Screen>
      <TopBar title={t('import.title')} />
      <ScrollColumn>
        <Stacked>
          {state.phase === 'reading' && (
            <Panel>
              <Label weight="bold">{state.fileName || t('import.progress')}</Label>
              <Meter label={t('import.progress')} fraction={state.progress} />
            </Panel>
          )}
          {state.phase === 'confirming' && (
            <>
              <Panel role="alert">
                <Label role="heading" capitals size="lead">
                  {t('import.conflictQuestion')}
                </Label>
                <Label>{conflictText(wording, state)}</Label>
              </Panel>
              <Button title={t('import.keepBoth')} onPress={() => dispatch(answerConflict('keepBoth'))} />
              <Button variant="plain" title={t('import.replace')} onPress={() => dispatch(answerConflict('replace'))} />
            </>
          )}
          <Button variant="plain" title={t('action.cancel')} onPress={() => dispatch(cancelImport())} />
        </Stacked>
      </ScrollColumn>
    </Screen>
  );
}

function conflictText({ t, date }: Wording, conflict: Extract<ImportState, { phase: 'confirming' }>): string {
  const { reason, fileName, kept, incoming } = conflict;
  const describe = ({ projectName, dataDate }: typeof kept): string =>
    reason === 'earlierDataDate' && dataDate !== null
      ? date(dayOf(dataDate), 'full')
      : projectName || t('project.unnamed');
  return t(`import.${reason}`, { file: fileName, kept: describe(kept), incoming: describe(incoming) });
}
