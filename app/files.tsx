import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native-paper';

import { FileQuestion } from '@/components/home/file-question';
import { RemoveJobQuestion } from '@/components/home/remove-job-question';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { Meter } from '@/components/ui/meter';
import { OptionRow } from '@/components/ui/option-row';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { BORDER, RADIUS } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import type { StackRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { nameOfJob, type Job } from '@/lib/library/job';
import { fileDayText, progressText } from '@/lib/wording/file-facts';
import { oneLine } from '@/lib/wording/plain-text';
import type { AppThunk } from '@/store';
import { changeJobChoices } from '@/store/choices';

const LONGEST_NAME = 60;

/** Lists a job's files, newest first. Here the user corrects whatever the app guessed of them. */
export function FilesScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Files'>): ReactElement | null {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const job = useAppSelector(({ library }) => library.find(({ id }) => id === route.params.jobId));
  const [fileId, setFileId] = useState<string | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);
  const [isWorking, setIsWorking] = useState(false);
  const isGone = job === undefined;
  useEffect(() => {
    if (isGone) navigation.popTo('Home');
  }, [isGone, navigation]);
  if (!job) return null;

  const chosen = job.files.find(({ id }) => id === fileId);
  const act = (action: AppThunk<Promise<void>>): void => {
    setFileId(null);
    setIsWorking(true);
    void dispatch(action).finally(() => setIsWorking(false));
  };
  return (
    <Screen>
      <TopBar title={t('files.title')} onBack={navigation.goBack}>
        <IconButton
          icon="trash-can-outline"
          label={t('home.removeJob', { job: nameOfJob(job) })}
          onPress={() => setIsRemoving(true)}
        />
      </TopBar>
      <ScrollColumn>
        <Stacked>
          <JobNameField job={job} />
          <Label size="small" ink="muted">
            {t('files.explained')}
          </Label>
          {isWorking && <Meter label={t('files.title')} fraction={null} />}
        </Stacked>
        {job.files.map((file, index) => (
          <OptionRow
            key={file.id}
            title={fileDayText(wording, file.facts) || file.displayName}
            hint={[file.displayName, progressText(wording, file)].filter(Boolean).join('\n')}
            trailing={index === 0 ? t('files.newest') : undefined}
            mark={{ role: 'button', icon: 'file-outline' }}
            onPress={() => setFileId(file.id)}
          />
        ))}
      </ScrollColumn>
      {chosen && <FileQuestion job={job} file={chosen} onAnswer={act} onCancel={() => setFileId(null)} />}
      {isRemoving && <RemoveJobQuestion job={job} onClose={() => setIsRemoving(false)} />}
    </Screen>
  );
}

/** Each letter is saved as it is typed, so that leaving the screen loses nothing. */
function JobNameField({ job }: { job: Job }): ReactElement {
  const { t } = useWording();
  const { palette } = useLook();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(job.choices.name ?? '');
  const change = (typed: string): void => {
    setText(typed);
    void dispatch(changeJobChoices(job.id, { name: oneLine(typed) || null }));
  };
  return (
    <>
      <Label capitals size="small">
        {t('files.name')}
      </Label>
      <TextInput
        mode="outlined"
        aria-label={t('files.name')}
        placeholder={job.files[0].facts.name || job.files[0].displayName}
        placeholderTextColor={palette.muted}
        maxLength={LONGEST_NAME}
        value={text}
        onChangeText={change}
        outlineStyle={{ borderWidth: BORDER.rule, borderRadius: RADIUS.button, borderColor: palette.frame }}
      />
    </>
  );
}
