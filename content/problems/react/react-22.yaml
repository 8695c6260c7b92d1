level: intermediate
frameworkArea: Components
topic: maintainability
title: Confirm before deleting an address
description: >-
  Customers were deleting addresses by accident, so the address book now asks first. It uses our
  shared `ConfirmDialog` modal, which `isBusy` locks. The existing `deleteAddress` calls the
  signed-in customer's endpoint and shows a toast instead of throwing.
verdictSummary: >-
  The address book owns the deletion and the shared dialog only reports the click. One state value
  says both whether the dialog is open and which address it is about.
files:
  - path: src/account/AddressBook.tsx
    contextLineCount: 1
    diff: |
      @@
       import { useState } from 'react';

       import { ConfirmDialog } from '../ui/ConfirmDialog';
       import { AddressList } from './AddressList';
       import { NewAddressLink } from './NewAddressLink';
       import { useAddresses, useDeleteAddress } from './queries';

       export function AddressBook() {
         const addresses = useAddresses();
      =  const { deleteAddress, isDeleting } =
           useDeleteAddress();
      +  const [idToDelete, setIdToDelete] =
      +    useState<string | null>(null);
      +
      +  async function confirmDeletion() {
      +    if (idToDelete === null) return;
      +    await deleteAddress(idToDelete);
      +    setIdToDelete(null);
      +  }

      =  return (
      =    <section>
      =      <AddressList
               addresses={addresses}
      -        onDelete={deleteAddress}
      +        onDelete={setIdToDelete}
             />
      +      <ConfirmDialog
      +        title="Delete this address?"
      +        confirmLabel={
      +          isDeleting ? 'Deleting...' : 'Delete'
      +        }
      +        isOpen={idToDelete !== null}
      +        isBusy={isDeleting}
      +        onConfirm={confirmDeletion}
      +        onCancel={() => setIdToDelete(null)}
      +      />
             <NewAddressLink />
           </section>
         );
       }
  - path: src/ui/ConfirmDialog.tsx
    diff: |
      @@
       import { Button } from './Button';
       import { Modal } from './Modal';

       type Props = {
         title: string;
         confirmLabel: string;
         isOpen: boolean;
         isBusy: boolean;
         onConfirm: () => void;
         onCancel: () => void;
       };

       export function ConfirmDialog(props: Props) {
         return (
           <Modal
             title={props.title}
             isOpen={props.isOpen}
             isDismissible={!props.isBusy}
             onDismiss={props.onCancel}
           >
             <Button
               label="Cancel"
               disabled={props.isBusy}
               onClick={props.onCancel}
             />
      =      <Button
      =        label={props.confirmLabel}
      =        disabled={props.isBusy}
      =        onClick={props.onConfirm}
      =      />
           </Modal>
         );
       }
issues: []
safeLines:
  - lineSelector: "isDeleting ? 'Deleting...'"
    reason: A single ternary with two plain results reads at a glance, so there is nothing to flatten.
  - lineSelector: 'isOpen={idToDelete !== null}'
    reason: '`isOpen` is derived from the stored id, so the dialog can never be open without an address to delete.'
  - lineSelector: 'onClick={props.onConfirm}'
    reason: The shared dialog starts the deletion only through its `onConfirm` prop, so it is not coupled to addresses.
glossaryIds: [coupling, derived-state, ternary]
