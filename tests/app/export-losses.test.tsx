import { screen } from '@testing-library/react-native';

import { siteJob } from '../builders/site-job';
import { task, xer } from '../builders/xer';
import { phone } from '../fakes/phone';
import { eachFreshPhone, find, launchWith, press, until } from '../support/phone-app';

eachFreshPhone();

async function pickExport(kind, content = siteJob()) {
  await launchWith('Overview', content);
  await press('button', 'Export schedule');
  await find('button', kind);
  expect(screen.getAllByText(/All else stays behind, such as .*deadlines/)).toHaveLength(1);
  await press('button', kind);
}

test('a schedule export names its losses, and writes only when the user goes on', async () => {
  await pickExport(/^MPX/, siteJob().replace('Form walls', 'Form walls ≥ 3 m'));
  await find('button', 'Export anyway');
  expect(screen.getAllByText(/ will | cannot hold|keeps more/).map(({ props }) => props.children)).toEqual([
    'Activities that will lose their own calendar: 1',
    'Lags that will be counted in other working hours: 1',
    'Characters that windows-1252 cannot hold: 1 (≥)',
    'Names or IDs that will be changed to fit the format: 3',
    'Project XML keeps more of the schedule.',
  ]);
  expect(phone.sharedFiles).toEqual([]);

  await press('button', 'Export anyway');
  await until(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(Buffer.from(phone.sharedFiles[0].bytes).toString('latin1')).toContain('Form walls ? 3 m');
});

test('Cancel at the warning shares nothing, and offers the formats again', async () => {
  await pickExport(/^MPX/);
  await find('button', 'Export anyway');
  await press('button', 'Cancel');
  expect(await find('button', /^Project XML/)).toBeOnTheScreen();
  expect(screen.queryByText(/ will /)).toBeNull();
  expect(phone.sharedFiles).toEqual([]);
});

test('an export that loses nothing asks nothing', async () => {
  await pickExport(/^P6 \(XER\)/, xer({ PROJECT: [{ proj_id: 1, proj_short_name: 'Depot' }], TASK: [task(1)] }));
  await until(() => expect(phone.sharedFiles).toMatchObject([{ name: expect.stringMatching(/\.xer$/) }]));
});
