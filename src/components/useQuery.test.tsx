import { act, renderHook } from '@testing-library/react-native';
import { BehaviorSubject } from 'rxjs';

import { DatabaseContext } from './DatabaseContext';
import { useQuery } from './useQuery';

const database = {};

function DatabaseProvider({ children }) {
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}

test('data keeps its identity when the query emits an equal value', () => {
  const firstData = { marks: [{ rawScore: 15 }] };
  const data$ = new BehaviorSubject(firstData);
  const observeData = () => data$;
  const { result } = renderHook(() => useQuery(observeData), { wrapper: DatabaseProvider });

  act(() => data$.next({ marks: [{ rawScore: 15 }] }));

  expect(result.current.data).toBe(firstData);
});
