import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from './interactions';

export const BUY_ADVANCED_PACK = /^Buy.*, Advanced pack$/;

export function queryStoreSheet() {
  return screen.queryByRole('heading', { name: 'Store' });
}

/** Also finds a banner that is mounted on a covered screen. */
export function queryBanner() {
  return screen.queryByLabelText('Advertisement', { includeHiddenElements: true });
}

export async function openStore() {
  await openTab('Settings');
  await pressButton('Store');
}
