import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../constants/layout';
import type { FoodList } from '../../hooks/diary/useFoodList';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { EmptyState } from '../EmptyState';
import { ListSkeleton } from '../ListSkeleton';

const MISTYPED_BARCODE_PATTERN = /^[\d -]{6,}$/;

interface FoodListFooterProps {
  list: FoodList;
  onCreateFood: () => void;
}

function getNoResultsMessage({
  status,
  barcode,
  searchText,
}: FoodList): string {
  if (status !== 'complete') {
    return 'Nothing on this phone matches, but you can add the food yourself.';
  }
  if (barcode !== null) {
    return "We don't know that barcode. Search by name, or add the food yourself.";
  }
  return MISTYPED_BARCODE_PATTERN.test(searchText)
    ? "If that's a barcode, check each digit under the bars."
    : 'Try fewer words, or add the food yourself.';
}

/** The loading, error and empty states, below whatever rows there are. */
export function FoodListFooter({
  list,
  onCreateFood,
}: FoodListFooterProps): ReactNode {
  const { status, rows, retrySearch } = list;
  const createAction: ButtonProps = {
    variant: 'secondary',
    icon: 'plus',
    label: 'Add it from the label',
    onPress: onCreateFood,
  };

  function renderContent(): ReactNode {
    if (status === 'searching') {
      return (
        <ListSkeleton
          accessibilityLabel="Searching"
          rowCount={rows.length > 0 ? 1 : 4}
        />
      );
    }
    if (rows.length > 0) {
      return (
        <Button
          variant="text"
          label="Not here? Add it from the label"
          onPress={onCreateFood}
        />
      );
    }
    if (status === 'idle') {
      return (
        <Card>
          <EmptyState
            illustration="bowl"
            title="What did you have?"
            message="Search for a food or a brand. You can include the amount, like “2 slices toast”."
            action={createAction}
          />
        </Card>
      );
    }
    return (
      <Card>
        <EmptyState
          illustration="search"
          title="No foods found"
          message={getNoResultsMessage(list)}
          action={createAction}
        />
      </Card>
    );
  }

  return (
    <Column style={styles.footer}>
      {status === 'failed' && (
        <Banner
          tone="warning"
          title="We couldn't load more foods"
          action={{ label: 'Try again', onPress: retrySearch }}
        />
      )}
      {renderContent()}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { gap: CARD_GAP, paddingTop: CARD_GAP },
});
