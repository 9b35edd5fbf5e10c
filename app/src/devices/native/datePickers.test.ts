import {act} from 'react';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {chooseDay, dialog} from '../../../../test/fakes/dateTimePicker';
import {render} from '../../../../test/support/render';
import {AndroidDatePicker} from './AndroidDatePicker';
import {IosDatePicker} from './IosDatePicker';

vi.mock(
  '@react-native-community/datetimepicker',
  () => import('../../../../test/fakes/dateTimePicker'),
);
vi.mock('../../components/buttons/Button', () => ({Button: 'button'}));
vi.mock('../../components/overlays/Sheet', async () => {
  const {createElement} = await import('react');
  return {
    Sheet: ({children, footer}) =>
      createElement('sheet', null, children, footer),
  };
});

afterEach(() => void vi.unstubAllEnvs());

function open(picker) {
  const props = {
    value: '2027-03-31',
    max: '2027-03-31',
    scheme: 'dark',
    labels: {},
    onPick: vi.fn(),
    onDismiss: vi.fn(),
  };
  dialog.timesOpened = 0;
  return {...props, ...render(picker, props)};
}

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'on a phone in %s',
  zone => {
    test('Android shows and returns the calendar day', () => {
      vi.stubEnv('TZ', zone);
      const {onPick} = open(AndroidDatePicker);
      expect(dialog.options.value.getDate()).toBe(31);
      expect(dialog.options.value <= dialog.options.maximumDate).toBe(true);
      chooseDay(dialog.options, 2027, 3, 1);
      expect(onPick).toHaveBeenCalledExactlyOnceWith('2027-03-01');
    });

    test('iOS returns only the day that was confirmed', () => {
      vi.stubEnv('TZ', zone);
      const {onPick, propsOf} = open(IosDatePicker);
      act(() => chooseDay(propsOf('calendar'), 2027, 2, 28));
      act(() => chooseDay(propsOf('calendar'), 2027, 2, 1));
      propsOf('button').onPress();
      expect(onPick).toHaveBeenCalledExactlyOnceWith('2027-02-01');
    });
  },
);

test('Android’s dialog outlasts a render, picks nothing on cancel, and closes with its screen', () => {
  const {onPick, update, unmount} = open(AndroidDatePicker);
  const onDismiss = vi.fn();
  update({onDismiss});
  dialog.options.onDismiss();
  unmount();
  expect(onDismiss).toHaveBeenCalledOnce();
  expect(onPick).not.toHaveBeenCalled();
  expect(dialog).toEqual({timesOpened: 1, options: null});
});
