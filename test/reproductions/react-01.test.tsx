import { act, render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule, type Revision } from './load-module';
import { EmptyStub } from './stub-components';

type Exports = { Profile: FC<{ memberId: string }> };

async function switchMember(revision: Revision, firstId: string, secondId: string) {
  const { Profile } = loadModule<Exports>('react-01', revision, 'src/team/Profile', {
    'src/ui': { LoadError: EmptyStub, Spinner: EmptyStub },
    'src/team/api': { getProfile: async (id: string) => ({ ok: true, profile: { id } }) },
    'src/team/Details': {
      Details: ({ profile }: { profile: { id: string } }) => <h2>Profile of {profile.id}</h2>,
    },
  });
  const { rerender } = render(<Profile memberId={firstId} />);
  await screen.findByRole('heading');
  await act(async () => rerender(<Profile memberId={secondId} />));
}

describe('head', () => {
  it('keeps showing the first profile after memberId changes', async () => {
    await switchMember('head', 'ana', 'ben');

    expect(screen.getByRole('heading').textContent).toBe('Profile of ana');
  });
});

describe('fixed', () => {
  it('shows the second profile after memberId changes', async () => {
    await switchMember('fixed', 'ana', 'ben');

    expect(screen.getByRole('heading').textContent).toBe('Profile of ben');
  });
});
