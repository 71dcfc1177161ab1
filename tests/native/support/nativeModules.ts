// Mocks the native modules that jest-expo does not.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  ReducedMotionConfig: () => null,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-notifications', () => jest.requireActual('@/tests/fakes/expoNotifications'));
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({
  startActivity: jest.fn(async () => ({})),
}));
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({}));
}
jest.mock('uniwind', () => ({
  Uniwind: { getCSSVariable: () => '#808080' },
  useUniwind: () => ({ theme: 'light' }),
}));
jest.mock('@/lib/platform/sqlite', () => ({ openSqlite: jest.fn() }));
jest.mock('@/lib/platform/device', () => ({
  readDevice: () => ({
    language: 'en',
    decimalMark: '.',
    uses24Hours: true,
    timeZone: 'Europe/Berlin',
    regionCode: 'GB',
    firstWeekday: 1,
  }),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(60),
  };
});
