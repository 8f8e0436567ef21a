import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { Root } from '@/app/root';
import * as outlineQueries from '@/lib/queries/outline';

import { phone } from '../fakes/phone';
import { find, launchWith, press, setClock, until, eachFreshPhone } from '../support/phone-app';

eachFreshPhone();

describe('at midnight', () => {
  // "Lay conduit" is due on 4 March.
  async function launchLateOnTheFourth() {
    setClock('2026-03-04T23:59');
    const timers = jest.spyOn(globalThis, 'setInterval');
    await launchWith('Overview');
    await find('button', 'Late: 1');
    setClock('2026-03-05T00:01');
    return timers;
  }

  test('an app that is in use moves on to the new day', async () => {
    const timers = await launchLateOnTheFourth();
    act(() => timers.mock.calls.forEach(([tick, period]) => period === 60_000 && tick()));
    expect(await find('button', 'Late: 2')).toBeOnTheScreen();
  });

  test('an app left in the background moves on when it comes back', async () => {
    await launchLateOnTheFourth();
    act(() => phone.setAppState('active'));
    expect(await find('button', 'Late: 2')).toBeOnTheScreen();
  });
});

test('a screen that throws shows the cause, and Home still has the file', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(outlineQueries, 'outlineOf').mockImplementation(() => {
    throw new TypeError('rows is undefined');
  });
  await launchWith('Activities');
  await find('button', 'Back to Home');
  expect(screen.getByText('TypeError: rows is undefined')).toBeOnTheScreen();

  fault.mockRestore();
  await press('button', 'Back to Home');
  await press('button', /^depot\.xer/);
  await press('tab', 'Activities');
  expect(await find('button', /^Lay conduit/)).toBeOnTheScreen();
});

test('a list ends above the keyboard', async () => {
  await launchWith('Activities');
  await find('button', /^Lay conduit/);
  const [inset] = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .filter((view) => view.findAllByProps({ testID: 'activity-list' }).length > 0)
    .map((view) => view.find((node) => node.type === 'View'));
  fireEvent(inset, 'layout', { persist() {}, nativeEvent: { layout: { y: 40, height: 720 } } });
  const padding = () => StyleSheet.flatten(inset.props.style).paddingBottom;
  phone.moveKeyboard(500);
  await until(() => expect(padding()).toBe(260));
  phone.moveKeyboard(null);
  await until(() => expect(padding()).toBe(0));
});

if (Platform.OS === 'android') {
  test('the three-button bar follows the theme', async () => {
    render(<Root />);
    await press('button', 'Settings');
    await press('radio', 'Dark');
    await until(() => expect(phone.navigationButtons).toBe('light'));
    await press('radio', 'Site');
    await until(() => expect(phone.navigationButtons).toBe('dark'));
  });
}
