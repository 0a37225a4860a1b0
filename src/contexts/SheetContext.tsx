import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { ActionSheet, type ActionSheetProps } from '@/components/ActionSheet';
import { Column } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';

import { createRequiredContext } from './createRequiredContext';

interface SheetText {
  title: string;
  subtitle?: string;
}

interface SheetRequest<Value> extends SheetText {
  renderContent: (onSelect: (value: Value) => void) => ReactNode;
}

type ActionSheetRequest<Value> = SheetText & Omit<ActionSheetProps<Value>, 'onSelect'>;

/** Both functions resolve to the selected value, or to null if the sheet is dismissed. */
interface SheetContextValue {
  showSheet: <Value>(request: SheetRequest<Value>) => Promise<Value | null>;
  showActionSheet: <Value>(request: ActionSheetRequest<Value>) => Promise<Value | null>;
}

interface MountedSheet extends SheetText {
  id: number;
  isOpen: boolean;
  children: ReactNode;
  onRequestClose: () => void;
  onClosed: () => void;
}

const [SheetContext, useSheet] = createRequiredContext<SheetContextValue>('SheetContext');
export { useSheet };

export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheet, setSheet] = useState<MountedSheet | null>(null);
  const lastIdRef = useRef(0);

  const value = useMemo((): SheetContextValue => {
    function showSheet<Value>({
      renderContent,
      ...text
    }: SheetRequest<Value>): Promise<Value | null> {
      Keyboard.dismiss();
      lastIdRef.current += 1;
      const id = lastIdRef.current;

      return new Promise((resolve) => {
        function closeSheet(result: Value | null): void {
          setSheet((current) => (current?.id === id ? { ...current, isOpen: false } : current));
          resolve(result);
        }
        function unmountSheet(): void {
          setSheet((current) => (current?.id === id ? null : current));
          resolve(null);
        }
        setSheet({
          ...text,
          id,
          isOpen: true,
          children: renderContent(closeSheet),
          onRequestClose: () => closeSheet(null),
          onClosed: unmountSheet,
        });
      });
    }

    return {
      showSheet,
      showActionSheet: ({ title, subtitle, ...listProps }) =>
        showSheet({
          title,
          subtitle,
          renderContent: (onSelect) => <ActionSheet {...listProps} onSelect={onSelect} />,
        }),
    };
  }, []);

  return (
    <SheetContext value={value}>
      <Column isFlexible collapsable={false} aria-hidden={sheet?.isOpen}>
        {children}
      </Column>
      {sheet && <Sheet key={sheet.id} {...sheet} />}
    </SheetContext>
  );
}
