import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/use-wording';
import { dataDateText, factsText } from '@/lib/wording/file-facts';
import type { FileFacts, FilingAnswer, FilingQuestion } from '@/store/questions';

import { Button } from './ui/button';
import { Label } from './ui/label';
import { Panel } from './ui/panel';

interface FilingQuestionProps {
  question: FilingQuestion;
  onAnswer: (answer: FilingAnswer) => void;
}

/** The main button is always one that deletes nothing. */
export function FilingQuestionPanel({ question, onAnswer }: FilingQuestionProps): ReactElement {
  const { t } = useWording();
  const { incoming, kept, asksForJob, offersReplace, doubt } = question;
  const keep = asksForJob ? t(offersReplace ? 'import.updateKeepBoth' : 'import.update') : t('import.keepBoth');
  return (
    <>
      <Panel role="alert">
        <Label role="heading" weight="heavy" size="lead" capitals={!asksForJob}>
          {asksForJob
            ? t('import.jobQuestion', { job: kept.projectName || kept.fileName })
            : t('import.conflictQuestion')}
        </Label>
        {doubt && <Label>{t(`import.doubt.${doubt}`)}</Label>}
        <FileSummary title={t('import.incoming')} file={incoming} />
        <FileSummary title={t('import.kept')} file={kept} />
      </Panel>
      <Button title={keep} onPress={() => onAnswer('keepBoth')} />
      {offersReplace && (
        <Button
          variant="plain"
          title={t(asksForJob ? 'import.updateReplace' : 'import.replace')}
          onPress={() => onAnswer('replace')}
        />
      )}
      {asksForJob && <Button variant="plain" title={t('import.otherJob')} onPress={() => onAnswer('otherJob')} />}
    </>
  );
}

function FileSummary({ title, file }: { title: string; file: FileFacts }): ReactElement {
  const wording = useWording();
  const count = file.activityCount > 0 ? wording.t('unit.activities', { count: file.activityCount }) : '';
  return (
    <View>
      <Label weight="bold">{wording.t('page.labelled', { label: title, value: file.fileName })}</Label>
      {file.projectName !== '' && <Label size="small">{file.projectName}</Label>}
      <Label size="small" ink="muted">
        {factsText(dataDateText(wording, file.dataDate), count)}
      </Label>
    </View>
  );
}
