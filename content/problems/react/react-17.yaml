level: intermediate
frameworkArea: State management
topic: state-updates
title: Add product bundles to the cart
description: >-
  Cashiers can now add a bundle of two to five products with one tap, and Pay is disabled while the
  cart is empty. `createItem` gives every row its own id, so the same product can appear twice. At
  payment, the server works out prices and discounts from the products alone.
verdictSummary: >-
  Only the last product of a bundle reaches the cart. Whether the cart is empty is also stored twice,
  so every future handler has to update both copies.
files:
  - path: src/register/Cart.tsx
    contextLineCount: 1
    diff: |
      @@
       import { useState } from 'react';

       import { BundleMenu } from './BundleMenu';
       import { createItem } from './createItem';
       import { ItemTable } from './ItemTable';
       import { PayButton } from './PayButton';
       import { ProductMenu } from './ProductMenu';
       import type { Bundle, Item, Product } from './types';

       export function Cart() {
         const [items, setItems] = useState<Item[]>([]);
      +  const [isEmpty, setIsEmpty] = useState(true);

      =  function addProduct(product: Product) {
           setItems([...items, createItem(product)]);
      +    setIsEmpty(false);
         }
      =
      =  function removeItem(id: string) {
      =    const remaining = items.filter(
      =      (item) => item.id !== id,
      =    );
           setItems(remaining);
      +    setIsEmpty(remaining.length === 0);
         }

      +  function addBundle(bundle: Bundle) {
      +    for (const product of bundle.products) {
      +      addProduct(product);
      +    }
      +  }
      +
         return (
      =    <section>
             <ProductMenu onSelect={addProduct} />
      +      <BundleMenu onSelect={addBundle} />
             <ItemTable
      =        items={items}
      =        onRemove={removeItem}
             />
      -      <PayButton items={items} />
      +      <PayButton disabled={isEmpty} items={items} />
           </section>
         );
       }
issues:
  - id: loop-reads-one-snapshot
    category: bug
    tag: Stale state
    lineSelectors:
      - 'addProduct(product);'
      - 'setItems([...items'
      - 'for (const product'
      - 'function addBundle'
      - 'function addProduct'
    title: Only the last product of a bundle is added
    explanation: >-
      `setItems` does not change `items` until the next render, so each `addProduct` call in the loop
      builds on the same old array. Add a bundle of coffee, bagel and juice to an empty cart, and the
      state is set to `[coffee]`, then `[bagel]`, then `[juice]`. An updater function receives the
      result of the previous update, so it would keep all three.
    detectionHint: A setter that reads its own state variable and runs more than once in one event.
    reviewComment: >-
      Each pass of this loop spreads the same `items`, so the last product overwrites the others. If
      `addProduct` passes an updater function to `setItems`, the additions will build on each other.
    glossaryIds: [state-snapshot, updater-function]
    fix:
      - path: src/register/Cart.tsx
        diff: |
          @@
          -    setItems([...items, createItem(product)]);
          +    const item = createItem(product);
          +    setItems((current) => [...current, item]);
  - id: is-empty-stored-separately
    category: design
    tag: Redundant state
    lineSelectors:
      - 'const [isEmpty, setIsEmpty]'
      - 'setIsEmpty(false)'
      - 'setIsEmpty(remaining'
      - 'disabled={isEmpty}'
    title: Whether the cart is empty is stored twice
    explanation: >-
      `items` already says whether the cart is empty, and `isEmpty` is a second copy of that fact
      which two handlers update by hand. They agree today. A later Clear button that calls only
      `setItems([])` would leave Pay enabled on an empty cart, which cannot happen if the value is
      calculated during render.
    detectionHint: Two setters that are always called together, where one value follows from the other.
    reviewComment: >-
      `isEmpty` repeats what `items` already tells us, so every handler has to keep the two in step.
      I'd derive it with `items.length === 0` and drop the extra state.
    glossaryIds: [derived-state, single-source-of-truth]
    fix:
      - path: src/register/Cart.tsx
        diff: |
          @@
          -  const [isEmpty, setIsEmpty] = useState(true);
          +  const isEmpty = items.length === 0;
          @@
          -    setIsEmpty(false);
          @@
          -    setIsEmpty(remaining.length === 0);
safeLines:
  - lineSelector: 'setItems(remaining)'
    reason: '`removeItem` sets `items` once per tap, to a new array from `filter`, so it needs no updater function.'
