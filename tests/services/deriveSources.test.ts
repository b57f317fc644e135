import { setImmediate as flushPromises } from 'node:timers/promises';

import { combineSources, mapSource } from '@/services/firebase/deriveSources';
import type { LiveSource } from '@/services/LiveSource';

function createSource(values: number[]): LiveSource<number> {
  return ({ onValue }) => {
    values.forEach((value) => onValue(value));
    return () => undefined;
  };
}

function observeSource<Value>(source: LiveSource<Value>) {
  const observer = { onValue: jest.fn(), onError: jest.fn() };
  return { ...observer, unsubscribe: source(observer) };
}

test('combineSources reports only once both sources have a value', () => {
  const { onValue } = observeSource(combineSources(createSource([1, 2]), createSource([3, 4])));

  expect(onValue.mock.calls).toEqual([[[2, 3]], [[2, 4]]]);
});

test('mapSource transforms only the last value of a burst', async () => {
  const { onValue } = observeSource(mapSource(createSource([1, 2, 3]), (value) => value * 10));

  await flushPromises();

  expect(onValue.mock.calls).toEqual([[30]]);
});

test('mapSource reports a failed transform as an error', async () => {
  const source = mapSource(createSource([1]), () => Promise.reject(new Error('The sum failed.')));
  const { onError } = observeSource(source);

  await flushPromises();

  expect(onError.mock.calls).toMatchObject([[{ code: 'unexpected' }]]);
});

test('mapSource reports nothing after it is unsubscribed', async () => {
  const { onValue, unsubscribe } = observeSource(mapSource(createSource([1]), (value) => value));

  unsubscribe();
  await flushPromises();

  expect(onValue).not.toHaveBeenCalled();
});
