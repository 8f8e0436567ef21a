import { useState, type ReactElement } from 'react';

import { useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { nameOfJob, type FileInJob, type Job } from '@/lib/library/job';
import { nextPushedOut, withJobFirst } from '@/lib/library/limits';
import { fileDayText } from '@/lib/wording/file-facts';
import { joinParts } from '@/lib/wording/plain-text';
import type { AppThunk } from '@/store';
import { deleteFile, moveFile, sayNewest } from '@/store/corrections';
import { openFile } from '@/store/import/open';

import { Button } from '../ui/button';
import { OptionRow } from '../ui/option-row';
import { Question } from '../ui/question';

interface FileQuestionProps extends FileInJob {
  onAnswer(action: AppThunk<Promise<void>>): void;
  onCancel(): void;
}

/** Offers all that can be done with one file of a job. */
export function FileQuestion({ job, file, onAnswer, onCancel }: FileQuestionProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const library = useAppSelector((state) => state.library);
  const [step, setStep] = useState<'what' | 'move' | 'delete'>('what');
  const [toJoin, setToJoin] = useState<Job | null>(null);
  const name = joinParts([file.displayName, fileDayText(wording, file.facts)], wording.isRightToLeft);
  const others = library.filter((other) => other !== job && !other.isSample);
  const isOnly = job.files.length === 1;

  if (step === 'delete') {
    return (
      <Question
        key={step}
        title={t('files.delete')}
        detail={t(isOnly ? 'files.deleteLast' : 'files.deleteDetail', { file: name })}
        onCancel={onCancel}
      >
        <Button title={t('action.remove')} onPress={() => onAnswer(deleteFile(file.id))} />
      </Question>
    );
  }
  // Moving the file out again would not take the two jobs' choices apart, so a slip of the glove must not join them.
  if (toJoin) {
    const detail = t('files.joinDetail', { from: nameOfJob(job), to: nameOfJob(toJoin) });
    return (
      <Question key="join" title={t('files.join')} detail={detail} onCancel={onCancel}>
        <Button title={t('files.join')} onPress={() => onAnswer(moveFile(file.id, toJoin.id))} />
      </Question>
    );
  }
  if (step === 'move') {
    const pushedOut = nextPushedOut(withJobFirst(library, job));
    return (
      <Question key={step} title={t('files.move')} detail={name} onCancel={onCancel}>
        {!isOnly && (
          <OptionRow
            title={t('files.newJob')}
            hint={pushedOut ? t('files.pushesOut', { job: nameOfJob(pushedOut) }) : undefined}
            mark={{ role: 'button', icon: 'plus' }}
            onPress={() => onAnswer(moveFile(file.id))}
          />
        )}
        {others.map((other) => (
          <OptionRow
            key={other.id}
            title={nameOfJob(other)}
            hint={joinParts(
              [other.files[0].displayName, fileDayText(wording, other.files[0].facts)],
              wording.isRightToLeft,
            )}
            mark={{ role: 'button', icon: 'file-move-outline' }}
            onPress={() => (isOnly ? setToJoin(other) : onAnswer(moveFile(file.id, other.id)))}
          />
        ))}
      </Question>
    );
  }
  return (
    <Question key={step} title={t('files.file')} detail={name} onCancel={onCancel}>
      <Button title={t('files.open')} onPress={() => onAnswer(openFile(file.id))} />
      {file !== job.files[0] && (
        <Button variant="plain" title={t('files.sayNewest')} onPress={() => onAnswer(sayNewest(file.id))} />
      )}
      {!job.isSample && (others.length > 0 || !isOnly) && (
        <Button variant="plain" title={t('files.move')} onPress={() => setStep('move')} />
      )}
      <Button variant="plain" title={t('files.delete')} onPress={() => setStep('delete')} />
    </Question>
  );
}
