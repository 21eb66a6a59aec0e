import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';

import ErrorBoundary from '../../components/states/ErrorBoundary';
import Text from '../../components/Text';
import { RuntimeContext } from '../../hooks/useRuntime';
import { useWrite } from '../../hooks/useWrite';
import { awaitRequest } from '../../services/requests';

describe('a write that timed out', () => {
  let commit;
  let performWrite;
  let onSuccess;
  let hook;

  beforeEach(async () => {
    const runtime = { backend: { timeouts: { request: 1 } } };
    const request = new Promise((resolve) => (commit = resolve));
    performWrite = jest.fn((backend) => awaitRequest(backend, request));
    onSuccess = jest.fn();
    hook = renderHook(() => useWrite(performWrite, { onSuccess }), {
      wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
    });
    await act(() => hook.result.current.submit('draft'));
  });

  test('is reported as an error', () => {
    expect(hook.result.current.error.code).toBe('deadline-exceeded');
  });

  test('is not sent again by a retry while it is pending', async () => {
    await act(() => hook.result.current.submit('draft'));

    expect(performWrite).toHaveBeenCalledTimes(1);
  });

  test('succeeds once when it commits late', async () => {
    await act(() => hook.result.current.submit('draft'));

    commit();

    await waitFor(() => expect(hook.result.current.error).toBeNull());
    expect(onSuccess).toHaveBeenCalledTimes(1);
  });
});

describe('the error boundary', () => {
  const error = new Error('render failed');
  let hasFault;
  let onError;

  function FaultyScreen() {
    if (hasFault) throw error;
    return <Text>Recovered</Text>;
  }

  beforeEach(() => {
    hasFault = true;
    onError = jest.fn();
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    render(
      <ErrorBoundary onError={onError}>
        <FaultyScreen />
      </ErrorBoundary>,
    );
  });

  test('reports the error', () => {
    expect(onError).toHaveBeenCalledWith(error);
  });

  test('lets the member start again', async () => {
    hasFault = false;

    fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

    expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  });
});
