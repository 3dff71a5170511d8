import { render, screen } from '@testing-library/react-native';

import '../i18n';
import TabItem from './TabItem';

const TAB = { labelKey: 'tabs.briefings', icon: 'file-document-outline' };

it('shows no badge without unread items', () => {
  render(<TabItem tab={TAB} unreadCount={0} />);

  expect(screen.getByRole('tab')).toHaveAccessibleName('Briefings');
  expect(screen.queryByText('0')).toBeNull();
});

it.each([
  [3, '3'],
  [12, '9+'],
])('shows an unreadCount of %d as "%s"', (unreadCount, expectedBadge) => {
  render(<TabItem tab={TAB} unreadCount={unreadCount} />);

  expect(screen.getByText(expectedBadge)).toBeVisible();
  expect(screen.getByRole('tab')).toHaveAccessibleName(
    `Briefings, ${unreadCount} unread`,
  );
});
