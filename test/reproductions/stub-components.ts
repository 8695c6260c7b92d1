import type { PropsWithChildren } from 'react';

export const EmptyStub = () => null;

export const WrapperStub = ({ children }: PropsWithChildren) => children;
