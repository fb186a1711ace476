import { Page } from '@/ui';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { nameOf, NO_CRITERIA, useCriteriaStore } from './criteria';
import { CriteriaForm } from './CriteriaForm';
import { ResultList } from './ResultList';

const TYPING_STOPPED_MS = 350;

export function PetSearchScreen(): ReactNode {
  const store = useCriteriaStore();
  const criteria = useStore(store);
  const [settledWords] = useDebounce(criteria.words, TYPING_STOPPED_MS);
  // Clearing is not typing, so it does not wait.
  const words = criteria.words === '' ? '' : settledWords;

  const isFiltered = nameOf(criteria) !== nameOf(NO_CRITERIA);
  const clear = { label: 'Clear filters', onPress: () => store.setState(NO_CRITERIA) };

  return (
    <Page title="Search" action={isFiltered ? clear : undefined}>
      <CriteriaForm criteria={criteria} onChange={store.setState} />
      <ResultList criteria={{ ...criteria, words }} />
    </Page>
  );
}
