import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a new install opens on Scan with the free quota', async () => {
  await renderApp();
  expect(await screen.findByText('3 scans left')).toBeOnTheScreen();
});

test('a captured card is shown with its value', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Capture' }));
  expect(await screen.findByText('Mike Trout')).toBeOnTheScreen();
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();
});

test('a scan with confidence 0.4 offers three candidates', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Capture' }));
  await screen.findByText('Mike Trout');
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(await screen.findByRole('button', { name: 'Capture' }));
  expect(await screen.findAllByText('Shohei Ohtani')).toHaveLength(3);
});
