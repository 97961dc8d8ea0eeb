import { screen } from '@testing-library/react-native';
import { renderApp, launchApp, currentPath } from '@/testing/app';

test('x', async () => {
  await renderApp('/portfolios');
  await screen.findByText('Smith Family');
  await launchApp('/sign-in');
  console.log(currentPath());
});
