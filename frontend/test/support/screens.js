import { eventually } from './app';

const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
export const PATIENT = { timeout: 30_000 };

/** Fails a test in which React or the app complains, and gives the function that opens the app. */
export function setUpScreens() {
  let library;
  let complaints;

  beforeEach(() => {
    // Updates come from a real server at times of their own, not inside act().
    global.IS_REACT_ACT_ENVIRONMENT = false;
    complaints = [];
    for (const level of ['warn', 'error'])
      jest.spyOn(console, level).mockImplementation((text) => complaints.push(String(text)));
  });

  afterEach(() => {
    library?.cleanup();
    // The bottom sheet looks for a native view, which the test renderer lacks.
    expect(complaints.filter((text) => !text.includes('scrollable node handle'))).toEqual([]);
  });

  /** Renders the real App. React and the testing library are loaded anew with each launch. */
  return function openApp() {
    library = require('@testing-library/react-native/pure');
    const { createElement } = require('react');
    const { act, fireEvent, waitFor } = library;
    // react-native-screens checks that its native view is linked.
    require('react-native').UIManager.getViewManagerConfig = () => ({});
    const screen = library.render(createElement(require('../../App').default));
    const button = (name) => screen.findByRole('button', { name, disabled: false }, PATIENT);
    return {
      ...screen,
      act,
      fireEvent,
      waitFor,
      button,
      sees: (text) => screen.findAllByText(text, {}, PATIENT),
      /** The last of that name, since a dialog's button may repeat the one that opened it. */
      tap: async (name) =>
        fireEvent.press((await screen.findAllByRole('button', { name, disabled: false }, PATIENT)).at(-1)),
      tab: async (name) => fireEvent.press(await screen.findByRole('tab', { name }, PATIENT)),
      fill: async (label, text) =>
        fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text),
      /** There is no layout engine here, so every view that asks is told that it fills the screen. */
      async layOutUntil(testId) {
        await eventually(async () => {
          const asking = screen.UNSAFE_root.findAll(
            (view) => typeof view.type === 'string' && view.props.onLayout,
          );
          await act(async () =>
            asking.forEach(({ props }) => props.onLayout({ nativeEvent: { layout: SCREEN }, persist() {} })),
          );
          screen.getByTestId(testId);
        });
      },
    };
  };
}
