import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import * as z from '@/vendor/zod';

import { KitProviders } from '../support/KitProviders';

async function renderSheet(initialText) {
  const props = {
    label: 'Notes',
    submitLabel: 'Save',
    textSchema: z.string(),
    onSubmit: jest.fn(),
    onClose: jest.fn(),
  };
  const buildSheet = (savedText) => <TextEntrySheet {...props} isOpen title="Edit" savedText={savedText} />;
  render(buildSheet(initialText), { wrapper: KitProviders });
  const field = await screen.findByDisplayValue(initialText);
  return { field, onSubmit: props.onSubmit, setSavedText: (savedText) => screen.rerender(buildSheet(savedText)) };
}

test('follows the saved text while nothing is typed', async () => {
  const { field, setSavedText } = await renderSheet('First');

  setSavedText('From another phone');

  expect(field).toHaveDisplayValue('From another phone');
});

test('keeps typed text when the saved text changes', async () => {
  const { field, setSavedText } = await renderSheet('First');
  fireEvent.changeText(field, 'Typed');

  setSavedText('From another phone');

  expect(field).toHaveDisplayValue('Typed');
});

test('submits the saved text at which typing began as the base', async () => {
  const { field, onSubmit, setSavedText } = await renderSheet('First');
  setSavedText('Second');
  fireEvent.changeText(field, 'Typed');
  setSavedText('From another phone');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith('Typed', 'Second');
});

test('clears typed text after a submit', async () => {
  const { field } = await renderSheet('');
  fireEvent.changeText(field, 'Typed');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByDisplayValue('')).toBe(field);
});
