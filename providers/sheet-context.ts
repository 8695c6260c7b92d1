import { createContext } from 'react';

import type { DiffLine, GlossaryTerm } from '@/domain/content-schema';
import type { Category } from '@/domain/taxonomy';

import { useRequiredContext } from './use-required-context';

export interface CategorySheetParams {
  line: DiffLine;
  selectedCategory?: Category;
  onSelect: (category: Category) => void;
  onRemove: () => void;
}

type SheetDestination =
  | { name: 'category'; params: CategorySheetParams }
  | { name: 'glossary'; term: GlossaryTerm }
  | { name: 'store' };

export type SheetRequest = SheetDestination & { onClose?: () => void };

type OpenSheet = (request: SheetRequest) => void;

export const SheetContext = createContext<OpenSheet | null>(null);

export function useOpenSheet(): OpenSheet {
  return useRequiredContext(SheetContext, 'SheetHost');
}
