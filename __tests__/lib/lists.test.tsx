import { setImmediate } from 'node:timers/promises';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native';
import { create } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { ResourceList } from '@/components/ui/ResourceList';
import { ServicesContext } from '@/lib/services/context';

import { KitProviders } from '../support/KitProviders';

/** Delivers the rows outside `act`, and resolves before FlashList's `onLoad` adds the later rows. */
async function renderRows(rowCount, listProps = {}) {
  const useRows = create(() => ({ data: [] }));
  function List() {
    return (
      <ResourceList
        {...listProps}
        resource={{ data: useRows().data, status: 'ready', refresh: jest.fn() }}
        renderItem={({ item }) => <Text>{item.id}</Text>}
      />
    );
  }
  render(<List />, { wrapper: KitProviders });
  useRows.setState({ data: Array.from({ length: rowCount }, (_, index) => ({ id: `Row ${index + 1}` })) });
  await setImmediate();
}

describe('ResourceList', () => {
  test('draws four rows before it renders the rest of the viewport', async () => {
    await renderRows(30);

    expect(screen.getAllByText(/^Row/)).toHaveLength(4);
    expect(await screen.findByText('Row 8')).toBeOnTheScreen();
  });

  test('does not call onEndReached for the initial rows', async () => {
    const onEndReached = jest.fn();

    await renderRows(30, { onEndReached });

    await screen.findByText('Row 8');
    expect(onEndReached).not.toHaveBeenCalled();
  });

  test('reports the end of a list that is shorter than the viewport', async () => {
    const onEndReached = jest.fn();

    await renderRows(6, { onEndReached });

    await waitFor(() => expect(onEndReached).toHaveBeenCalledTimes(1));
  });
});

test('a photo shows its placeholder icon only after it fails to load', () => {
  render(
    <ServicesContext value={{ deviceFiles: { resolveUri: (uri) => uri } }}>
      <Photo uri="https://media.test/1.jpg" />
    </ServicesContext>,
  );
  expect(screen.UNSAFE_queryByType(Icon)).toBeNull();

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.UNSAFE_getByType(Icon).props.name).toBe('image');
});
