import {
  createContext,
  use,
  useEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import type {LazyRouteName, ScreenProps} from '../../types/navigation';
import type {ScreenTable} from './screenTable';

const ScreenTableContext = createContext<ScreenTable | null>(null);

interface LazyScreenProviderProps {
  children: ReactNode;
}

/** Loads the lazy screens after its children have mounted. React.lazy would hold each one back for 300 ms. */
export function LazyScreenProvider({children}: LazyScreenProviderProps) {
  const [result, setResult] = useState<ScreenTable | Error | null>(null);
  useEffect(() => {
    import('./screenTable').then(
      ({SCREEN_BY_ROUTE}) => setResult(SCREEN_BY_ROUTE),
      setResult,
    );
  }, []);
  if (result instanceof Error) {
    throw result;
  }
  return <ScreenTableContext value={result}>{children}</ScreenTableContext>;
}

/** The screen of `route.name`, or nothing until it has loaded. */
export function LazyScreen<Name extends LazyRouteName>(
  props: ScreenProps<Name>,
) {
  const screenByRoute = use(ScreenTableContext);
  if (!screenByRoute) {
    return null;
  }
  const Screen: ComponentType<ScreenProps<Name>> =
    screenByRoute[props.route.name as Name];
  return <Screen {...props} />;
}
