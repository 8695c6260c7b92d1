import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { Toast } from '@/components/overlays/toast';
import { AdSlotContext } from '@/providers/ad-slot-context';
import { ContentContext } from '@/providers/content-context';
import { PreferencesProvider } from '@/providers/preferences-provider';
import { ProgressProvider } from '@/providers/progress-provider';
import { PurchasesProvider } from '@/providers/purchases-provider';
import { ToastProvider } from '@/providers/toast-provider';

import type { Dependencies } from './dependencies';
import { RootNavigator } from './navigation/root-navigator';
import { SheetHost } from './sheet-host';
import { loadInitialState, StartupError, type InitialState } from './startup';
import { SystemUi } from './system-ui';

/** Renders nothing, behind the splash screen, until the initial state has loaded. */
export function AppLoader({ dependencies }: { dependencies: Dependencies }): ReactNode {
  const [state, setState] = useState<InitialState | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    loadInitialState(dependencies).then(setState, (cause: unknown) =>
      showBoundary(new StartupError(String(cause), { cause })),
    );
  }, [dependencies, showBoundary]);

  if (!state) return null;
  const { runTransaction } = state;
  return (
    <ContentContext value={state.content}>
      <AdSlotContext value={dependencies.adSlot}>
        <ToastProvider>
          <PreferencesProvider
            initialPreferences={state.preferences}
            runTransaction={runTransaction}
          >
            <ProgressProvider initialProgress={state.progress} runTransaction={runTransaction}>
              <PurchasesProvider
                initialOwnedProductIds={state.ownedProductIds}
                service={state.purchaseService}
              >
                <SystemUi />
                <SheetHost>
                  <RootNavigator />
                </SheetHost>
                <Toast />
              </PurchasesProvider>
            </ProgressProvider>
          </PreferencesProvider>
        </ToastProvider>
      </AdSlotContext>
    </ContentContext>
  );
}
