// Fabric's UIManager: it keeps the tree that React commits, and sends it events.
import {ignoring} from './ignoring.js';
import {frameOf, SAFE_AREA} from './layout.js';

export const ROOT_TAG = 1;

const PRIORITIES = {
  unstable_DiscreteEventPriority: 0,
  unstable_ContinuousEventPriority: 1,
  unstable_DefaultEventPriority: 2,
  unstable_IdleEventPriority: 3,
};

const withDescendants = view => [
  view,
  ...view.children.flatMap(withDescendants),
];

const clone = (view, children, changedProps) => ({
  ...view,
  children: [...children],
  props: {...view.props, ...changedProps},
});

function measureInWindow(view, callback) {
  const {x, y, width, height} = frameOf(view);
  callback(x, y, width, height);
}

const MEASURING = {
  measureInWindow,
  measureLayout: (view, _ancestor, _onFail, callback) =>
    measureInWindow(view, callback),
  measure(view, callback) {
    const {x, y, width, height} = frameOf(view);
    callback(x, y, width, height, x, y);
  },
  getBoundingClientRect: view => Object.values(frameOf(view)),
};

export function createViews({engine}) {
  const root = {tag: ROOT_TAG, name: 'Root', props: {}, children: []};
  const laidOutTags = new Set();
  let handleEvent;

  const send = ({tag, fiber}, type, event) =>
    engine.run(
      handleEvent,
      fiber,
      type,
      engine.copyIn({...event, target: tag}),
    );

  function layOut(view) {
    if (view.name === 'RNCSafeAreaProvider') {
      laidOutTags.add(view.tag);
      send(view, 'topInsetsChange', SAFE_AREA);
    }
    if (view.props.onLayout) {
      laidOutTags.add(view.tag);
      send(view, 'topLayout', {layout: frameOf(view)});
    }
  }

  function layOutNewViews() {
    for (const view of withDescendants(root)) {
      if (!laidOutTags.has(view.tag)) {
        layOut(view);
      }
    }
  }

  const uiManager = {
    ...PRIORITIES,
    ...MEASURING,
    ...ignoring('dispatchCommand', 'setIsJSResponder', 'setNativeProps'),
    unstable_getCurrentEventPriority: () =>
      PRIORITIES.unstable_DefaultEventPriority,
    registerEventHandler(handler) {
      handleEvent = handler;
    },
    createNode: (tag, name, _rootTag, props, fiber) =>
      clone({tag, name, fiber}, [], props),
    cloneNodeWithNewProps: (view, props) => clone(view, view.children, props),
    cloneNodeWithNewChildren: view => clone(view, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (children, child) => children.push(child),
    completeRoot(_rootTag, children) {
      root.children = children;
      engine.runSoon(layOutNewViews);
    },
  };

  const dom = {
    ...MEASURING,
    ...ignoring('setNativeProps'),
    linkRootNode: () => root,
  };

  return {root, send, uiManager, dom};
}
