import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet } from 'react-native';

import { Root } from '@/app/root';

import { phone } from '../fakes/phone';
import { eachFreshPhone, find, launchWith, press, until } from '../support/phone-app';

eachFreshPhone();

async function askToRemove() {
  await launchWith('Overview');
  await press('button', 'Back');
  await press('button', 'Files of Riverside Depot');
  await press('button', /^Remove /);
  await find('button', 'Cancel');
}

test('a swipe across the schedule does not mean Back', async () => {
  await launchWith('Gantt');
  const isScreen = ({ type, props }) => type === 'RNSScreen' && props.screenId?.startsWith('Schedule');
  expect(screen.UNSAFE_root.find(isScreen).props.fullScreenSwipeEnabled).toBe('false');
});

describe('the keyboard goes', () => {
  let dismiss;
  beforeEach(() => (dismiss = jest.spyOn(Keyboard, 'dismiss')));
  afterEach(() => dismiss.mockRestore());

  test('when a sheet opens', async () => {
    await launchWith('Activities');
    await press('button', 'Search');
    expect(dismiss).not.toHaveBeenCalled();
    await press('button', 'Export');
    await until(() => expect(dismiss).toHaveBeenCalled());
  });

  test('when a question opens', async () => {
    await askToRemove();
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});

test('in a wide window, the view that centres a question is the one that limits its width', async () => {
  await askToRemove();
  const outermost = screen.getByTestId(Platform.OS === 'ios' ? 'modal-surface-outer-layer' : 'modal-surface');
  expect(StyleSheet.flatten(outermost.props.style)).toMatchObject({ alignSelf: 'center', width: expect.closeTo(504) });
});

describe('a screen reader', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  const spoken = () => announce.mock.calls.map(([text]) => text);
  beforeEach(() => announce.mockClear());

  test('hears an error, once', async () => {
    await launchWith('Overview');
    await act(async () => void phone.openWith('cloud.xer', null));
    await find('button', 'Close');
    await until(() =>
      expect(spoken()).toEqual([
        'Download the file first, then open it.',
        'If it is already on this phone, use Open file.',
      ]),
    );
  });

  test("hears the list's count when it changes, and not while another tab is in front", async () => {
    await launchWith('Activities');
    await press('checkbox', 'Late');
    await until(() => expect(spoken()).toEqual(['1 activity']));
    await press('tab', 'Gantt');
    await screen.findByTestId('gantt-area');
    await press('checkbox', 'Late');
    await until(() => expect(screen.queryByText('1 activity', { includeHiddenElements: true })).toBeNull());
    expect(spoken()).toEqual(['1 activity']);
    await press('tab', 'Activities');
    await until(() => expect(spoken()).toEqual(['1 activity', '6 activities']));
  });

  test('finds the tabs in a role that its phone knows', async () => {
    await launchWith('Overview');
    expect(screen.getByLabelText('Gantt').props.role).toBe(Platform.OS === 'ios' ? 'button' : 'tab');
  });
});

test('the privacy page is under About', async () => {
  render(<Root />);
  await press('button', 'Settings');
  await press('button', 'Privacy');
  await find('heading', 'PRIVACY');
  for (const text of [/no account, ads or analytics/, /kept out of backups/, /only to the app that you pick/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
