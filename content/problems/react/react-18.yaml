level: intermediate
frameworkArea: Components
topic: rendering
title: Add an ingredient list to recipes
description: >-
  Recipes now list up to 20 ingredients; cooks can hide optional ones or try other units.
  `loadUnits()` parses the settings page's default from local storage (metric if missing or
  invalid). `useRecipe` returns empty lists while loading and throws to our error boundary. We don't
  use React Compiler.
verdictSummary: >-
  Real rows are keyed by id, the settings are read only on mount, and the work done on each render is
  too small to be worth caching.
files:
  - path: src/recipes/RecipeBody.tsx
    contextLineCount: 1
    diff: |
      @@
       import { useState } from 'react';

       import { loadUnits } from '../settings/units';
       import { SKELETON_ROW_COUNT, SkeletonRow, Switch } from '../ui';
       import { IngredientRow } from './IngredientRow';
       import { StepList } from './StepList';
       import { UnitPicker } from './UnitPicker';
       import { useRecipe } from './useRecipe';

       type Props = { id: string };

       export function RecipeBody({ id }: Props) {
         const { recipe, isLoading } = useRecipe(id);
      +  const [units, setUnits] = useState(loadUnits);
      +  const [showOptional, setShowOptional] =
      +    useState(true);
      +  const ingredients = recipe.ingredients.filter(
      +    ({ isOptional }) =>
      +      showOptional || !isOptional,
      +  );

      =  return (
           <article>
      +      <UnitPicker value={units} onPick={setUnits} />
      +      <Switch
      +        label="Show optional ingredients"
      +        checked={showOptional}
      +        onCheckedChange={setShowOptional}
      +      />
      +      <ul aria-busy={isLoading}>
      +        {isLoading &&
      +          Array.from(
      +            { length: SKELETON_ROW_COUNT },
      +            (_, index) => (
      +              <SkeletonRow key={index} />
      +            ),
      +          )}
      +        {ingredients.map((ingredient) => (
      +          <IngredientRow
      +            key={ingredient.id}
      +            ingredient={ingredient}
      +            units={units}
      +          />
      +        ))}
      +      </ul>
             <StepList steps={recipe.steps} />
           </article>
         );
       }
issues: []
safeLines:
  - lineSelector: 'useState(loadUnits)'
    reason: '`loadUnits` is passed without being called, so React runs it when the component mounts and not on later renders.'
  - lineSelector: 'recipe.ingredients.filter('
    reason: Filtering at most 20 ingredients on each render takes no noticeable time, so `useMemo` would gain nothing.
  - lineSelector: 'key={index}'
    reason: The loading placeholders are fixed in number, hold no state and never move, so the index is a stable key.
glossaryIds: [lazy-initializer, memoization, list-key]
