import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ProjectList } from '@/components/project-list';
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
import { answerQuestion, cancelImport } from '@/store/import-steps';
import type { Question } from '@/store/questions';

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
          {state.phase === 'asking' && state.question.kind === 'project' && (
            <ProjectList
              fileName={state.fileName}
              projects={state.question.projects}
              currentId={null}
              onChoose={(id) => dispatch(answerQuestion(id))}
            />
          )}
          {state.phase === 'asking' && state.question.kind === 'replace' && (
            <>
              <Panel role="alert">
                <Label role="heading" capitals size="lead">
                  {t('import.conflictQuestion')}
                </Label>
                <Label>{conflictText(wording, state.fileName, state.question)}</Label>
              </Panel>
              <Button title={t('import.keepBoth')} onPress={() => dispatch(answerQuestion('keepBoth'))} />
              <Button variant="plain" title={t('import.replace')} onPress={() => dispatch(answerQuestion('replace'))} />
            </>
          )}
          <Button variant="plain" title={t('action.cancel')} onPress={() => dispatch(cancelImport())} />
        </Stacked>
      </ScrollColumn>
    </Screen>
  );
}

function conflictText(
  { t, date }: Wording,
  fileName: string,
  conflict: Extract<Question, { kind: 'replace' }>,
): string {
  const { reason, kept, incoming } = conflict;
  const describe = ({ projectName, dataDate }: typeof kept): string =>
    reason === 'earlierDataDate' && dataDate !== null
      ? date(dayOf(dataDate), 'full')
      : projectName || t('project.unnamed');
  return t(`import.${reason}`, { file: fileName, kept: describe(kept), incoming: describe(incoming) });
}
