import { startTransition, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/overlays/sheet';
import { GlossarySheet } from '@/features/library/components/glossary-sheet';
import { StoreSheet } from '@/features/purchases/components/store-sheet';
import { CategorySheet } from '@/features/review/components/category-sheet';
import { SheetContext, type SheetRequest } from '@/providers/sheet-context';

function SheetContent({ request }: { request: SheetRequest }): ReactNode {
  switch (request.name) {
    case 'category':
      return <CategorySheet {...request.params} />;
    case 'glossary':
      return <GlossarySheet term={request.term} />;
    case 'store':
      return <StoreSheet />;
  }
}

/** Shows one sheet at a time above `children`, and hides them from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openRequest, setOpenRequest] = useState<SheetRequest | null>(null);

  function openSheet(request: SheetRequest): void {
    // A transition, so that feedback for the tap is painted while the sheet mounts.
    startTransition(() => setOpenRequest((currentRequest) => currentRequest ?? request));
  }

  function removeSheet(): void {
    setOpenRequest(null);
    openRequest?.onClose?.();
  }

  return (
    <SheetContext value={openSheet}>
      <View collapsable={false} aria-hidden={openRequest !== null} style={styles.screens}>
        {children}
      </View>
      {openRequest && (
        <Sheet onClose={removeSheet}>
          <SheetContent request={openRequest} />
        </Sheet>
      )}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
