import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { formatUnitCost } from '@/lib/money/format-money';
import { formatCount } from '@/lib/numbers/format-number';
import type { SavedCost } from '@/lib/saved-costs/saved-cost';
import { searchSavedCosts } from '@/lib/saved-costs/saved-cost-search';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectSavedCosts } from '@/store/saved-costs/saved-cost-selectors';

import { COST_KIND_STYLES } from '../costs/cost-kind-styles';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { GroupedList } from '../ui/grouped-list';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { ScreenBody } from '../ui/screen-body';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { useSheet } from '../ui/use-sheet';

import { SavedCostEditor } from './saved-cost-editor';

export function SavedCostsScreen(): ReactElement {
  const { locale } = useServices();
  const savedCosts = useAppSelector(selectSavedCosts);
  const [query, setQuery] = useState('');
  const [selectedCost, setSelectedCost] = useState<SavedCost | null>(null);
  const sheet = useSheet();

  function renderRow(savedCost: SavedCost): ReactElement {
    const { kind, description, unit, unitCost, currency, useCount } = savedCost;
    const cost = formatUnitCost(unitCost, currency, locale);
    const usage = formatCount(useCount, 'job');
    return (
      <ListRow
        leading={<IconTile {...COST_KIND_STYLES[kind]} />}
        title={description}
        subtitle={`Used on ${usage}`}
        amount={unit ? `${cost} / ${unit}` : cost}
        onPress={() => {
          setSelectedCost(savedCost);
          sheet.openSheet();
        }}
      />
    );
  }

  return (
    <StackScreenLayout title="Saved costs">
      {savedCosts.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon={BookOpen}
            title="No saved costs yet"
            message="Give a cost a description and save the job. It is then one tap away on the next one."
          />
        </ScreenBody>
      ) : (
        <GroupedList
          items={searchSavedCosts(savedCosts, query)}
          renderRow={renderRow}
          header={<SearchField label="Search saved costs" value={query} onChangeText={setQuery} />}
          emptyState={
            <EmptyState
              icon={SearchX}
              title="No costs match"
              message="Try a shorter part of the description."
            >
              <Button variant="secondary" label="Show all costs" onPress={() => setQuery('')} />
            </EmptyState>
          }
        />
      )}
      <Sheet controller={sheet} title="Edit saved cost">
        {selectedCost && (
          <SavedCostEditor savedCost={selectedCost} onDone={() => sheet.closeSheet()} />
        )}
      </Sheet>
    </StackScreenLayout>
  );
}
