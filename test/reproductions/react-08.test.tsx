import { act, renderHook } from '@testing-library/react';

import { loadModule } from './load-module';

type Exports = { useForecast: () => unknown };

function renderForecast(initialCityId: string) {
  const useTrip = jest.fn(() => ({ cityId: initialCityId }));
  const resolvers = new Map<string, (result: object) => void>();
  const getForecast = jest.fn(
    (cityId: string) => new Promise((resolve) => resolvers.set(cityId, resolve)),
  );
  const { useForecast } = loadModule<Exports>('react-08', 'head', 'src/weather/useForecast', {
    'src/trips/useTrip': { useTrip },
    'src/weather/api': { getForecast },
  });
  const { result, rerender } = renderHook(useForecast);

  function selectCity(cityId: string) {
    useTrip.mockReturnValue({ cityId });
    rerender();
  }

  async function resolveRequest(cityId: string) {
    await act(async () => resolvers.get(cityId)!({ status: 'ready', cityId }));
  }

  return { result, rerender, getForecast, selectCity, resolveRequest };
}

it('stores the forecast for a new cityId without setResult as a dependency', async () => {
  const { result, selectCity, resolveRequest } = renderForecast('oslo');
  await resolveRequest('oslo');

  selectCity('lima');
  await resolveRequest('lima');

  expect(result.current).toEqual({ status: 'ready', cityId: 'lima' });
});

it('sends no further request on a render with the same cityId', async () => {
  const { rerender, getForecast, resolveRequest } = renderForecast('oslo');
  await resolveRequest('oslo');

  rerender();

  expect(getForecast.mock.calls).toEqual([['oslo']]);
});

it('resets the result for a new cityId without LOADING as a dependency', async () => {
  const { result, selectCity, resolveRequest } = renderForecast('oslo');
  await resolveRequest('oslo');

  selectCity('lima');

  expect(result.current).toEqual({ status: 'loading' });
});

it('ignores a late response for the previous cityId', async () => {
  const { result, selectCity, resolveRequest } = renderForecast('oslo');
  selectCity('lima');
  await resolveRequest('lima');

  await resolveRequest('oslo');

  expect(result.current).toEqual({ status: 'ready', cityId: 'lima' });
});
