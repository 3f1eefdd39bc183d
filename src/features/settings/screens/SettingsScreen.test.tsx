import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, renderApp } from '@tests/support/render-app';

test('links to the privacy policy', async () => {
  await renderApp();
  await pressButton('Settings');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(openURL).toHaveBeenCalledWith('https://worthmile.example/privacy');
});
