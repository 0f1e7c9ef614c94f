import {lruMemoize} from '@reduxjs/toolkit';
import {Suspense, use, type ComponentType} from 'react';
import type {LazyRouteName, ScreenProps} from '../../types/navigation';
import {Deferred} from '../common/Deferred';

const loadScreenTable = lruMemoize(() => import('./screenTable'));

function LoadedScreen<Name extends LazyRouteName>(props: ScreenProps<Name>) {
  const {SCREEN_BY_ROUTE} = use(loadScreenTable());
  const Screen: ComponentType<ScreenProps<Name>> =
    SCREEN_BY_ROUTE[props.route.name as Name];
  return <Screen {...props} />;
}

/** The screen of `route.name`, from a module that the launch does not wait for. */
export function LazyScreen<Name extends LazyRouteName>(
  props: ScreenProps<Name>,
) {
  return (
    <Suspense>
      <LoadedScreen {...props} />
    </Suspense>
  );
}

// React suspends on every promise that it has not seen before, even a resolved one.
function ScreenTableReader() {
  use(loadScreenTable());
  return null;
}

/** Loads the lazy screens after the first paint, so that they open without suspending. */
export function ScreenPreloader() {
  return (
    <Deferred>
      <Suspense>
        <ScreenTableReader />
      </Suspense>
    </Deferred>
  );
}
