import { act, renderHook } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { useTurnToShow } from './presentation';
import { shareLink } from './shareSheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('on iOS a sheet waits only if it follows another', () => {
  const first = renderHook(useTurnToShow);
  expect(first.result.current).toBe(true);

  const second = renderHook(useTurnToShow);
  first.unmount();
  expect(second.result.current).toBe(false);
  act(() => jest.runAllTimers());
  expect(second.result.current).toBe(true);

  second.unmount();
  expect(renderHook(useTurnToShow).result.current).toBe(true);
});

test('on Android a sheet never waits', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderHook(useTurnToShow);
  expect(renderHook(useTurnToShow).result.current).toBe(true);
});

test('on iOS the share sheet lets a closing sheet go first', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const sharing = shareLink({ title: 'Rome', url: 'http://127.0.0.1:3001/share/abc' });
  await jest.advanceTimersByTimeAsync(0);
  expect(share).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(await sharing).toBe('shared');
});
