import { act, fireEvent, render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule, type Revision } from './load-module';
import { EmptyStub } from './stub-components';

type Exports = { StaffList: FC<{ office: string }> };
type StaffQuery = { office: string };
type PagedListProps = { data: StaffQuery; page: number; onPageChange: (page: number) => void };

function PagedList({ data, page, onPageChange }: PagedListProps) {
  return (
    <>
      <h2>{`${data.office}, page ${page}`}</h2>
      <button onClick={() => onPageChange(page + 1)}>Next</button>
    </>
  );
}

async function requestSecondPage(revision: Revision, office: string) {
  const fetchStaff = jest.fn(async (query: StaffQuery) => query);
  const { StaffList } = loadModule<Exports>('react-28', revision, 'src/staff/StaffList', {
    'src/api': { fetchStaff, unlessAborted: jest.fn() },
    'src/session': {},
    'src/ui': { PagedList, Spinner: EmptyStub },
  });
  const { rerender } = render(<StaffList office={office} />);
  const nextButton = await screen.findByText('Next');
  await act(async () => fireEvent.click(nextButton));

  const selectOffice = (nextOffice: string) =>
    act(async () => rerender(<StaffList office={nextOffice} />));
  return { fetchStaff, selectOffice };
}

describe('head', () => {
  it('returns to page 1 when page 2 is requested', async () => {
    await requestSecondPage('head', 'Oslo');

    expect(screen.getByRole('heading').textContent).toBe('Oslo, page 1');
  });
});

describe('fixed', () => {
  it('shows page 2 when page 2 is requested', async () => {
    await requestSecondPage('fixed', 'Oslo');

    expect(screen.getByRole('heading').textContent).toBe('Oslo, page 2');
  });

  it('returns to page 1 with one request after office changes', async () => {
    const { fetchStaff, selectOffice } = await requestSecondPage('fixed', 'Oslo');
    fetchStaff.mockClear();

    await selectOffice('Lima');

    expect(screen.getByRole('heading').textContent).toBe('Lima, page 1');
    expect(fetchStaff.mock.calls.map(([query]) => query)).toMatchObject([{ office: 'Lima' }]);
  });
});
