import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import type { TextInput } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

export interface FoodSearchBarHandle {
  /** Selects the query, so that typing the next food replaces it. */
  selectQuery: () => void;
}

interface FoodSearchBarProps {
  ref: Ref<FoodSearchBarHandle>;
  query: string;
  onChangeQuery: (query: string) => void;
  onScan: () => void;
}

export function FoodSearchBar({
  ref,
  query,
  onChangeQuery,
  onScan,
}: FoodSearchBarProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isQuerySelected, setIsQuerySelected] = useState(false);

  useImperativeHandle(ref, () => ({
    selectQuery(): void {
      if (query !== '') {
        inputRef.current?.focus();
        setIsQuerySelected(true);
      }
    },
  }));

  function changeQuery(nextQuery: string): void {
    setIsQuerySelected(false);
    onChangeQuery(nextQuery);
  }

  function clearQuery(): void {
    changeQuery('');
    inputRef.current?.focus();
  }

  return (
    <Row style={styles.bar}>
      <InputBox
        ref={inputRef}
        role="searchbox"
        aria-label="Search foods"
        icon="magnify"
        placeholder="Food or brand"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={changeQuery}
        selection={
          isQuerySelected ? { start: 0, end: query.length } : undefined
        }
        onSelectionChange={() => setIsQuerySelected(false)}
        trailing={
          query !== '' && (
            <IconButton
              variant="plain"
              icon="close-circle"
              iconSize={18}
              iconColor="textMuted"
              accessibilityLabel="Clear search"
              onPress={clearQuery}
            />
          )
        }
        boxStyle={styles.input}
      />
      <Touchable
        aria-label="Scan a barcode"
        onPress={onScan}
        style={styles.scanButton}
      >
        <Icon name="barcode-scan" size={24} color="onPrimarySurface" />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { paddingHorizontal: SPACING.md, paddingBottom: 4 },
  input: { flex: 1 },
  scanButton: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.primarySurface,
  },
}));
