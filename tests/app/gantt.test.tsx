import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pinchOverList } from '../fakes/android-touch';
import { eachFreshPhone, launchWith, until } from '../support/phone-app';

eachFreshPhone();

test.each(Platform.OS === 'android' ? [0, 60, 90] : [0])(
  'acceptance check 7: a pinch at %d degrees zooms',
  async (degrees) => {
    await launchWith('Gantt');
    fireEvent(await screen.findByTestId('gantt-area'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });
    expect(await screen.findByLabelText('Scale: Weeks')).toBeOnTheScreen();
    act(() => pinchOverList(getByGestureTestId('gantt-pinch'), { degrees, scale: 3, focalX: 220 }));
    await until(() => expect(screen.getByLabelText('Scale: Days')).toBeOnTheScreen());
    expect(screen.getByLabelText('Today, Mar 4, 2026')).toBeOnTheScreen();
  },
);
