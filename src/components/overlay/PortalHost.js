import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { PortalContext } from './Portal';

const reduceLayers = (layers, { id, layer }) => {
  const nextLayers = new Map(layers);
  if (layer) {
    nextLayers.set(id, { id, ...layer });
  } else {
    nextLayers.delete(id);
  }
  return nextLayers;
};

/** Stacks portals above `children`. Screen readers reach only the top modal one. */
const PortalHost = ({ children }) => {
  const [layersById, dispatch] = useReducer(reduceLayers, new Map());
  const layers = Array.from(layersById.values());
  const topLayer = layers.filter(layer => layer.isModal).pop();

  return (
    <PortalContext value={dispatch}>
      <View
        collapsable={false}
        aria-hidden={Boolean(topLayer)}
        style={styles.content}
      >
        {children}
      </View>
      {layers.map(layer => (
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== topLayer}
          style={[
            StyleSheet.absoluteFill,
            styles.layer,
            layer !== topLayer && styles.inactive,
          ]}
        >
          {layer.children}
        </View>
      ))}
    </PortalContext>
  );
};

export default PortalHost;

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
});
