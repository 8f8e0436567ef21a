import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { BackHandler, Platform } from 'react-native';

import { Root } from '@/app/root';
import { deviceParser } from '@/device/storage/schedule-parser';
import { version } from '@/package.json';

import { siteJob } from '../builders/site-job';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import { eachFreshPhone, find, launchWith, press, until } from '../support/phone-app';

const PATIENCE = { timeout: 30_000 };
const layOut = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });

const backHandlers = [];
const pressBack = () => act(() => void backHandlers.findLast((handler) => handler()));

eachFreshPhone();
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.push(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
});

test('acceptance check 1: an XER opened from the file manager lands on Overview', async () => {
  phone.openWith('depot.xer', siteJob());
  render(<Root />);
  expect(await find('heading', 'Riverside Depot')).toBeOnTheScreen();
  expect(await find('button', 'Late: 1')).toBeOnTheScreen();
});

test('acceptance check 4: an update shared while another screen is open shows its new data date', async () => {
  await launchWith('Activities');
  await press('button', /^Lay conduit/);
  await act(async () => void phone.shareTo('depot.xer', siteJob({ dataDate: '2026-03-03' })));
  expect(await screen.findByText('Status as of Mar 3, 2026, 1 day ago', {}, PATIENCE)).toBeOnTheScreen();
  await press('button', 'Back');
  expect(await screen.findAllByRole('button', { name: /^depot\.xer/ })).toHaveLength(1);
});

test('a file that fails while a schedule is open leads to Home, and closing the card stays there', async () => {
  await launchWith('Activities');
  await act(async () => void phone.openWith('cloud.xer', null));
  expect(await screen.findByText('Download the file first, then open it.', {}, PATIENCE)).toBeOnTheScreen();
  await press('button', 'Close');
  expect(await find('button', /^depot\.xer/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Overview')).toBeNull();
});

test('the look-ahead reaches the share chooser as a Letter PDF, a PNG and text', async () => {
  await launchWith('Look-ahead');
  const share = async (kind) => {
    await press('button', 'Share 4 activities');
    await press('button', kind);
  };
  await share(/^Look-ahead PDF/);
  await until(() => expect(phone.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
  expect(phone.printed).toMatchObject([{ width: 792, height: 612, html: expect.stringContaining('Pour slab') }]);

  await share(/^First-page image/);
  layOut(await screen.findByTestId('page-snapshot', { includeHiddenElements: true }, PATIENCE));
  await until(() => expect(phone.sharedFiles[1]).toMatchObject({ mimeType: 'image/png' }));

  await share(/^Text/);
  await until(() => expect(phone.sharedTexts[0].message).toContain('Week of Mar 2, 2026: A1 Pour slab'));
});

test('a failed export says so, shares nothing and can be tried again', async () => {
  await launchWith('Activities');
  await press('button', 'Export');
  disk.inject('full', /./);
  await press('button', /^CSV/);
  expect(await screen.findByText(/^The export could not be written/, {}, PATIENCE)).toBeOnTheScreen();
  expect(phone.sharedFiles).toEqual([]);
  disk.fault = null;
  await press('button', /^CSV/);
  await until(() => expect(phone.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]));
});

test('folding a branch gives light haptic feedback', async () => {
  await launchWith('Activities');
  impactAsync.mockClear();
  await press('button', /^Level 1,/);
  expect(impactAsync.mock.calls).toEqual([['light']]);
  await until(() => expect(within(screen.getByTestId('activity-list')).queryByText('Lay conduit')).toBeNull());
});

test('Settings paints the system bars, persists its choices and uses the system share chooser', async () => {
  const first = render(<Root />);
  await press('button', 'Settings');
  await press('radio', 'Dark');
  await until(() => expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#000000'));
  await press('button', 'Send suggestion');
  await until(() => expect(phone.sharedTexts[0].message).toContain(version));
  await press('radio', 'Deutsch');
  await find('heading', 'EINSTELLUNGEN');

  first.unmount();
  phone.restart();
  render(<Root />);
  await press('button', 'Einstellungen');
  expect(await find('radio', 'Dunkel')).toBeChecked();
});

if (Platform.OS === 'android') {
  test('Back goes from a detail to its tab, then to Overview, then to Home', async () => {
    await launchWith('Activities');
    await press('button', /^Lay conduit/);
    pressBack();
    expect(await find('tab', 'Activities')).toBeSelected();
    pressBack();
    expect(await find('tab', 'Overview')).toBeSelected();
    pressBack();
    expect(await find('button', 'Open file')).toBeOnTheScreen();
  });

  test('Back cancels an import', async () => {
    let signal;
    const parse = jest
      .spyOn(deviceParser, 'parse')
      .mockImplementation((_, given) => new Promise(() => (signal = given)));
    render(<Root />);
    await press('button', 'Try a sample schedule');
    await until(() => expect(signal).toBeDefined());
    pressBack();
    parse.mockRestore();
    expect(signal.aborted).toBe(true);
    expect(await find('button', 'Open file')).toBeOnTheScreen();
  });
}
