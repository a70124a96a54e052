import { onlineManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { getDeliveredFiles } from '../../test/fakes/FakeSandboxedPage';
import { createPdfFile } from '../../test/phone/sampleFiles';
import { createOwnerPhone } from '../../test/phone/testPhone';
import { pressButton, pressControl, renderApp } from '../../test/screens/renderApp';

beforeAll(() => onlineManager.setOnline(false));

test('adding, viewing and building a kit work in airplane mode', async () => {
  const owner = await createOwnerPhone();
  const file = createPdfFile('Will');
  owner.device.setState({ isOnline: false });
  owner.chooseFiles.mockResolvedValue([file]);
  await renderApp(owner, '/document-form?category=legal');

  await pressButton('File');
  await pressButton('Save to vault');
  await pressButton(/^Will,/);
  expect(getDeliveredFiles()).toEqual([file.bytes]);
  await pressButton('Back');
  await pressButton('Back');
  await pressControl('tab', 'Family Kit');
  await pressButton('Build kit');

  expect(await screen.findByText('Hand it over')).toBeOnTheScreen();
});

test('a purchase in airplane mode shows the offline message until the connection returns', async () => {
  const owner = await createOwnerPhone({ isPaid: false, state: { isOnline: false } });
  await renderApp(owner, '/plan');
  await pressButton('See plans');
  expect(screen.getByText('Will retry when online')).toBeOnTheScreen();
  await act(async () => owner.device.setState({ isOnline: true }));

  expect(await screen.findByText('£59.99')).toBeOnTheScreen();
  expect(screen.queryByText('Will retry when online')).toBeNull();
});
