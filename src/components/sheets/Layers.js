import {useNavigation} from '@react-navigation/native';
import {
  createContext,
  createRef,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {useBackButton} from '../../hooks/useBackButton';
import ScreenBoundary from '../ScreenBoundary';
import {useToastOnItsOwnScreen} from '../toasts';

export const OpenLayerContext = createContext(null);
const LayerBackContext = createContext(null);

/** Makes the system's Back do this, in place of closing the layer with nothing. */
export function useLayerBack(onBack) {
  useImperativeHandle(useContext(LayerBackContext), () => onBack);
}

function Layer({isCovered, ...view}) {
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      {...view}
    />
  );
}

/** A layer belongs to its screen, and goes when an alert or a link opens another. */
function useClosingOnNavigation(layers) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('state', () => {
        const routeKey = navigation.getCurrentRoute()?.key;
        layers
          .filter(layer => layer.routeKey !== routeKey)
          .forEach(layer => layer.close());
      }),
    [navigation, layers],
  );
}

/** Shows sheets and full-screen steps over the app, one on top of another. */
export default function Layers({children}) {
  const navigation = useNavigation();
  const [layers, setLayers] = useState([]);
  const top = layers.at(-1);
  useBackButton(top?.goBack);
  useClosingOnNavigation(layers);
  useToastOnItsOwnScreen();

  const open = useCallback(
    (Component, props) =>
      new Promise(resolve => {
        const layer = {
          id: uuid(),
          routeKey: navigation.getCurrentRoute().key,
          ownBack: createRef(),
          content: (
            <Component {...props} onClose={result => layer.close(result)} />
          ),
          goBack: () => (layer.ownBack.current ?? layer.close)(),
          close(result) {
            setLayers(all => all.filter(each => each !== layer));
            resolve(result);
          },
        };
        Keyboard.dismiss();
        setLayers(all => [...all, layer]);
      }),
    [navigation],
  );

  return (
    <OpenLayerContext value={open}>
      <Layer isCovered={Boolean(top)}>{children}</Layer>
      {layers.map(layer => (
        <Layer
          key={layer.id}
          isCovered={layer !== top}
          onAccessibilityEscape={layer.goBack}>
          <LayerBackContext value={layer.ownBack}>
            <ScreenBoundary onBack={() => layer.close()}>
              {layer.content}
            </ScreenBoundary>
          </LayerBackContext>
        </Layer>
      ))}
    </OpenLayerContext>
  );
}
