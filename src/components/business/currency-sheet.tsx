import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { CURRENCIES } from '@/lib/money/currencies';
import {
  matchesSearchWords,
  normalizeSearchText,
  splitSearchQuery,
} from '@/lib/search/search-text';

import { EmptyState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';
import { SheetList } from '../ui/sheet-list';
import type { SheetController } from '../ui/use-sheet';

interface CurrencyListProps {
  currency: string;
  onSelect: (currency: string) => void;
}

function CurrencyList({ currency, onSelect }: CurrencyListProps): ReactElement {
  const [query, setQuery] = useState('');
  const words = splitSearchQuery(query);
  const matches = CURRENCIES.filter(({ code, name }) =>
    matchesSearchWords(normalizeSearchText(`${code} ${name}`), words),
  ).sort((left, right) => Number(right.code === currency) - Number(left.code === currency));

  return (
    <>
      <SearchField label="Search currencies" value={query} onChangeText={setQuery} />
      <SheetList
        items={matches}
        getKey={({ code }) => code}
        renderRow={({ code, name }) => (
          <ListRow
            title={code}
            subtitle={name}
            trailing={code === currency && <Icon icon={Check} color="successText" />}
            onPress={() => onSelect(code)}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No currency found"
            message="Try its three-letter code, such as EUR."
          />
        }
      />
    </>
  );
}

export function CurrencySheet({
  controller,
  currency,
  onSelect,
}: CurrencyListProps & { controller: SheetController }): ReactElement {
  return (
    <Sheet controller={controller} title="Currency" hasList>
      <CurrencyList
        currency={currency}
        onSelect={(code) => controller.closeSheet(() => onSelect(code))}
      />
    </Sheet>
  );
}
