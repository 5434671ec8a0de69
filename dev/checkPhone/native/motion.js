import {EVENT_SOURCE, ignoring} from './ignoring.js';

/** React Native's own Animated, with each animation over as soon as it starts. */
const createAnimatedModule = engine => ({
  ...EVENT_SOURCE,
  ...ignoring(
    'startOperationBatch',
    'finishOperationBatch',
    'createAnimatedNode',
    'dropAnimatedNode',
    'connectAnimatedNodes',
    'disconnectAnimatedNodes',
    'connectAnimatedNodeToView',
    'disconnectAnimatedNodeFromView',
    'addAnimatedEventToView',
    'removeAnimatedEventFromView',
    'startListeningToAnimatedNodeValue',
    'stopListeningToAnimatedNodeValue',
    'setAnimatedNodeValue',
    'restoreDefaultValues',
    'stopAnimation',
    'getValue',
  ),
  startAnimatingNode: (_id, _node, {toValue}, onEnd) =>
    engine.runSoon(onEnd, {finished: true, value: toValue}),
});

function installReanimated({engine, uiEngine}) {
  let lastHandlerId = 0;
  engine.global.__reanimatedModuleProxy = {
    ...ignoring(
      'setDynamicFeatureFlag',
      'setCSSEventHandler',
      'setViewStyle',
      'unregisterEventHandler',
      'configureLayoutAnimationBatch',
      'markNodeAsRemovable',
      'unmarkNodeAsRemovable',
    ),
    getStaticFeatureFlag: () => false,
    registerEventHandler: () => ++lastHandlerId,
  };
  Object.assign(uiEngine.global, {
    ...ignoring(
      '_updateProps',
      '_dispatchCommand',
      '_maybeFlushUIUpdatesQueue',
    ),
    _getAnimationTimestamp: () => performance.now(),
  });
  return true;
}

/** Animations and gestures. Nothing is drawn, and no finger drags. */
export function createMotionModules(host) {
  const animatedName =
    host.platform === 'ios'
      ? 'NativeAnimatedTurboModule'
      : 'NativeAnimatedModule';

  return {
    [animatedName]: createAnimatedModule(host.engine),
    ReanimatedModule: {installTurboModule: () => installReanimated(host)},
    RNGestureHandlerModule: {
      ...ignoring(
        'createGestureHandler',
        'attachGestureHandler',
        'setGestureHandlerConfig',
        'updateGestureHandlerConfig',
        'configureRelations',
        'dropGestureHandler',
        'flushOperations',
      ),
      installUIRuntimeBindings: () => true,
      getModuleId: () => 0,
    },
  };
}
