import { screen } from '@testing-library/react-native';

import { pressButton } from '../interactions';
import { content } from '../real-content';
import { renderApp } from '../render-app';
import { openProblem, passReview } from '../review-steps';

it.each(content.problems)(
  '$id passes with its own key and opens its Answers and Explanation',
  async ({ id, issues, safeLines }) => {
    await renderApp({ ownedProductIds: ['advanced_pack'] });
    await openProblem(id);

    await passReview(id);
    expect(screen.getByLabelText(/^Passed, (\d) of \1$/)).toBeOnTheScreen();

    await pressButton('See the answers in the diff');
    expect(screen.queryAllByText(/^Hit · /)).toHaveLength(issues.length);
    expect(screen.getAllByText('Looks risky, is fine')).toHaveLength(safeLines.length);

    await pressButton('Explanation');
    expect(screen.getByRole('heading', { name: 'Explanation' })).toBeOnTheScreen();
    expect(screen.queryAllByText('The fix')).toHaveLength(issues.length);
  },
);
