import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { BackHandler, Text } from 'react-native';

import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm } from '@/components/ui/SheetProvider';

import { KitProviders } from '../support/KitProviders';

function renderOpenSheet() {
  const onClose = jest.fn();
  const buildSheet = (isOpen) => <Sheet isOpen={isOpen} title="Options" onClose={onClose} />;
  render(buildSheet(true), { wrapper: KitProviders });
  return { onClose, setOpen: (isOpen) => screen.rerender(buildSheet(isOpen)) };
}

/** Nothing animates under Jest, so a test calls the handler that the end of the closing animation would call. */
async function findDismissHandler() {
  await screen.findByText('Options');
  return screen.UNSAFE_getByType(BottomSheetModal.type).props.onDismiss;
}

test('opens again after it was closed within its first frame', async () => {
  const { setOpen } = renderOpenSheet();
  setOpen(false);

  setOpen(true);

  expect(await screen.findByText('Options')).toBeOnTheScreen();
});

test('stays open when it was reopened during its closing animation', async () => {
  const { onClose, setOpen } = renderOpenSheet();
  const finishClosing = await findDismissHandler();
  setOpen(false);
  setOpen(true);

  act(finishClosing);

  expect(onClose).not.toHaveBeenCalled();
});

test('reports a dismissal by gesture', async () => {
  const { onClose } = renderOpenSheet();

  act(await findDismissHandler());

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("closes on Android's back button and consumes the event", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = renderOpenSheet();
  await screen.findByText('Options');
  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['a sheet', (onClose) => <Sheet isOpen title="Options" onClose={onClose} />],
  ['a full-screen modal', (onClose) => <FullScreenModal animationType="fade" onRequestClose={onClose} />],
])('closes %s when its screen loses focus', (_name, buildOverlay) => {
  const onClose = jest.fn();
  const listeners = {};
  const navigation = { addListener: (type, listener) => void (listeners[type] = listener) };
  render(<NavigationContext value={navigation}>{buildOverlay(onClose)}</NavigationContext>, { wrapper: KitProviders });

  act(() => listeners.blur());

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('for a screen reader', () => {
  const buildScreen = (...openTitles) => (
    <>
      <Text>Screen</Text>
      {['Lower', 'Upper'].map((title) => (
        <Sheet key={title} isOpen={openTitles.includes(title)} title={title} onClose={jest.fn()} />
      ))}
    </>
  );
  const listReadableTexts = () => screen.queryAllByText(/./).map(({ props }) => props.children);

  test('hides the screen and the sheets beneath the top sheet', async () => {
    render(buildScreen('Lower'), { wrapper: KitProviders });
    await screen.findByText('Lower');

    screen.rerender(buildScreen('Lower', 'Upper'));

    await screen.findByText('Upper');
    expect(listReadableTexts()).toEqual(['Upper']);
  });

  test('shows the screen again when the last sheet closes', async () => {
    render(buildScreen('Lower'), { wrapper: KitProviders });
    await screen.findByText('Lower');

    screen.rerender(buildScreen());

    expect(listReadableTexts()).toContain('Screen');
  });
});

test('resolves a confirmation to false when another replaces it', async () => {
  const { result } = renderHook(useConfirm, { wrapper: KitProviders });
  const confirmation = { title: 'Delete?', message: 'This cannot be undone.', confirmLabel: 'Delete' };
  let firstAnswer;
  act(() => void (firstAnswer = result.current(confirmation)));

  act(() => void result.current(confirmation));

  expect(await firstAnswer).toBe(false);
});
