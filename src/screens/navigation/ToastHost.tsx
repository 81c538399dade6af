import { type ReactElement, useEffect } from 'react';
import { Toast } from '../../component/ui/Toast';
import { dismissToast, useToast } from '../../store/device/toasts';

export function ToastHost(): ReactElement | null {
  const toast = useToast();
  useEffect(() => dismissToast, []);
  if (!toast) return null;
  const { id, ...content } = toast;
  return <Toast key={id} {...content} onDismiss={dismissToast} />;
}
