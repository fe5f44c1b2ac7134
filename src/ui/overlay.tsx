// Sheets are drawn in the app's own tree. iOS refuses to present one native modal while another
// is closing, and a sheet here often leads straight to a question.
import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Column, hiddenIf } from './layout';
import { TapShield } from './tap-shield';
import { hideToast } from './toast';

const useLayers = create<{ layers: Map<string, ReactNode> }>(() => ({ layers: new Map() }));

export const useCovered = (): boolean => useLayers(({ layers }) => layers.size > 0);

/** Draws its children above every screen. They see the app's contexts, not the screen's. */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId();
  useLayoutEffect(
    () => useLayers.setState(({ layers }) => ({ layers: new Map(layers).set(id, children) })),
    [id, children],
  );
  useLayoutEffect(
    () => () =>
      useLayers.setState(({ layers }) => ({
        layers: new Map([...layers].filter(([key]) => key !== id)),
      })),
    [id],
  );
  return null;
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const layers = useLayers((state) => state.layers);
  useEffect(() => hideToast, []);
  return (
    <Column grow>
      <Column grow collapsable={false} {...hiddenIf(layers.size > 0)}>
        {children}
      </Column>
      {[...layers].map(([id, layer], index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          {...hiddenIf(index < layers.size - 1)}
        >
          {layer}
        </View>
      ))}
      <TapShield />
    </Column>
  );
}
