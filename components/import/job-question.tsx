import type { ReactElement } from 'react';

import { useWording } from '@/hooks/use-wording';
import { fileDayText } from '@/lib/wording/file-facts';
import { joinParts } from '@/lib/wording/plain-text';
import type { FileOnOffer, JobQuestion } from '@/store/import/questions';

import { Button } from '../ui/button';
import { Label } from '../ui/label';
import { Panel } from '../ui/panel';

/** No answer deletes anything, and the job's files can take either back. */
export function JobQuestionPanel({
  question,
  onAnswer,
}: {
  question: JobQuestion;
  onAnswer: (jobId: string) => void;
}): ReactElement {
  const { t } = useWording();
  const { incoming, jobs } = question;
  return (
    <>
      <Panel role="alert">
        <Label role="heading" weight="heavy" size="lead">
          {jobs.length === 1 ? t('import.jobQuestion', { job: jobs[0].name }) : t('import.whichJob')}
        </Label>
        <FileFacts title={t('import.incoming')} name={incoming.facts.name} file={incoming} />
      </Panel>
      {jobs.map(({ id, name, newest }) => (
        <Panel key={id}>
          <FileFacts title={t('import.kept')} name={name} file={newest} />
          <Button title={t('import.update')} label={`${t('import.update')}: ${name}`} onPress={() => onAnswer(id)} />
        </Panel>
      ))}
      <Button variant="plain" title={t('import.otherJob')} onPress={() => onAnswer('')} />
    </>
  );
}

function FileFacts({
  title,
  name,
  file: { displayName, facts },
}: {
  title: string;
  name: string;
  file: FileOnOffer;
}): ReactElement {
  const wording = useWording();
  const count = wording.t('unit.activities', { count: facts.activityCount });
  return (
    <>
      <Label weight="bold">{wording.t('page.labelled', { label: title, value: name || displayName })}</Label>
      <Label size="small" ink="muted">
        {joinParts([displayName, fileDayText(wording, facts), count], wording.isRightToLeft)}
      </Label>
    </>
  );
}
