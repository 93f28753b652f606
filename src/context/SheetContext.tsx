import {
  createContext,
  Fragment,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useToastControls } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

/** A null element removes the sheet. */
type SetSheet = (sheetId: string, element: ReactNode) => void;

const SheetContext = createContext<SetSheet | null>(null);

/**
 * Renders open sheets above its children. React Native's Modal is not used
 * because it opens a native window that the lock overlay cannot cover.
 */
export function SheetProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [sheets, setSheets] = useState(new Map<string, ReactNode>());
  const setSheet = useCallback<SetSheet>((sheetId, element) => {
    setSheets(previousSheets => {
      const nextSheets = new Map(previousSheets);
      if (element === null) {
        nextSheets.delete(sheetId);
      } else {
        nextSheets.set(sheetId, element);
      }
      return nextSheets;
    });
  }, []);
  return (
    <SheetContext value={setSheet}>
      <View
        aria-hidden={sheets.size > 0}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {Array.from(sheets, ([sheetId, element]) => (
        <Fragment key={sheetId}>{element}</Fragment>
      ))}
    </SheetContext>
  );
}

/** Renders children in the SheetProvider, so they see only the contexts above it. */
export function SheetPortal({ children }: { children: ReactNode }): ReactNode {
  const setSheet = useRequiredContext(SheetContext, 'SheetProvider');
  const { dismissActionToast } = useToastControls();
  useLayoutEffect(() => {
    dismissActionToast();
  }, [dismissActionToast]);
  const sheetId = useId();
  useLayoutEffect(
    () => setSheet(sheetId, children),
    [setSheet, sheetId, children],
  );
  useLayoutEffect(() => () => setSheet(sheetId, null), [setSheet, sheetId]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
