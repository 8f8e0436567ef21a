import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { CodePageQuestion } from '@/components/import/code-page-question';
import { JobQuestionPanel } from '@/components/import/job-question';
import { ProjectList } from '@/components/import/project-list';
import { Button } from '@/components/ui/button';
import { Label } from '@/components/ui/label';
import { Meter } from '@/components/ui/meter';
import { Panel, PanelButton } from '@/components/ui/panel';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { guardAgainstDoubleTap } from '@/hooks/use-tap-guard';
import { useWording } from '@/hooks/use-wording';
import { sizeText } from '@/lib/wording/file-facts';
import { answerQuestion, cancelImport } from '@/store/import/open';
import type { Question } from '@/store/import/questions';

export function ImportScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const state = useAppSelector((root) => root.import);
  const kind = state.phase === 'asking' ? state.question.kind : null;
  const cancel = (): void => dispatch(cancelImport());

  useEffect(() => guardAgainstDoubleTap(), [kind]);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(cancelImport());
      return true;
    });
    return () => subscription.remove();
  }, [dispatch]);

  // A list may be long, so its way out stands above it.
  const listTitle = kind === 'project' ? t('project.choose') : kind === 'zip' ? t('import.chooseInZip') : null;
  return (
    <Screen>
      <TopBar title={listTitle ?? t('import.title')} onBack={listTitle ? cancel : undefined} />
      <ScrollColumn key={kind}>
        <Stacked>
          {state.phase === 'reading' && (
            <Panel>
              <Label weight="bold">{state.fileName || t('import.progress')}</Label>
              <Meter label={t('import.progress')} fraction={state.progress} />
            </Panel>
          )}
          {state.phase === 'asking' && <AskedQuestion fileName={state.fileName} question={state.question} />}
          {!listTitle && <Button variant="plain" title={t('action.cancel')} onPress={cancel} />}
        </Stacked>
      </ScrollColumn>
    </Screen>
  );
}

function AskedQuestion({ fileName, question }: { fileName: string; question: Question }): ReactElement {
  const wording = useWording();
  const dispatch = useAppDispatch();
  const answer = (given: string): void => dispatch(answerQuestion(given));
  switch (question.kind) {
    case 'codePage':
      return <CodePageQuestion readings={question.readings} onPick={answer} />;
    case 'project':
      return <ProjectList fileName={fileName} projects={question.projects} currentId={null} onChoose={answer} />;
    case 'job':
      return <JobQuestionPanel question={question} onAnswer={answer} />;
    case 'zip':
      return (
        <>
          {question.schedules.map(({ path, sizeBytes }, place) => {
            const size = sizeText(wording, sizeBytes);
            return (
              <PanelButton key={place} label={`${path}, ${size}`} onPress={() => answer(String(place))}>
                <Label weight="bold">{path}</Label>
                <Label size="small" ink="muted">
                  {size}
                </Label>
              </PanelButton>
            );
          })}
        </>
      );
  }
}
