import type { ReactElement } from 'react';

import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { nameOfJob, type Job } from '@/lib/library/job';
import { removeJob } from '@/store/corrections';

import { Button } from '../ui/button';
import { Question } from '../ui/question';

export function RemoveJobQuestion({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const remove = (): void => {
    void dispatch(removeJob(job.id));
    onClose();
  };
  return (
    <Question
      title={t('home.removeQuestion')}
      detail={t('home.removeDetail', { job: nameOfJob(job), count: job.files.length })}
      onCancel={onClose}
    >
      <Button title={t('action.remove')} onPress={remove} />
    </Question>
  );
}
