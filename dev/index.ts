import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense, type ComponentType } from 'react';
import { Linking, Platform } from 'react-native';

import { parseDevOptions } from './dev-options';

async function loadDevApp(): Promise<{ default: ComponentType }> {
  // In the browser, Skia can be imported only after CanvasKit has loaded. The imports are
  // dynamic so that Metro, which bundles them lazily, never resolves CanvasKit for a phone.
  if (Platform.OS === 'web') {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  }
  const initialOptions = parseDevOptions(await Linking.getInitialURL());
  const { DevApp } = await import('./dev-app');
  return { default: () => createElement(DevApp, { initialOptions }) };
}

const LazyDevApp = lazy(loadDevApp);

registerRootComponent(() => createElement(Suspense, null, createElement(LazyDevApp)));
