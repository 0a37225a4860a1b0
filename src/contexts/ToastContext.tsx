import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Toast, type ToastProps } from '@/components/Toast';

import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATIONS_MS: Record<ToastProps['tone'], number> = {
  success: 2000,
  neutral: 3500,
  danger: 5000,
};

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');
export { useToast };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'neutral') => setToast({ message, tone }),
    [],
  );

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
