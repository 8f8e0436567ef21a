import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Root } from '@/app/root';

import { siteJob } from '../builders/site-job';
import { phone } from '../fakes/phone';

const PATIENCE = { timeout: 30_000 };
const RealDate = Date;

const roleOnPhone = (role) => (role === 'tab' && Platform.OS === 'ios' ? 'button' : role);

export const find = (role, name) => screen.findByRole(roleOnPhone(role), { name }, PATIENCE);
export const press = async (role, name) => void fireEvent.press(await find(role, name));
export const until = (check) => waitFor(check, PATIENCE);

/** Sets the phone's local time. Only the date moves: timers stay real, since the app paces its work by them. */
export function setClock(time) {
  const shift = new RealDate(time) - RealDate.now();
  globalThis.Date = class extends RealDate {
    constructor(...parts) {
      super(...(parts.length > 0 ? parts : [RealDate.now() + shift]));
    }
  };
}

/** Gives each test of a file a fresh install, on the morning of 4 March 2026. */
export function eachFreshPhone() {
  beforeEach(() => {
    // Imports and lists go on by timers between the test's steps, as on a phone, and not only inside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    phone.reset();
    setClock('2026-03-04T10:00');
  });
  afterEach(() => {
    globalThis.Date = RealDate;
  });
}

/** Launches the app by opening a file, and goes to a tab. */
export async function launchWith(tab, content = siteJob()) {
  phone.openWith('depot.xer', content);
  render(<Root />);
  await press('tab', tab);
}
