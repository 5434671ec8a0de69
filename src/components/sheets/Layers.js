import {createContext, useCallback, useEffect, useState} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {v4 as uuid} from 'uuid';

export const OpenLayerContext = createContext(null);

function Layer({isCovered, children}) {
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** Shows sheets and full-screen steps over the app, one on top of another. */
export default function Layers({children}) {
  const [layers, setLayers] = useState([]);
  const top = layers.at(-1);

  const open = useCallback((Component, props) => {
    Keyboard.dismiss();
    return new Promise(resolve => {
      const id = uuid();
      function close(result) {
        setLayers(all => all.filter(layer => layer.id !== id));
        resolve(result);
      }
      setLayers(all => [
        ...all,
        {id, close, content: <Component {...props} onClose={close} />},
      ]);
    });
  }, []);

  // Added anew for each layer, since Android asks the newest listener first.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        top?.close();
        return Boolean(top);
      },
    );
    return () => subscription.remove();
  }, [top]);

  return (
    <OpenLayerContext value={open}>
      <Layer isCovered={Boolean(top)}>{children}</Layer>
      {layers.map(layer => (
        <Layer key={layer.id} isCovered={layer !== top}>
          {layer.content}
        </Layer>
      ))}
    </OpenLayerContext>
  );
}
