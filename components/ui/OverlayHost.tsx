import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlayStore } from '@/stores/overlayStore';

import { Dialog } from './Dialog';
import { ToastBar } from './ToastBar';

/** Draws the toast and the dialog over `children`, and hides those from screen readers meanwhile. */
export function OverlayHost({ isActive, children }: { isActive: boolean; children: ReactNode }) {
  const toast = useOverlayStore((state) => (isActive ? state.toast : null));
  const dialog = useOverlayStore((state) => (isActive ? state.dialog : null));
  return (
    <View style={styles.fill}>
      {/* If the view could collapse, toggling aria-hidden would reparent the native navigator. */}
      <View collapsable={false} aria-hidden={!isActive || dialog !== null} style={styles.fill}>
        {children}
      </View>
      {toast && <ToastBar toast={toast} />}
      {dialog && <Dialog dialog={dialog} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
