// @react-native-community/datetimepicker, after DateTimePickerAndroid.android.js and DatePickerModule.java.
export const dialog = {options: null, timesOpened: 0};

export const DateTimePickerAndroid = {
  open(options) {
    dialog.options = options;
    dialog.timesOpened++;
  },
  async dismiss() {
    dialog.options = null;
  },
};

/** The result keeps the time of day that the picker was given, in the phone's zone. */
export function chooseDay({value, onValueChange}, year, month, day) {
  onValueChange(
    {},
    new Date(year, month - 1, day, value.getHours(), value.getMinutes()),
  );
}

export default 'calendar';
