import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useToday } from '@/hooks/useToday';
import { connectionSlice } from '@/store/connection';

test('a screen left open gets the new date at midnight in India', () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T18:29:30Z') });
  try {
    const store = configureStore({ reducer: { connection: connectionSlice.reducer } });
    const { result, unmount } = renderHook(useToday, {
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    });
    expect(result.current).toBe('2027-03-01');

    act(() => jest.advanceTimersByTime(60_000));

    expect(result.current).toBe('2027-03-02');
    unmount();
  } finally {
    jest.useRealTimers();
  }
});
